import { addSeconds } from 'date-fns';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { RetailerResult } from '../../gateways/retailerClient.ts';
import { publishApplianceChange } from '../events/messages.ts';
import { createNotifications } from '../notifications/service.ts';
import { describeFailedOrder, describePlacedOrder } from './texts.ts';
import {
  claimDueOrders,
  settleOrder,
  type ClaimedOrder,
} from './repository.ts';

const BATCH_SIZE = 25;
/** Longer than one `placeOrder` call with all of its timeouts and retries. */
const LEASE_SECONDS = 60;

function getSettlement(result: RetailerResult, now: Date) {
  switch (result.outcome) {
    case 'placed':
      return {
        status: 'placed',
        placedAt: now,
        retailerOrderId: result.retailerOrderId,
      } as const;
    case 'refused':
      return {
        status: 'failed',
        failureReason: result.reason,
        refused: true,
      } as const;
    default:
      return { status: 'failed', failureReason: result.outcome } as const;
  }
}

async function storeResult(
  context: ServerContext,
  order: ClaimedOrder,
  result: RetailerResult,
): Promise<void> {
  const now = context.clock.now();
  const settlement = getSettlement(result, now);
  const recipient = {
    applianceId: order.applianceId,
    recipientIds: [order.ownerUserId],
    occurredAt: now,
  };
  await runTransaction(context.database, async transaction => {
    if (!(await settleOrder(transaction, order, settlement))) {
      return;
    }
    await publishApplianceChange(transaction, order.applianceId, 'orders');
    if (settlement.status === 'failed') {
      await createNotifications(context, transaction, {
        ...recipient,
        ...describeFailedOrder(order, settlement.failureReason),
        kind: 'orderFailed',
        deduplicationKey: `${order.id}:${order.attemptCount}`,
      });
    } else if (order.automatic) {
      await createNotifications(context, transaction, {
        ...recipient,
        ...describePlacedOrder(order),
        kind: 'orderPlaced',
        deduplicationKey: order.id,
      });
    }
  });
}

async function submitOrder(
  context: ServerContext,
  order: ClaimedOrder,
): Promise<void> {
  const { id: orderId, accountId, productRef } = order;
  const isLastAttempt = context.clock.now() >= order.retryUntil;
  const result = await context.gateways.retailerClient.placeOrder({
    orderId,
    accountId,
    productRef,
  });
  if (result.outcome === 'unconfirmed') {
    context.logger.warn(
      { err: result.error, orderId },
      'The retailer did not confirm the order',
    );
    if (!isLastAttempt) {
      return;
    }
  }
  await storeResult(context, order, result);
}

/** Returns whether more orders may be due. */
export async function submitDueOrders(
  context: ServerContext,
): Promise<boolean> {
  const now = context.clock.now();
  const orders = await claimDueOrders(context.database, {
    now,
    leaseEnd: addSeconds(now, LEASE_SECONDS),
    limit: BATCH_SIZE,
  });
  await Promise.all(orders.map(order => submitOrder(context, order)));
  return orders.length === BATCH_SIZE;
}
