import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {NotificationContent, NotifierLabels} from '../../ports/notifier';

/** Android fixes a channel's sound and importance, so changing them needs a new id. */
export const channelIds = {reminder: 'reminders-1', notice: 'notices-1'};

export const pressIds = {body: 'default', taken: 'taken', snooze: 'snooze'};

export const reminderActions = (
  labels: NotifierLabels,
): {id: string; title: string}[] => [
  {id: pressIds.taken, title: labels.taken},
  {id: pressIds.snooze, title: labels.snooze},
];

/** Leaving the sound out means silence, on both platforms. */
export const audible = {sound: 'default', importance: AndroidImportance.HIGH};

/** Android reads a notification's texts as HTML. */
const asPlainText = (text: string): string =>
  Platform.OS === 'android'
    ? text
        .replace(/&/g, '&amp;')
        .replace(/</g, '&lt;')
        .replace(/>/g, '&gt;')
        .replace(/\n/g, '<br>')
    : text;

const androidReminder = (labels: NotifierLabels): NotificationAndroid => ({
  category: AndroidCategory.REMINDER,
  actions: reminderActions(labels).map(({id, title}) => ({
    title,
    pressAction: {id},
  })),
});

export const toNotification = (
  {id, category, title, body, data}: NotificationContent,
  labels: NotifierLabels,
): Notification => ({
  id,
  data,
  title: asPlainText(title),
  body: asPlainText(body),
  android: {
    // Android 7 has no channels, and reads these from the notification.
    ...audible,
    channelId: channelIds[category],
    smallIcon: 'ic_notification',
    showTimestamp: true,
    pressAction: {id: pressIds.body},
    ...(body !== '' && {
      style: {type: AndroidStyle.BIGTEXT, text: asPlainText(body)},
    }),
    ...(category === 'reminder' && androidReminder(labels)),
  },
  ios: {
    sound: audible.sound,
    categoryId: category,
    interruptionLevel: category === 'reminder' ? 'timeSensitive' : 'active',
  },
});

/** For rewording a notification that has already rung. */
export const silenced = (notification: Notification): Notification => ({
  ...notification,
  android: {...notification.android, onlyAlertOnce: true},
  ios: {
    categoryId: notification.ios?.categoryId,
    interruptionLevel: 'passive',
    foregroundPresentationOptions: {banner: false, sound: false, list: true},
  },
});
