import {MINUTE} from '@dosewren/domain';
import {createHousehold} from './household';

let server, ann, phone;
beforeEach(async () => {
  ({server, ann, phone} = await createHousehold());
  await phone.setOnline(false);
});

const getOutboxKey = index => `account/${ann.id}/outbox/${index}`;

describe('a long outbox', () => {
  const quantities = Array.from({length: 30}, (_, index) => index + 1);
  beforeEach(async () => {
    for (const quantity of quantities) {
      await phone.getCommands().refill('metformin', quantity);
    }
  });

  test('stores no value that grows with its length', () => {
    const valueLengths = [...phone.disk.values]
      .filter(([key]) => key.includes('/outbox'))
      .map(([, value]) => value.length);
    expect(valueLengths).toHaveLength(quantities.length);
    expect(Math.max(...valueLengths)).toBeLessThan(1_000);
  });

  test('keeps its order across a restart', async () => {
    await phone.launch();
    await phone.getCommands().refill('metformin', 31);
    await phone.launch();
    const {entries} = phone.runtime.store.getState().outbox;
    expect(entries.map(({action}) => action.quantity)).toEqual([
      ...quantities,
      31,
    ]);
  });
});

describe.each([
  ['truncated', '{"version":1,"da'],
  ['malformed', '{"version":1,"data":{"entries":[{}],"notices":[]}}'],
  ['from a later version', '{"version":2,"data":{}}'],
])('a stored tap that is %s', (_, value) => {
  beforeEach(async () => {
    await phone.takeDose('08:00');
    await phone.skipDose('20:00');
    phone.disk.values.set(getOutboxKey(0), value);
    await phone.launch();
    await phone.setOnline(true);
  });

  test('is reported', () => {
    expect(phone.describeNotices()).toMatchObject([
      {title: 'Some records may be missing'},
    ]);
  });

  test('does not affect the other taps', async () => {
    expect(await ann.day()).toEqual(['08:00 pending', '20:00 skipped']);
  });

  test('stays on disk until its notice is dismissed', async () => {
    await phone.takeDose('08:00');
    expect(phone.disk.values.get(getOutboxKey(0))).toBe(value);

    await phone.runtime.dismissNotice(phone.describeNotices()[0].id);
    expect(phone.disk.values.has(getOutboxKey(0))).toBe(false);
  });
});

describe('an action that always gets a 5xx', () => {
  beforeEach(async () => {
    await phone.skipDose('08:00');
    await phone.undoDose('08:00');
    await phone.takeDose('20:00');
    phone.transport.getOutcome = (_, requestBody) =>
      requestBody?.includes('"skip"') ? 500 : 'delivered';
    await phone.setOnline(true);
  });

  test('does not block the actions of other doses', async () => {
    expect((await ann.dose('20:00')).state).toBe('taken');
  });

  test('blocks the later actions of its own dose', async () => {
    expect((await ann.dose('08:00')).actions).toEqual([]);
  });

  test('does not block a change of settings', async () => {
    await phone.runtime.changes.updateSettings({graceMinutes: 30});
    expect(phone.getView().patient.graceMinutes).toBe(30);
  });

  test('is retried until the server accepts it', async () => {
    phone.transport.getOutcome = () => 'delivered';
    server.clock.advance(MINUTE);
    await phone.waitUntilIdle();
    expect((await ann.dose('08:00')).actions).toHaveLength(2);
  });
});

test('a server outage gets one action per sync, not the whole outbox', async () => {
  await phone.takeDose('08:00');
  await phone.takeDose('20:00');
  phone.transport.getOutcome = () => 503;
  await phone.setOnline(true);
  expect(
    phone.transport.sentRoutes.filter(name => name === 'recordDose'),
  ).toHaveLength(1);
});
