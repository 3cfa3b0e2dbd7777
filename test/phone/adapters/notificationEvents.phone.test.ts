import {
  actionOn,
  createFakePhone,
  isAndroid,
  notifeeEvents,
  settle,
} from '../fakes/fakePhone';

const notification = {id: 'dose', data: {doses: '[]'}};
let phone;
let handler;

beforeEach(() => {
  phone = createFakePhone();
  handler = jest.fn(async () => undefined);
});

const listen = () =>
  require('../../../src/shared/native/notifee/events').onNotifeeEvent(handler);

test.each(['notifyInForeground', 'notifyInBackground'])(
  '%s reaches the handler until it stops listening',
  async route => {
    const stop = listen();
    const {delivered, press, dismissed} = notifeeEvents;
    const triggerCreated = 7;
    for (const type of [triggerCreated, delivered, press, dismissed]) {
      await phone[route]({type, detail: {notification}});
    }
    await phone[route](actionOn(notification, 'taken'));
    await phone[route](actionOn(notification, 'snooze'));
    stop();
    await phone[route](actionOn(notification, 'taken'));

    expect(handler.mock.calls.flat()).toEqual(
      ['delivered', 'opened', 'dismissed', 'taken', 'snoozed'].map(type => ({
        type,
        ...notification,
      })),
    );
  },
);

test('a handler that fails still lets the background task end', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const failure = new Error('disk full');
  handler.mockRejectedValue(failure);
  listen();
  await phone.notifyInBackground(actionOn(notification, 'taken'));
  expect(warn).toHaveBeenCalledWith(failure);
});

test.each([
  ['default', isAndroid ? ['opened'] : []],
  ['taken', []],
])('an initial notification pressed with "%s" gives %j', async (id, types) => {
  phone.native.NotifeeApiModule.getInitialNotification.mockResolvedValue(
    actionOn(notification, id).detail,
  );
  listen();
  await settle();
  expect(handler.mock.calls.map(([{type}]) => type)).toEqual(types);
});
