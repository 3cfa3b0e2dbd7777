import type {FollowedPatient} from '@dosewren/domain';
import type {PatientView} from '../view/patientView';

/** Whether a caretaker has recorded a dose that the patient's own phone has yet to hear of. */
export const hasUnheardRecord = (
  {doses, waitingDoseIds}: PatientView,
  {phoneIsBehind, lastSyncedAt}: FollowedPatient,
  caretakerId: string,
): boolean =>
  waitingDoseIds.size > 0 ||
  (phoneIsBehind &&
    doses.some(
      ({recordedBy, recordedAt, missedAt}) =>
        recordedBy?.id === caretakerId &&
        // A tap made offline can reach the server after that phone's last sync.
        Math.max(recordedAt ?? 0, missedAt) > (lastSyncedAt ?? 0),
    ));
