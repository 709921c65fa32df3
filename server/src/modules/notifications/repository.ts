import { sql, type Insertable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Notifications } from '../../db/schema.generated.ts';
import {
  buildPage,
  createCursorFilter,
  type PageQuery,
} from '../../pagination.ts';
import type { Notification } from './schemas.ts';

const NOTIFICATION_COLUMNS = [
  'id',
  'applianceId',
  'formerApplianceId',
  'kind',
  'runId',
  'title',
  'body',
  'bodyTime',
  'muted',
  'occurredAt',
  'createdAt',
] as const;

/**
 * Makes each user's notifications commit in the order of their sequences. Otherwise the read
 * marker could pass one that is still uncommitted.
 */
async function lockRecipients(
  transaction: Database,
  userIds: string[],
): Promise<void> {
  await sql`
    select pg_advisory_xact_lock(hashtextextended(user_id, 0))
    from unnest(${[...userIds].sort()}::text[]) user_id`.execute(transaction);
}

/** Returns only the inserted rows: a duplicate of a stored notification is skipped. */
export async function insertNotifications(
  transaction: Database,
  values: Insertable<Notifications>[],
): Promise<(Notification & { userId: string })[]> {
  await lockRecipients(
    transaction,
    values.map(({ userId }) => userId),
  );
  return transaction
    .insertInto('notifications')
    .values(values)
    .onConflict(conflict =>
      conflict.columns(['userId', 'deduplicationKey']).doNothing(),
    )
    .returning(['userId', ...NOTIFICATION_COLUMNS, 'readAt'])
    .execute();
}

export async function listNotifications(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
) {
  const rows = await database
    .selectFrom('notifications')
    .leftJoin('notificationReadMarkers as marker', join =>
      join
        .onRef('marker.userId', '=', 'notifications.userId')
        .onRef('marker.sequence', '>=', 'notifications.sequence'),
    )
    .select(builder => [
      ...NOTIFICATION_COLUMNS,
      builder.fn.coalesce('notifications.readAt', 'marker.readAt').as('readAt'),
    ])
    .where('notifications.userId', '=', userId)
    .where(createCursorFilter('occurredAt', 'id', cursor))
    .orderBy('occurredAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, notification => notification.occurredAt);
}

/** Returns the number of deleted rows, at most `limit`. */
export async function deleteNotificationsBefore(
  database: Database,
  cutoff: Date,
  limit: number,
): Promise<number> {
  const expiredIds = database
    .selectFrom('notifications')
    .select('id')
    .where('createdAt', '<', cutoff)
    .orderBy('createdAt')
    .limit(limit)
    .forUpdate()
    .skipLocked();
  const { numDeletedRows } = await database
    .deleteFrom('notifications')
    .where('id', 'in', expiredIds)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}
