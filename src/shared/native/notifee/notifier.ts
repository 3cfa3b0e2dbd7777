import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {
  Notifier,
  NotifierLabels,
  NotifierStatus,
} from '../../ports/notifier';
import {identify, onNotifeeEvent} from './events';
import {
  audible,
  channelIds,
  reminderActions,
  silenced,
  toNotification,
} from './toNotification';

const permissions: Record<AuthorizationStatus, NotifierStatus['permission']> = {
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  // Provisional notifications make no sound, so the user has yet to be asked.
  [AuthorizationStatus.PROVISIONAL]: 'undetermined',
};

const allowsExactAlarms = ({android}: NotificationSettings): boolean =>
  android.alarm !== AndroidNotificationSetting.DISABLED;

/** Android accepts an exact alarm that it has no permission for, and never rings it. */
const permittedAlarmType = async (): Promise<AlarmType> =>
  allowsExactAlarms(await notifee.getNotificationSettings())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

const status: Notifier['status'] = async () => {
  const [settings, channelBlocked, batteryRestricted] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.isChannelBlocked(channelIds.reminder),
    notifee.isBatteryOptimizationEnabled(),
  ]);
  return {
    permission: permissions[settings.authorizationStatus],
    exactAlarms: allowsExactAlarms(settings),
    channelBlocked,
    batteryRestricted,
  };
};

const shown: Notifier['shown'] = async () =>
  (await notifee.getDisplayedNotifications()).map(({notification}) =>
    identify(notification),
  );

export const createNotifier = (): Notifier => {
  let preparedLabels: NotifierLabels | undefined;
  const labels = (): NotifierLabels => {
    if (!preparedLabels) {
      throw new Error('Prepare the notifier before it notifies.');
    }
    return preparedLabels;
  };

  return {
    // iOS holds 64, and notifee documents 50 for Android.
    capacity: 50,
    defersRepeats: Platform.OS === 'android',
    status,
    shown,
    prepare: async latest => {
      preparedLabels = latest;
      await notifee.createChannels([
        {...audible, id: channelIds.reminder, name: latest.reminderChannel},
        {...audible, id: channelIds.notice, name: latest.noticeChannel},
      ]);
      await notifee.setNotificationCategories([
        {id: 'reminder', actions: reminderActions(latest)},
        {id: 'notice'},
      ]);
    },
    requestPermission: async () => {
      await notifee.requestPermission();
    },
    schedule: async ({at, repeatsDaily, ...content}) => {
      // notifee refuses a past time itself, but lets NaN through.
      if (!Number.isFinite(at)) {
        throw new Error(`Notification ${content.id} has no time.`);
      }
      await notifee.createTriggerNotification(
        toNotification(content, labels()),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: at,
          repeatFrequency: repeatsDaily
            ? RepeatFrequency.DAILY
            : RepeatFrequency.NONE,
          alarmManager: {type: await permittedAlarmType()},
        },
      );
    },
    show: async content => {
      const notification = toNotification(content, labels());
      const hasRung = (await shown()).some(({id}) => id === content.id);
      await notifee.displayNotification(
        hasRung ? silenced(notification) : notification,
      );
    },
    pendingIds: () => notifee.getTriggerNotificationIds(),
    cancelPending: ids => notifee.cancelTriggerNotifications(ids),
    dismiss: ids => notifee.cancelDisplayedNotifications(ids),
    onEvent: onNotifeeEvent,
  };
};
