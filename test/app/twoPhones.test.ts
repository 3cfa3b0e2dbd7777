import {listAlerts} from '../server/care';
import {metformin} from '../server/patient';
import {createHousehold} from './household';

let server, ann, phone, phoneOf, ben, bensPhone, setCanRecord, endLink;
beforeEach(async () => {
  const household = await createHousehold();
  ({server, ann, phone, phoneOf} = household);
  ({ben, bensPhone, setCanRecord, endLink} = await household.addCaretaker());
});

const selected = () => bensPhone.runtime.store.getState().selectedPatientId;
const keysAboutAnn = () =>
  [...bensPhone.disk.values.keys()].filter(key => key.includes(ann.id));
const giveBenAMedicine = () =>
  bensPhone.runtime.changes.medicineSaver()({details: metformin, stockQty: 5});

test('an account that only cares for others opens on a patient', async () => {
  expect(selected()).toBe(ann.id);
  expect(bensPhone.day()).toEqual(['08:00 pending', '20:00 pending']);

  await giveBenAMedicine();
  expect(selected()).toBe(ann.id);
  await bensPhone.launch();
  expect(selected()).toBe(ben.id);
});

test.each([
  ['08:30', 'Already recorded', 'It counts once.'],
  [
    '08:31',
    'Possible double dose',
    'The two records are over 30 minutes apart, so check whether it was taken twice.',
  ],
])(
  'a second Taken at %s deducts nothing, and is told "%s"',
  async (time, title, outcome) => {
    await bensPhone.setOnline(false);
    await ann.waitUntil('08:00');
    await phone.take('08:00');
    await ann.waitUntil(time);
    await bensPhone.take('08:00');
    await bensPhone.setOnline(true);

    expect([bensPhone.stock(), (await ann.medicine()).stockQty]).toEqual([
      29, 29,
    ]);
    expect(bensPhone.dose('08:00').recordedBy.name).toBe('Ann');
    expect(bensPhone.notices()).toMatchObject([
      {
        title,
        message: `Metformin 500 mg (Today, 08:00), for Ann. Ann recorded it as taken (Today, 08:00). ${outcome}`,
      },
    ]);
  },
);

test('a notice outlives the app until it is dismissed', async () => {
  const tablet = await phoneOf(ann);
  await phone.take('08:00');
  await tablet.take('08:00');
  await tablet.launch();
  const [notice] = tablet.notices();
  expect(notice.message).toContain('You recorded it as taken on another phone');

  await tablet.runtime.dismissNotice(notice.id);
  await tablet.launch();
  expect(tablet.notices()).toEqual([]);
});

test('Skip after an unseen Taken is overruled, and its user is told', async () => {
  await bensPhone.take('08:00');
  await phone.skip('08:00');
  expect(phone.dose('08:00')).toMatchObject({
    state: 'taken',
    recordedBy: {name: 'Ben'},
  });
  expect(phone.notices()).toMatchObject([{title: 'Taken, not skipped'}]);
});

test('Taken after an unseen Skip wins too', async () => {
  await phone.skip('08:00');
  await bensPhone.take('08:00');
  await phone.sync();
  expect([phone.dose('08:00').state, phone.stock()]).toEqual(['taken', 29]);
});

test('an undo cancels only what its user had seen', async () => {
  await phone.take('08:00');
  await bensPhone.take('08:00');
  await phone.undo('08:00');
  expect(phone.dose('08:00')).toMatchObject({
    state: 'taken',
    recordedBy: {name: 'Ben'},
  });
  expect(phone.stock()).toBe(29);
});

test("a removed caretaker's queued Taken is refused, they are told, and the rest goes on", async () => {
  await giveBenAMedicine();
  await bensPhone.setOnline(false);
  await bensPhone.take('08:00');
  const {views, commandsFor} = bensPhone.runtime;
  await commandsFor(ben.id).take(views.of(ben.id).doses[0]);
  await endLink();
  await bensPhone.setOnline(true);

  expect((await ann.dose('08:00')).state).toBe('pending');
  expect(bensPhone.notices()).toMatchObject([
    {
      title: "A taken dose wasn't saved",
      message: expect.stringContaining('for Ann. You no longer have access'),
    },
  ]);
  expect(bensPhone.unsynced()).toBe(0);
  expect(views.of(ben.id).medicines[0].stockQty).toBe(4);
});

test.each([
  ['on show', () => ann.id],
  ['not on show', () => ben.id],
])(
  'revoking removes a patient %s from the phone at its next contact',
  async (_, shown) => {
    bensPhone.runtime.selectPatient(shown());
    expect(keysAboutAnn()).not.toEqual([]);
    await endLink();
    await bensPhone.sync();

    expect(bensPhone.view()).toBeNull();
    expect(selected()).toBe(ben.id);
    expect(keysAboutAnn()).toEqual([]);
    expect([...bensPhone.disk.values.values()].join()).not.toContain(ann.id);
  },
);

test('a background sync counts as that contact', async () => {
  await endLink();
  await bensPhone.launch({isForeground: false});
  expect(keysAboutAnn()).toEqual([]);
});

test('a Taken queued before recording was forbidden is taken back, with the read-only message', async () => {
  await bensPhone.setOnline(false);
  await bensPhone.take('08:00');
  await setCanRecord(false);
  await bensPhone.setOnline(true);

  expect(bensPhone.dose('08:00').state).toBe('pending');
  expect(bensPhone.notices()[0].message).toContain('read-only');
  await expect(bensPhone.take('08:00')).rejects.toMatchObject({
    code: 'read_only',
  });
});

test('the patient on show is polled every 30 seconds, but only in the foreground', async () => {
  await phone.take('08:00');
  server.clock.advance(30_000);
  await bensPhone.settled();
  expect(bensPhone.dose('08:00').state).toBe('taken');

  await bensPhone.setForeground(false);
  bensPhone.wire.sent = [];
  await phone.take('20:00');
  server.clock.advance(600_000);
  await bensPhone.settled();
  expect(bensPhone.wire.sent).toEqual([]);

  await bensPhone.setForeground(true);
  expect(bensPhone.dose('20:00').state).toBe('taken');
});

test('the profile follows the phone that last changed its language, and two phones do not fight', async () => {
  const spanish = await phoneOf(ann, {
    locale: {languageTag: 'es-MX', uses24HourClock: false},
  });
  await phone.launch();
  await spanish.launch();
  await phone.sync();
  expect((await ann.home()).patient).toMatchObject({
    language: 'es',
    uses24HourClock: false,
  });
  expect(phone.wire.sent).not.toContain('updateSettings');

  await phone.setForeground(false);
  phone.locale.uses24HourClock = false;
  await phone.setForeground(true);
  await spanish.sync();
  expect((await ann.home()).patient.language).toBe('en');
});

test('Taken, undo and Taken resolve the alert when they sync after the medicine was archived', async () => {
  await phone.setOnline(false);
  await phone.take('08:00');
  await ann.waitUntil('07:01');
  await phone.undo('08:00');
  await ann.waitUntil('08:00');
  await phone.take('08:00');

  await ann.waitUntil('09:00');
  await ann.setStatus('archived');
  await phone.setOnline(true);
  expect(await listAlerts(ben, 'missedDoses')).toMatchObject([
    {isResolved: true},
  ]);
});
