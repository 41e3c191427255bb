import type { NetworkState } from '@liasse/core';
import NetInfo from '@react-native-community/netinfo';

import { lifecycle } from './lifecycle';

export function createNetworkState(apiOrigin: string): NetworkState {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // The default probe goes to a Google host. Any HTTP status proves that the network works.
  NetInfo.configure({
    reachabilityUrl: `${apiOrigin}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: () => Promise.resolve(true),
  });

  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline !== wasOnline) listeners.forEach((listener) => listener(isOnline));
  });

  // iOS sends no network event to a suspended app.
  lifecycle.subscribe((status) => {
    if (status === 'active') void NetInfo.refresh();
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
