import {MINUTE} from '@dosewren/domain';
import {accountKey} from '../../src/features/storage/keys';
import {daily} from '../server/patient';
import {createActionEvent, isAndroid, notifeeEvents} from './fakes/fakePhone';
import {openApp, createSignedInPhone, waitUntil} from './phoneApp';

const startHeadlessApp = phone => {
  phone.restartApp('background');
  require('../../index');
};

const readStoredOutbox = (phone, patient) => {
  const text = phone.native.RNAsyncStorage.rows.get(
    accountKey(patient.id, 'outbox/0'),
  );
  return text ? JSON.parse(text).data.entries : [];
};

let warn;
beforeEach(() => {
  warn = jest.spyOn(console, 'warn').mockClear();
});

test("the planner's notifications pass notifee's validators within the limit of 50", async () => {
  const times = ['08', '10', '12', '14', '16', '18', '20', '22'];
  const {patient, listScheduled} = await createSignedInPhone({
    name: '<b>Ácido</b> & 💊',
    schedule: daily(...times.map(hour => `${hour}:00`)),
  });

  // The app logs a notification that notifee rejects.
  expect(warn).not.toHaveBeenCalled();
  expect(listScheduled().length).toBeGreaterThan(40);
  expect(listScheduled().length).toBeLessThanOrEqual(50);
  const [{notification, trigger}] = listScheduled();
  expect(trigger.timestamp).toBe(patient.time('08:00'));
  expect(notification.body).toContain(
    isAndroid ? '&lt;b&gt;Ácido&lt;/b&gt; &amp; 💊' : '<b>Ácido</b> & 💊',
  );
  expect(listScheduled().at(-1).notification.title).toMatch(/open Dosewren/i);
});

test('a headless, offline Taken is stored, then sent by background sync', async () => {
  const {phone, patient, fireNextTrigger} = await createSignedInPhone();
  const dose = await patient.dose('08:00');
  const reminder = fireNextTrigger();

  phone.system.isConnected = false;
  startHeadlessApp(phone);
  await phone.notifyInBackground(createActionEvent(reminder, 'taken'));
  expect(readStoredOutbox(phone, patient)).toMatchObject([
    {dose: {id: dose.id}, action: {kind: 'taken', at: dose.scheduledAt}},
  ]);
  expect(phone.native.NotifeeApiModule.tray.size).toBe(0);
  expect((await patient.medicine()).stockQty).toBe(30);

  phone.system.isConnected = true;
  startHeadlessApp(phone);
  const fetchEvent = {taskId: 'sync', timeout: false};
  await (isAndroid
    ? phone.runHeadlessTask('BackgroundFetch', fetchEvent)
    : phone.emitNativeEvent('fetch', fetchEvent));
  await waitUntil(() =>
    expect(phone.native.RNBackgroundFetch.finish).toHaveBeenCalledWith('sync'),
  );
  expect(await patient.day()).toEqual(['08:00 taken', '20:00 pending']);
  expect((await patient.medicine()).stockQty).toBe(29);
  expect(readStoredOutbox(phone, patient)).toEqual([]);
  expect(warn).not.toHaveBeenCalled();
});

test('a headless, offline Snooze schedules a reminder ten minutes later', async () => {
  const {phone, patient, fireNextTrigger} = await createSignedInPhone();
  const reminder = fireNextTrigger();

  phone.system.isConnected = false;
  startHeadlessApp(phone);
  await phone.notifyInBackground(createActionEvent(reminder, 'snooze'));

  expect(fireNextTrigger().body).toContain('Metformin');
  expect(Date.now()).toBe(patient.time('08:00') + 10 * MINUTE);
});

test('the first launch after a reinstall clears the keychain', async () => {
  const {phone} = await createSignedInPhone();
  const {RNAsyncStorage, RNKeychainManager} = phone.native;
  expect(RNKeychainManager.entries.size).toBe(1);

  RNAsyncStorage.rows.clear();
  phone.system.isConnected = false;
  startHeadlessApp(phone);

  await waitUntil(() => expect(RNKeychainManager.entries.size).toBe(0));
});

test('a tap on a reminder starts the app on its screen', async () => {
  const {phone, patient, fireNextTrigger} = await createSignedInPhone();
  const {detail} = createActionEvent(fireNextTrigger(), 'default');

  phone.restartApp();
  phone.native.NotifeeApiModule.getInitialNotification.mockResolvedValue(
    detail,
  );
  const screen = openApp(() => require('../../index'));
  const {act, fireEvent} = require('@testing-library/react-native/pure');
  if (!isAndroid) {
    await act(() =>
      phone.notifyInForeground({type: notifeeEvents.press, detail}),
    );
  }

  await screen.findByText('Snooze 10 min');
  await act(async () => {
    fireEvent.press(screen.getByText('Taken'));
    await waitUntil(async () =>
      expect(await patient.day()).toContain('08:00 taken'),
    );
  });
  screen.unmount();
});
