import type {
  RetailerClient,
  RetailerOrder,
} from '../../src/gateways/retailerClient.ts';

export interface FakeRetailerClient extends RetailerClient {
  requests: RetailerOrder[];
}

/** Accepts every order. Tests of retailer faults use the HTTP fake in dev/. */
export function createFakeRetailerClient(): FakeRetailerClient {
  const requests: RetailerOrder[] = [];
  return {
    requests,
    placeOrder(order) {
      requests.push(order);
      return Promise.resolve({
        outcome: 'placed',
        retailerOrderId: `R-${order.orderId}`,
      });
    },
  };
}
