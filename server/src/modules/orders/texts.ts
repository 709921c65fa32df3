import type { NotificationText } from '../notifications/texts.ts';
import type { ClaimedOrder } from './repository.ts';
import type { OrderFailureReason } from './schemas.ts';

const FAILURE_EXPLANATIONS: Record<OrderFailureReason, string> = {
  outOfStock: 'is out of this product. Choose another one in Supplies.',
  paymentDeclined: 'couldn’t take your payment. Check your account there.',
  accountNotLinked:
    'needs your payment and address first. Add them from Supplies.',
  unknownProduct: 'doesn’t sell this product. Choose another one in Supplies.',
  refused: 'turned the order down. Check your account there.',
  unconfirmed:
    'didn’t confirm the order. Try again in Supplies; it won’t be placed twice.',
  notConfigured:
    'can’t take orders from Spinwell right now. Try again later in Supplies.',
};

export function describePlacedOrder({
  nickname,
  tank,
  productName,
  siteName,
}: ClaimedOrder): NotificationText {
  return {
    title: `${nickname}: ${tank} ordered`,
    body: `The tank ran out, so we ordered ${productName ?? tank} from ${siteName}.`,
  };
}

export function describeFailedOrder(
  { nickname, tank, siteName }: ClaimedOrder,
  failureReason: OrderFailureReason,
): NotificationText {
  return {
    title: `${nickname}: ${tank} order failed`,
    body: `${siteName} ${FAILURE_EXPLANATIONS[failureReason]}`,
  };
}
