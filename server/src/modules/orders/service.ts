import { addMinutes, differenceInMinutes } from 'date-fns';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../errors.ts';
import { publishApplianceChange } from '../events/messages.ts';
import { findPurchaseSetting } from '../supplies/purchaseSettingRepository.ts';
import type { PurchaseSetting } from '../supplies/schemas.ts';
import { lockTankLevel, type TankKey } from '../supplies/tankRepository.ts';
import {
  hasAutomaticOrderSinceRefill,
  insertOrder,
  lockActiveOrder,
  updateOrder,
} from './repository.ts';
import type { Order } from './schemas.ts';

/** An attempt that starts after this period is the last one. */
const RETRY_PERIOD_MINUTES = 2;
/** An older report is part of a backlog that the appliance stored while offline. */
const MAX_LIVE_REPORT_AGE_MINUTES = 10;
/** The order stays pending meanwhile, so it covers every later shortage in the backlog. */
const BACKLOG_DELAY_MINUTES = 1;

interface OrderOptions {
  automatic: boolean;
  now: Date;
  firstAttemptAt?: Date;
}

/**
 * Makes sure that the tank has exactly one pending or placed order. The caller
 * holds the tank's lock. Nothing is sent here: `submitDueOrders` sends pending
 * orders, so the retailer only ever sees an id that is committed.
 */
async function ensureOrder(
  transaction: Database,
  setting: PurchaseSetting,
  { automatic, now, firstAttemptAt = now }: OrderOptions,
): Promise<Order> {
  const activeOrder = await lockActiveOrder(transaction, setting);
  if (activeOrder?.status === 'placed') {
    return activeOrder;
  }
  if (activeOrder?.status === 'pending') {
    // If the level went to `ok` and back while this order was in flight, it
    // also counts as the order for the new shortage.
    return updateOrder(transaction, activeOrder.id, { tankRefilled: false });
  }

  await publishApplianceChange(transaction, setting.applianceId, 'orders');
  const attempt = {
    status: 'pending',
    failureReason: null,
    nextAttemptAt: firstAttemptAt,
    retryUntil: addMinutes(firstAttemptAt, RETRY_PERIOD_MINUTES),
  } as const;
  if (activeOrder) {
    // It failed without a refusal, so the retailer may hold it: reuse its id and product.
    return updateOrder(transaction, activeOrder.id, {
      ...attempt,
      automatic: automatic || activeOrder.automatic,
    });
  }
  const { applianceId, tank, siteId, siteName, productRef, productName } =
    setting;
  return insertOrder(transaction, {
    ...attempt,
    applianceId,
    tank,
    siteId,
    siteName,
    productRef,
    productName,
    automatic,
    createdAt: now,
  });
}

export function requestManualOrder(
  { database, clock }: ServerContext,
  key: TankKey,
): Promise<Order> {
  return runTransaction(database, async transaction => {
    const level = await lockTankLevel(transaction, key);
    if (level !== 'low' && level !== 'empty') {
      throw new ApiError(
        'tankNotLow',
        `The ${key.tank} level is ${level ?? 'unknown'}; expected low or empty`,
      );
    }
    const setting = await findPurchaseSetting(transaction, key);
    if (!setting?.isAutoReorderRetailer) {
      throw new ApiError(
        'purchaseSiteRequired',
        `The ${key.tank} purchase site is not the auto-reorder retailer`,
      );
    }
    return ensureOrder(transaction, setting, {
      automatic: false,
      now: clock.now(),
    });
  });
}

/** Call on the transition to `empty`, with the tank's lock held. */
export async function requestAutomaticOrder(
  transaction: Database,
  key: TankKey,
  { occurredAt, now }: { occurredAt: Date; now: Date },
): Promise<void> {
  const setting = await findPurchaseSetting(transaction, key);
  if (!setting?.autoReorder) {
    return;
  }
  // A sensor that alternates between `low` and `empty` must not repeat a failed order.
  if (await hasAutomaticOrderSinceRefill(transaction, key)) {
    return;
  }
  const isBacklog =
    differenceInMinutes(now, occurredAt) >= MAX_LIVE_REPORT_AGE_MINUTES;
  await ensureOrder(transaction, setting, {
    automatic: true,
    now,
    firstAttemptAt: isBacklog ? addMinutes(now, BACKLOG_DELAY_MINUTES) : now,
  });
}
