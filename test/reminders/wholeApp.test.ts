import {HOUR} from '@dosewren/domain';
import {createHousehold} from '../app/household';
import {linkPeople} from '../server/care';
import {signUp} from '../server/client';
import {daily} from '../server/patient';

const listDisplayed = phone => phone.notifier.state().tray;
const listScheduled = phone => phone.notifier.state().pending;

/** Like the OS, launches a killed app in the background to deliver the event. */
const emitNotificationEvent = (
  phone,
  type,
  {id, data} = listDisplayed(phone)[0],
) => {
  void phone.notifier.emit({type, id, data});
  return phone.isRunning()
    ? phone.waitUntilIdle()
    : phone.launch({isForeground: false});
};

/** The 08:00 reminder is displayed on an offline phone, with the app killed. */
const setUpDisplayedReminder = async () => {
  const household = await createHousehold();
  household.phone.kill();
  await household.phone.setOnline(false);
  await household.ann.waitUntil('08:05');
  return household;
};

describe('Taken from a notification', () => {
  test('syncs with the time of the tap after an offline kill', async () => {
    const {ann, phone} = await setUpDisplayedReminder();
    await emitNotificationEvent(phone, 'taken');
    expect(listDisplayed(phone)).toEqual([]);

    phone.kill();
    await ann.waitUntil('11:00');
    expect(listDisplayed(phone)).toEqual([]);
    await phone.setOnline(true);
    await phone.launch();
    expect(await ann.dose('08:00')).toMatchObject({
      state: 'taken',
      takenAt: ann.time('08:05'),
      actions: [{kind: 'taken'}],
    });
  });

  test('is stored even if the server never replies', async () => {
    const {phone} = await setUpDisplayedReminder();
    await phone.setOnline(true);
    phone.transport.getOutcome = () => ({replyAfter: new Promise(() => {})});
    await emitNotificationEvent(phone, 'taken');
    phone.kill();
    await phone.setOnline(false);
    await phone.launch();
    expect(phone.describeToday()).toEqual(['08:00 taken', '20:00 pending']);
  });

  test('is idempotent, whichever step is killed before the event repeats', async () => {
    for (let killStepIndex = 0, wasKilled = true; wasKilled; killStepIndex++) {
      const {ann, phone} = await setUpDisplayedReminder();
      const [reminder] = listDisplayed(phone);
      await phone.setOnline(true);
      let stepCount = 0;
      phone.onStep = name =>
        name !== 'notifier.schedule' &&
        stepCount++ === killStepIndex &&
        phone.kill();
      await emitNotificationEvent(phone, 'taken', reminder);
      wasKilled = !phone.isRunning();
      phone.onStep = () => {};

      await emitNotificationEvent(phone, 'taken', reminder);
      expect((await ann.dose('08:00')).actions).toHaveLength(1);
      expect(phone.getStock()).toBe(29);
      expect(listScheduled(phone)[0].at).toBe(ann.time('20:00'));
    }
  });

  test('is not replayed over an undo', async () => {
    const {phone} = await setUpDisplayedReminder();
    const [reminder] = listDisplayed(phone);
    await emitNotificationEvent(phone, 'taken');
    await phone.undoDose('08:00');
    phone.kill();
    await emitNotificationEvent(phone, 'taken', reminder);
    expect(phone.describeToday()[0]).toBe('08:00 pending');
  });

  test('records only the open doses that the notification lists', async () => {
    const {ann, phone} = await createHousehold();
    await ann.add({id: 'aspirin', name: 'Aspirin', schedule: daily('08:00')});
    await phone.runSync();
    await ann.waitUntil('08:05');
    const [reminder] = listDisplayed(phone);
    await phone.skipDose('08:00');
    await ann.add({id: 'zinc', name: 'Zinc', schedule: daily('08:00')});
    await phone.runSync();

    await emitNotificationEvent(phone, 'taken', reminder);
    expect(phone.describeToday().slice(0, 3)).toEqual([
      '08:00 skipped',
      '08:00 taken',
      '08:00 pending',
    ]);
    expect(listDisplayed(phone).map(({body}) => body)).toEqual([
      'Zinc 500 mg, 1 tablet',
    ]);
  });

  test('is recorded even if the medicine has been deleted', async () => {
    const {ann, phone} = await createHousehold();
    phone.kill();
    await ann.remove();
    await ann.waitUntil('08:05');
    const [reminder] = listDisplayed(phone);
    await phone.launch();
    expect([...listDisplayed(phone), ...listScheduled(phone)]).toEqual([]);

    await emitNotificationEvent(phone, 'taken', reminder);
    expect(await ann.doses()).toMatchObject([
      {name: 'Metformin', state: 'taken'},
    ]);
  });

  test('works after the session has ended', async () => {
    const {ann, phone} = await createHousehold();
    await phone.endSession();
    await phone.runSync();
    await ann.waitUntil('08:05');
    await emitNotificationEvent(phone, 'taken');
    expect(phone.getSessionStatus()).toBe('expired');
    await phone.signIn(ann.email);
    expect((await ann.day())[0]).toBe('08:00 taken');
  });

  test('is ignored after another account signs in', async () => {
    const {server, phone} = await setUpDisplayedReminder();
    const [reminder] = listDisplayed(phone);
    await phone.setOnline(true);
    await phone.launch();
    await phone.runtime.session.signOut();
    expect([...listDisplayed(phone), ...listScheduled(phone)]).toEqual([]);
    expect([...phone.disk.values.keys()].join()).not.toContain('reminders');

    await phone.signIn((await signUp(server, 'Ben')).email);
    await emitNotificationEvent(phone, 'taken', reminder);
    await emitNotificationEvent(phone, 'opened', reminder);
    expect(phone.transport.sentRoutes).not.toContain('recordDose');
    expect(phone.runtime.reminders.opened.get()).toBeNull();
  });
});

test('Snooze works with the app killed and no network', async () => {
  const {ann, phone} = await setUpDisplayedReminder();
  await emitNotificationEvent(phone, 'snoozed');
  phone.kill();
  await ann.waitUntil('08:20');
  expect(listDisplayed(phone)).toMatchObject([{shownAt: ann.time('08:15')}]);
});

test('opening a reminder publishes its dose ids', async () => {
  const {phone} = await setUpDisplayedReminder();
  await emitNotificationEvent(phone, 'opened');
  expect(phone.runtime.reminders.opened.get()).toEqual({
    kind: 'reminder',
    doseIds: [phone.getDose('08:00').id],
  });
});

test('a delivery event dismisses the reminder of a dose recorded elsewhere', async () => {
  const {ann, phone} = await setUpDisplayedReminder();
  await ann.take('08:00');
  await phone.setOnline(true);
  await emitNotificationEvent(phone, 'delivered');
  expect(listDisplayed(phone)).toEqual([]);
});

test('notification actions extend the schedule through a month offline', async () => {
  const {server, phone} = await setUpDisplayedReminder();
  for (let doseIndex = 0; doseIndex < 60; doseIndex++) {
    await emitNotificationEvent(phone, 'taken');
    phone.kill();
    server.clock.advance(12 * 60 * 60_000);
    expect(listDisplayed(phone)[0].title).toMatch(/^1 dose due/);
  }
  expect(phone.countUnsynced()).toBe(60);
});

test("a caretaker's phone schedules no reminders for the selected patient", async () => {
  const {ann, addCaretaker} = await createHousehold();
  const {bensPhone} = await addCaretaker();
  bensPhone.runtime.selectPatient(ann.id);
  await bensPhone.runSync();
  expect(bensPhone.describeToday()).toHaveLength(2);
  expect(listScheduled(bensPhone)).toEqual([]);
});

test('coming to the foreground rewrites every trigger', async () => {
  const {phone} = await createHousehold();
  await phone.setForeground(false);
  let writeCount = 0;
  phone.onStep = name => name === 'notifier.schedule' && writeCount++;
  await phone.setForeground(true);
  expect(writeCount).toBe(listScheduled(phone).length);
});

describe('a push', () => {
  const message = {
    patientId: 'mum',
    title: 'Mum missed a dose',
    body: 'Due at 08:00',
  };
  let phone;

  beforeEach(async () => {
    const {ann, createSignedInPhone} = await createHousehold();
    phone = await createSignedInPhone(ann, {hasPush: true});
    await phone.push.inject({...message, alertId: 'a', recipientId: 'another'});
    await phone.push.inject({...message, alertId: 'b', recipientId: ann.id});
  });

  test('is displayed only for the signed-in account', () => {
    expect(listDisplayed(phone)).toMatchObject([
      {id: 'alert:b', category: 'notice', title: message.title},
    ]);
  });

  test('publishes its patient id when opened', async () => {
    await emitNotificationEvent(phone, 'opened');
    expect(phone.runtime.reminders.opened.get()).toEqual({
      kind: 'alert',
      patientId: 'mum',
    });
  });
});

test('a background sync rewrites every trigger after the time zone changes', async () => {
  const {phone} = await createHousehold();
  await phone.setForeground(false);
  phone.locale.timeZone = 'Europe/Madrid';
  let writeCount = 0;
  phone.onStep = name => name === 'notifier.schedule' && writeCount++;
  await phone.runBackgroundSync();
  expect(writeCount).toBe(listScheduled(phone).length);
});

describe("a pushed alert in a caretaker's tray", () => {
  const createMessage = (recipient, patient) => ({
    alertId: 'a',
    recipientId: recipient.id,
    patientId: patient.id,
    title: 'Ann missed a dose',
    body: 'Metformin 500 mg',
  });

  test('is dismissed when the link ends', async () => {
    const {ann, createSignedInPhone, addCaretaker} = await createHousehold();
    const {ben, endLink} = await addCaretaker();
    const phone = await createSignedInPhone(ben, {hasPush: true});
    await phone.push.inject(createMessage(ben, ann));
    expect(listDisplayed(phone)).toHaveLength(1);

    await endLink();
    await phone.runSync();
    expect(listDisplayed(phone)).toEqual([]);
  });

  test('stays if the phone has not cached the link yet', async () => {
    const {server, ann, createSignedInPhone} = await createHousehold();
    const ben = await signUp(server, 'Ben');
    const phone = await createSignedInPhone(ben, {hasPush: true});
    await phone.setOnline(false);
    await linkPeople(ann, ben);
    await phone.push.inject(createMessage(ben, ann));
    expect(listDisplayed(phone)).toHaveLength(1);
  });
});

test('a phone with a slow clock still displays the reminder of a dose marked missed', async () => {
  const {ann, phone} = await createHousehold();
  phone.clock.setError(-2 * HOUR);
  await ann.waitUntil('09:30');
  await phone.runSync();
  phone.kill();
  await ann.waitUntil('10:00');
  expect(listDisplayed(phone)).toMatchObject([{title: '1 dose due · 08:00'}]);
});
