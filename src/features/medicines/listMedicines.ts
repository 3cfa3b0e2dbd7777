import {hasEnded, type Medicine} from '@dosewren/domain';
import {foldForSearch} from '../localisation/foldForSearch';
import type {PatientView} from '../view/patientView';

export const statusFilters = ['active', 'archived'] as const;
export type StatusFilter = (typeof statusFilters)[number];

/** Those that hold every word searched for, by name, with ended ones last. */
export const listMedicines = (
  {medicines, today}: Pick<PatientView, 'medicines' | 'today'>,
  statusFilter: StatusFilter,
  search: string,
): Medicine[] => {
  const words = foldForSearch(search).split(/\s+/);
  return medicines
    .filter(({status}) => status === statusFilter)
    .map(medicine => ({
      medicine,
      ended: Number(hasEnded(medicine, today)),
      // Without spaces, so that 500mg finds 500 mg.
      text: foldForSearch(`${medicine.name}${medicine.strength ?? ''}`).replace(
        /\s/g,
        '',
      ),
    }))
    .filter(({text}) => words.every(word => text.includes(word)))
    .sort(
      (a, b) =>
        a.ended - b.ended || Number(a.text > b.text) - Number(a.text < b.text),
    )
    .map(({medicine}) => medicine);
};
