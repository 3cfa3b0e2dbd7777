import {
  addDays,
  DAYS_AHEAD,
  localDateOf,
  type LocalDate,
} from '@dosewren/domain';
import type {CachedHome, CachedMonth} from '../cache/cachedData';

/**
 * Whether the cache holds every dose of `date`. The snapshot also has a few
 * isolated older doses, from which adherence must not be computed.
 */
export const isDateCached = (
  date: LocalDate,
  {snapshot: {patient}, newestRevision, serverGeneratedThrough}: CachedHome,
  month: CachedMonth | undefined,
): boolean => {
  const snapshotStart = addDays(
    serverGeneratedThrough ?? patient.generatedThrough,
    -DAYS_AHEAD - 1,
  );
  const accountStart = localDateOf(patient.createdAt, patient.timeZone);
  if (date >= snapshotStart || date < accountStart) {
    return true;
  }
  if (!month) {
    return false;
  }
  if (month.revision >= newestRevision) {
    return true;
  }
  // A stale month is reliable up to its first pending dose, or else its last dose.
  return (
    month.doses.some(dose => dose.localDate >= date) &&
    !month.doses.some(
      dose => dose.state === 'pending' && dose.localDate <= date,
    )
  );
};
