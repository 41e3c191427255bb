import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { KeyValueStore, Unsubscribe } from '../platform';
import { QueryStore } from './queryStore';
import { isTopic } from './topics';

const WRITE_DELAY_MS = 250;

/**
 * Restores the cache synchronously, then stores each query that changes. TanStack's client
 * persister would serialize the whole cache, document list included, on every change.
 */
export function persistQueries(
  queryClient: QueryClient,
  store: KeyValueStore,
  appVersion: string,
): Unsubscribe {
  const cache = queryClient.getQueryCache();
  const queryStore = new QueryStore(store, appVersion);
  const storedData = new Map<string, unknown>();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  for (const { queryHash, queryKey, data } of queryStore.readQueries()) {
    // `updatedAt: 0` makes restored data stale, so that it is refetched on first use.
    queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
    storedData.set(queryHash, data);
  }

  function writeQuery(queryHash: string, queryKey: QueryKey): void {
    const data = cache.get(queryHash)?.state.data;
    timers.delete(queryHash);
    storedData.set(queryHash, data);
    queryStore.writeQuery(queryHash, queryKey, data);
  }

  const unsubscribe = cache.subscribe(({ query }) => {
    const { queryHash } = query;
    const queryKey = query.queryKey as QueryKey;
    // Structural sharing keeps the reference when a refetch returns equal data.
    const isUnchanged = cache.get(queryHash)?.state.data === storedData.get(queryHash);
    if (isUnchanged || timers.has(queryHash) || !isTopic(queryKey[0])) return;
    const timer = setTimeout(() => writeQuery(queryHash, queryKey), WRITE_DELAY_MS);
    timers.set(queryHash, timer);
  });

  return () => {
    unsubscribe();
    timers.forEach((timer) => clearTimeout(timer));
  };
}
