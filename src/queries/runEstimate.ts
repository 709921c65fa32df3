import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { estimateRun, type RunOptions } from '../api/generated';

export function useRunEstimate(
  applianceId: string,
  courseId: string,
  options: RunOptions,
) {
  return useQuery({
    queryKey: ['runEstimate', applianceId, courseId, options],
    queryFn: async () =>
      (
        await estimateRun({
          path: { id: applianceId },
          body: { courseId, options },
        })
      ).data,
    placeholderData: keepPreviousData,
    // The reservation window moves with the server's clock.
    staleTime: 0,
    gcTime: 0,
    refetchInterval: millisecondsInMinute,
    meta: { isTransient: true },
  });
}
