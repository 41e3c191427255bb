import { useIsOnline } from '@liasse/core';
import { useState } from 'react';

interface PullToRefresh {
  onRefresh: () => void;
  refreshing: boolean;
}

/** Shows the spinner for a pull only: not for a background refetch, nor one paused offline. */
export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefresh {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    refreshing: isRefreshing && isOnline,
    onRefresh: () => {
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    },
  };
}
