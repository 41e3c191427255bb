import { notifyManager, QueryClient } from '@tanstack/react-query';
import { getErrorCode, isTransientError } from '../http/apiError';

// With the default timer, the second tap of a double tap arrives before `isPending` is rendered.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient(): QueryClient {
  return new QueryClient({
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
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
