import type {Instant, Medicine} from '@dosewren/domain';
import type {AlertContent, StoredAlert} from '../store/alertStore';
import {createAlert} from './alertRecords';

/** Returns no alerts if `resumedMedicines` is empty. */
export const createPauseEndedAlerts = (
  patientId: string,
  resumedMedicines: Medicine[],
  recipientIds: string[],
  now: Instant,
): StoredAlert[] => {
  if (resumedMedicines.length === 0) {
    return [];
  }
  const content: AlertContent = {
    kind: 'pauseEnded',
    medicines: resumedMedicines.map(({name, strength}) => ({name, strength})),
  };
  return recipientIds.map(recipientId =>
    createAlert({recipientId, personId: patientId, content}, now),
  );
};
