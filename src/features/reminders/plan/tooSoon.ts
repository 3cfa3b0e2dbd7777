import {
  dosingWarnings,
  isTaken,
  type Dose,
  type Instant,
  type TakenDose,
} from '@dosewren/domain';
import type {Situation} from './situation';

export type TooSoonCheck = (dose: Dose, at: Instant) => TakenDose | undefined;

/** Finds the taken dose that makes it too soon to take `dose` at that time. */
export const createTooSoonCheck = ({view}: Situation): TooSoonCheck => {
  const watched = new Map(
    view.medicines.map(medicine => [
      medicine.id,
      {medicine, taken: [] as TakenDose[], safeFrom: 0},
    ]),
  );
  for (const dose of view.doses.filter(isTaken)) {
    const entry = watched.get(dose.medicineId);
    if (entry) {
      entry.taken.push(dose);
      entry.safeFrom = Infinity;
    }
  }

  return (dose, at) => {
    const entry = watched.get(dose.medicineId);
    if (!entry || dose.scheduledAt >= entry.safeFrom) {
      return undefined;
    }
    const {medicine, taken} = entry;
    const intake = {takenAt: at, amount: dose.amount};
    const other = dosingWarnings(dose, intake, medicine, taken)[0]?.other;
    // Later doses are further still from all that were taken.
    if (
      !other &&
      taken.every(
        each => each.takenAt <= at && each.scheduledAt < dose.scheduledAt,
      )
    ) {
      entry.safeFrom = Math.min(entry.safeFrom, at);
    }
    return other;
  };
};
