import {
  type QueryClient,
  queryOptions,
  useQuery,
} from '@tanstack/react-query';

import { type ApplianceStatus, getApplianceStatus } from '../api/generated';
import { usePollingInterval } from './polling';

/** An event and a response can overtake each other; the higher version wins. */
function selectNewerStatus(
  cached: ApplianceStatus | undefined,
  received: ApplianceStatus,
) {
  return cached && cached.version > received.version ? cached : received;
}

export function statusQueryOptions(applianceId: string) {
  return queryOptions({
    queryKey: ['status', applianceId],
    async queryFn({ client, queryKey }): Promise<ApplianceStatus> {
      const statusBeforeRequest =
        client.getQueryData<ApplianceStatus>(queryKey);
      const { data } = await getApplianceStatus({ path: { id: applianceId } });
      const cached = client.getQueryData<ApplianceStatus>(queryKey);
      // Only an event during the request can be newer; a restored database lowers the version.
      return cached === statusBeforeRequest
        ? data
        : selectNewerStatus(cached, data);
    },
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });
}

export function useApplianceStatus(applianceId: string) {
  return useQuery({
    ...statusQueryOptions(applianceId),
    refetchInterval: usePollingInterval(),
  });
}

export function storeStatus(
  queryClient: QueryClient,
  status: ApplianceStatus,
): void {
  queryClient.setQueryData(
    statusQueryOptions(status.applianceId).queryKey,
    cached => selectNewerStatus(cached, status),
  );
}
