import type {Dose, Instant} from '@dosewren/domain';
import {isDueSoon} from '../doses/answering';

/** Fewer rows than this leave the due dose within one swipe. */
const MIN_COLLAPSED_COUNT = 5;

/** One uninterrupted period with Home on screen. */
export type HomeVisit = {
  startedAt: Instant;
  isAnsweredDuringVisit: (dose: Dose) => boolean;
};

/**
 * Selects the doses that a long list hides behind a summary row. A row never
 * collapses during `visit`, which would move another dose's button under the
 * user's finger. Missed doses stay listed unless another dose is due soon.
 */
export const selectCollapsedDoses = (
  doses: readonly Dose[],
  visit: HomeVisit,
): Dose[] => {
  const isPastGrace = (dose: Dose): boolean =>
    dose.graceEndsAt <= visit.startedAt;
  const wasAnswered = (dose: Dose): boolean =>
    dose.recordedAt !== null && !visit.isAnsweredDuringVisit(dose);
  const hasDueDose = doses.some(
    dose =>
      !wasAnswered(dose) &&
      !isPastGrace(dose) &&
      isDueSoon(dose, visit.startedAt),
  );
  const collapsedDoses = doses.filter(
    dose =>
      wasAnswered(dose) ||
      (hasDueDose && isPastGrace(dose) && dose.state !== 'pending'),
  );
  return collapsedDoses.length >= MIN_COLLAPSED_COUNT ? collapsedDoses : [];
};
