import {listAlertMails} from '../server/care';
import {createHousehold} from './household';

let server, ann, ben, phone, services, sendPush;

beforeEach(async () => {
  const household = await createHousehold();
  ({server, ann} = household);
  ({ben} = await household.addCaretaker());
  sendPush = jest.fn(async () => {});
  server.dependencies.pushSender = {send: sendPush};
  services = {};
  phone = await household.createSignedInPhone(ben, {hasPush: true, services});
});

const setPermission = permission => {
  phone.notifier.setStatus({permission});
  return phone.runSync();
};

const countMissedDoseMessages = async () => {
  await ann.waitUntil('09:00');
  return {
    push: sendPush.mock.calls.length,
    mail: listAlertMails(server, ben).length,
  };
};

test('an alert is mailed while the phone denies notifications', async () => {
  await setPermission('denied');
  expect(await countMissedDoseMessages()).toEqual({push: 0, mail: 1});
});

test('an alert is pushed again once the phone allows notifications', async () => {
  await setPermission('denied');
  await setPermission('granted');
  expect(await countMissedDoseMessages()).toEqual({push: 1, mail: 0});
});

test("an alert is pushed as soon as the app's permission prompt is accepted", async () => {
  await setPermission('undetermined');
  await phone.runtime.reminders.requestPermission();
  await phone.waitUntilIdle();
  expect(await countMissedDoseMessages()).toEqual({push: 1, mail: 0});
});

test('an alert is mailed after the app restarts without a PushChannel', async () => {
  services.push = undefined;
  await phone.launch();
  expect(await countMissedDoseMessages()).toEqual({push: 0, mail: 1});
});
