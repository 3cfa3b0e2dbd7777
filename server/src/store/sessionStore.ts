import type {Instant} from '@dosewren/domain';
import type {SyncState} from './patientStore';

export type SessionKeys = {
  tokenHash: string;
  tokenExpiresAt: Instant;
  refreshHash: string;
  /** The refresh token that these keys were made from. */
  previousRefreshHash: string;
  expiresAt: Instant;
};

export type Session = SessionKeys & {
  id: string;
  accountId: string;
  salt: string;
  pushToken: string | null;
  createdAt: Instant;
};

export type Caller = {
  sessionId: string;
  accountId: string;
  /** The patient whom the request is about, if there is one. */
  patient: (SyncState & {id: string; timeZone: string}) | null;
  /** That of the caller's active link to the patient. Null with no link. */
  canRecord: boolean | null;
};

export type SessionStore = {
  add(session: Session): Promise<void>;
  /** One read. A null `patientId` means the caller's own profile. */
  findCaller(
    tokenHash: string,
    patientId: string | null,
    now: Instant,
  ): Promise<Caller | undefined>;
  /** Matches the current or the previous refresh token. */
  lockByRefreshHash(hash: string): Promise<Session | undefined>;
  setKeys(id: string, keys: SessionKeys): Promise<void>;
  setPushToken(id: string, pushToken: string | null): Promise<void>;
  /** Takes the token from whichever sessions hold it. */
  releasePushToken(pushToken: string): Promise<void>;
  remove(id: string): Promise<void>;
  removeExpired(now: Instant): Promise<void>;
};
