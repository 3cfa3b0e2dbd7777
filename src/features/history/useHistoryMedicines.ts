import {indexById, type MedicineLabel} from '@dosewren/domain';
import {useMemo} from 'react';
import {useMedicineLabels} from '../cache/useServerData';
import {useViewValue} from '../view/usePatientView';

const rank = {active: 0, archived: 1, deleted: 2};

/** Every medicine in a patient's history, current ones first. Offline, deleted ones may be missing. */
export const useHistoryMedicines = (patientId: string): MedicineLabel[] => {
  const {data: labels} = useMedicineLabels(patientId);
  const kept = useViewValue(patientId, view => view?.medicines);
  return useMemo(() => {
    // The view is the fresher of the two, and has all but the deleted ones.
    const deleted = (labels ?? []).map((label): MedicineLabel => ({
      ...label,
      status: 'deleted',
    }));
    return [...indexById([...deleted, ...(kept ?? [])]).values()].sort(
      (a, b) => rank[a.status] - rank[b.status] || a.name.localeCompare(b.name),
    );
  }, [labels, kept]);
};
