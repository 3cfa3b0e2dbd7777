import type {ShownDose, Snapshot} from '@dosewren/domain';
import type {Unsubscribe} from '../../shared/ports/clock';

export type OwnData = Pick<Snapshot, 'patient' | 'medicines' | 'doses'>;

/** The account on this phone, which outlasts its session. */
export type Owner = {
  accountId: string;
  /**
   * As of now: the outbox applied, and doses derived through the seventh day
   * from today. Null until it has been fetched once.
   */
  data: OwnData | null;
};

/** What reminders need from the rest of the app. */
export interface ReminderSource {
  /**
   * Waits for the disk, never for the network. Null after signing out.
   * Rejects while the account, cache or outbox cannot be read.
   */
  readOwner(): Promise<Owner | null>;
  /** Calls back when `readOwner` may have a new answer. */
  onChange(listener: () => void): Unsubscribe;
  /** Records the owner's doses as taken now. Resolves once that is on disk. */
  take(doses: ShownDose[]): Promise<void>;
  /** Sends what waits and fetches what is new. Never rejects. */
  sync(): Promise<void>;
}
