import {
  addDays,
  daysBetween,
  unitsByForm,
  type LocalDate,
  type MedicineForm,
} from '@dosewren/domain';
import type {EditorKind, EditorValues, ScheduleValues} from './editorValues';

const kindsCountedFromStartDate: readonly EditorKind[] = [
  'interval',
  'cycle',
  'taper',
];

/** The days after which an interval or a cycle repeats. Null for other kinds. */
const getRepeatDays = (schedule: ScheduleValues): number | null => {
  switch (schedule.kind) {
    case 'interval':
      return Number(schedule.every) * (schedule.period === 'weeks' ? 7 : 1);
    case 'cycle':
      return Number(schedule.daysOn) + Number(schedule.daysOff);
    default:
      return null;
  }
};

/**
 * The start date for an edited `schedule`. Counted from the saved start date, a
 * new taper would already be over, and a new interval or cycle out of phase.
 */
export const suggestStartDate = (
  schedule: ScheduleValues,
  {schedule: savedSchedule, startDate}: EditorValues,
  today: LocalDate,
): LocalDate => {
  if (startDate >= today) {
    return startDate;
  }
  if (schedule.kind !== savedSchedule.kind) {
    return kindsCountedFromStartDate.includes(schedule.kind)
      ? today
      : startDate;
  }
  const savedRepeatDays = getRepeatDays(savedSchedule);
  if (savedRepeatDays === null || savedRepeatDays === getRepeatDays(schedule)) {
    return startDate;
  }
  // The latest dose date of the interval, or the first day of the current cycle.
  return addDays(today, -(daysBetween(startDate, today) % savedRepeatDays));
};

/** Keeps a unit that the user selected if `nextForm` offers it too. */
export const getUnitForForm = (
  nextForm: MedicineForm,
  {form, unitChoice}: Pick<EditorValues, 'form' | 'unitChoice'>,
): EditorValues['unitChoice'] => {
  if (unitChoice === 'own') {
    return unitChoice;
  }
  const isDefaultUnit = unitChoice === unitsByForm[form][0];
  return !isDefaultUnit && unitsByForm[nextForm].includes(unitChoice)
    ? unitChoice
    : unitsByForm[nextForm][0];
};
