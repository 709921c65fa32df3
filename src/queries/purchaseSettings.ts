import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  type Appliance,
  deletePurchaseSetting,
  listPurchaseSettings,
  listPurchaseSites,
  type PurchaseSettingRequest,
  type Tank,
  updatePurchaseSetting,
} from '../api/generated';

function purchaseSettingsQueryOptions(applianceId: string) {
  return queryOptions({
    queryKey: ['purchaseSettings', applianceId],
    queryFn: async () =>
      (await listPurchaseSettings({ path: { id: applianceId } })).data,
  });
}

export function usePurchaseSites() {
  return useQuery({
    queryKey: ['purchaseSites'],
    queryFn: async () => (await listPurchaseSites()).data,
    meta: { ignoresEvents: true },
  });
}

/** Only the owner may read them, so a shared user gets none without a request. */
export function usePurchaseSettings({ id, role }: Appliance) {
  const options = purchaseSettingsQueryOptions(id);
  return useQuery(
    role === 'owner' ? options : { ...options, queryFn: () => [] },
  );
}

export function useUpdatePurchaseSetting(applianceId: string, tank: Tank) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: PurchaseSettingRequest) =>
      (await updatePurchaseSetting({ path: { id: applianceId, tank }, body }))
        .data,
    onSuccess(settings) {
      queryClient.setQueryData(
        purchaseSettingsQueryOptions(applianceId).queryKey,
        settings,
      );
    },
  });
}

export function useDeletePurchaseSetting(applianceId: string, tank: Tank) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      deletePurchaseSetting({ path: { id: applianceId, tank } }),
    onSuccess() {
      queryClient.setQueryData(
        purchaseSettingsQueryOptions(applianceId).queryKey,
        settings => settings?.filter(setting => setting.tank !== tank),
      );
    },
  });
}
