import {
  listConnections,
  listOrganizations,
  type Connection,
  type ConnectionUsage,
  type Organization,
} from '@liasse/api-client';
import {
  queryOptions,
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

/** Ends a sync on screen even when the live-update socket is down. */
const SYNC_POLL_INTERVAL_MS = 3000;

const connectionsQuery = queryOptions({
  queryKey: ['connections', 'list'],
  queryFn: ({ signal }) => listConnections({ signal }),
  refetchInterval: ({ state }) =>
    state.data?.items.some(({ isSyncing }) => isSyncing) ? SYNC_POLL_INTERVAL_MS : false,
});

/** The user's organizations, oldest first. */
export function useConnections(): UseQueryResult<Connection[]> {
  return useQuery({ ...connectionsQuery, select: ({ items }) => items });
}

/** `data` is null once the connection has been removed. */
export function useConnection(connectionId: string | undefined): UseQueryResult<Connection | null> {
  return useQuery({
    ...connectionsQuery,
    select: ({ items }) => items.find(({ id }) => id === connectionId) ?? null,
  });
}

/** What counts toward the account's `connectionLimit` and `bankLimit`. */
export function useConnectionUsage(): UseQueryResult<ConnectionUsage> {
  return useQuery({ ...connectionsQuery, select: ({ usage }) => usage });
}

export const catalogueQuery = queryOptions({
  queryKey: ['connections', 'catalogue'],
  queryFn: ({ signal }) => listOrganizations({ signal }),
});

export function useCatalogue(): UseQueryResult<Organization[]> {
  return useQuery({ ...catalogueQuery, select: ({ items }) => items });
}

/** Shows a write's response at once, then refetches: a short sync may already have ended. */
export function cacheConnection(queryClient: QueryClient, connection: Connection): void {
  queryClient.setQueryData(connectionsQuery.queryKey, (page) => {
    if (!page) return page;
    const items = page.items.some(({ id }) => id === connection.id)
      ? page.items.map((item) => (item.id === connection.id ? connection : item))
      : [...page.items, connection];
    return { ...page, items };
  });
  void queryClient.invalidateQueries({ queryKey: connectionsQuery.queryKey });
}
