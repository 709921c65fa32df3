import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../db/database.ts';

/** A notification is read if it has its own `read_at`, or if the user's read marker has reached it. */
export function createUnreadFilter(
  userId: string | Expression<string>,
): Expression<SqlBool> {
  return sql<SqlBool>`notifications.read_at is null and notifications.sequence > coalesce(
    (select sequence from notification_read_markers where user_id = ${userId}), 0)`;
}

function selectUnread(database: Database, userId: string) {
  return database
    .selectFrom('notifications')
    .where('userId', '=', userId)
    .where(createUnreadFilter(userId));
}

export function countUnread(
  database: Database,
  userId: string,
): Promise<{ count: number }> {
  return selectUnread(database, userId)
    .select(builder => builder.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
}

/** Returns 0 when the user has no unread notification. */
export async function getLatestUnreadSequence(
  database: Database,
  userId: string,
): Promise<number> {
  const { sequence } = await selectUnread(database, userId)
    .select(builder => builder.fn.max<number | null>('sequence').as('sequence'))
    .executeTakeFirstOrThrow();
  return sequence ?? 0;
}

/** Returns whether the notification was unread. */
export async function markRead(
  database: Database,
  { userId, notificationId }: { userId: string; notificationId: string },
  readAt: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('notifications')
    .set({ readAt })
    .where('id', '=', notificationId)
    .where('userId', '=', userId)
    .where(createUnreadFilter(userId))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Marks the notifications that report the user's loss of `applianceId`. */
export async function markRemovalsRead(
  database: Database,
  { userId, applianceId }: { userId: string; applianceId: string },
  readAt: Date,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ readAt })
    .where('userId', '=', userId)
    .where('formerApplianceId', '=', applianceId)
    .where(createUnreadFilter(userId))
    .execute();
}

/**
 * Moves the user's read marker to the latest committed notification, at most to `maxSequence`.
 * Returns whether it moved.
 */
export async function markAllRead(
  database: Database,
  userId: string,
  readAt: Date,
  maxSequence = Number.MAX_SAFE_INTEGER,
): Promise<boolean> {
  const latestUnread = selectUnread(database, userId)
    .select(builder => ['userId', 'sequence', builder.val(readAt).as('readAt')])
    .where('sequence', '<=', maxSequence)
    .orderBy('sequence', 'desc')
    .limit(1);
  const marker = await database
    .insertInto('notificationReadMarkers')
    .columns(['userId', 'sequence', 'readAt'])
    .expression(latestUnread)
    .onConflict(conflict =>
      conflict
        .column('userId')
        .doUpdateSet(builder => ({
          sequence: builder.ref('excluded.sequence'),
          readAt,
        }))
        .whereRef('notificationReadMarkers.sequence', '<', 'excluded.sequence'),
    )
    .returning('sequence')
    .executeTakeFirst();
  return marker !== undefined;
}
