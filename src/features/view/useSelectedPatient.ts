import type {FollowedPatient} from '@dosewren/domain';
import {useCareCircle} from '../cache/useServerData';
import {useRuntime} from '../runtime/RuntimeProvider';
import {useAccountId} from '../session/useSession';
import {useStoreValue} from '../store/useStoreValue';

export type SelectedPatient = {
  patientId: string;
  isSelf: boolean;
  /** Their care link, when they are someone else. */
  followed: FollowedPatient | null;
  select: (patientId: string) => void;
};

/** Whom Home, Medicines and History show. */
export const useSelectedPatient = (): SelectedPatient => {
  const {selectPatient} = useRuntime();
  const accountId = useAccountId();
  const patientId =
    useStoreValue(state => state.selectedPatientId) ?? accountId;
  const {data: circle} = useCareCircle();
  return {
    patientId,
    isSelf: patientId === accountId,
    followed:
      circle?.patients.find(({person}) => person.id === patientId) ?? null,
    select: selectPatient,
  };
};
