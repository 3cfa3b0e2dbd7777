import {createFakePhone, isAndroid} from '../fakes/fakePhone';

const reminder = {
  id: 'dose',
  category: 'reminder',
  title: 'Time for Metformin',
  body: '1 tablet',
  data: {doses: '[]'},
};
let notifee;
let notifier;

beforeEach(async () => {
  notifee = createFakePhone().native.NotifeeApiModule;
  notifier =
    require('../../../src/shared/native/notifee/notifier').createNotifier();
  await notifier.prepare({
    reminderChannel: 'Reminders',
    noticeChannel: 'Notices',
    taken: 'Taken',
    snooze: 'Snooze 10 min',
  });
});

const schedule = async (changes = {}) => {
  const wanted = {...reminder, at: Date.now() + 60_000, ...changes};
  await notifier.schedule(wanted);
  return notifee.pending.get(wanted.id);
};

test('a reminder rings once, and only a daily notice repeats', async () => {
  expect((await schedule()).trigger).toMatchObject({
    timestamp: Date.now() + 60_000,
    repeatFrequency: -1,
  });
  expect((await schedule({repeatsDaily: true})).trigger.repeatFrequency).toBe(
    1,
  );
  expect(notifier).toMatchObject({capacity: 50, defersRepeats: isAndroid});
});

test.each([0, -1, NaN])('a time %d ms from now is rejected', async ms => {
  await expect(
    notifier.schedule({...reminder, at: Date.now() + ms}),
  ).rejects.toThrow(/future|no time/);
  expect(notifee.pending.size).toBe(0);
});

test('cancelling spares what is shown, and dismissing what is pending', async () => {
  await schedule();
  await notifier.show(reminder);
  await notifier.cancelPending(['dose']);
  expect(await notifier.pendingIds()).toEqual([]);
  expect(await notifier.shown()).toEqual([{id: 'dose', data: reminder.data}]);

  await schedule();
  await notifier.dismiss(['dose']);
  expect(await notifier.pendingIds()).toEqual(['dose']);
  expect(await notifier.shown()).toEqual([]);
});

test("a user's text stays text", async () => {
  const text = '<b>A</b> & B\nC';
  const expected = isAndroid ? '&lt;b&gt;A&lt;/b&gt; &amp; B<br>C' : text;
  const {notification} = await schedule({title: text, body: text});
  expect(notification).toMatchObject({title: expected, body: expected});
  expect(notification.android?.style.text).toBe(
    isAndroid ? expected : undefined,
  );
});

test('rewording a shown notification makes no second sound', async () => {
  const showRings = async () => {
    await notifier.show(reminder);
    const {android, ios} = notifee.tray.get('dose').notification;
    return isAndroid ? !android.onlyAlertOnce : ios.sound === 'default';
  };
  expect([await showRings(), await showRings()]).toEqual([true, false]);
});

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
])('authorization %d reads as %s', async (status, permission) => {
  notifee.settings.authorizationStatus = status;
  expect(await notifier.status()).toEqual({
    permission,
    channelBlocked: false,
    exactAlarms: true,
    batteryRestricted: false,
  });
});

test('permission is asked only on request', async () => {
  expect(notifee.requestPermission).not.toHaveBeenCalled();
  await notifier.requestPermission();
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

if (isAndroid) {
  test('a reminder has a loud channel, a body tap and two background actions', async () => {
    const {android} = (await schedule()).notification;
    const [channels] = notifee.createChannels.mock.lastCall;
    expect(channels.find(({id}) => id === android.channelId)).toMatchObject({
      name: 'Reminders',
      sound: 'default',
      importance: 4,
    });
    expect(android.pressAction).toEqual({
      id: 'default',
      launchActivity: 'default',
    });
    expect(android.actions).toEqual([
      {title: 'Taken', pressAction: {id: 'taken'}},
      {title: 'Snooze 10 min', pressAction: {id: 'snooze'}},
    ]);
  });

  test('a notice has its own channel and no actions', async () => {
    const {notification} = await schedule({category: 'notice', body: ''});
    expect(notification.android.channelId).toBe('notices-1');
    expect(notification.android.actions).toBeUndefined();
  });

  test('an alarm is exact only while that is permitted', async () => {
    const {AlarmType} = require('@notifee/react-native');
    const alarmType = async () => (await schedule()).trigger.alarmManager.type;
    expect(await alarmType()).toBe(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE);
    notifee.settings.android.alarm = 0;
    expect(await alarmType()).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });

  test('the status tells of what hinders reminders despite permission', async () => {
    notifee.settings.android.alarm = 0;
    notifee.isChannelBlocked.mockImplementation(
      async id => id === 'reminders-1',
    );
    notifee.isBatteryOptimizationEnabled.mockResolvedValue(true);
    expect(await notifier.status()).toEqual({
      permission: 'granted',
      channelBlocked: true,
      exactAlarms: false,
      batteryRestricted: true,
    });
  });
} else {
  test('a reminder is time-sensitive, with actions that work while locked', async () => {
    const {ios} = (await schedule()).notification;
    const [categories] = notifee.setNotificationCategories.mock.lastCall;
    expect(ios).toMatchObject({
      sound: 'default',
      interruptionLevel: 'timeSensitive',
    });
    expect(categories.find(({id}) => id === ios.categoryId).actions).toEqual([
      {id: 'taken', title: 'Taken'},
      {id: 'snooze', title: 'Snooze 10 min'},
    ]);
  });

  test('a notice does not break through Focus', async () => {
    const {ios} = (await schedule({category: 'notice'})).notification;
    expect(ios).toMatchObject({
      categoryId: 'notice',
      interruptionLevel: 'active',
    });
  });
}
