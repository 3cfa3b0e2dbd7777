import {
  DAY,
  DAYS_AHEAD,
  HOUR,
  addDays,
  dayNumberOf,
  dayPlanOf,
  instantOf,
  isCurrent,
  laterDate,
  utcDateOf,
  type Instant,
} from '@dosewren/domain';
import type {TimedNotification} from '../../../shared/ports/notifier';
import {createNoticeData} from '../notificationData';
import {translateFixedText} from './fixedTexts';
import {SCHEDULING_MARGIN, type Situation} from './situation';

const ID_PREFIX = 'openApp:';
const SINGLE_NOTICES = 7;
/** Longer than the longest interval between doses. */
const SEARCH_DAYS = 3_660;

export const isOpenAppNotice = (id: string): boolean =>
  id.startsWith(ID_PREFIX);

export const placesForOpenApp = ({phone}: Situation): number =>
  phone.defersRepeats ? 1 : SINGLE_NOTICES;

/** When the first dose after the days in the view is due, however far off. */
export const firstDoseBeyondView = ({view}: Situation): Instant | null => {
  const {patient, medicines, today} = view;
  const from = addDays(
    laterDate(patient.generatedThrough, addDays(today, DAYS_AHEAD)),
    1,
  );
  const plans = medicines
    .filter(
      medicine =>
        isCurrent(medicine, from) &&
        medicine.schedule.kind !== 'asNeeded' &&
        medicine.pause?.resumesOn !== null,
    )
    .map(dayPlanOf);

  const firstDay = dayNumberOf(from);
  const lastDay = plans.length > 0 ? firstDay + SEARCH_DAYS : firstDay;
  for (let day = firstDay; day < lastDay; day += 1) {
    const [time] = plans.flatMap(plan => plan(day)[0]?.timeOfDay ?? []).sort();
    if (time) {
      return instantOf(utcDateOf(day * DAY), time, patient.timeZone);
    }
  }
  return null;
};

/**
 * Asks daily to open the app, from the first dose that has no reminder. Where a
 * daily repeat would start before its date, a week of single notices stands in.
 */
export const openAppNotices = (
  from: Instant | null,
  {now, phone, view, localisation}: Situation,
): TimedNotification[] => {
  if (from === null) {
    return [];
  }
  // A day can be an hour short when the clocks change.
  const repeatsDaily = phone.defersRepeats || from - now < DAY - HOUR;
  const content = {
    category: 'notice',
    title: translateFixedText(localisation, 'reminders.openApp.title'),
    body: translateFixedText(localisation, 'reminders.openApp.body'),
    data: createNoticeData({
      accountId: view.patient.id,
      opens: {kind: 'home'},
      namesMedicines: false,
    }),
    repeatsDaily,
  } as const;
  return Array.from({length: repeatsDaily ? 1 : SINGLE_NOTICES}, (_, day) => ({
    ...content,
    id: `${ID_PREFIX}${day}`,
    at: Math.max(from, now + SCHEDULING_MARGIN) + day * DAY,
  }));
};
