import type {Instant} from '@dosewren/domain';

export type StoredCareLink = {
  id: string;
  patientId: string;
  caretakerId: string;
  canRecord: boolean;
  status: 'active' | 'revoked';
  createdAt: Instant;
  revokedAt: Instant | null;
};

export type CareLinkStore = {
  /** Finds a revoked link too. */
  find(id: string): Promise<StoredCareLink | undefined>;
  findActive(
    patientId: string,
    caretakerId: string,
  ): Promise<StoredCareLink | undefined>;
  /** The links that this person is on either side of. */
  listActive(personId: string): Promise<StoredCareLink[]>;
  /** These two list active links only. */
  listByPatients(patientIds: string[]): Promise<StoredCareLink[]>;
  listByCaretakers(caretakerIds: string[]): Promise<StoredCareLink[]>;
  /** When a link between these two was last revoked, or null if none was. */
  findRevokedAt(
    patientId: string,
    caretakerId: string,
  ): Promise<Instant | null>;
  /** Adds or replaces a link. Call it under the patient's lock. */
  save(link: StoredCareLink): Promise<void>;
};
