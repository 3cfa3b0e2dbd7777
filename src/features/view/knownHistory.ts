import {
  addMonths,
  startOfMonth,
  type Dose,
  type LocalDate,
  type Period,
} from '@dosewren/domain';
import type {CachedHome, CachedMonth} from '../cache/cachedData';

/** The first day of each month that a period touches. */
export const monthsOf = ({from, to}: Period): LocalDate[] => {
  const months: LocalDate[] = [];
  for (
    let month = startOfMonth(from);
    month <= to;
    month = addMonths(month, 1)
  ) {
    months.push(month);
  }
  return months;
};

/** The snapshot's and the months' doses, with the better informed ones last. */
export const knownHistory = (
  home: CachedHome,
  months: CachedMonth[],
): Dose[] => {
  const isCurrent = (month: CachedMonth): boolean =>
    month.revision >= home.newestRevision;
  return [
    ...months
      .filter(month => !isCurrent(month))
      .flatMap(month => month.doses)
      // What was pending back then may have been taken or removed since, and
      // the clock would call it missed.
      .filter(dose => dose.state !== 'pending' || dose.actions.length > 0),
    ...home.snapshot.doses,
    ...months.filter(isCurrent).flatMap(month => month.doses),
  ];
};
