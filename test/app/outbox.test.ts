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

const countRequests = name =>
  phone.transport.sentRoutes.filter(route => route === name).length;
const runTwice = command => Promise.all([command(), command()]);

test('a tap is in the view before the disk write resolves', async () => {
  const pendingTake = phone.takeDose('08:00');
  expect(phone.getDose('08:00').state).toBe('taken');
  await pendingTake;
});

test('a tap is on disk before it is sent', async () => {
  const storedValues = [];
  phone.onStep = name =>
    name === 'http.recordDose' &&
    storedValues.push(phone.disk.values.get(`account/${ann.id}/outbox/0`));
  await phone.takeDose('08:00');
  expect(storedValues).toEqual([
    expect.stringContaining(phone.getDose('08:00').actions[0].clientId),
  ]);
});

test('a tap is rolled back if its disk write fails', async () => {
  phone.disk.shouldFail = (operation, key) =>
    operation === 'write' && key.includes('/outbox/');
  await expect(phone.takeDose('08:00')).rejects.toMatchObject({
    code: 'storage',
  });
  await phone.runSync();
  expect([phone.getDose('08:00').state, phone.getStock()]).toEqual([
    'pending',
    30,
  ]);
  expect(countRequests('recordDose')).toBe(0);
});

test('an action stays in the outbox until a snapshot with its effect is on disk', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone.disk.shouldFail = (operation, key) =>
    operation === 'write' && key.endsWith('home');
  await phone.takeDose('08:00');
  expect([phone.countUnsynced(), phone.getStock()]).toEqual([1, 29]);

  phone.disk.shouldFail = () => false;
  await phone.runSync();
  await phone.setOnline(false);
  await phone.launch();
  expect([phone.countUnsynced(), phone.getStock()]).toEqual([0, 29]);
});

test.each(['requestLost', 'replyLost', 'repeated', 200, 403, 404, 502])(
  'a dose and a refill are each applied once after outcome %s',
  async outcome => {
    phone.transport.setNextOutcome('recordDose', outcome);
    phone.transport.setNextOutcome('refill', outcome);
    await phone.takeDose('08:00');
    await phone.getCommands().refill('metformin', 10);
    await phone.waitUntilIdle();
    expect(phone.getStock()).toBe(39);

    server.clock.advance(2_000);
    await phone.waitUntilIdle();
    expect([phone.getStock(), (await ann.medicine()).stockQty]).toEqual([
      39, 39,
    ]);
    expect([phone.countUnsynced(), phone.describeNotices()]).toEqual([0, []]);
  },
);

describe('after ten failed retries', () => {
  let attemptTimes;
  beforeEach(async () => {
    await phone.setForeground(false);
    phone.transport.getOutcome = () => 503;
    await phone.takeDose('20:00');
    attemptTimes = [server.clock.now()];
    phone.onStep = name =>
      name === 'http.recordDose' && attemptTimes.push(server.clock.now());
    while (attemptTimes.length <= 10) {
      server.clock.moveTo(server.clock.nextTimerAt());
      await phone.waitUntilIdle();
    }
  });

  test('the backoff has doubled up to five minutes', () => {
    const delaysInSeconds = attemptTimes
      .slice(1)
      .map((time, index) => (time - attemptTimes[index]) / 1000);
    expect(delaysInSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  test('actions still reach the server in order', async () => {
    await phone.undoDose('20:00');
    server.clock.advance(1);
    await phone.skipDose('20:00');
    phone.transport.getOutcome = () => 'delivered';
    server.clock.advance(5 * MINUTE);
    await phone.waitUntilIdle();
    expect((await ann.dose('20:00')).actions.map(({kind}) => kind)).toEqual([
      'taken',
      'undo',
      'skip',
    ]);
  });
});

test('a slow reply cannot undo a later tap', async () => {
  await ann.refill(10);
  const releaseReply = phone.transport.delayNextReply('getHome');
  void phone.runtime.sync();
  await phone.waitUntilIdle();
  await phone.takeDose('08:00');
  expect(phone.countUnsynced()).toBe(0);

  phone.transport.getOutcome = () => 'requestLost';
  releaseReply();
  await phone.waitUntilIdle();
  expect([phone.getDose('08:00').state, phone.getStock()]).toEqual([
    'taken',
    39,
  ]);
});

test('a slow token refresh does not move the time of a tap', async () => {
  await phone.setForeground(false);
  server.clock.advance(3 * HOUR);
  await phone.waitUntilIdle();
  server.clock.advance(2 * HOUR);
  const releaseReply = phone.transport.delayNextReply('refreshSession');
  await phone.takeDose('20:00');
  server.clock.advance(10 * MINUTE);
  releaseReply();
  await phone.waitUntilIdle();
  expect((await ann.dose('20:00')).takenAt).toBe(ann.time('12:00'));
});

test('a double tap records once, whatever the action', async () => {
  await ann.add({
    id: 'ibuprofen',
    schedule: AS_NEEDED_SCHEDULE,
  });
  await phone.runSync();
  await phone.setOnline(false);
  const commands = phone.getCommands();
  const [morning, evening] = [phone.getDose('08:00'), phone.getDose('20:00')];

  const [taken, duplicateResult] = await runTwice(() => commands.take(morning));
  await runTwice(() =>
    commands.correct(taken, {takenAt: ann.time('06:50'), amount: 1}),
  );
  await runTwice(() => commands.undo(taken));
  await runTwice(() => commands.skip(evening));
  await runTwice(() => commands.refill('metformin', 10));
  const [asNeededDose] = await runTwice(() =>
    commands.takeAsNeeded('ibuprofen'),
  );
  expect(phone.getStock('ibuprofen')).toBe(28);
  await runTwice(() => commands.undo(asNeededDose));
  expect([duplicateResult, phone.countUnsynced()]).toEqual([null, 7]);
  expect([phone.getStock(), phone.getStock('ibuprofen')]).toEqual([40, 30]);

  await commands.takeAsNeeded('ibuprofen');
  server.clock.advance(2_000);
  await commands.takeAsNeeded('ibuprofen');
  await phone.setOnline(true);
  expect([phone.getStock(), phone.getStock('ibuprofen')]).toEqual([40, 26]);
});

test('stock has no intermediate value while the undo of an as-needed dose syncs', async () => {
  await ann.edit({
    schedule: AS_NEEDED_SCHEDULE,
  });
  await phone.runSync();
  const asNeededDose = await phone.getCommands().takeAsNeeded('metformin');
  await phone.waitUntilIdle();

  const observedStocks = new Set();
  phone.runtime.views.subscribe(() => observedStocks.add(phone.getStock()));
  phone.transport.setNextOutcome('recordDose', 'replyLost');
  await phone.undoDose(asNeededDose);
  await phone.runSync();
  expect([...observedStocks]).toEqual([30]);
});

test.each([
  [
    'an amount of zero',
    () => phone.getCommands().take(phone.getDose('08:00'), {amount: 0}),
  ],
  [
    'an oversized refill',
    () => phone.getCommands().refill('metformin', 10_001),
  ],
])('%s is rejected before it is queued', async (_, command) => {
  await expect(command()).rejects.toMatchObject({
    code: 'invalid_input',
    message: 'outOfRange',
  });
  expect(phone.countUnsynced()).toBe(0);
});

test('the background sync drains the outbox even if the phone missed the reconnection', async () => {
  await phone.setOnline(false);
  await phone.takeDose('08:00');
  await phone.setForeground(false);
  await phone.setOnline(true, {notifiesApp: false});
  await phone.runBackgroundSync();
  expect((await ann.dose('08:00')).state).toBe('taken');
});
