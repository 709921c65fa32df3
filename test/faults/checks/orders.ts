import type { Order } from '../../../server/src/modules/orders/schemas.ts';
import { Counters } from '../counters.ts';
import type { Environment } from '../environment/environment.ts';

type StoredOrder = Pick<Order, 'id' | 'status' | 'failureReason'>;

/** Each shortage has its own `productRef`. */
export function findRepeatedOrders({ retailer }: Environment) {
  const orderCounts = new Counters();
  retailer.orders.forEach(({ productRef }) =>
    orderCounts.increment(productRef),
  );
  return Object.entries(orderCounts.toRecord())
    .filter(([, count]) => count > 1)
    .map(
      ([productRef, count]) =>
        `The retailer holds ${count} orders for the shortage ${productRef}`,
    );
}

export async function findInconsistentOrders({ pool, retailer }: Environment) {
  const { rows } = await pool.query<StoredOrder>(
    'select id, status, failure_reason as "failureReason" from orders',
  );
  const acceptedIds = new Set(
    retailer.orders.map(order => order.idempotencyKey),
  );
  return rows.flatMap(({ id, status, failureReason }) => {
    if (status === 'pending') return `Order ${id} is still pending`;
    const isAccepted = acceptedIds.has(id);
    return failureReason !== 'unconfirmed' &&
      isAccepted !== (status === 'placed')
      ? `Order ${id} is ${status}, but ${isAccepted ? 'present' : 'absent'} at the retailer`
      : [];
  });
}
