import {
  addMedicine,
  editMedicine,
  medicineIn,
  nextDoses,
  previewChange,
  regimenAfter,
  type ChangePreview,
  type Dose,
  type Instant,
  type Medicine,
  type MedicineDetails,
  type Regimen,
} from '@dosewren/domain';
import {blankValues, unitOf, type EditorValues} from './editorValues';
import {editorSchema} from './readValues';
import {listEditWarnings, type EditWarning} from './editWarnings';

const NEXT_DOSES = 4;
const DRAFT_ID = 'draft';

export type EditPreview = ChangePreview & {warnings: EditWarning[]};

export type DraftPreview = {
  next: Dose[];
  /** Null for a new medicine, and for an edit whose preview is empty. */
  change: EditPreview | null;
};

/** What saving would do, worked out by the rules that the server will use. */
export const previewDraft = (
  {patient, medicines, doses}: Regimen,
  {id = DRAFT_ID, details}: {id?: string; details: MedicineDetails},
  now: Instant,
): DraftPreview => {
  const before = {
    patient,
    medicines: medicines.filter(medicine => medicine.id === id),
    doses: doses.filter(dose => dose.medicineId === id),
  };
  const isEdit = before.medicines.length > 0;
  const saved = isEdit
    ? editMedicine(before, {id, details}, now)
    : addMedicine(before, {id, details, stockQty: 0}, now);
  const after = regimenAfter(before, saved);
  const change: EditPreview = {
    ...previewChange(before, saved, now),
    warnings: isEdit ? listEditWarnings(before, after, id, now) : [],
  };
  const isEmpty = Object.values(change).every(list => list.length === 0);
  return {
    next: nextDoses(after, medicineIn(after, id), now, NEXT_DOSES),
    change: isEdit && !isEmpty ? change : null,
  };
};

/** The details as soon as the schedule and dates are valid, whatever else is missing. */
export const detailsSoFar = (
  values: Pick<
    EditorValues,
    'schedule' | 'startDate' | 'endDate' | 'unitChoice' | 'unit'
  >,
  label: Pick<Medicine, 'name' | 'strength'>,
): MedicineDetails | undefined => {
  const {schedule, startDate, endDate} = values;
  const {data} = editorSchema.safeParse({
    ...blankValues(startDate),
    schedule,
    endDate,
    name: label.name,
    stockQty: '0',
  });
  return (
    data && {...data.details, strength: label.strength, unit: unitOf(values)}
  );
};
