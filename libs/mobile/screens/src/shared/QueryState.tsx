import { useErrorMessage, useTranslation } from '@liasse/core';
import { ListState, type EmptyStateProps, type ListStateProps } from '@liasse/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

type QueryStatus = Pick<UseQueryResult, 'data' | 'error' | 'isError' | 'isPaused' | 'refetch'>;

interface ListStateOptions {
  isEmpty?: boolean;
  empty?: EmptyStateProps;
  loading?: Omit<ListStateProps['loading'], 'label'>;
}

/** Maps a query to `ListState` props. Cached data wins over a failed or paused refetch. */
export function useListState(
  query: QueryStatus,
  { isEmpty, empty, loading }: ListStateOptions = {},
): Omit<ListStateProps, 'children'> {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const retry = { label: t('common.retry'), onPress: () => void query.refetch() };

  function getStatus(): ListStateProps['status'] {
    if (query.data !== undefined) return isEmpty ? 'empty' : 'ready';
    return query.isError || query.isPaused ? 'error' : 'loading';
  }

  return {
    status: getStatus(),
    empty,
    loading: { ...loading, label: t('common.loading') },
    error: query.isPaused
      ? {
          icon: 'wifi-off',
          title: t('common.offline.notCachedTitle'),
          message: t('common.offline.notCached'),
          retry,
        }
      : { title: t('common.loadFailed'), message: getErrorMessage(query.error), retry },
  };
}

interface QueryStateProps<Data> extends ListStateOptions {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Draws the loading, error, offline and empty states of `query`, or `children` with its data. */
export function QueryState<Data>({
  query,
  children,
  ...options
}: QueryStateProps<Data>): ReactElement {
  const state = useListState(query, options);
  return <ListState {...state}>{query.data !== undefined && children(query.data)}</ListState>;
}
