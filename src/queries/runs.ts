import {
  type InfiniteData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { getRun, listMonthlyUsage, listRuns, type Run } from '../api/generated';
import { flattenPages, type Page, usePagedQuery } from './usePagedQuery';

const getRunListKey = (applianceId: string) => ['runs', applianceId, 'list'];

export function useRuns(applianceId: string) {
  return usePagedQuery(getRunListKey(applianceId), cursor =>
    listRuns({ path: { id: applianceId }, query: { cursor } }),
  );
}

export function useRun(applianceId: string, runId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['runs', applianceId, 'detail', runId],
    queryFn: async () =>
      (await getRun({ path: { id: applianceId, runId } })).data,
    // The persisted list holds whole runs, so the detail opens at once and offline.
    initialData() {
      const runList = queryClient.getQueryData<InfiniteData<Page<Run>>>(
        getRunListKey(applianceId),
      );
      return runList && flattenPages(runList).find(({ id }) => id === runId);
    },
    meta: { isTransient: true },
  });
}

export function useMonthlyUsage(applianceId: string) {
  return useQuery({
    queryKey: ['runs', applianceId, 'usage'],
    queryFn: async () =>
      (await listMonthlyUsage({ path: { id: applianceId } })).data,
  });
}

export function useRefreshRuns(applianceId: string) {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({ queryKey: ['runs', applianceId] });
}
