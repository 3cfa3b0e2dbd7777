import {
  addDays,
  applyDoseAction,
  applyRefill,
  byDueTime,
  daysBetween,
  earlierDate,
  indexById,
  lastDateToGenerate,
  laterDate,
  localDateOf,
  plannedDoses,
  unstoredDose,
  withStateAt,
  type Dose,
  type Instant,
  type Medicine,
  type Period,
  type Person,
  type Snapshot,
} from '@dosewren/domain';
import type {DoseEntry, OutboxEntry} from '../outbox/outboxEntry';

/** The doses of a period that the server had not yet stored when it last spoke. */
export const derivedDoses = (
  {patient, medicines}: Snapshot,
  period: Period,
  now: Instant,
): Dose[] => {
  const from = laterDate(period.from, addDays(patient.generatedThrough, 1));
  const to = earlierDate(period.to, lastDateToGenerate(patient.timeZone, now));
  return from > to
    ? []
    : medicines.flatMap(medicine => plannedDoses(medicine, patient, from, to));
};

/**
 * For a dose that is not in the snapshot. A snapshot has every dose dated
 * yesterday or later, so the server has deleted such a dose. For an older one,
 * the entry's copy is the only data available.
 */
const getFallbackDose = ({dose, action}: DoseEntry): Dose =>
  daysBetween(dose.localDate, localDateOf(action.at, dose.timeZone)) > 1
    ? dose
    : unstoredDose(dose);

/**
 * Applies `entries` to `known` as the server will, and updates dose states to
 * `now`. If `known.doses` has a duplicate id, the last one is used.
 */
export const applyOutbox = (
  known: Pick<Snapshot, 'patient' | 'medicines' | 'doses'>,
  entries: readonly OutboxEntry[],
  by: Person,
  now: Instant,
): {doses: Dose[]; medicines: Medicine[]} => {
  const doses = indexById(known.doses);
  const medicines = indexById(known.medicines);

  for (const entry of entries) {
    if (entry.kind === 'refill') {
      const medicine = medicines.get(entry.action.medicineId);
      if (medicine) {
        medicines.set(
          medicine.id,
          applyRefill(medicine, entry.action).medicine,
        );
      }
      continue;
    }
    const {dose, medicine} = applyDoseAction(
      doses.get(entry.dose.id) ?? getFallbackDose(entry),
      {...entry.action, by},
      medicines.get(entry.dose.medicineId),
      known.patient,
    );
    if (dose) {
      doses.set(dose.id, dose);
    } else {
      doses.delete(entry.dose.id);
    }
    if (medicine) {
      medicines.set(medicine.id, medicine);
    }
  }

  return {
    doses: [...doses.values()]
      .map(dose => withStateAt(dose, now))
      .sort(byDueTime),
    medicines: [...medicines.values()],
  };
};
