import {useCareCircle} from '../cache/useServerData';
import {useAccountId} from '../session/useSession';

/** Returns a predicate that accepts the user's own id and those of linked patients. */
export const useCanViewPatient = (): ((patientId: string) => boolean) => {
  const accountId = useAccountId();
  const patients = useCareCircle().data?.patients ?? [];
  return patientId =>
    patientId === accountId ||
    patients.some(({person}) => person.id === patientId);
};
