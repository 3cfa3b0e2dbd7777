import {
  hasEnded,
  type Instant,
  type LocalDate,
  type Medicine,
  type MedicineDetails,
  type Regimen,
} from '@dosewren/domain';
import {findDuplicateByName, hasSameName} from '../medicines/duplicateName';
import {previewDraft, type EditPreview} from './previewDraft';

export type SaveWarnings = {
  /** Another medicine with the same name. */
  duplicate: Medicine | undefined;
  change: EditPreview | null;
  /** The end date, if this save moves it into the past. */
  pastEndDate: LocalDate | null;
};

type Draft = {
  id: string;
  details: MedicineDetails;
  /** The medicine before the edit. Undefined for a new one. */
  opened?: Medicine;
};

/** What the user must confirm before a valid draft is saved, or null. */
export const getSaveWarnings = (
  view: Regimen & {today: LocalDate},
  {id, details, opened}: Draft,
  now: Instant,
): SaveWarnings | null => {
  // After a lost response, `view` can already hold the new medicine itself.
  const otherMedicines = view.medicines.filter(medicine => medicine.id !== id);
  const isNewName = !opened || !hasSameName(opened, details);
  const duplicate = isNewName
    ? findDuplicateByName(otherMedicines, details)
    : undefined;

  const hadEnded = opened !== undefined && hasEnded(opened, view.today);
  const pastEndDate =
    !hadEnded && hasEnded(details, view.today) ? details.endDate : null;

  const {change} = previewDraft(view, {id, details}, now);
  return duplicate || change || pastEndDate
    ? {duplicate, change, pastEndDate}
    : null;
};
