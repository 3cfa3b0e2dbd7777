import type {ShownDose} from '@dosewren/domain';
import type {Unsubscribe} from '../../shared/ports/clock';
import type {PatientView} from '../view/patientView';

/** What the reminders need of the rest of the app. */
export type ReminderHost = {
  /** Rejects while the disk cannot be read. Each call then tries again. */
  ready(): Promise<void>;
  /** Whose phone this is, even once their session has expired. */
  accountId(): string | null;
  /** Null when signed out, and until the first snapshot has arrived. */
  ownView(): PatientView | null;
  /** The patients in the cached care circle. */
  getFollowedPatientIds(): string[];
  /** Fires when the account, its own view, its followed patients or `hasPush` changes. */
  onChange(listener: () => void): Unsubscribe;
  /** Records those still open, and resolves once that is on disk. */
  recordTaken(doses: ShownDose[]): Promise<void>;
  /** Never rejects. */
  sync(): Promise<void>;
  /** Whether the server can reach this phone through push. */
  hasPush(): boolean;
};
