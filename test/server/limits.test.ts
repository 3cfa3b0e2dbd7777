import {addDays, limits, timeOfDayAt} from '@dosewren/domain';
import {call, outcomeOf, send, signUp} from './client';
import {createMemoryServer} from './memoryServer';
import {createTestPatient} from './patient';

const BODY_LIMIT_BYTES = 64 * 1024;
const MAX_REQUEST_COUNT = 2_000;

let server;
let ann;
beforeEach(async () => {
  server = createMemoryServer();
  ann = await createTestPatient(server);
});

test.each([
  [BODY_LIMIT_BYTES, 204],
  [BODY_LIMIT_BYTES + 1, 413],
])('a body of %d bytes gets status %d', async (byteCount, expectedStatus) => {
  const reply = await server.api.inject({
    method: 'POST',
    url: '/v1/sign-in-codes',
    headers: {'content-type': 'application/json'},
    payload: JSON.stringify({email: ann.email}).padEnd(byteCount),
  });
  expect(reply.statusCode).toBe(expectedStatus);
});

test('a medicine with the longest texts and the most times fits in a body', async () => {
  const times = Array.from({length: limits.timesPerDay * 7}, (_, index) => ({
    timeOfDay: timeOfDayAt(index),
    amount: 99.75,
    weekdays: [index % 7],
  }));
  const addition = ann.add({
    name: '💊'.repeat(limits.nameLength),
    strength: '💊'.repeat(limits.strengthLength),
    unit: '💊'.repeat(limits.unitLength),
    instructions: '💊'.repeat(limits.instructionsLength),
    schedule: {kind: 'weekly', times},
  });
  expect(await outcomeOf(addition)).toBe('accepted');
});

test('archived medicines count towards limits.keptMedicines', async () => {
  await ann.add();
  const medicine = await server.store.medicines.find(ann.id, 'metformin');
  const archivedMedicines = Array.from(
    {length: limits.keptMedicines - 2},
    (_, index) => ({...medicine, id: `archived${index}`, status: 'archived'}),
  );
  await server.store.medicines.save(ann.id, archivedMedicines);

  expect(await outcomeOf(ann.add({id: 'last'}))).toBe('accepted');
  expect(await outcomeOf(ann.add({id: 'excess'}))).toBe('limit_reached');
});

test.each([
  ['listDoses', limits.historyRangeDays],
  ['exportDoseLog', limits.exportRangeDays],
  ['exportReport', limits.exportRangeDays],
])('%s accepts a period of at most %d days', async (name, maxDayCount) => {
  const to = '2027-01-04';
  const requestPeriod = dayCount =>
    send(
      server,
      name,
      {params: ann.params, query: {from: addDays(to, 1 - dayCount), to}},
      ann.tokens.sessionToken,
    );

  expect((await requestPeriod(maxDayCount)).statusCode).toBe(200);
  expect((await requestPeriod(maxDayCount + 1)).json()).toEqual({
    code: 'invalid_input',
    field: 'to',
    message: 'outOfRange',
  });
});

describe('rate limits', () => {
  const countRequestsBeforeLimit = async sendRequest => {
    for (let index = 0; index < MAX_REQUEST_COUNT; index++) {
      if ((await outcomeOf(sendRequest(index))) === 'rate_limited') {
        return index;
      }
    }
    return Infinity;
  };

  test('one address can request 500 sign-in mails', async () => {
    const unusedServer = createMemoryServer();
    const requestCode = email =>
      outcomeOf(call(unusedServer, 'requestSignInCode', {body: {email}}));
    // The mailbox limit rejects most of these before the slow code hash.
    for (let index = 0; index < 499; index++) {
      await requestCode('ann@example.com');
    }
    expect(await requestCode('ben@example.com')).toBe('accepted');
    expect(await requestCode('cat@example.com')).toBe('rate_limited');
  });

  test('one address can make 1,000 sign-in attempts', async () => {
    const unusedServer = createMemoryServer();
    const requestCount = await countRequestsBeforeLimit(index =>
      call(unusedServer, 'signIn', {
        body: {email: `user${index}@example.com`, code: '000000'},
      }),
    );
    expect(requestCount).toBe(1_000);
  });

  test('one address can enter 200 invite codes', async () => {
    const users = [];
    // Seven accounts stay below the limit of 30 codes each.
    for (let index = 0; index < 7; index++) {
      users.push(await signUp(server, `User${index}`));
    }
    const requestCount = await countRequestsBeforeLimit(index =>
      users[index % users.length].call('redeemInvite', {
        body: {code: 'AAAAAA'},
      }),
    );
    expect(requestCount).toBe(200);
  });

  test('one account can create 100 invites', async () => {
    expect(await countRequestsBeforeLimit(() => ann.call('createInvite'))).toBe(
      100,
    );
  });

  test('one account can record 200 support calls', async () => {
    const now = server.clock.now();
    const requestCount = await countRequestsBeforeLimit(index =>
      ann.call('recordSupportCall', {
        body: {
          clientId: `call${index}`,
          startedAt: now,
          endedAt: now,
          result: 'failed',
        },
      }),
    );
    expect(requestCount).toBe(200);
  });
});
