import {
  type QueryClient,
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import {
  type Appliance,
  listAppliances,
  unregisterAppliance,
  updateAppliance,
  type UpdateApplianceData,
} from '../api/generated';

export const appliancesQueryOptions = queryOptions({
  queryKey: ['appliances'],
  queryFn: async () => (await listAppliances()).data,
  refetchOnWindowFocus: 'always',
  refetchOnReconnect: 'always',
});

// Local state, kept in the query cache so that it is persisted and cleared with the account's data.
const selectedIdQueryOptions = queryOptions<string>({
  queryKey: ['selectedApplianceId'],
  queryFn: skipToken,
});

export function storeSelectedId(
  queryClient: QueryClient,
  applianceId: string,
): void {
  queryClient.setQueryData(selectedIdQueryOptions.queryKey, applianceId);
}

export function useAppliances() {
  return useQuery(appliancesQueryOptions);
}

function useOptionalAppliance(applianceId: string): Appliance | undefined {
  return useQuery({
    ...appliancesQueryOptions,
    select: appliances => appliances.find(({ id }) => id === applianceId),
  }).data;
}

/** For screens whose route has an `applianceId`: the navigator renders them only while it exists. */
export function useAppliance(applianceId: string): Appliance {
  const appliance = useOptionalAppliance(applianceId);
  // After a removal the screen can render once more before the navigator unmounts it.
  const [initialAppliance] = useState(appliance);
  const result = appliance ?? initialAppliance;
  if (!result)
    throw new Error(`Appliance ${applianceId} is not in the appliance list`);
  return result;
}

export function useSelectedAppliance() {
  const queryClient = useQueryClient();
  const { data: appliances } = useAppliances();
  const { data: selectedId } = useQuery(selectedIdQueryOptions);

  const selectAppliance = useCallback(
    (applianceId: string) => storeSelectedId(queryClient, applianceId),
    [queryClient],
  );

  const appliance =
    appliances?.find(({ id }) => id === selectedId) ?? appliances?.[0];
  return { appliance, selectAppliance };
}

function updateApplianceList(
  queryClient: QueryClient,
  update: (appliances: Appliance[]) => Appliance[],
) {
  queryClient.setQueryData(appliancesQueryOptions.queryKey, (appliances = []) =>
    update(appliances),
  );
  // Replaces a request in flight, whose older response would undo the update.
  void queryClient.invalidateQueries(appliancesQueryOptions);
}

/** Adds a registered appliance to the list and selects it. */
export function addAppliance(
  queryClient: QueryClient,
  appliance: Appliance,
): void {
  updateApplianceList(queryClient, appliances => [
    ...appliances.filter(({ id }) => id !== appliance.id),
    appliance,
  ]);
  storeSelectedId(queryClient, appliance.id);
}

export function removeAppliance(
  queryClient: QueryClient,
  applianceId: string,
): void {
  updateApplianceList(queryClient, appliances =>
    appliances.filter(({ id }) => id !== applianceId),
  );
}

export function useUpdateAppliance(applianceId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: UpdateApplianceData['body']) =>
      (await updateAppliance({ path: { id: applianceId }, body })).data,
    onSuccess(updatedAppliance) {
      updateApplianceList(queryClient, appliances =>
        appliances.map(appliance =>
          appliance.id === applianceId ? updatedAppliance : appliance,
        ),
      );
      // Care dates and monthly usage depend on the time zone.
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[1] === applianceId,
      });
    },
  });
}

export function useUnregisterAppliance(applianceId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unregisterAppliance({ path: { id: applianceId } }),
    onSuccess: () => removeAppliance(queryClient, applianceId),
  });
}
