import type { Order } from '../../api/generated';
import {
  Badge,
  EmptyState,
  ListGroup,
  ListRow,
  SectionTitle,
} from '../../components/ui';
import { capitalize, formatDay } from '../../utils/formatTime';
import { TANK_NAMES } from '../../utils/tanks';
import { ORDER_FAILURES, ORDER_STATUS_BADGES } from './orderLabels';

function describeOrder({
  createdAt,
  placedAt,
  automatic,
  failureReason,
  siteName,
}: Order) {
  return [
    capitalize(formatDay(placedAt ?? createdAt)),
    automatic && 'automatic',
    failureReason ? ORDER_FAILURES[failureReason].cause : siteName,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function OrderHistory({ orders }: { orders: Order[] }) {
  return (
    <>
      <SectionTitle title="Order history" />
      {orders.length === 0 ? (
        <EmptyState
          compact
          illustration="noOrders"
          title="No orders yet"
          message="When a tank runs low, refills ordered through Spinwell show up here."
        />
      ) : (
        <ListGroup role="group" aria-label="Order history">
          {orders.map(order => (
            <ListRow
              key={order.id}
              title={TANK_NAMES[order.tank]}
              subtitle={describeOrder(order)}
              trailing={<Badge {...ORDER_STATUS_BADGES[order.status]} />}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
