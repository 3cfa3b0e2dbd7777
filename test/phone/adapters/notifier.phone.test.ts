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

const scheduleReminder = async (overrides = {}) => {
  const timedReminder = {...reminder, at: Date.now() + 60_000, ...overrides};
  await notifier.schedule(timedReminder);
  return notifee.pending.get(timedReminder.id);
};

test('a reminder has a one-time trigger', async () => {
  expect((await scheduleReminder()).trigger).toMatchObject({
    timestamp: Date.now() + 60_000,
    repeatFrequency: -1,
  });
});

test('repeatsDaily sets a daily trigger', async () => {
  const {trigger} = await scheduleReminder({repeatsDaily: true});
  expect(trigger.repeatFrequency).toBe(1);
});

test("the notifier declares the platform's limits", () => {
  expect(notifier).toMatchObject({capacity: 50, defersRepeats: isAndroid});
});

test.each([0, -1, NaN])('a time %d ms from now is rejected', async ms => {
  await expect(
    notifier.schedule({...reminder, at: Date.now() + ms}),
  ).rejects.toThrow(/future|no time/);
  expect(notifee.pending.size).toBe(0);
});

test('cancelPending keeps a displayed notification with the same id', async () => {
  await scheduleReminder();
  await notifier.show(reminder);
  await notifier.cancelPending(['dose']);
  expect(await notifier.pendingIds()).toEqual([]);
  expect(await notifier.shown()).toEqual([{id: 'dose', data: reminder.data}]);
});

test('dismiss keeps a pending notification with the same id', async () => {
  await notifier.show(reminder);
  await scheduleReminder();
  await notifier.dismiss(['dose']);
  expect(await notifier.pendingIds()).toEqual(['dose']);
  expect(await notifier.shown()).toEqual([]);
});

test('user text is HTML-escaped on Android only', async () => {
  const text = '<b>A</b> & B\nC';
  const expected = isAndroid ? '&lt;b&gt;A&lt;/b&gt; &amp; B<br>C' : text;
  const {notification} = await scheduleReminder({title: text, body: text});
  expect(notification).toMatchObject({title: expected, body: expected});
  expect(notification.android?.style.text).toBe(
    isAndroid ? expected : undefined,
  );
});

test('updating a displayed notification plays no second sound', async () => {
  const showAndCheckSound = async () => {
    await notifier.show(reminder);
    const {android, ios} = notifee.tray.get('dose').notification;
    return isAndroid ? !android.onlyAlertOnce : ios.sound === 'default';
  };
  expect([await showAndCheckSound(), await showAndCheckSound()]).toEqual([
    true,
    false,
  ]);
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

test('only requestPermission prompts for permission', async () => {
  expect(notifee.requestPermission).not.toHaveBeenCalled();
  await notifier.requestPermission();
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

if (isAndroid) {
  test('a reminder uses a high-importance channel with sound', async () => {
    const {android} = (await scheduleReminder()).notification;
    const [channels] = notifee.createChannels.mock.lastCall;
    expect(channels.find(({id}) => id === android.channelId)).toMatchObject({
      name: 'Reminders',
      sound: 'default',
      importance: 4,
    });
  });

  test('a reminder has a press action and two background actions', async () => {
    const {android} = (await scheduleReminder()).notification;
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
    const {notification} = await scheduleReminder({
      category: 'notice',
      body: '',
    });
    expect(notification.android.channelId).toBe('notices-1');
    expect(notification.android.actions).toBeUndefined();
  });

  test('an alarm is exact only while that is permitted', async () => {
    const {AlarmType} = require('@notifee/react-native');
    const getScheduledAlarmType = async () =>
      (await scheduleReminder()).trigger.alarmManager.type;
    expect(await getScheduledAlarmType()).toBe(
      AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
    );
    notifee.settings.android.alarm = 0;
    expect(await getScheduledAlarmType()).toBe(
      AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    );
  });

  test('the status reports channel, alarm and battery restrictions', async () => {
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
  test('a reminder is time-sensitive', async () => {
    const {ios} = (await scheduleReminder()).notification;
    expect(ios).toMatchObject({
      sound: 'default',
      interruptionLevel: 'timeSensitive',
    });
  });

  test("a reminder's actions require no unlock", async () => {
    const {ios} = (await scheduleReminder()).notification;
    const [categories] = notifee.setNotificationCategories.mock.lastCall;
    expect(categories.find(({id}) => id === ios.categoryId).actions).toEqual([
      {id: 'taken', title: 'Taken'},
      {id: 'snooze', title: 'Snooze 10 min'},
    ]);
  });

  test('a notice is not time-sensitive', async () => {
    const {ios} = (await scheduleReminder({category: 'notice'})).notification;
    expect(ios).toMatchObject({
      categoryId: 'notice',
      interruptionLevel: 'active',
    });
  });
}
