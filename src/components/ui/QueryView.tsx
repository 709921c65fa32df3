import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

interface Props<Data> {
  query: {
    data: Data | undefined;
    error: unknown;
    fetchStatus: FetchStatus;
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Cached data takes precedence over a failed refetch. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  compact,
  children,
}: Props<Data>) {
  if (query.data !== undefined) return children(query.data);

  if (query.error && query.fetchStatus === 'idle') {
    return (
      <ErrorState
        error={query.error}
        onRetry={() => query.refetch()}
        compact={compact}
      />
    );
  }
  return skeleton;
}
