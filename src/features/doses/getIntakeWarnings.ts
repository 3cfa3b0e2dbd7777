import {
  addDays,
  dosingWarnings,
  indexById,
  localDateOf,
  type Dose,
  type DosingWarning,
  type Intake,
} from '@dosewren/domain';
import type {Views} from '../view/createViews';

/** Half the gap of a monthly medicine. */
const NEIGHBOURING_DAYS = 16;

export type IntakeWarning =
  DosingWarning | {kind: 'nearerMissedDose'; dose: Dose; other: Dose};

/**
 * An intake nearer in time to a missed dose than to the future `dose` was
 * probably meant for the missed one, and would cancel the reminder of `dose`.
 */
const getMissedDoseWarnings = (
  dose: Dose,
  {takenAt}: Intake,
  knownDoses: readonly Dose[],
): IntakeWarning[] =>
  knownDoses
    .filter(
      other =>
        other.state === 'missed' &&
        other.medicineId === dose.medicineId &&
        Math.abs(takenAt - other.scheduledAt) < dose.scheduledAt - takenAt,
    )
    .slice(-1)
    .map(other => ({kind: 'nearerMissedDose', dose, other}));

/** A backdated intake is judged against that time's history, as far as it is cached. */
export const getIntakeWarnings = (
  views: Views,
  patientId: string,
  dose: Dose,
  intake: Intake,
): IntakeWarning[] => {
  const view = views.of(patientId);
  const medicine = view?.medicines.find(({id}) => id === dose.medicineId);
  if (!view || !medicine) {
    return [];
  }
  const day = localDateOf(intake.takenAt, dose.timeZone);
  const history =
    day < view.today
      ? views.historyReader(patientId, {
          from: addDays(day, -NEIGHBOURING_DAYS),
          to: addDays(day, NEIGHBOURING_DAYS),
          medicineId: medicine.id,
        })()
      : [];
  const knownDoses = indexById([...history, ...view.doses]);
  return [
    ...dosingWarnings(dose, intake, medicine, [...knownDoses.values()]),
    ...getMissedDoseWarnings(dose, intake, view.doses),
  ];
};
