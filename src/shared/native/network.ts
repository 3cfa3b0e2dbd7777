import NetInfo from '@react-native-community/netinfo';
import type {Lifecycle, Network} from '../ports/device';

type PhoneNetwork = Network & {
  /** iOS reports no change to a suspended app, so ask whenever it wakes. */
  refresh(): Promise<void>;
};

export const createNetwork = (
  apiUrl: string,
  lifecycle: Lifecycle,
): PhoneNetwork => {
  // Before any other use: the default check goes to Google, and configuring
  // drops earlier listeners.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/v1/ping`,
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
  });

  let online = true;
  const listeners = new Set<(online: boolean) => void>();
  NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
    const latest = isConnected !== false && isInternetReachable !== false;
    if (latest !== online) {
      online = latest;
      listeners.forEach(listener => listener(latest));
    }
  });

  const refresh = async (): Promise<void> => {
    await NetInfo.refresh().catch(console.warn);
  };
  lifecycle.onChange(foreground => {
    if (foreground) {
      void refresh();
    }
  });

  return {
    refresh,
    isOnline: () => online,
    onChange: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
