import type { Insertable, Updateable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Orders } from '../../db/schema.generated.ts';
import type { TankKey } from '../supplies/tankRepository.ts';
import type { Order } from './schemas.ts';

const HISTORY_LIMIT = 50;

export function listOrders(
  database: Database,
  applianceId: string,
): Promise<Order[]> {
  return database
    .selectFrom('orders')
    .selectAll()
    .where('applianceId', '=', applianceId)
    .orderBy('createdAt', 'desc')
    .orderBy('active', 'desc')
    .limit(HISTORY_LIMIT)
    .execute();
}

export function lockActiveOrder(
  transaction: Database,
  { applianceId, tank }: TankKey,
): Promise<Order | undefined> {
  return transaction
    .selectFrom('orders')
    .selectAll()
    .where('applianceId', '=', applianceId)
    .where('tank', '=', tank)
    .where('active', '=', true)
    .forUpdate()
    .executeTakeFirst();
}

export async function hasAutomaticOrderSinceRefill(
  database: Database,
  { applianceId, tank }: TankKey,
): Promise<boolean> {
  const row = await database
    .selectFrom('orders')
    .select('id')
    .where('applianceId', '=', applianceId)
    .where('tank', '=', tank)
    .where('automatic', '=', true)
    .where('tankRefilled', '=', false)
    .executeTakeFirst();
  return row !== undefined;
}

export function insertOrder(
  database: Database,
  values: Insertable<Orders>,
): Promise<Order> {
  return database
    .insertInto('orders')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateOrder(
  database: Database,
  orderId: string,
  values: Updateable<Orders>,
): Promise<Order> {
  return database
    .updateTable('orders')
    .set(values)
    .where('id', '=', orderId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns whether any order changed. */
export async function markOrdersRefilled(
  database: Database,
  { applianceId, tank }: TankKey,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('orders')
    .set({ tankRefilled: true })
    .where('applianceId', '=', applianceId)
    .where('tank', '=', tank)
    .where('tankRefilled', '=', false)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

/**
 * Leases due orders to the caller until `leaseEnd`. An order that is still
 * pending then is due again, whether the attempt failed or its instance crashed.
 */
export function claimDueOrders(
  database: Database,
  { now, leaseEnd, limit }: { now: Date; leaseEnd: Date; limit: number },
) {
  return database
    .with('due', query =>
      query
        .selectFrom('orders')
        .select('id')
        .where('status', '=', 'pending')
        .where('nextAttemptAt', '<=', now)
        .orderBy('nextAttemptAt')
        .limit(limit)
        .forUpdate()
        .skipLocked(),
    )
    .updateTable('orders')
    .set(builder => ({
      nextAttemptAt: leaseEnd,
      attemptCount: builder('attemptCount', '+', 1),
    }))
    .from(['due', 'appliances', 'users'])
    .whereRef('orders.id', '=', 'due.id')
    .whereRef('appliances.id', '=', 'orders.applianceId')
    .whereRef('users.id', '=', 'appliances.ownerUserId')
    .returningAll('orders')
    .returning([
      'appliances.nickname',
      'appliances.ownerUserId',
      'users.accountId',
    ])
    .execute();
}

export type ClaimedOrder = Awaited<ReturnType<typeof claimDueOrders>>[number];

/** Returns false if the order was deleted, or another attempt has claimed it since. */
export async function settleOrder(
  database: Database,
  { id, attemptCount }: ClaimedOrder,
  values: Updateable<Orders>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('orders')
    .set(values)
    .where('id', '=', id)
    .where('attemptCount', '=', attemptCount)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
