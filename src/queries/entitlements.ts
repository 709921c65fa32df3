import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { DOWNLOAD_PRODUCT_ID } from '../services/entitlements';

const DOWNLOAD_ENTITLEMENT_KEY = ['entitlements', 'download'];

export function useDownloadEntitlement() {
  const { entitlements } = useServices();
  return useQuery({
    queryKey: DOWNLOAD_ENTITLEMENT_KEY,
    queryFn: () => entitlements.isUnlocked('download'),
    meta: { isTransient: true, ignoresEvents: true },
  });
}

/** Resolves to whether downloads are unlocked afterward. */
export function useUnlockDownloads() {
  const { entitlements } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(method: 'purchase' | 'restore') {
      await (method === 'purchase'
        ? entitlements.purchase(DOWNLOAD_PRODUCT_ID)
        : entitlements.restore());
      return entitlements.isUnlocked('download');
    },
    onSuccess: isUnlocked =>
      queryClient.setQueryData(DOWNLOAD_ENTITLEMENT_KEY, isUnlocked),
  });
}
