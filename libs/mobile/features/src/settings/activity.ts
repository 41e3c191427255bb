import { listActivity, type ActivityEntry } from '@liasse/api-client';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

export function useActivity(): UseInfiniteQueryResult<ActivityEntry[]> {
  return useInfiniteQuery({
    queryKey: ['activity'],
    queryFn: ({ pageParam, signal }) => listActivity({ cursor: pageParam }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    // Reopening the screen would otherwise refetch every page that was scrolled through.
    gcTime: 0,
    staleTime: 0,
  });
}
