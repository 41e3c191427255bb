import { use, useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import type { Transfers } from '../http/transfers';
import type { LockState } from '../lock/appLock';
import { useObservable } from '../observable';
import type { AppStatus, PlatformServices } from '../platform';
import { subscribeToLiveUpdates } from '../query/liveUpdates';
import type { SessionState } from '../session/session';
import type { StorageKey } from '../storage/typedStore';
import { AccountContext, useAccountScope, useRuntime } from './context';

export function usePlatform(): PlatformServices {
  return useRuntime().services;
}

export function useTransfers(): Transfers {
  return useRuntime().transfers;
}

export function useSessionState(): SessionState {
  return useObservable(useRuntime().session.state);
}

export function useLockState(): LockState {
  return useObservable(useRuntime().lock.state);
}

export function useIsOnline(): boolean {
  const { network } = usePlatform();
  const subscribe = useCallback((listener: () => void) => network.subscribe(listener), [network]);
  return useSyncExternalStore(subscribe, () => network.isOnline());
}

export function useAppStatus(): AppStatus {
  const { lifecycle } = usePlatform();
  const subscribe = useCallback(
    (listener: () => void) => lifecycle.subscribe(listener),
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => lifecycle.getStatus());
}

/** The injected clock's time, refreshed every `intervalMs` and on return to the foreground. */
export function useCurrentTime(intervalMs = 60_000): number {
  const { clock, lifecycle } = usePlatform();
  const [time, setTime] = useState(() => clock.getTime());

  useEffect(() => {
    const updateTime = (): void => setTime(clock.getTime());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = lifecycle.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, lifecycle, intervalMs]);

  return time;
}

export function useStoredValue<Value>(key: StorageKey<Value>): [Value, (value: Value) => void] {
  const { deviceStore } = useRuntime();
  const account = use(AccountContext);
  const store = key.scope === 'device' ? deviceStore : account?.store;
  if (!store) throw new Error(`Storage key "${key.name}" needs a signed-in account`);
  const setValue = useCallback((value: Value) => store.setValue(key, value), [store, key]);
  return [useObservable(store.getObservable(key)), setValue];
}

/** Keeps the live-update socket open while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const { apiOrigin } = usePlatform();
  const { queryClient } = useAccountScope();
  const isOnline = useIsOnline();
  const isInBackground = useAppStatus() === 'background';

  useEffect(() => {
    if (!isOnline || isInBackground) return undefined;
    return subscribeToLiveUpdates(apiOrigin, queryClient);
  }, [apiOrigin, queryClient, isOnline, isInBackground]);
}
