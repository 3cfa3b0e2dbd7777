import type {Services} from '../../shared/ports/services';
import {throwStorageError} from '../api/appError';
import {storedFormat} from '../storage/storedFormat';
import type {SessionState} from './sessionSlice';

/** Who is signed in. It is kept apart from the tokens, so a locked keychain hides nothing. */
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
  const save = (session: SessionState): Promise<void> =>
    storage.set(SESSION_KEY, format.encode(session)).catch(throwStorageError);

  return {
    save,
    load: async () => {
      const text = await storage.get(SESSION_KEY);
      if (text === null) {
        // The iOS keychain outlives an uninstall. On failure, the next launch tries again.
        await secrets
          .clear()
          .then(() => save(SIGNED_OUT))
          .catch(console.warn);
      }
      return format.decode(text ?? '') ?? SIGNED_OUT;
    },
  };
};
