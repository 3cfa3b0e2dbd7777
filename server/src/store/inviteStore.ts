import type {Instant} from '@dosewren/domain';

export type StoredInvite = {
  codeHash: string;
  patientId: string;
  createdAt: Instant;
  expiresAt: Instant;
  usedBy: string | null;
};

export type InviteStore = {
  find(codeHash: string): Promise<StoredInvite | undefined>;
  /** Returns false, and stores nothing, if `codeHash` is already in use. */
  addNew(invite: StoredInvite): Promise<boolean>;
  /** Call it under the patient's lock. */
  markUsed(codeHash: string, usedBy: string): Promise<void>;
  removeExpired(now: Instant): Promise<void>;
};
