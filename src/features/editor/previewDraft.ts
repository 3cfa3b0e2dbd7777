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

const NEXT_DOSES = 4;
const DRAFT_ID = 'draft';

export type DraftPreview = {
  next: Dose[];
  /** Null for a new medicine, and for an edit that leaves today and the gaps alone. */
  change: ChangePreview | null;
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
  const change = previewChange(before, saved, now);
  return {
    next: nextDoses(after, medicineIn(after, id), now, NEXT_DOSES),
    change:
      isEdit && change.today.length + change.shortGaps.length > 0
        ? change
        : null,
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
