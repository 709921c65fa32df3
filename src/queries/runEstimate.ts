import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { differenceInMinutes } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { estimateRun, type RunOptions } from '../api/generated';

export function useRunEstimate(
  applianceId: string,
  courseId: string,
  options: RunOptions,
) {
  return useQuery({
    queryKey: ['runEstimate', applianceId, courseId, options],
    async queryFn() {
      const { data } = await estimateRun({
        path: { id: applianceId },
        body: { courseId, options },
      });
      // Zero unless the phone's clock is wrong; whole minutes leave out the request's latency.
      const clockOffsetMinutes = differenceInMinutes(
        data.serverTime,
        Date.now(),
        { roundingMethod: 'round' },
      );
      return { ...data, clockOffsetMinutes };
    },
    placeholderData: keepPreviousData,
    // The reservation window moves with the server's clock.
    staleTime: 0,
    gcTime: 0,
    refetchInterval: millisecondsInMinute,
    meta: { isTransient: true },
  });
}
