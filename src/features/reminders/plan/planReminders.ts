import type {Instant} from '@dosewren/domain';
import {createNoticeWording, morningNotices} from './morningNotices';
import {planTray, type TrayPlan} from './planTray';
import {createReminderWording} from './reminderWording';
import {dueRings, remindableDoses, repeatRings, snoozeRings} from './rings';
import {sharePlaces} from './sharePlaces';
import {SCHEDULING_MARGIN, type Planned, type Situation} from './situation';
import {isImminent, triage} from './triage';

export type Plan = TrayPlan & {
  /** Soonest first. */
  schedule: Planned[];
  /** Pending notifications that are about to be delivered, to be left alone. */
  imminentIds: string[];
  /** When the first dose with no reminder is due. Null when there is none. */
  uncoveredFrom: Instant | null;
};

const silence = ({phone}: Situation): Plan => ({
  dismissIds: phone.shown.map(({id}) => id),
  reword: [],
  ringNow: [],
  schedule: [],
  imminentIds: [],
  uncoveredFrom: null,
});

/** The notifications that the phone should hold and show. It changes nothing. */
export const planReminders = (situation: Situation): Plan => {
  const {view, memory, now} = situation;
  if (!view.patient.notificationsEnabled) {
    return silence(situation);
  }

  const remindable = remindableDoses(situation);
  const due = dueRings(remindable, situation);
  const snoozes = due.flatMap(ring => snoozeRings(ring, situation));
  const repeats = view.patient.repeatReminders
    ? due.flatMap(ring => repeatRings(ring, situation))
    : [];
  const rings = triage([...due, ...snoozes, ...repeats], situation);

  const imminentIds = [...rings.imminentIds];
  const notices = morningNotices(situation).filter(notice => {
    if (isImminent(notice, situation)) {
      imminentIds.push(notice.id);
      return false;
    }
    // After travelling west, 09:00 comes twice on one date.
    return (
      notice.at > now &&
      !memory.bookings.some(({id, at}) => id === notice.id && at <= now)
    );
  });

  const {chosen, uncoveredFrom} = sharePlaces(
    [...rings.ahead, ...notices],
    imminentIds.length,
    situation,
  );
  const wordReminder = createReminderWording(situation);
  const wordNotice = createNoticeWording(situation);
  const earliest = now + SCHEDULING_MARGIN;
  return {
    ...planTray(remindable, rings.overdue, wordReminder, situation),
    schedule: chosen
      .map(each => (each.at < earliest ? {...each, at: earliest} : each))
      .map(each => ('doses' in each ? wordReminder(each) : wordNotice(each))),
    imminentIds,
    uncoveredFrom,
  };
};
