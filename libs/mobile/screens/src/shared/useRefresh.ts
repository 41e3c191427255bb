import { invalidateTopics, useIsOnline, type Topic } from '@liasse/core';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** The pull-to-refresh props of a `Screen` or a `CardList`. */
export function useRefresh(topics: Topic[]): RefreshProps {
  const queryClient = useQueryClient();
  return useRefetchOnPull(() => invalidateTopics(queryClient, topics));
}

/** The same props, for a query that belongs to no topic. */
export function useRefetchOnPull(refetch: () => Promise<unknown>): RefreshProps {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    // Offline, a refetch is paused and the indicator would never stop.
    refreshing: isRefreshing && isOnline,
    onRefresh() {
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    },
  };
}
