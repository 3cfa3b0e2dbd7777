import type {Medicine} from '@dosewren/domain';
import {foldForSearch} from '../localisation/foldForSearch';

type MedicineLabel = Pick<Medicine, 'name' | 'strength'>;

/** With and without the strength, which some users type into the name. */
const getNormalisedNames = ({name, strength}: MedicineLabel): string[] =>
  [name, `${name}${strength ?? ''}`].map(text =>
    foldForSearch(text).replace(/\s/g, ''),
  );

export const hasSameName = (
  first: MedicineLabel,
  second: MedicineLabel,
): boolean =>
  getNormalisedNames(first).some(name =>
    getNormalisedNames(second).includes(name),
  );

/** Prefers an active medicine to an archived one. */
export const findDuplicateByName = (
  medicines: readonly Medicine[],
  label: MedicineLabel,
): Medicine | undefined => {
  const matches = medicines.filter(medicine => hasSameName(medicine, label));
  return matches.find(({status}) => status === 'active') ?? matches[0];
};
