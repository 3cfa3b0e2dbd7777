import {useCallback, useState, useSyncExternalStore} from 'react';
import {useRuntime} from '../runtime/RuntimeProvider';
import {useAccountId} from '../session/useSession';
import {useStoreValue} from '../store/useStoreValue';

const TOLERATED_CLOCK_MINUTES = 5;

/** False when the phone knows that it has no connection. */
export const useIsOnline = (): boolean => {
  const {network} = useRuntime().services;
  return useSyncExternalStore(
    useCallback(listener => network.onChange(listener), [network]),
    () => network.isOnline(),
  );
};

/** `failing` means that the phone seems online, but the last sync did not get through. */
export const useConnection = (): 'online' | 'offline' | 'failing' => {
  const accountId = useAccountId();
  const failure = useStoreValue(state => state.sync.failures[accountId]);
  if (!useIsOnline()) {
    return 'offline';
  }
  return failure ? 'failing' : 'online';
};

/** Minutes that the phone's clock is ahead (or behind, if negative), when worth a warning. */
export const useClockError = (): number | null =>
  useStoreValue(({sync: {clockErrorMinutes}}) =>
    Math.abs(clockErrorMinutes) > TOLERATED_CLOCK_MINUTES
      ? clockErrorMinutes
      : null,
  );

/** For pull to refresh and Try again: syncs, and reads all that is on screen anew. */
export const useRefresh = (): {isRefreshing: boolean; refresh: () => void} => {
  const runtime = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(() => {
    setIsRefreshing(true);
    void runtime.refresh().then(() => setIsRefreshing(false));
  }, [runtime]);
  return {isRefreshing, refresh};
};
