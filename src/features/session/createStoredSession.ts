import type {Services} from '../../shared/ports/services';
import {throwStorageError} from '../api/appError';
import {storedFormat} from '../storage/storedFormat';
import type {SessionState} from './sessionSlice';

/** Stored separately from the tokens, so it is readable while the keychain is locked. */
type StoredSession = {
  load: () => Promise<SessionState>;
  save: (session: SessionState) => Promise<void>;
};

export const SIGNED_OUT: SessionState = {status: 'signedOut', account: null};

/** Written at the first launch, so its absence marks a new install. */
const SESSION_KEY = 'session';
const format = storedFormat<SessionState>();

export const createStoredSession = ({
  storage,
  secrets,
}: Pick<Services, 'storage' | 'secrets'>): StoredSession => {
  const saveSession = (session: SessionState): Promise<void> =>
    storage.set(SESSION_KEY, format.encode(session)).catch(throwStorageError);

  return {
    save: saveSession,
    load: async () => {
      const text = await storage.get(SESSION_KEY);
      if (text === null) {
        // The iOS keychain persists after an uninstall. On failure, the next launch retries.
        await secrets
          .clear()
          .then(() => saveSession(SIGNED_OUT))
          .catch(console.warn);
      }
      return format.decode(text ?? '') ?? SIGNED_OUT;
    },
  };
};
