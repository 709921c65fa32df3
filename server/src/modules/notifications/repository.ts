import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/schema.generated.ts';
import { buildPage, type PageQuery } from '../../pagination.ts';
import type { Notification } from './schemas.ts';

type NotificationTable = DB['notifications'];

function toNotification(row: Selectable<NotificationTable>): Notification {
  return {
    id: row.id,
    applianceId: row.applianceId,
    kind: row.kind,
    runId: row.runId,
    title: row.title,
    body: row.body,
    muted: row.muted,
    occurredAt: row.occurredAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  };
}

/** Returns only the inserted rows: a duplicate of a stored notification is skipped. */
export async function insertNotifications(
  database: Database,
  values: Insertable<NotificationTable>[],
) {
  const rows = await database
    .insertInto('notifications')
    .values(values)
    .onConflict(conflict =>
      conflict.columns(['userId', 'deduplicationKey']).doNothing(),
    )
    .returningAll()
    .execute();
  return rows.map(row => ({
    userId: row.userId,
    notification: toNotification(row),
  }));
}

export async function listNotifications(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
) {
  let query = database
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('occurredAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor) {
    query = query.where(eb =>
      eb(
        eb.refTuple('occurredAt', 'id'),
        '<',
        eb.tuple(cursor.instant, cursor.id),
      ),
    );
  }
  const rows = await query.execute();
  return buildPage(
    rows.map(toNotification),
    limit,
    notification => notification.occurredAt,
  );
}

export function countUnread(
  database: Database,
  userId: string,
): Promise<{ count: number }> {
  return database
    .selectFrom('notifications')
    .select(eb => eb.fn.countAll<number>().as('count'))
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
