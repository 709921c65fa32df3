import type { Order, OrderFailureReason } from '../../api/generated';
import type { Tone } from '../../theme';
import { preventLineBreaks } from '../../utils/preventLineBreaks';

export const ORDER_STATUS_BADGES: Record<
  Order['status'],
  { label: string; tone: Tone }
> = {
  pending: { label: 'Pending', tone: 'primary' },
  placed: { label: 'Placed', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

export const ORDER_FAILURES: Record<
  OrderFailureReason,
  { cause: string; advice: string }
> = {
  outOfStock: {
    cause: 'out of stock',
    advice: 'Choose another product, or order again later.',
  },
  unknownProduct: {
    cause: 'product not found',
    advice: 'Choose another product, then order again.',
  },
  paymentDeclined: {
    cause: 'payment declined',
    advice: 'Check your payment method at the shop, then order again.',
  },
  accountNotLinked: {
    cause: 'shop account not set up',
    advice: 'Add your payment and address at the shop, then order again.',
  },
  refused: {
    cause: 'the shop turned it down',
    advice: 'Check your account at the shop, then order again.',
  },
  unconfirmed: {
    cause: 'the shop didn’t answer',
    advice:
      'It may still have gone through, so check with the shop before you buy elsewhere. Trying again here won’t order twice.',
  },
  notConfigured: {
    cause: 'ordering unavailable',
    advice: 'Please try again later.',
  },
};

const QUANTITY_PATTERN = /\d (?:fl\.? oz|oz|gal|lbs?|ml|l|kg|g)\b/gi;

/** Keeps a quantity, such as "50 fl oz", on one line. */
export function formatProductName(name: string): string {
  return name.replace(QUANTITY_PATTERN, preventLineBreaks);
}

export function getProductLabel({
  productName,
  productRef,
}: Pick<Order, 'productName' | 'productRef'>): string {
  return productName ? formatProductName(productName) : `Code ${productRef}`;
}
