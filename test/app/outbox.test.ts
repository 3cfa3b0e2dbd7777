import {HOUR, MINUTE} from '@dosewren/domain';
import {createHousehold} from './household';

const AS_NEEDED_SCHEDULE = {
  kind: 'asNeeded',
  amount: 2,
  leastGapHours: null,
  dailyMaximum: null,
};

let server, ann, phone;
beforeEach(async () => {
  ({server, ann, phone} = await createHousehold());
});
afterEach(() => jest.restoreAllMocks());

const timesSent = name => phone.wire.sent.filter(sent => sent === name).length;
const twice = command => Promise.all([command(), command()]);

test('a tap shows before the disk answers, and is on disk before it is sent', async () => {
  const steps = [];
  phone.onStep = name =>
    name === 'http.recordDose' &&
    steps.push(phone.disk.values.get(`account/${ann.id}/outbox/0`));
  const taking = phone.take('08:00');
  expect(phone.dose('08:00').state).toBe('taken');
  await taking;
  expect(steps).toEqual([
    expect.stringContaining(phone.dose('08:00').actions[0].clientId),
  ]);
});

test('a tap that the disk refuses is taken back, reported and never sent', async () => {
  phone.disk.fails = (operation, key) =>
    operation === 'write' && key.includes('/outbox/');
  await expect(phone.take('08:00')).rejects.toMatchObject({code: 'storage'});
  await phone.sync();
  expect([phone.dose('08:00').state, phone.stock()]).toEqual(['pending', 30]);
  expect(timesSent('recordDose')).toBe(0);
});

test('an action stays in the outbox until a snapshot with its effect is on disk', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone.disk.fails = (operation, key) =>
    operation === 'write' && key.endsWith('home');
  await phone.take('08:00');
  expect([phone.unsynced(), phone.stock()]).toEqual([1, 29]);

  phone.disk.fails = () => false;
  await phone.sync();
  await phone.setOnline(false);
  await phone.launch();
  expect([phone.unsynced(), phone.stock()]).toEqual([0, 29]);
});

test.each(['requestLost', 'replyLost', 'repeated', 200, 403, 404, 502])(
  'a dose and a refill each count once when their fate is %s',
  async fate => {
    phone.wire.once('recordDose', fate);
    phone.wire.once('refill', fate);
    await phone.take('08:00');
    await phone.commands().refill('metformin', 10);
    await phone.settled();
    expect(phone.stock()).toBe(39);

    server.clock.advance(2_000);
    await phone.settled();
    expect([phone.stock(), (await ann.medicine()).stockQty]).toEqual([39, 39]);
    expect([phone.unsynced(), phone.notices()]).toEqual([0, []]);
  },
);

test('retries back off up to five minutes, and keep their order', async () => {
  await phone.setForeground(false);
  phone.wire.fateOf = () => 503;
  await phone.take('20:00');
  const triedAt = [server.clock.now()];
  phone.onStep = name =>
    name === 'http.recordDose' && triedAt.push(server.clock.now());
  while (triedAt.length <= 10) {
    server.clock.moveTo(server.clock.nextTimerAt());
    await phone.settled();
  }
  expect(
    triedAt.slice(1).map((at, index) => (at - triedAt[index]) / 1000),
  ).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);

  await phone.undo('20:00');
  server.clock.advance(1);
  await phone.skip('20:00');
  phone.wire.fateOf = () => 'delivered';
  server.clock.advance(5 * MINUTE);
  await phone.settled();
  expect((await ann.dose('20:00')).actions.map(({kind}) => kind)).toEqual([
    'taken',
    'undo',
    'skip',
  ]);
});

test('a slow reply cannot undo a later tap', async () => {
  await ann.refill(10);
  const release = phone.wire.hold('getHome');
  void phone.runtime.sync();
  await phone.settled();
  await phone.take('08:00');
  expect(phone.unsynced()).toBe(0);

  phone.wire.fateOf = () => 'requestLost';
  release();
  await phone.settled();
  expect([phone.dose('08:00').state, phone.stock()]).toEqual(['taken', 39]);
});

test('a slow token refresh does not move the time of a tap', async () => {
  await phone.setForeground(false);
  server.clock.advance(3 * HOUR);
  await phone.settled();
  server.clock.advance(2 * HOUR);
  const release = phone.wire.hold('refreshSession');
  await phone.take('20:00');
  server.clock.advance(10 * MINUTE);
  release();
  await phone.settled();
  expect((await ann.dose('20:00')).takenAt).toBe(ann.time('12:00'));
});

test('a double tap records once, whatever the action', async () => {
  await ann.add({
    id: 'ibuprofen',
    schedule: AS_NEEDED_SCHEDULE,
  });
  await phone.sync();
  await phone.setOnline(false);
  const commands = phone.commands();
  const [morning, evening] = [phone.dose('08:00'), phone.dose('20:00')];

  const [taken, again] = await twice(() => commands.take(morning));
  await twice(() =>
    commands.correct(taken, {takenAt: ann.time('06:50'), amount: 1}),
  );
  await twice(() => commands.undo(taken));
  await twice(() => commands.skip(evening));
  await twice(() => commands.refill('metformin', 10));
  const [extra] = await twice(() => commands.takeAsNeeded('ibuprofen'));
  expect(phone.stock('ibuprofen')).toBe(28);
  await twice(() => commands.undo(extra));
  expect([again, phone.unsynced()]).toEqual([null, 7]);
  expect([phone.stock(), phone.stock('ibuprofen')]).toEqual([40, 30]);

  await commands.takeAsNeeded('ibuprofen');
  server.clock.advance(2_000);
  await commands.takeAsNeeded('ibuprofen');
  await phone.setOnline(true);
  expect([phone.stock(), phone.stock('ibuprofen')]).toEqual([40, 26]);
});

test('stock never flickers while the undo of an as-needed dose is confirmed', async () => {
  await ann.edit({
    schedule: AS_NEEDED_SCHEDULE,
  });
  await phone.sync();
  const extra = await phone.commands().takeAsNeeded('metformin');
  await phone.settled();

  const stocks = new Set();
  phone.runtime.views.subscribe(() => stocks.add(phone.stock()));
  phone.wire.once('recordDose', 'replyLost');
  await phone.undo(extra);
  await phone.sync();
  expect([...stocks]).toEqual([30]);
});

test.each([
  [
    'an amount of nothing',
    () => phone.commands().take(phone.dose('08:00'), {amount: 0}),
  ],
  ['an oversized refill', () => phone.commands().refill('metformin', 10_001)],
])('%s is refused at once, not when it syncs', async (_, command) => {
  await expect(command()).rejects.toMatchObject({
    code: 'invalid_input',
    message: 'outOfRange',
  });
  expect(phone.unsynced()).toBe(0);
});

test('the background sync drains the outbox even if the phone missed the reconnection', async () => {
  await phone.setOnline(false);
  await phone.take('08:00');
  await phone.setForeground(false);
  await phone.setOnline(true, {tellsApp: false});
  await phone.runBackgroundSync();
  expect((await ann.dose('08:00')).state).toBe('taken');
});
