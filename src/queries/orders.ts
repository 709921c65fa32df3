import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { createOrder, listOrders, type Tank } from '../api/generated';

const PENDING_POLL_INTERVAL_MS = 5000;

export function ordersQueryOptions(applianceId: string) {
  return queryOptions({
    queryKey: ['orders', applianceId],
    queryFn: async () => (await listOrders({ path: { id: applianceId } })).data,
  });
}

export function useOrders(applianceId: string) {
  return useQuery({
    ...ordersQueryOptions(applianceId),
    // The event that ends a pending order can be lost.
    refetchInterval: ({ state }) =>
      state.data?.some(order => order.status === 'pending') &&
      PENDING_POLL_INTERVAL_MS,
  });
}

export function useCreateOrder(applianceId: string, tank: Tank) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => createOrder({ body: { applianceId, tank } }),
    // Also after an error: the server may have stored an order whose response was lost.
    onSettled: () =>
      queryClient.invalidateQueries(ordersQueryOptions(applianceId)),
  });
}
