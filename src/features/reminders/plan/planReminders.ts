import type {Instant} from '@dosewren/domain';
import {
  createNoticeWording,
  planMorningNotices,
  outdatedNoticeIds,
} from './morningNotices';
import {planTray, type TrayPlan} from './planTray';
import {createReminderWording} from './reminderWording';
import {dueRings, listRemindableDoses, repeatRings, snoozeRings} from './rings';
import {sharePlaces} from './sharePlaces';
import {SCHEDULING_MARGIN, type Planned, type Situation} from './situation';
import {triageNotices, triageRings} from './triage';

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
  const {view, now} = situation;
  if (!view.patient.notificationsEnabled) {
    return silence(situation);
  }

  const remindable = listRemindableDoses(situation);
  const due = dueRings(remindable, situation);
  const snoozes = due.flatMap(ring => snoozeRings(ring, situation));
  const repeats = view.patient.repeatReminders
    ? due.flatMap(ring => repeatRings(ring, situation))
    : [];
  const rings = triageRings([...due, ...snoozes, ...repeats], situation);

  const allNotices = planMorningNotices(situation);
  const notices = triageNotices(allNotices, situation);
  const imminentIds = [...rings.imminentIds, ...notices.imminentIds];

  const {chosen, uncoveredFrom} = sharePlaces(
    [...rings.ahead, ...notices.ahead],
    imminentIds.length,
    situation,
  );
  const wordReminder = createReminderWording(situation);
  const wordNotice = createNoticeWording(situation);
  const earliest = now + SCHEDULING_MARGIN;
  const tray = planTray(remindable, rings.overdue, wordReminder, situation);
  return {
    ...tray,
    dismissIds: [
      ...tray.dismissIds,
      ...outdatedNoticeIds(allNotices, situation),
    ],
    schedule: chosen
      .map(each => (each.at < earliest ? {...each, at: earliest} : each))
      .map(each => ('doses' in each ? wordReminder(each) : wordNotice(each))),
    imminentIds,
    uncoveredFrom,
  };
};
