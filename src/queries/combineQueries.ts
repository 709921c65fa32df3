import type { UseQueryResult } from '@tanstack/react-query';

type CombinedData<Queries extends Record<string, UseQueryResult>> = {
  [Name in keyof Queries]: NonNullable<Queries[Name]['data']>;
};

/** Presents several queries as one for `QueryView`. It has data once all of them do. */
export function combineQueries<Queries extends Record<string, UseQueryResult>>(
  queries: Queries,
) {
  const results = Object.values(queries);
  const missingResult = results.find(result => result.data === undefined);
  const entries = Object.entries(queries).map(([name, result]) => [
    name,
    result.data,
  ]);
  return {
    data: missingResult
      ? undefined
      : (Object.fromEntries(entries) as CombinedData<Queries>),
    error: missingResult?.error,
    fetchStatus: missingResult?.fetchStatus ?? 'idle',
    refetch: () => Promise.all(results.map(result => result.refetch())),
  };
}
