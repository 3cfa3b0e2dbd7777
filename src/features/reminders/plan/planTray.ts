import {byDueTime, type Dose} from '@dosewren/domain';
import type {NotificationContent} from '../../../shared/ports/notifier';
import {
  isAlertOfEndedLink,
  isNoticeWithNames,
  type ReminderData,
} from '../notificationData';
import {isOpenAppNotice} from './openAppNotices';
import type {ReminderWording} from './reminderWording';
import {kindOfRing, snoozedUntil, type Ring} from './rings';
import type {Planned, Situation} from './situation';

export type TrayPlan = {
  dismissIds: string[];
  /** Shown reminders whose doses or words have changed. They make no sound. */
  reword: NotificationContent[];
  ringNow: Planned[];
};

/** Leaves each dose that is still open in one shown reminder: its latest. */
export const planTray = (
  remindable: readonly Dose[],
  overdue: readonly Ring[],
  word: ReminderWording,
  {phone, memory, followedPatientIds, view: {patient}}: Situation,
): TrayPlan => {
  const placed = new Set(overdue.flatMap(ring => ring.doses));
  const claim = (reminder: ReminderData): Dose[] => {
    const shownAt = new Map(
      reminder.doses.map(each => [each.id, each.scheduledAt]),
    );
    const doses = remindable.filter(
      dose =>
        shownAt.get(dose.id) === dose.scheduledAt &&
        !placed.has(dose) &&
        (snoozedUntil(memory, dose) ?? 0) <= reminder.at,
    );
    doses.forEach(dose => placed.add(dose));
    return doses;
  };

  const dismissIds: string[] = [];
  const reword: NotificationContent[] = [];
  const ringing = new Map(overdue.map(ring => [ring.id, ring]));
  const latestFirst = [...phone.shown].sort(
    (a, b) => (b.reminder?.at ?? 0) - (a.reminder?.at ?? 0),
  );

  for (const {id, data, reminder} of latestFirst) {
    if (!reminder) {
      if (
        isOpenAppNotice(id) ||
        isAlertOfEndedLink(data, followedPatientIds) ||
        (patient.hideMedicineNames && isNoticeWithNames(data))
      ) {
        dismissIds.push(id);
      }
      continue;
    }
    const doses = claim(reminder);
    const joined = ringing.get(id);
    if (joined) {
      ringing.set(id, {
        ...joined,
        doses: [...doses, ...joined.doses].sort(byDueTime),
      });
    }
    // Replacing a shown notification is silent, so one that must ring goes first.
    if (joined || doses.length === 0) {
      dismissIds.push(id);
      continue;
    }
    const kind = kindOfRing(id);
    const {notification} = word({id, kind, at: reminder.at, doses});
    if (
      notification.body !== data.body ||
      notification.data.doses !== data.doses
    ) {
      reword.push(notification);
    }
  }
  return {dismissIds, reword, ringNow: [...ringing.values()].map(word)};
};
