import {useStoreValue} from '../store/useStoreValue';
import type {SessionState} from './sessionSlice';

/** To change it, call `useRuntime().session`. */
export const useSession = (): SessionState =>
  useStoreValue(state => state.session);

/** Also one's own patient id. Empty for a screen that is closing after sign-out. */
export const useAccountId = (): string =>
  useStoreValue(state => state.session.account?.id ?? '');
