import {addDays, DAY, HOUR, isTakenLate, MINUTE} from '@dosewren/domain';
import {daily} from '../server/patient';
import {createHousehold} from './household';

let server, ann, phone;
beforeEach(async () => {
  ({server, ann, phone} = await createHousehold());
});

describe('a dose taken offline', () => {
  beforeEach(async () => {
    await phone.setOnline(false);
    await phone.takeDose('08:00');
  });

  test('is in the view immediately, marked as unsynced', async () => {
    expect(phone.describeToday()).toEqual(['08:00 taken', '20:00 pending']);
    expect(phone.getStock()).toBe(29);
    expect([...phone.getView().waitingDoseIds]).toEqual([
      phone.getDose('08:00').id,
    ]);
    expect(await ann.day()).toEqual(['08:00 pending', '20:00 pending']);
  });

  test('is applied once on reconnection', async () => {
    await phone.setOnline(true);
    expect((await ann.dose('08:00')).actions).toHaveLength(1);
    expect(phone.getDose('08:00')).toEqual(await ann.dose('08:00'));
    expect(phone.getStock()).toBe(29);
    expect(phone.getView().waitingDoseIds.size).toBe(0);
  });
});

test.each([
  ['takeDose', 'taken'],
  ['skipDose', 'skipped'],
])(
  '%s at 08:05 overrides the missed state that the server set at 09:00',
  async (command, state) => {
    await phone.setOnline(false);
    await ann.waitUntil('08:05');
    await phone[command]('08:00');
    await ann.waitUntil('11:00');
    expect((await ann.dose('08:00')).state).toBe('missed');

    await phone.setOnline(true);
    const dose = await ann.dose('08:00');
    expect(dose).toMatchObject({state, recordedAt: ann.time('08:05')});
    expect(isTakenLate(dose)).toBe(false);
  },
);

test('a dose becomes missed offline when its grace ends', async () => {
  await phone.setOnline(false);
  server.clock.moveTo(ann.time('09:00') - 1);
  expect(phone.getDose('08:00').state).toBe('pending');
  server.clock.advance(1);
  expect(phone.getDose('08:00').state).toBe('missed');
});

test('a dose undone after its grace is pending for exactly five minutes', async () => {
  await phone.setOnline(false);
  await phone.takeDose('08:00');
  server.clock.moveTo(ann.time('10:00') + 20_000);
  await phone.undoDose('08:00');
  expect(phone.getStock()).toBe(30);
  server.clock.advance(5 * MINUTE - 1);
  expect(phone.getDose('08:00').state).toBe('pending');
  server.clock.advance(1);
  expect(phone.getDose('08:00').state).toBe('missed');
});

test.each([
  ['edited away', () => ann.edit({schedule: daily('20:00')})],
  ['archived', () => ann.setStatus('archived')],
  ['deleted', () => ann.remove()],
])('history gets a queued Taken whose medicine was %s', async (_, change) => {
  await phone.setOnline(false);
  await phone.takeDose('08:00');
  await change();
  await phone.setOnline(true);
  expect(await ann.dose('08:00')).toMatchObject({
    name: 'Metformin',
    state: 'taken',
  });
  expect(phone.getDose('08:00').state).toBe('taken');
  expect(phone.describeNotices()).toEqual([]);
});

test('a month offline, with a cold start each day, loses no dose', async () => {
  await ann.refill(70);
  await phone.runSync();
  await phone.setOnline(false);
  for (let dayIndex = 0; dayIndex < 31; dayIndex++) {
    phone.kill();
    await ann.waitUntil(`${addDays('2027-01-04', dayIndex)} 08:10`);
    await phone.launch();
    expect(phone.describeToday()).toEqual(['08:00 pending', '20:00 pending']);
    await phone.takeDose('08:00');
  }
  expect(phone.getStock()).toBe(69);
  expect(phone.getDose('2027-02-02 20:00').state).toBe('missed');
  expect(phone.getView().doses.at(-1).localDate).toBe('2027-02-10');

  await phone.setOnline(true);
  const doses = await ann.doses('2027-01-04', '2027-02-03');
  expect(doses.filter(({state}) => state === 'taken')).toHaveLength(31);
  expect(doses).toHaveLength(62);
  expect(phone.countUnsynced()).toBe(0);
  expect([phone.getStock(), (await ann.medicine()).stockQty]).toEqual([69, 69]);
});

test("the offline result of a refill and a correction equals the server's", async () => {
  await phone.setOnline(false);
  await ann.waitUntil('08:30');
  await phone.getCommands().refill('metformin', 10.5);
  const taken = await phone.getCommands().take(phone.getDose('08:00'));
  await phone
    .getCommands()
    .correct(taken, {takenAt: ann.time('08:10'), amount: 2});
  expect(phone.getStock()).toBe(38.5);
  expect([...phone.getView().waitingMedicineIds]).toEqual(['metformin']);
  const offlineDose = phone.getDose('08:00');

  await phone.setOnline(true);
  expect(await ann.dose('08:00')).toEqual(offlineDose);
  expect(offlineDose).toMatchObject({
    takenAt: ann.time('08:10'),
    recordedAt: ann.time('08:30'),
  });
  expect((await ann.medicine()).stockQty).toBe(38.5);
});

test('a stock count overrides earlier offline actions', async () => {
  await phone.setOnline(false);
  await ann.waitUntil('08:00');
  await phone.takeDose('08:00');
  await phone.getCommands().refill('metformin', 10);
  await ann.waitUntil('09:00');
  await ann.edit({stockQty: 12});
  await phone.setOnline(true);
  expect(phone.getStock()).toBe(12);
});

test('the undo limit applies to the time of the tap, not of the sync', async () => {
  await phone.takeDose('08:00');
  await phone.takeDose('20:00');
  await phone.setOnline(false);
  server.clock.advance(23 * HOUR);
  await phone.undoDose('2027-01-04 08:00');
  server.clock.advance(DAY);
  await expect(phone.undoDose('2027-01-04 20:00')).rejects.toMatchObject({
    code: 'undo_expired',
  });

  await phone.setOnline(true);
  await server.runJobs();
  expect(await ann.day('2027-01-04')).toEqual(['08:00 missed', '20:00 taken']);
});

describe.each([20, -20])('a clock error of %i minutes', minutes => {
  beforeEach(async () => {
    phone.clock.setError(minutes * MINUTE);
    await phone.takeDose('08:00');
  });

  test('is subtracted from the time of a tap', async () => {
    expect((await ann.dose('08:00')).takenAt).toBe(server.clock.now());
  });

  test('is reported', () => {
    expect(phone.runtime.store.getState().sync.clockErrorMinutes).toBe(minutes);
  });
});

test('a reply delayed by app suspension is not reported as a clock error', async () => {
  await phone.setForeground(false);
  const releaseReply = phone.transport.delayNextReply('getHome');
  await phone.runBackgroundSync();
  server.clock.advance(30 * MINUTE);
  phone.transport.getOutcome = () => 'requestLost';
  releaseReply();
  await phone.waitUntilIdle();
  expect(phone.runtime.store.getState().sync.clockErrorMinutes).toBe(0);
});

test('a tap keeps its time when a wrong clock is corrected before the sync', async () => {
  phone.clock.setError(40 * MINUTE);
  await phone.runSync();
  await phone.setOnline(false);
  await ann.waitUntil('07:30');
  await phone.launch();
  await phone.takeDose('08:00');

  await ann.waitUntil('11:00');
  phone.clock.setError(0);
  await phone.setOnline(true);
  expect((await ann.dose('08:00')).takenAt).toBe(ann.time('07:30'));
});
