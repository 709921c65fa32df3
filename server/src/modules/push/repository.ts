import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { createUnreadFilter } from '../notifications/readRepository.ts';
import type { PushToken } from './schemas.ts';

/** Bounds the jobs that one notification enqueues inside a report's transaction. */
export const MAX_PHONES_PER_USER = 10;

/** Replaces the session's token, and takes `token` from any other session that holds it. */
export function savePushToken(
  database: Database,
  sessionId: string,
  { token, platform, timeZone, uses24HourClock }: PushToken,
): Promise<void> {
  return runTransaction(database, async transaction => {
    // Serializes concurrent registrations of one session, and its deletion.
    const session = await transaction
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!session) {
      return;
    }
    await transaction
      .deleteFrom('pushTokens')
      .where('sessionId', '=', sessionId)
      .where('token', '!=', token)
      .execute();
    const phone = {
      sessionId,
      platform,
      timeZone: timeZone ?? null,
      uses24HourClock,
    };
    await transaction
      .insertInto('pushTokens')
      .values({ token, ...phone })
      .onConflict(conflict => conflict.column('token').doUpdateSet(phone))
      .execute();
  });
}

export async function deletePushToken(
  database: Database,
  token: string,
): Promise<void> {
  await database.deleteFrom('pushTokens').where('token', '=', token).execute();
}

/** The most recently used sessions come first. */
export function listPushSessions(database: Database, userId: string) {
  return database
    .selectFrom('sessions')
    .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
    .select('pushTokens.sessionId')
    .where('sessions.userId', '=', userId)
    .orderBy('sessions.lastUsedAt', 'desc')
    .limit(MAX_PHONES_PER_USER)
    .execute();
}

/** Returns undefined when the notification was read or deleted, or the session has no token. */
export function findPush(
  database: Database,
  notificationId: string,
  sessionId: string,
) {
  return database
    .selectFrom('notifications')
    .innerJoin('pushTokens', join =>
      join.on('pushTokens.sessionId', '=', sessionId),
    )
    .leftJoin('appliances', 'appliances.id', 'notifications.applianceId')
    .select([
      'platform',
      'token',
      'notifications.applianceId',
      'kind',
      'title',
      'body',
      'bodyTime',
      'occurredAt',
      'appliances.timeZone as applianceTimeZone',
      'pushTokens.timeZone',
      'uses24HourClock',
    ])
    .where('notifications.id', '=', notificationId)
    .where(createUnreadFilter(sql.ref('notifications.userId')))
    .executeTakeFirst();
}
