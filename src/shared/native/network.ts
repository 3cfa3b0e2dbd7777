import NetInfo from '@react-native-community/netinfo';
import type {Lifecycle, Network} from '../ports/device';

export const createNetwork = (
  apiUrl: string,
  lifecycle: Lifecycle,
): Network => {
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
    // netinfo calls an unknown link unreachable, without having tried it.
    const latest =
      isConnected === null || (isConnected && isInternetReachable !== false);
    if (latest !== online) {
      online = latest;
      listeners.forEach(listener => listener(latest));
    }
  });

  // iOS reports no change to a suspended app.
  lifecycle.onChange(foreground => {
    if (foreground) {
      NetInfo.refresh().catch(console.warn);
    }
  });

  return {
    isOnline: () => online,
    onChange: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
