import type {CareCircle, MedicineLabel, SupportDesk} from '@dosewren/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useRuntime} from '../runtime/RuntimeProvider';
import {useSession} from '../session/useSession';
import {useViewValue} from '../view/usePatientView';
import {
  careCircleQuery,
  medicineLabelsQuery,
  supportDeskQuery,
} from './queries';

// Offline, these hold the cached `data` and an `error` at once. Prefer the data.

export const useCareCircle = (): UseQueryResult<CareCircle> =>
  useQuery({
    ...careCircleQuery(useRuntime().api),
    enabled: useSession().status === 'signedIn',
    // Every sync reads it anew.
    refetchOnMount: false,
  });

export const useSupportDesk = (): UseQueryResult<SupportDesk> =>
  useQuery({
    ...supportDeskQuery(useRuntime().api),
    enabled: useSession().status === 'signedIn',
  });

/** Every medicine in a patient's history, deleted ones included. */
export const useMedicineLabels = (
  patientId: string,
): UseQueryResult<MedicineLabel[]> =>
  useQuery({
    ...medicineLabelsQuery(useRuntime().api, patientId),
    enabled: useViewValue(patientId, view => view !== null),
  });
