import {
  DAY,
  daysBetween,
  localDateOf,
  startOfMinute,
  type Dose,
  type Instant,
} from '@dosewren/domain';
import type {Localisation} from '../localisation/createLocalisation';

const DAYS_IN_MONTH = 30.44;

/** due now, due 5 minutes ago, in 2 hours, in 3 days, in 4 months */
export const describeWait = (
  {t, format}: Localisation,
  dose: Dose,
  now: Instant,
): string => {
  const wait = startOfMinute(dose.scheduledAt) - startOfMinute(now);
  const days = daysBetween(localDateOf(now, dose.timeZone), dose.localDate);
  if (wait === 0) {
    return t('home.next.now');
  }
  if (wait < 0) {
    return t('home.next.overdue', {duration: format.duration(wait)});
  }
  if (days >= 2 * DAYS_IN_MONTH) {
    return t('home.next.inMonths', {months: Math.round(days / DAYS_IN_MONTH)});
  }
  // People count days by the calendar, whatever the hour.
  return t('home.next.in', {
    duration: format.duration(wait < DAY ? wait : Math.max(days, 1) * DAY),
  });
};
