import { MutationCache, notifyManager, QueryClient } from '@tanstack/react-query';
import { getErrorCode, isTransientError } from '../http/apiError';

// With the default timer, the second tap of a double tap arrives before `isPending` is rendered.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient(): QueryClient {
  // Drops a settled mutation, whose variables can hold a password. A finite `gcTime` would too, but
  // its timer restarts for as long as a mutation is pending after its screen has closed.
  const mutationCache: MutationCache = new MutationCache({
    onSettled: (_data, _error, _variables, _result, mutation) => mutationCache.remove(mutation),
  });
  return new QueryClient({
    mutationCache,
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        // Cached data must stay readable offline, however long ago its screen was open.
        gcTime: Infinity,
        // A timeout has already made the user wait, so it shows Retry at once.
        retry: (failureCount, error) =>
          failureCount < 1 && isTransientError(error) && getErrorCode(error) !== 'timeout',
      },
      // A mutation fails offline instead of pausing: writes that can wait use the write queue.
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}
