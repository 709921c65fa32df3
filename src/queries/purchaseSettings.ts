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
  type PurchaseSetting,
  type PurchaseSettingRequest,
  type Tank,
  updatePurchaseSetting,
} from '../api/generated';

const getSettingsKey = (applianceId: string) => [
  'purchaseSettings',
  applianceId,
];

/** Only the owner may read them, so a shared user gets none without a request. */
export function purchaseSettingsQueryOptions({ id, role }: Appliance) {
  return queryOptions({
    queryKey: getSettingsKey(id),
    queryFn: async () =>
      role === 'owner'
        ? (await listPurchaseSettings({ path: { id } })).data
        : [],
  });
}

export function usePurchaseSites() {
  return useQuery({
    queryKey: ['purchaseSites'],
    queryFn: async () => (await listPurchaseSites()).data,
    meta: { ignoresEvents: true },
  });
}

export function usePurchaseSettings(appliance: Appliance) {
  return useQuery(purchaseSettingsQueryOptions(appliance));
}

export function useUpdatePurchaseSetting(applianceId: string, tank: Tank) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: PurchaseSettingRequest) =>
      (await updatePurchaseSetting({ path: { id: applianceId, tank }, body }))
        .data,
    onSuccess(settings) {
      queryClient.setQueryData(getSettingsKey(applianceId), settings);
    },
  });
}

export function useDeletePurchaseSetting(applianceId: string, tank: Tank) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      deletePurchaseSetting({ path: { id: applianceId, tank } }),
    onSuccess() {
      queryClient.setQueryData<PurchaseSetting[]>(
        getSettingsKey(applianceId),
        settings => settings?.filter(setting => setting.tank !== tank),
      );
    },
  });
}
