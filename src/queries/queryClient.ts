import { QueryCache, QueryClient } from '@tanstack/react-query';

import { getErrorCode } from '../api/errors';
import { appliancesQueryOptions } from './appliances';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        // The event that announces a removed appliance can be lost.
        if (
          getErrorCode(error) === 'notFound' &&
          query.queryKey[0] !== 'appliances'
        ) {
          void queryClient.invalidateQueries(appliancesQueryOptions, {
            cancelRefetch: false,
          });
        }
      },
    }),
    defaultOptions: {
      queries: {
        // Without a network a query fails at once, so its screen shows the cause and Retry.
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        refetchOnReconnect: true,
        // Garbage collection would also remove a query from the persisted cache.
        gcTime: Infinity,
      },
      // The default mode queues an offline mutation and sends it on reconnect, possibly hours later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
