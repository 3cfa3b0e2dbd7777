import {
  byDueTime,
  eventTimeOf,
  HOUR,
  isCurrent,
  isPaused,
  isTaken,
  nextDoses,
  startOfMinute,
  type Dose,
  type Instant,
  type Medicine,
  type TakenDose,
} from '@dosewren/domain';
import {isDueSoon} from '../doses/answering';
import type {PatientView} from '../view/patientView';

const LATE_DOSE_WINDOW = 6 * HOUR;

// Without this row, a user who takes 23:30's dose at 00:45 would record tonight's.
const isRecentlyMissed = (dose: Dose, now: Instant): boolean =>
  eventTimeOf(dose) >= dose.graceEndsAt &&
  now - dose.scheduledAt < LATE_DOSE_WINDOW;

/** Lists today's scheduled doses, plus those of the adjacent days that are due soon, in grace or recently missed. */
export const listHomeDoses = (
  {doses, today}: PatientView,
  now: Instant,
): Dose[] =>
  doses.filter(
    dose =>
      dose.kind !== 'asNeeded' &&
      (dose.localDate === today ||
        (isDueSoon(dose, now) &&
          (dose.missedAt > now || isRecentlyMissed(dose, now)))),
  );

export const todaysCount = ({
  doses,
  today,
}: PatientView): {taken: number; total: number} => {
  const todays = doses.filter(
    dose => dose.localDate === today && dose.kind !== 'asNeeded',
  );
  return {taken: todays.filter(isTaken).length, total: todays.length};
};

/** Every unanswered dose of the soonest minute, which may be past, or months ahead. */
export const nextUp = (view: PatientView, now: Instant): Dose[] => {
  const thisWeek = view.doses.filter(
    dose => dose.kind === 'scheduled' && dose.state === 'pending',
  );
  const coming =
    thisWeek.length > 0
      ? thisWeek
      : view.medicines
          .flatMap(medicine => nextDoses(view, medicine, now, 1))
          .sort(byDueTime);
  const soonest = startOfMinute(coming[0]?.scheduledAt ?? now);
  return coming.filter(dose => startOfMinute(dose.scheduledAt) === soonest);
};

export type AsNeededMedicine = {
  medicine: Medicine;
  amount: number;
  lastTaken: TakenDose | undefined;
};

export const asNeededMedicines = ({
  medicines,
  doses,
  today,
}: PatientView): AsNeededMedicine[] =>
  medicines
    .filter(
      medicine =>
        isCurrent(medicine, today) &&
        !isPaused(medicine, today) &&
        medicine.startDate <= today,
    )
    .flatMap(medicine =>
      medicine.schedule.kind === 'asNeeded'
        ? {
            medicine,
            amount: medicine.schedule.amount,
            lastTaken: doses
              .filter(isTaken)
              .filter(dose => dose.medicineId === medicine.id)
              .sort((a, b) => b.takenAt - a.takenAt)[0],
          }
        : [],
    )
    .sort((a, b) => a.medicine.name.localeCompare(b.medicine.name));
