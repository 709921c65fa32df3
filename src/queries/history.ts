import { queryOptions, useQuery } from '@tanstack/react-query';
import { listCourseHistory } from '../api/generated';

export function historyQueryOptions(applianceId: string) {
  return queryOptions({
    queryKey: ['history', applianceId],
    queryFn: async () =>
      (await listCourseHistory({ path: { id: applianceId } })).data,
  });
}

/** The user's courses on this appliance: most used first, then most recent. */
export function useCourseHistory(applianceId: string) {
  return useQuery(historyQueryOptions(applianceId));
}
