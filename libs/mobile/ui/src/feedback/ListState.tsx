import type { ReactElement, ReactNode } from 'react';

import type { ButtonAction } from '../buttons/action';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { SkeletonGroup, SkeletonRows, type SkeletonRowsProps } from './Skeleton';

export type ListStatus = 'loading' | 'error' | 'empty' | 'ready';

export interface ListStateProps {
  status: ListStatus;
  loading: SkeletonRowsProps & { label: string; skeleton?: ReactNode };
  error: Pick<EmptyStateProps, 'title' | 'message' | 'icon'> & { retry: ButtonAction };
  empty?: EmptyStateProps;
  /** Rendered when `status` is `ready`. */
  children?: ReactNode;
}

export function ListState({
  status,
  loading,
  error,
  empty,
  children,
}: ListStateProps): ReactElement | null {
  switch (status) {
    case 'loading':
      return (
        <SkeletonGroup label={loading.label}>
          {loading.skeleton ?? <SkeletonRows {...loading} />}
        </SkeletonGroup>
      );
    case 'error':
      return (
        <EmptyState
          {...error}
          icon={error.icon ?? 'circle-alert'}
          tone="warning"
          action={error.retry}
        />
      );
    case 'empty':
      return empty ? <EmptyState {...empty} /> : null;
    case 'ready':
      return <>{children}</>;
  }
}
