import type {Instant} from '@dosewren/domain';

export type StoredCareLink = {
  id: string;
  patientId: string;
  caretakerId: string;
  canRecord: boolean;
  status: 'active' | 'revoked';
  createdAt: Instant;
};

export type CareLinkStore = {
  findActive(
    patientId: string,
    caretakerId: string,
  ): Promise<StoredCareLink | undefined>;
  /** The links that this person is on either side of. */
  listActive(personId: string): Promise<StoredCareLink[]>;
  /** Adds or replaces a link. Call it under the patient's lock. */
  save(link: StoredCareLink): Promise<void>;
};
