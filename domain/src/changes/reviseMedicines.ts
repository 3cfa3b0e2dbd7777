import {plannedDoseById} from '../doses/generate';
import {isDoseDue} from '../doses/state';
import type {Dose} from '../model/dose';
import type {Medicine, StockChange} from '../model/medicine';
import type {Instant} from '../model/primitives';
import {isPaused} from '../schedule/pattern';
import {localDateOf} from '../time/zones';
import {
  afterCatchingUp,
  joinDoseChanges,
  type Regimen,
  type RegimenChange,
} from './change';
import {replanDoses, type DoseChanges} from './replan';

export type Revision = {medicine: Medicine; stockChange?: StockChange | null};

const getDoseChanges = (
  {patient, medicines, doses}: Regimen,
  medicine: Medicine,
  now: Instant,
): DoseChanges => {
  const before = medicines.find(each => each.id === medicine.id);
  const isPlannedBy = (plan: Medicine | undefined, dose: Dose): boolean =>
    plan !== undefined && plannedDoseById(dose.id, plan, patient) !== undefined;
  // Only adding or restoring creates a dose that is past its grace. After an
  // edit or a resume it would become missed and lower past adherence.
  const isAddedOrRestored = before?.status !== 'active';

  const changes = replanDoses({
    medicine,
    patient,
    stored: doses,
    now,
    fillsPast: dose =>
      !isPlannedBy(before, dose) &&
      (isAddedOrRestored || dose.graceEndsAt > now),
  });

  // A due dose stays in the history, but must not alert once it is unscheduled.
  // A pause starts on today's date, and also applies to a due dose of yesterday.
  const isPausedNow = isPaused(medicine, localDateOf(now, patient.timeZone));
  const silenced = doses
    .filter(
      dose =>
        dose.medicineId === medicine.id &&
        isDoseDue(dose, now) &&
        (isPausedNow || !isPlannedBy(medicine, dose)),
    )
    .map((dose): Dose => ({...dose, kind: 'quiet'}));
  return {...changes, changedDoses: [...changes.changedDoses, ...silenced]};
};

/** Saves new versions of medicines, with all that follows for their doses. */
export const reviseMedicines = (
  regimen: Regimen,
  revisions: Revision[],
  now: Instant,
): RegimenChange =>
  afterCatchingUp(regimen, now, current => ({
    ...joinDoseChanges(
      revisions.map(({medicine}) => getDoseChanges(current, medicine, now)),
    ),
    patient: current.patient,
    medicines: revisions.map(({medicine}) => medicine),
    stockChanges: revisions.flatMap(({stockChange}) => stockChange ?? []),
  }));
