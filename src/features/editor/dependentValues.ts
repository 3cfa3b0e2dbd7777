import {
  laterDate,
  unitsByForm,
  type LocalDate,
  type MedicineForm,
} from '@dosewren/domain';
import type {EditorKind, EditorValues} from './editorValues';

const kindsCountedFromStartDate: readonly EditorKind[] = [
  'interval',
  'cycle',
  'taper',
];

/**
 * The start date to suggest when the schedule kind changes. Counted from an old
 * start date, a new taper would already be over and a new cycle out of phase.
 */
export const getStartDateForKind = (
  kind: EditorKind,
  initialValues: EditorValues,
  today: LocalDate,
): LocalDate =>
  kind !== initialValues.schedule.kind &&
  kindsCountedFromStartDate.includes(kind)
    ? laterDate(initialValues.startDate, today)
    : initialValues.startDate;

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
