import {limits} from '@dosewren/domain';
import {BATCH_ROW_COUNT} from '../../../server/src/exports/batches';
import {addCaretaker} from '../care';
import {signIn} from '../client';
import {describeEachStore, withPostgres} from '../eachStore';
import {createTestPatient} from '../patient';
import {TEST_START} from '../testServer';
import {downloadExport, storeMissedDays} from './fixtures';

/** Each exported table, and its property in the file. */
const exportedTables = {
  accounts: 'account',
  alerts: 'alerts',
  care_links: 'careLinks',
  doses: 'doses',
  medicines: 'medicines',
  patients: 'profile',
  stock_changes: 'stockChanges',
  support_calls: 'supportCalls',
};

/** Each table that is deliberately not exported, and the reason. */
const excludedTables = {
  invites: 'Hashes of short-lived secrets. A redeemed one is a care link.',
  rate_limits: 'Short-lived counters keyed by a hash.',
  receipts: 'Idempotency keys. Their effects are in doses and stock_changes.',
  sessions: 'Token hashes and push tokens.',
  sign_in_codes: 'Hashes of short-lived secrets.',
};

const SUPPORT_CALL = {
  clientId: 'call',
  startedAt: TEST_START,
  endedAt: null,
  result: 'failed',
} as const;

const readExport = async (server, user) =>
  JSON.parse(String(await downloadExport(server, 'exportAccount', user)));

describe('the schema', () => {
  const postgres = withPostgres();

  test('every table is either exported or deliberately excluded', async () => {
    const tables = await postgres.query(
      `select tablename from pg_tables where schemaname = 'public'`,
    );

    expect(tables.map(({tablename}) => tablename).sort()).toEqual(
      Object.keys({...exportedTables, ...excludedTables}).sort(),
    );
  });

  test('no stored secret is in the file', async () => {
    const server = postgres.start();
    const ann = await createTestPatient(server);
    await ann.call('setPushToken', {body: {pushToken: 'secret-push-token'}});
    await ann.call('createInvite');

    const file = String(await downloadExport(server, 'exportAccount', ann));

    const [secrets] = await postgres.query(
      'select salt, token_hash, refresh_hash, push_token, code_hash from sessions, invites',
    );
    expect(
      Object.values(secrets).filter(secret => file.includes(secret)),
    ).toEqual([]);
  });
});

describeEachStore(start => {
  let server, ann;
  beforeEach(async () => {
    server = start();
    ann = await createTestPatient(server);
    await ann.add({stockQty: 4});
  });

  test('the file has a version and one property for each exported table', async () => {
    const properties = Object.values(exportedTables).map(name => [
      name,
      expect.anything(),
    ]);

    expect(await readExport(server, ann)).toEqual({
      formatVersion: 1,
      exportedAt: TEST_START,
      ...Object.fromEntries(properties),
    });
  });

  test('the profile, medicines and doses equal those of the API', async () => {
    await ann.take('08:00');
    const {patient, medicines} = await ann.home();

    const data = await readExport(server, ann);

    expect(data.profile).toEqual(patient);
    expect(data.medicines).toEqual(medicines);
    expect(data.doses).toEqual(await ann.doses('2027-01-01', '2027-01-31'));
  });

  test('support calls are included', async () => {
    await server.store.supportCalls.addNew(ann.id, SUPPORT_CALL);

    expect((await readExport(server, ann)).supportCalls).toEqual([
      SUPPORT_CALL,
    ]);
  });

  test('a deleted medicine is included with its stock changes', async () => {
    await ann.take('08:00');
    await ann.remove();

    expect(await readExport(server, ann)).toMatchObject({
      medicines: [{name: 'Metformin', status: 'deleted'}],
      stockChanges: [
        {delta: 4},
        {medicineId: 'metformin', delta: -1, reason: 'dose', at: TEST_START},
      ],
    });
  });

  test('an account without a profile is exported', async () => {
    const user = await signIn(server, 'new@example.com');

    expect(await readExport(server, user)).toMatchObject({
      account: {email: 'new@example.com'},
      profile: null,
      doses: [],
    });
  });

  test('an active link gives the name of the other person and nothing more', async () => {
    const ben = await addCaretaker(server, ann);

    expect((await readExport(server, ann)).careLinks).toEqual([
      {
        id: ben.linkParams.linkId,
        role: 'patient',
        otherPersonName: 'Ben',
        canRecord: false,
        status: 'active',
        createdAt: TEST_START,
        revokedAt: null,
      },
    ]);
  });

  test('a revoked link does not name the other person', async () => {
    const ben = await addCaretaker(server, ann);
    await ann.call('endCareLink', {params: ben.linkParams});

    expect((await readExport(server, ben)).careLinks).toMatchObject([
      {role: 'caretaker', status: 'revoked', otherPersonName: null},
    ]);
  });

  test('an alert about oneself has its content', async () => {
    await ann.waitUntil('09:05');

    expect((await readExport(server, ann)).alerts).toMatchObject([
      {kind: 'refillDue', content: {medicines: [{name: 'Metformin'}]}},
    ]);
  });

  test("a caretaker's file has their alerts without the patient's data", async () => {
    const ben = await addCaretaker(server, ann);
    await ann.waitUntil('09:05');

    const data = await readExport(server, ben);

    expect(data.alerts.map(({kind}) => kind).sort()).toEqual([
      'missedDoses',
      'refillDue',
    ]);
    expect(JSON.stringify(data)).not.toMatch(
      new RegExp(`metformin|${ann.email}|${ann.id}`, 'i'),
    );
  });

  test('doses of several batches are all included once', async () => {
    await storeMissedDays(server, ann, BATCH_ROW_COUNT);

    expect((await readExport(server, ann)).doses).toEqual(
      await server.store.doses.list(ann.id, {
        from: '2020-01-01',
        to: '2030-01-01',
      }),
    );
  });

  test('stock changes of several batches are all included in order', async () => {
    const changes = Array.from({length: 2 * BATCH_ROW_COUNT - 1}, (_, at) => ({
      medicineId: 'metformin',
      delta: 1,
      reason: 'refill',
      at,
    }));
    await server.store.stockChanges.add(ann.id, changes);

    expect((await readExport(server, ann)).stockChanges.slice(1)).toEqual(
      changes,
    );
  });

  test('alerts of several batches are all included', async () => {
    await addCaretaker(server, ann);
    const [alert] = await server.store.alerts.list(ann.id, null, 1);
    await server.store.alerts.add(
      Array.from({length: limits.alertsPerPage}, (_, index) => ({
        ...alert,
        id: `copy-${index}`,
      })),
    );

    expect((await readExport(server, ann)).alerts).toHaveLength(
      limits.alertsPerPage + 1,
    );
  });
});
