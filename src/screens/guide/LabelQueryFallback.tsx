import type { UseQueryResult } from '@tanstack/react-query';
import { getErrorMessage } from '../../api/errors';
import { Banner, SkeletonList } from '../../components/ui';

/** The loading and error states of the footer, which is too short for an illustration. */
export function LabelQueryFallback({ query }: { query: UseQueryResult }) {
  if (!query.isError || query.isFetching) return <SkeletonList rowCount={1} />;
  return (
    <Banner
      tone="danger"
      title="Your courses didn’t load"
      message={getErrorMessage(query.error)}
      actionLabel="Retry"
      actionIcon="refresh"
      onAction={() => void query.refetch()}
    />
  );
}
