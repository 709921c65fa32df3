import type { Order } from '../../api/generated';
import { Banner, useAnnouncement } from '../../components/ui';
import { formatDay } from '../../utils/formatTime';
import { ORDER_FAILURES } from './orderLabels';

interface Props {
  order: Order;
  isOwner: boolean;
}

export function OrderBanner({ order, isOwner }: Props) {
  const { siteName, placedAt, retailerOrderId, failureReason } = order;
  useAnnouncement(placedAt && `Order placed with ${siteName}`);

  if (failureReason) {
    const { cause, advice } = ORDER_FAILURES[failureReason];
    const outcome =
      failureReason === 'unconfirmed' ? 'Not confirmed' : 'Order failed';
    return (
      <Banner
        tone="danger"
        title={`${outcome}: ${cause}`}
        message={isOwner ? advice : 'We’ve told the washer’s owner.'}
      />
    );
  }
  if (placedAt && retailerOrderId) {
    return (
      <Banner
        tone="success"
        title={`Ordered ${formatDay(placedAt)}`}
        message={`${siteName} has it as order ${retailerOrderId}. No more will be placed until the tank is refilled.`}
      />
    );
  }
  return (
    <Banner
      icon="time-outline"
      title="Placing the order"
      message={`Waiting for ${siteName} to confirm. You can leave this screen.`}
    />
  );
}
