import { queryOptions, useQuery } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { listCourses } from '../api/generated';

/** A catalog changes only with a server release. */
export const CATALOG_QUERY_OPTIONS = {
  staleTime: millisecondsInHour,
  meta: { ignoresEvents: true },
};

export function coursesQueryOptions(modelCode: string) {
  return queryOptions({
    ...CATALOG_QUERY_OPTIONS,
    queryKey: ['courses', modelCode],
    queryFn: async () => (await listCourses({ query: { modelCode } })).data,
  });
}

export function useCourses(modelCode: string) {
  return useQuery(coursesQueryOptions(modelCode));
}
