import {addDays, DAY, HOUR, isTakenLate, MINUTE} from '@dosewren/domain';
import {daily} from '../server/patient';
import {createHousehold} from './household';

let server, ann, phone;
beforeEach(async () => {
  ({server, ann, phone} = await createHousehold());
});

test('a dose taken offline shows at once, waits, and reaches the server once', async () => {
  await phone.setOnline(false);
  await phone.take('08:00');
  expect(phone.day()).toEqual(['08:00 taken', '20:00 pending']);
  expect(phone.stock()).toBe(29);
  expect([...phone.view().waitingDoseIds]).toEqual([phone.dose('08:00').id]);
  expect(await ann.day()).toEqual(['08:00 pending', '20:00 pending']);

  await phone.setOnline(true);
  expect((await ann.dose('08:00')).actions).toHaveLength(1);
  expect(phone.dose('08:00')).toEqual(await ann.dose('08:00'));
  expect(phone.stock()).toBe(29);
  expect(phone.view().waitingDoseIds.size).toBe(0);
});

test.each([
  ['take', 'taken'],
  ['skip', 'skipped'],
])(
  '%s at 08:05 wins over the missed that the server marked at 09:00',
  async (tap, state) => {
    await phone.setOnline(false);
    await ann.waitUntil('08:05');
    await phone[tap]('08:00');
    await ann.waitUntil('11:00');
    expect((await ann.dose('08:00')).state).toBe('missed');

    await phone.setOnline(true);
    const dose = await ann.dose('08:00');
    expect(dose).toMatchObject({state, recordedAt: ann.time('08:05')});
    expect(isTakenLate(dose)).toBe(false);
  },
);

test('offline, a dose turns missed when its grace ends', async () => {
  await phone.setOnline(false);
  server.clock.moveTo(ann.time('09:00') - 1);
  expect(phone.dose('08:00').state).toBe('pending');
  server.clock.advance(1);
  expect(phone.dose('08:00').state).toBe('missed');
});

test('a dose undone after its grace is pending for exactly five minutes', async () => {
  await phone.setOnline(false);
  await phone.take('08:00');
  server.clock.moveTo(ann.time('10:00') + 20_000);
  await phone.undo('08:00');
  expect(phone.stock()).toBe(30);
  server.clock.advance(5 * MINUTE - 1);
  expect(phone.dose('08:00').state).toBe('pending');
  server.clock.advance(1);
  expect(phone.dose('08:00').state).toBe('missed');
});

test.each([
  ['edited away', () => ann.edit({schedule: daily('20:00')})],
  ['archived', () => ann.setStatus('archived')],
  ['deleted', () => ann.remove()],
])('history gets a queued Taken whose medicine was %s', async (_, change) => {
  await phone.setOnline(false);
  await phone.take('08:00');
  await change();
  await phone.setOnline(true);
  expect(await ann.dose('08:00')).toMatchObject({
    name: 'Metformin',
    state: 'taken',
  });
  expect(phone.dose('08:00').state).toBe('taken');
  expect(phone.notices()).toEqual([]);
});

test('a month offline, with a cold start each day, loses no dose', async () => {
  await ann.refill(70);
  await phone.sync();
  await phone.setOnline(false);
  for (let day = 0; day < 31; day++) {
    phone.kill();
    await ann.waitUntil(`${addDays('2027-01-04', day)} 08:10`);
    await phone.launch();
    expect(phone.day()).toEqual(['08:00 pending', '20:00 pending']);
    await phone.take('08:00');
  }
  expect(phone.stock()).toBe(69);
  expect(phone.dose('2027-02-02 20:00').state).toBe('missed');
  expect(phone.view().doses.at(-1).localDate).toBe('2027-02-10');

  await phone.setOnline(true);
  const doses = await ann.doses('2027-01-04', '2027-02-03');
  expect(doses.filter(({state}) => state === 'taken')).toHaveLength(31);
  expect(doses).toHaveLength(62);
  expect(phone.unsynced()).toBe(0);
  expect([phone.stock(), (await ann.medicine()).stockQty]).toEqual([69, 69]);
});

test('a refill and a correction work offline, and agree with the server later', async () => {
  await phone.setOnline(false);
  await ann.waitUntil('08:30');
  await phone.commands().refill('metformin', 10.5);
  const taken = await phone.commands().take(phone.dose('08:00'));
  await phone
    .commands()
    .correct(taken, {takenAt: ann.time('08:10'), amount: 2});
  expect(phone.stock()).toBe(38.5);
  expect([...phone.view().waitingMedicineIds]).toEqual(['metformin']);
  const shown = phone.dose('08:00');

  await phone.setOnline(true);
  expect(await ann.dose('08:00')).toEqual(shown);
  expect(shown).toMatchObject({
    takenAt: ann.time('08:10'),
    recordedAt: ann.time('08:30'),
  });
  expect((await ann.medicine()).stockQty).toBe(38.5);
});

test('a count made after an offline tap stands', async () => {
  await phone.setOnline(false);
  await ann.waitUntil('08:00');
  await phone.take('08:00');
  await phone.commands().refill('metformin', 10);
  await ann.waitUntil('09:00');
  await ann.edit({stockQty: 12});
  await phone.setOnline(true);
  expect(phone.stock()).toBe(12);
});

test('the undo limit is judged by the tap, not by its arrival', async () => {
  await phone.take('08:00');
  await phone.take('20:00');
  await phone.setOnline(false);
  server.clock.advance(23 * HOUR);
  await phone.undo('2027-01-04 08:00');
  server.clock.advance(DAY);
  await expect(phone.undo('2027-01-04 20:00')).rejects.toMatchObject({
    code: 'undo_expired',
  });

  await phone.setOnline(true);
  await server.runJobs();
  expect(await ann.day('2027-01-04')).toEqual(['08:00 missed', '20:00 taken']);
});

test.each([20, -20])(
  'a clock %i minutes out is reported, and its taps corrected',
  async minutes => {
    phone.clock.setError(minutes * MINUTE);
    await phone.take('08:00');
    expect((await ann.dose('08:00')).takenAt).toBe(server.clock.now());
    expect(phone.runtime.store.getState().sync.clockErrorMinutes).toBe(minutes);
  },
);

test('a reply that waited for a suspended app is no clock error', async () => {
  await phone.setForeground(false);
  const release = phone.wire.hold('getHome');
  await phone.runBackgroundSync();
  server.clock.advance(30 * MINUTE);
  phone.wire.fateOf = () => 'requestLost';
  release();
  await phone.settled();
  expect(phone.runtime.store.getState().sync.clockErrorMinutes).toBe(0);
});

test('a tap keeps its time when a wrong clock is corrected before the sync', async () => {
  phone.clock.setError(40 * MINUTE);
  await phone.sync();
  await phone.setOnline(false);
  await ann.waitUntil('07:30');
  await phone.launch();
  await phone.take('08:00');

  await ann.waitUntil('11:00');
  phone.clock.setError(0);
  await phone.setOnline(true);
  expect((await ann.dose('08:00')).takenAt).toBe(ann.time('07:30'));
});
