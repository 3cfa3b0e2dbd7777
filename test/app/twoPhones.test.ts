import {listAlerts} from '../server/care';
import {metformin} from '../server/patient';
import {createHousehold} from './household';

let server,
  ann,
  phone,
  createSignedInPhone,
  ben,
  bensPhone,
  setCanRecord,
  endLink;
beforeEach(async () => {
  const household = await createHousehold();
  ({server, ann, phone, createSignedInPhone} = household);
  ({ben, bensPhone, setCanRecord, endLink} = await household.addCaretaker());
});

const getSelectedPatientId = () =>
  bensPhone.runtime.store.getState().selectedPatientId;
const listKeysForAnn = () =>
  [...bensPhone.disk.values.keys()].filter(key => key.includes(ann.id));
const addMedicineForBen = () =>
  bensPhone.runtime.changes.medicineSaver()({details: metformin, stockQty: 5});

test('an account that only cares for others opens on a patient', async () => {
  expect(getSelectedPatientId()).toBe(ann.id);
  expect(bensPhone.describeToday()).toEqual(['08:00 pending', '20:00 pending']);
});

test("a caretaker's first medicine changes the selection at the next launch", async () => {
  await addMedicineForBen();
  expect(getSelectedPatientId()).toBe(ann.id);
  await bensPhone.launch();
  expect(getSelectedPatientId()).toBe(ben.id);
});

test.each([
  ['08:30', 'Already recorded', 'It counts once.'],
  [
    '08:31',
    'Possible double dose',
    'The two records are over 30 minutes apart, so check whether it was taken twice.',
  ],
])(
  'a second Taken at %s gives the notice "%s" instead of a deduction',
  async (time, title, expectedAdvice) => {
    await bensPhone.setOnline(false);
    await ann.waitUntil('08:00');
    await phone.takeDose('08:00');
    await ann.waitUntil(time);
    await bensPhone.takeDose('08:00');
    await bensPhone.setOnline(true);

    expect([bensPhone.getStock(), (await ann.medicine()).stockQty]).toEqual([
      29, 29,
    ]);
    expect(bensPhone.getDose('08:00').recordedBy.name).toBe('Ann');
    expect(bensPhone.describeNotices()).toMatchObject([
      {
        title,
        message: `Metformin 500 mg (Today, 08:00), for Ann. Ann recorded it as taken (Today, 08:00). ${expectedAdvice}`,
      },
    ]);
  },
);

test('a notice persists across restarts until it is dismissed', async () => {
  const secondPhone = await createSignedInPhone(ann);
  await phone.takeDose('08:00');
  await secondPhone.takeDose('08:00');
  await secondPhone.launch();
  const [notice] = secondPhone.describeNotices();
  expect(notice.message).toContain('You recorded it as taken on another phone');

  await secondPhone.runtime.dismissNotice(notice.id);
  await secondPhone.launch();
  expect(secondPhone.describeNotices()).toEqual([]);
});

test('Taken overrides a later concurrent Skip, with a notice', async () => {
  await bensPhone.takeDose('08:00');
  await phone.skipDose('08:00');
  expect(phone.getDose('08:00')).toMatchObject({
    state: 'taken',
    recordedBy: {name: 'Ben'},
  });
  expect(phone.describeNotices()).toMatchObject([
    {title: 'Taken, not skipped'},
  ]);
});

test('Taken overrides an earlier concurrent Skip', async () => {
  await phone.skipDose('08:00');
  await bensPhone.takeDose('08:00');
  await phone.runSync();
  expect([phone.getDose('08:00').state, phone.getStock()]).toEqual([
    'taken',
    29,
  ]);
});

test('an undo does not cancel a concurrent Taken', async () => {
  await phone.takeDose('08:00');
  await bensPhone.takeDose('08:00');
  await phone.undoDose('08:00');
  expect(phone.getDose('08:00')).toMatchObject({
    state: 'taken',
    recordedBy: {name: 'Ben'},
  });
  expect(phone.getStock()).toBe(29);
});

test('revocation rejects only the queued actions for that patient', async () => {
  await addMedicineForBen();
  await bensPhone.setOnline(false);
  await bensPhone.takeDose('08:00');
  const {views, commandsFor} = bensPhone.runtime;
  await commandsFor(ben.id).take(views.of(ben.id).doses[0]);
  await endLink();
  await bensPhone.setOnline(true);

  expect((await ann.dose('08:00')).state).toBe('pending');
  expect(bensPhone.describeNotices()).toMatchObject([
    {
      title: "A taken dose wasn't saved",
      message: expect.stringContaining('for Ann. You no longer have access'),
    },
  ]);
  expect(bensPhone.countUnsynced()).toBe(0);
  expect(views.of(ben.id).medicines[0].stockQty).toBe(4);
});

test.each([
  ['selected', () => ann.id],
  ['not selected', () => ben.id],
])(
  'revocation removes a patient who is %s at the next sync',
  async (_, getPatientId) => {
    bensPhone.runtime.selectPatient(getPatientId());
    expect(listKeysForAnn()).not.toEqual([]);
    await endLink();
    await bensPhone.runSync();

    expect(bensPhone.getView()).toBeNull();
    expect(getSelectedPatientId()).toBe(ben.id);
    expect(listKeysForAnn()).toEqual([]);
    expect([...bensPhone.disk.values.values()].join()).not.toContain(ann.id);
  },
);

test('a background sync also removes a revoked patient', async () => {
  await endLink();
  await bensPhone.launch({isForeground: false});
  expect(listKeysForAnn()).toEqual([]);
});

test('a Taken queued before access became read-only is rolled back', async () => {
  await bensPhone.setOnline(false);
  await bensPhone.takeDose('08:00');
  await setCanRecord(false);
  await bensPhone.setOnline(true);

  expect(bensPhone.getDose('08:00').state).toBe('pending');
  expect(bensPhone.describeNotices()[0].message).toContain('read-only');
  await expect(bensPhone.takeDose('08:00')).rejects.toMatchObject({
    code: 'read_only',
  });
});

test('the selected patient is polled every 30 seconds, in the foreground only', async () => {
  await phone.takeDose('08:00');
  server.clock.advance(30_000);
  await bensPhone.waitUntilIdle();
  expect(bensPhone.getDose('08:00').state).toBe('taken');

  await bensPhone.setForeground(false);
  bensPhone.transport.sentRoutes = [];
  await phone.takeDose('20:00');
  server.clock.advance(600_000);
  await bensPhone.waitUntilIdle();
  expect(bensPhone.transport.sentRoutes).toEqual([]);

  await bensPhone.setForeground(true);
  expect(bensPhone.getDose('20:00').state).toBe('taken');
});

test('the profile has the locale of the phone whose locale changed last', async () => {
  const spanishPhone = await createSignedInPhone(ann, {
    locale: {languageTag: 'es-MX', uses24HourClock: false},
  });
  await phone.launch();
  await spanishPhone.launch();
  await phone.runSync();
  expect((await ann.home()).patient).toMatchObject({
    language: 'es',
    uses24HourClock: false,
  });
  expect(phone.transport.sentRoutes).not.toContain('updateSettings');

  await phone.setForeground(false);
  phone.locale.uses24HourClock = false;
  await phone.setForeground(true);
  await spanishPhone.runSync();
  expect((await ann.home()).patient.language).toBe('en');
});

test('Taken, undo and Taken resolve the alert when they sync after the medicine was archived', async () => {
  await phone.setOnline(false);
  await phone.takeDose('08:00');
  await ann.waitUntil('07:01');
  await phone.undoDose('08:00');
  await ann.waitUntil('08:00');
  await phone.takeDose('08:00');

  await ann.waitUntil('09:00');
  await ann.setStatus('archived');
  await phone.setOnline(true);
  expect(await listAlerts(ben, 'missedDoses')).toMatchObject([
    {isResolved: true},
  ]);
});
