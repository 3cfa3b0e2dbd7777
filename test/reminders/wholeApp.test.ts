import {HOUR} from '@dosewren/domain';
import {createHousehold} from '../app/household';
import {linkPeople} from '../server/care';
import {signUp} from '../server/client';
import {daily} from '../server/patient';

const trayOf = phone => phone.notifier.state().tray;
const pendingOf = phone => phone.notifier.state().pending;

/** The system starts a killed app, with no screen, to hand it the event. */
const report = (phone, type, {id, data} = trayOf(phone)[0]) => {
  void phone.notifier.emit({type, id, data});
  return phone.isRunning()
    ? phone.settled()
    : phone.launch({isForeground: false});
};

/** The 08:00 reminder shows on a phone that is offline, with the app killed. */
const ringing = async () => {
  const household = await createHousehold();
  household.phone.kill();
  await household.phone.setOnline(false);
  await household.ann.waitUntil('08:05');
  return household;
};

describe('Taken from a notification', () => {
  test('survives a kill while offline, and syncs later with the time of the tap', async () => {
    const {ann, phone} = await ringing();
    await report(phone, 'taken');
    expect(trayOf(phone)).toEqual([]);

    phone.kill();
    await ann.waitUntil('11:00');
    expect(trayOf(phone)).toEqual([]);
    await phone.setOnline(true);
    await phone.launch();
    expect(await ann.dose('08:00')).toMatchObject({
      state: 'taken',
      takenAt: ann.time('08:05'),
      actions: [{kind: 'taken'}],
    });
  });

  test('does not wait for a server that never answers', async () => {
    const {phone} = await ringing();
    await phone.setOnline(true);
    phone.wire.fateOf = () => ({replyAfter: new Promise(() => {})});
    await report(phone, 'taken');
    phone.kill();
    await phone.setOnline(false);
    await phone.launch();
    expect(phone.day()).toEqual(['08:00 taken', '20:00 pending']);
  });

  test('counts once, at whichever step the app is killed and the event repeated', async () => {
    for (let allowed = 0, wasKilled = true; wasKilled; allowed++) {
      const {ann, phone} = await ringing();
      const [reminder] = trayOf(phone);
      await phone.setOnline(true);
      let steps = 0;
      phone.onStep = name =>
        name !== 'notifier.schedule' && steps++ === allowed && phone.kill();
      await report(phone, 'taken', reminder);
      wasKilled = !phone.isRunning();
      phone.onStep = () => {};

      await report(phone, 'taken', reminder);
      expect((await ann.dose('08:00')).actions).toHaveLength(1);
      expect(phone.stock()).toBe(29);
      expect(pendingOf(phone)[0].at).toBe(ann.time('20:00'));
    }
  });

  test('is not replayed over an undo', async () => {
    const {phone} = await ringing();
    const [reminder] = trayOf(phone);
    await report(phone, 'taken');
    await phone.undo('08:00');
    phone.kill();
    await report(phone, 'taken', reminder);
    expect(phone.day()[0]).toBe('08:00 pending');
  });

  test('records only the doses that it names and that are still open', async () => {
    const {ann, phone} = await createHousehold();
    await ann.add({id: 'aspirin', name: 'Aspirin', schedule: daily('08:00')});
    await phone.sync();
    await ann.waitUntil('08:05');
    const [reminder] = trayOf(phone);
    await phone.skip('08:00');
    await ann.add({id: 'zinc', name: 'Zinc', schedule: daily('08:00')});
    await phone.sync();

    await report(phone, 'taken', reminder);
    expect(phone.day().slice(0, 3)).toEqual([
      '08:00 skipped',
      '08:00 taken',
      '08:00 pending',
    ]);
    expect(trayOf(phone).map(({body}) => body)).toEqual([
      'Zinc 500 mg, 1 tablet',
    ]);
  });

  test('reaches History though the medicine was deleted meanwhile', async () => {
    const {ann, phone} = await createHousehold();
    phone.kill();
    await ann.remove();
    await ann.waitUntil('08:05');
    const [reminder] = trayOf(phone);
    await phone.launch();
    expect([...trayOf(phone), ...pendingOf(phone)]).toEqual([]);

    await report(phone, 'taken', reminder);
    expect(await ann.doses()).toMatchObject([
      {name: 'Metformin', state: 'taken'},
    ]);
  });

  test('works after the session has ended', async () => {
    const {ann, phone} = await createHousehold();
    await phone.endSession();
    await phone.sync();
    await ann.waitUntil('08:05');
    await report(phone, 'taken');
    expect(phone.status()).toBe('expired');
    await phone.signIn(ann.email);
    expect((await ann.day())[0]).toBe('08:00 taken');
  });

  test('is never recorded for whoever signed in next', async () => {
    const {server, phone} = await ringing();
    const [reminder] = trayOf(phone);
    await phone.setOnline(true);
    await phone.launch();
    await phone.runtime.session.signOut();
    expect([...trayOf(phone), ...pendingOf(phone)]).toEqual([]);
    expect([...phone.disk.values.keys()].join()).not.toContain('reminders');

    await phone.signIn((await signUp(server, 'Ben')).email);
    await report(phone, 'taken', reminder);
    await report(phone, 'opened', reminder);
    expect(phone.wire.sent).not.toContain('recordDose');
    expect(phone.runtime.reminders.opened.get()).toBeNull();
  });
});

test('Snooze works with the app killed and no network', async () => {
  const {ann, phone} = await ringing();
  await report(phone, 'snoozed');
  phone.kill();
  await ann.waitUntil('08:20');
  expect(trayOf(phone)).toMatchObject([{shownAt: ann.time('08:15')}]);
});

test('opening a reminder names its doses for the screen', async () => {
  const {phone} = await ringing();
  await report(phone, 'opened');
  expect(phone.runtime.reminders.opened.get()).toEqual({
    kind: 'reminder',
    doseIds: [phone.dose('08:00').id],
  });
});

test('a delivery syncs, and takes back a reminder for a dose recorded elsewhere', async () => {
  const {ann, phone} = await ringing();
  await ann.take('08:00');
  await phone.setOnline(true);
  await report(phone, 'delivered');
  expect(trayOf(phone)).toEqual([]);
});

test('answering reminders keeps them coming through a month offline', async () => {
  const {server, phone} = await ringing();
  for (let answered = 0; answered < 60; answered++) {
    await report(phone, 'taken');
    phone.kill();
    server.clock.advance(12 * 60 * 60_000);
    expect(trayOf(phone)[0].title).toMatch(/^1 dose due/);
  }
  expect(phone.unsynced()).toBe(60);
});

test("a caretaker's phone never rings for the patient on show", async () => {
  const {ann, addCaretaker} = await createHousehold();
  const {bensPhone} = await addCaretaker();
  bensPhone.runtime.selectPatient(ann.id);
  await bensPhone.sync();
  expect(bensPhone.day()).toHaveLength(2);
  expect(pendingOf(bensPhone)).toEqual([]);
});

test('coming to the foreground rewrites every trigger', async () => {
  const {phone} = await createHousehold();
  await phone.setForeground(false);
  let writes = 0;
  phone.onStep = name => name === 'notifier.schedule' && writes++;
  await phone.setForeground(true);
  expect(writes).toBe(pendingOf(phone).length);
});

test('a push shows only for the signed-in account, and opens its patient', async () => {
  const {ann, phoneOf} = await createHousehold();
  const phone = await phoneOf(ann, {hasPush: true});
  const message = {
    patientId: 'mum',
    title: 'Mum missed a dose',
    body: 'Due at 08:00',
  };
  await phone.push.inject({...message, alertId: 'a', recipientId: 'another'});
  await phone.push.inject({...message, alertId: 'b', recipientId: ann.id});
  expect(trayOf(phone)).toMatchObject([
    {id: 'alert:b', category: 'notice', title: message.title},
  ]);

  await report(phone, 'opened');
  expect(phone.runtime.reminders.opened.get()).toEqual({
    kind: 'alert',
    patientId: 'mum',
  });
});

test('a background sync rewrites every trigger after the time zone changes', async () => {
  const {phone} = await createHousehold();
  await phone.setForeground(false);
  phone.locale.timeZone = 'Europe/Madrid';
  let writeCount = 0;
  phone.onStep = name => name === 'notifier.schedule' && writeCount++;
  await phone.runBackgroundSync();
  expect(writeCount).toBe(pendingOf(phone).length);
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
    const {ann, phoneOf, addCaretaker} = await createHousehold();
    const {ben, endLink} = await addCaretaker();
    const phone = await phoneOf(ben, {hasPush: true});
    await phone.push.inject(createMessage(ben, ann));
    expect(trayOf(phone)).toHaveLength(1);

    await endLink();
    await phone.sync();
    expect(trayOf(phone)).toEqual([]);
  });

  test('stays if the phone has not cached the link yet', async () => {
    const {server, ann, phoneOf} = await createHousehold();
    const ben = await signUp(server, 'Ben');
    const phone = await phoneOf(ben, {hasPush: true});
    await phone.setOnline(false);
    await linkPeople(ann, ben);
    await phone.push.inject(createMessage(ben, ann));
    expect(trayOf(phone)).toHaveLength(1);
  });
});

test('a phone with a slow clock still rings for a dose that the server has marked missed', async () => {
  const {ann, phone} = await createHousehold();
  phone.clock.setError(-2 * HOUR);
  await ann.waitUntil('09:30');
  await phone.sync();
  phone.kill();
  await ann.waitUntil('10:00');
  expect(trayOf(phone)).toMatchObject([{title: '1 dose due · 08:00'}]);
});
