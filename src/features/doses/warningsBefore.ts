import {
  addDays,
  dosingWarnings,
  localDateOf,
  type Dose,
  type DosingWarning,
  type Intake,
} from '@dosewren/domain';
import {byId} from '../view/applyOutbox';
import type {Views} from '../view/createViews';

/** Half the gap of a monthly medicine. */
const NEIGHBOURING_DAYS = 16;

/** A backdated intake is judged against that time's history, as far as it is cached. */
export const warningsBefore = (
  views: Views,
  patientId: string,
  dose: Dose,
  intake: Intake,
): DosingWarning[] => {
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
  const known = byId([...history, ...view.doses]);
  return dosingWarnings(dose, intake, medicine, [...known.values()]);
};
