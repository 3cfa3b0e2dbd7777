import {
  createActionEvent,
  createFakePhone,
  isAndroid,
  notifeeEvents,
  advanceTimers,
} from '../fakes/fakePhone';

const notification = {id: 'dose', data: {doses: '[]'}};
let phone;
let handler;

beforeEach(() => {
  phone = createFakePhone();
  handler = jest.fn(async () => undefined);
});

const subscribeHandler = () =>
  require('../../../src/shared/native/notifee/events').onNotifeeEvent(handler);

test.each(['notifyInForeground', 'notifyInBackground'])(
  '%s calls the handler until it unsubscribes',
  async method => {
    const unsubscribe = subscribeHandler();
    const {delivered, press, dismissed} = notifeeEvents;
    const triggerCreated = 7;
    for (const type of [triggerCreated, delivered, press, dismissed]) {
      await phone[method]({type, detail: {notification}});
    }
    await phone[method](createActionEvent(notification, 'taken'));
    await phone[method](createActionEvent(notification, 'snooze'));
    unsubscribe();
    await phone[method](createActionEvent(notification, 'taken'));

    expect(handler.mock.calls.flat()).toEqual(
      ['delivered', 'opened', 'dismissed', 'taken', 'snoozed'].map(type => ({
        type,
        ...notification,
      })),
    );
  },
);

test('the background task finishes even if the handler rejects', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const failure = new Error('disk full');
  handler.mockRejectedValue(failure);
  subscribeHandler();
  await phone.notifyInBackground(createActionEvent(notification, 'taken'));
  expect(warn).toHaveBeenCalledWith(failure);
});

test.each([
  ['default', isAndroid ? ['opened'] : []],
  ['taken', []],
])('an initial notification pressed with "%s" gives %j', async (id, types) => {
  phone.native.NotifeeApiModule.getInitialNotification.mockResolvedValue(
    createActionEvent(notification, id).detail,
  );
  subscribeHandler();
  await advanceTimers();
  expect(handler.mock.calls.map(([{type}]) => type)).toEqual(types);
});
