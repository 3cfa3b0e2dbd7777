import {MINUTE} from '@dosewren/domain';
import {accountKey} from '../../src/features/storage/keys';
import {daily} from '../server/patient';
import {actionOn, isAndroid, notifeeEvents} from './fakes/fakePhone';
import {openApp, signedInPhone, waitUntil} from './phoneApp';

const startWithNoScreen = phone => {
  phone.restart('background');
  require('../../index');
};

const storedOutbox = (phone, patient) => {
  const text = phone.native.RNAsyncStorage.rows.get(
    accountKey(patient.id, 'outbox/0'),
  );
  return text ? JSON.parse(text).data.entries : [];
};

let warn;
beforeEach(() => {
  warn = jest.spyOn(console, 'warn').mockClear();
});

test("the planner's notifications pass notifee's validators and fit the phone", async () => {
  const times = ['08', '10', '12', '14', '16', '18', '20', '22'];
  const {patient, scheduled} = await signedInPhone({
    name: '<b>Ácido</b> & 💊',
    schedule: daily(...times.map(hour => `${hour}:00`)),
  });

  // The app logs a notification that notifee refuses.
  expect(warn).not.toHaveBeenCalled();
  expect(scheduled().length).toBeGreaterThan(40);
  expect(scheduled().length).toBeLessThanOrEqual(50);
  const [{notification, trigger}] = scheduled();
  expect(trigger.timestamp).toBe(patient.time('08:00'));
  expect(notification.body).toContain(
    isAndroid ? '&lt;b&gt;Ácido&lt;/b&gt; &amp; 💊' : '<b>Ácido</b> & 💊',
  );
  expect(scheduled().at(-1).notification.title).toMatch(/open Dosewren/i);
});

test('Taken with no screen and no network is stored, then sent by background sync', async () => {
  const {phone, patient, ringNext} = await signedInPhone();
  const dose = await patient.dose('08:00');
  const reminder = ringNext();

  phone.system.isConnected = false;
  startWithNoScreen(phone);
  await phone.notifyInBackground(actionOn(reminder, 'taken'));
  expect(storedOutbox(phone, patient)).toMatchObject([
    {dose: {id: dose.id}, action: {kind: 'taken', at: dose.scheduledAt}},
  ]);
  expect(phone.native.NotifeeApiModule.tray.size).toBe(0);
  expect((await patient.medicine()).stockQty).toBe(30);

  phone.system.isConnected = true;
  startWithNoScreen(phone);
  const turn = {taskId: 'turn', timeout: false};
  await (isAndroid
    ? phone.runHeadlessTask('BackgroundFetch', turn)
    : phone.emit('fetch', turn));
  await waitUntil(() =>
    expect(phone.native.RNBackgroundFetch.finish).toHaveBeenCalledWith('turn'),
  );
  expect(await patient.day()).toEqual(['08:00 taken', '20:00 pending']);
  expect((await patient.medicine()).stockQty).toBe(29);
  expect(storedOutbox(phone, patient)).toEqual([]);
  expect(warn).not.toHaveBeenCalled();
});

test('Snooze with no screen and no network rings again in ten minutes', async () => {
  const {phone, patient, ringNext} = await signedInPhone();
  const reminder = ringNext();

  phone.system.isConnected = false;
  startWithNoScreen(phone);
  await phone.notifyInBackground(actionOn(reminder, 'snooze'));

  expect(ringNext().body).toContain('Metformin');
  expect(Date.now()).toBe(patient.time('08:00') + 10 * MINUTE);
});

test('the first launch after a reinstall clears the keychain', async () => {
  const {phone} = await signedInPhone();
  const {RNAsyncStorage, RNKeychainManager} = phone.native;
  expect(RNKeychainManager.entries.size).toBe(1);

  RNAsyncStorage.rows.clear();
  phone.system.isConnected = false;
  startWithNoScreen(phone);

  await waitUntil(() => expect(RNKeychainManager.entries.size).toBe(0));
});

test('a tap on a reminder starts the app on its screen', async () => {
  const {phone, patient, ringNext} = await signedInPhone();
  const {detail} = actionOn(ringNext(), 'default');

  phone.restart();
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
