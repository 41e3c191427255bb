import { invalidateTopics, useIsOnline, type Topic } from '@liasse/core';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

/** The pull-to-refresh props of a `Screen` or a `CardList`. */
export function useRefresh(topics: Topic[]): { refreshing: boolean; onRefresh: () => void } {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    // Offline, a refetch is paused and the indicator would never stop.
    refreshing: isRefreshing && isOnline,
    onRefresh() {
      setIsRefreshing(true);
      void invalidateTopics(queryClient, topics).finally(() => setIsRefreshing(false));
    },
  };
}
