import {
  addDays,
  addMonths,
  earlierDate,
  localDateOf,
  startOfMonth,
  utcDateOf,
  type Instant,
} from '@dosewren/domain';
import type {QueryKey} from '@tanstack/react-query';
import type {CachedHome} from './cachedData';

const MOST_STORED_DOSES = 2_000;
const PAST_MONTHS = 2;

/** A very large snapshot leaves out its later days, which the view derives again. */
const truncateHome = (home: CachedHome, now: Instant): CachedHome => {
  const {patient, doses} = home.snapshot;
  if (doses.length <= MOST_STORED_DOSES) {
    return home;
  }
  const generatedThrough = earlierDate(
    patient.generatedThrough,
    addDays(localDateOf(now, patient.timeZone), 1),
  );
  return {
    ...home,
    serverGeneratedThrough:
      home.serverGeneratedThrough ?? patient.generatedThrough,
    snapshot: {
      ...home.snapshot,
      patient: {...patient, generatedThrough},
      doses: doses.filter(
        dose => dose.localDate <= generatedThrough || dose.actions.length > 0,
      ),
    },
  };
};

/** Returns the part of `data` to persist, or null. `isSpare` data may be evicted to free space. */
export const selectPersistedData = (
  [subject, patientId, part, month]: QueryKey,
  data: unknown,
  accountId: string,
  now: Instant,
): {data: unknown; isSpare: boolean} | null => {
  if (data === undefined) {
    return null;
  }
  switch (subject === 'patient' ? part : subject) {
    case 'careCircle':
    case 'supportDesk':
      return {data, isSpare: false};
    case 'home':
      return {
        data: truncateHome(data as CachedHome, now),
        isSpare: patientId !== accountId,
      };
    case 'labels':
      return {data, isSpare: true};
    case 'history':
      return String(month) >=
        startOfMonth(addMonths(utcDateOf(now), -PAST_MONTHS))
        ? {data, isSpare: true}
        : null;
    default:
      return null;
  }
};
