import type {
  NotificationContent,
  Notifier,
  TimedNotification,
} from '../../shared/ports/notifier';
import type {Localisation} from '../localisation/createLocalisation';
import {SNOOZE_MINUTES} from './memory';

/** No call rejects: each resolves to whether the phone accepted it. */
export type NotifierWriter = {
  prepare(): Promise<boolean>;
  /** Skips what the phone already holds, as far as this launch knows. */
  schedule(notification: TimedNotification): Promise<boolean>;
  show(notification: NotificationContent): Promise<boolean>;
  cancel(ids: string[]): Promise<boolean>;
  dismiss(ids: string[]): Promise<boolean>;
  /** Forgets every write but these, so that the others are made again. */
  trustOnly(pendingIds: ReadonlySet<string>): void;
};

const attempt = async (call: () => Promise<void>): Promise<boolean> => {
  try {
    await call();
    return true;
  } catch (error) {
    console.warn(error);
    return false;
  }
};

const isSame = (a: TimedNotification, b: TimedNotification): boolean =>
  a.at === b.at &&
  a.repeatsDaily === b.repeatsDaily &&
  a.title === b.title &&
  a.body === b.body &&
  a.data.accountId === b.data.accountId &&
  a.data.doses === b.data.doses;

export const createNotifierWriter = (
  notifier: Notifier,
  localisation: Localisation,
): NotifierWriter => {
  let written = new Map<string, TimedNotification>();
  let preparedIn: string | undefined;

  return {
    prepare: () =>
      attempt(async () => {
        const {language, t} = localisation;
        if (preparedIn !== language) {
          await notifier.prepare({
            reminderChannel: t('reminders.channels.reminders'),
            noticeChannel: t('reminders.channels.notices'),
            taken: t('reminders.actions.taken'),
            snooze: t('reminders.actions.snooze', {minutes: SNOOZE_MINUTES}),
          });
          preparedIn = language;
        }
      }),
    schedule: notification =>
      attempt(async () => {
        const before = written.get(notification.id);
        if (!before || !isSame(before, notification)) {
          written.delete(notification.id);
          await notifier.schedule(notification);
          written.set(notification.id, notification);
        }
      }),
    show: notification => attempt(() => notifier.show(notification)),
    // To some notification systems an empty list means all of them.
    cancel: async ids =>
      ids.length === 0 || attempt(() => notifier.cancelPending(ids)),
    dismiss: async ids =>
      ids.length === 0 || attempt(() => notifier.dismiss(ids)),
    trustOnly: pendingIds => {
      written = new Map([...written].filter(([id]) => pendingIds.has(id)));
    },
  };
};
