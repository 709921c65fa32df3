import type { Insertable } from 'kysely';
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
  'kind',
  'runId',
  'title',
  'body',
  'muted',
  'occurredAt',
  'createdAt',
  'readAt',
] as const;

/** Returns only the inserted rows: a duplicate of a stored notification is skipped. */
export function insertNotifications(
  database: Database,
  values: Insertable<Notifications>[],
): Promise<(Notification & { userId: string })[]> {
  return database
    .insertInto('notifications')
    .values(values)
    .onConflict(conflict =>
      conflict.columns(['userId', 'deduplicationKey']).doNothing(),
    )
    .returning(['userId', ...NOTIFICATION_COLUMNS])
    .execute();
}

export async function listNotifications(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
) {
  const rows = await database
    .selectFrom('notifications')
    .select(NOTIFICATION_COLUMNS)
    .where('userId', '=', userId)
    .where(createCursorFilter('occurredAt', 'id', cursor))
    .orderBy('occurredAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, notification => notification.occurredAt);
}

export function countUnread(
  database: Database,
  userId: string,
): Promise<{ count: number }> {
  return database
    .selectFrom('notifications')
    .select(builder => builder.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
}

/** Marks one notification, or all of the user's without `notificationId`. Returns whether any changed. */
export async function markRead(
  database: Database,
  { userId, notificationId }: { userId: string; notificationId?: string },
  readAt: Date,
): Promise<boolean> {
  let query = database
    .updateTable('notifications')
    .set({ readAt })
    .where('userId', '=', userId)
    .where('readAt', 'is', null);
  if (notificationId) {
    query = query.where('id', '=', notificationId);
  }
  const { numUpdatedRows } = await query.executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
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
