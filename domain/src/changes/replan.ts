import {indexById} from '../collections';
import {plannedDoses} from '../doses/generate';
import {isDoseDue} from '../doses/state';
import type {Dose} from '../model/dose';
import type {Medicine} from '../model/medicine';
import type {Instant} from '../model/primitives';
import type {Patient} from '../model/user';
import {MINUTE, addDays, startOfMinute} from '../time/dates';
import {localDateOf} from '../time/zones';

export type DoseChanges = {
  addedDoses: Dose[];
  changedDoses: Dose[];
  removedDoseIds: string[];
};

export type ReplanOptions = {
  /** Both as they are after the change. */
  medicine: Medicine;
  patient: Patient;
  stored: readonly Dose[];
  now: Instant;
  /** Whether to make a dose of today whose time has already passed. */
  fillsPast: (dose: Dose) => boolean;
};

// A zone change can move a future dose back by two dates.
const DAYS_BACK = 2;

const movingFields = [
  'name',
  'strength',
  'unit',
  'amount',
  'localDate',
  'timeZone',
  'scheduledAt',
  'graceEndsAt',
] as const;

const withGraceFrom = (dose: Dose, start: Instant, patient: Patient): Dose => {
  const graceEndsAt = start + patient.graceMinutes * MINUTE;
  return {...dose, graceEndsAt, missedAt: graceEndsAt};
};

/** Reconciles the `stored` doses of `medicine` with its schedule. Only future pending doses move. */
export const replanDoses = ({
  medicine,
  patient,
  stored,
  now,
  fillsPast,
}: ReplanOptions): DoseChanges => {
  const today = localDateOf(now, patient.timeZone);
  const medicineDoses = stored.filter(dose => dose.medicineId === medicine.id);
  const unplanned = indexById(medicineDoses);
  const canMove = (dose: Dose): boolean =>
    dose.state === 'pending' && dose.scheduledAt > now;
  const makeQuiet = (dose: Dose): Dose =>
    withGraceFrom({...dose, kind: 'quiet'}, now, patient);
  const shouldCreate = (planned: Dose): boolean =>
    planned.scheduledAt > now ||
    (planned.localDate === today && fillsPast(planned));
  const createDose = (planned: Dose): Dose =>
    planned.graceEndsAt > now ? planned : makeQuiet(planned);

  const addedDoses: Dose[] = [];
  const changedDoses: Dose[] = [];
  const movedIntoPast: Dose[] = [];
  for (const planned of plannedDoses(
    medicine,
    patient,
    addDays(today, -DAYS_BACK),
    patient.generatedThrough,
  )) {
    const storedDose = unplanned.get(planned.id);
    unplanned.delete(planned.id);
    const isFuture = planned.scheduledAt > now;
    if (!storedDose) {
      if (shouldCreate(planned)) {
        addedDoses.push(createDose(planned));
      }
    } else if (storedDose.kind === 'withdrawn') {
      // It was recorded while unscheduled. From now on an undo must reopen it.
      if (shouldCreate(planned)) {
        changedDoses.push({...storedDose, kind: createDose(planned).kind});
      }
    } else if (
      canMove(storedDose) &&
      movingFields.some(field => storedDose[field] !== planned[field])
    ) {
      const moved = {...planned, actions: storedDose.actions};
      (isFuture ? changedDoses : movedIntoPast).push(moved);
    }
  }

  // Of the doses moved into the past, only the last is due now, and none is
  // while another is due: two at once would invite a double dose.
  const isAnotherDue = [...medicineDoses, ...addedDoses].some(dose =>
    isDoseDue(dose, now),
  );
  const dueNow = isAnotherDue ? undefined : movedIntoPast.pop();
  changedDoses.push(...movedIntoPast.map(makeQuiet));
  if (dueNow) {
    const scheduledAt = startOfMinute(now);
    changedDoses.push(
      withGraceFrom({...dueNow, scheduledAt}, scheduledAt, patient),
    );
  }

  return {
    addedDoses,
    changedDoses,
    removedDoseIds: [...unplanned.values()].filter(canMove).map(({id}) => id),
  };
};
