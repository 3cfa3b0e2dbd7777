import type {Medicine, MedicineDetails} from '@dosewren/domain';
import {foldForSearch} from '../localisation/foldForSearch';

const namesOf = ({
  name,
  strength,
}: Pick<Medicine, 'name' | 'strength'>): string[] =>
  // Some people type the strength into the name.
  [name, `${name}${strength ?? ''}`].map(text =>
    foldForSearch(text).replace(/\s/g, ''),
  );

/** Another medicine of this name, an active one first, unless `opened` already had the name. */
export const namesakeOf = (
  medicines: readonly Medicine[],
  details: MedicineDetails,
  opened?: Medicine,
): Medicine | undefined => {
  const isNamesake = (medicine: Medicine): boolean =>
    namesOf(medicine).some(name => namesOf(details).includes(name));
  const others =
    opened && isNamesake(opened)
      ? []
      : medicines.filter(each => each.id !== opened?.id && isNamesake(each));
  return others.find(({status}) => status === 'active') ?? others[0];
};
