import type {Instant, Patient} from '@dosewren/domain';

export type SyncState = {
  revision: number;
  /** When one of the patient's own phones was last heard from. */
  syncedAt: Instant;
  /** The newest revision that one of those phones holds. */
  syncedRevision: number;
};

/** Everyone with a profile is one, even if they only care for others. */
export type StoredPatient = Patient &
  SyncState & {
    /** The next local midnight, when another day of doses is due. */
    generateAt: Instant;
    /** The next local 09:00, when this person's daily notices are due. */
    noticeAt: Instant;
  };

export type PatientStore = {
  find(id: string): Promise<StoredPatient | undefined>;
  findAll(ids: string[]): Promise<StoredPatient[]>;
  /** Locks in one fixed order, until the transaction ends. */
  lock(ids: string[]): Promise<StoredPatient[]>;
  /** The first `limit` patients whose `generateAt` has come. */
  listDueForGeneration(
    now: Instant,
    limit: number,
    excludedIds: string[],
  ): Promise<string[]>;
  /** The first `limit` people whose `noticeAt` has come. */
  listDueForNotices(
    now: Instant,
    limit: number,
    excludedIds: string[],
  ): Promise<string[]>;
  /** Leaves a patient who is already stored as they are. */
  addNew(patient: StoredPatient): Promise<void>;
  /** Replaces locked patients. */
  save(patients: StoredPatient[]): Promise<void>;
  /** Adds one to the revision of locked patients. */
  raiseRevisions(ids: string[]): Promise<void>;
  /** Never lowers the synced revision. */
  noteSynced(id: string, revision: number, at: Instant): Promise<void>;
};
