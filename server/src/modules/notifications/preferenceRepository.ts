import type { Database } from '../../db/database.ts';
import type { NotificationPrefs } from './schemas.ts';

interface MemberKey {
  applianceId: string;
  userId: string;
}

const DEFAULT_PREFS: NotificationPrefs = {
  finished: true,
  error: true,
  care: true,
  lowSupply: true,
  unloadReminder: true,
};

const PREFERENCE_COLUMNS = [
  'finished',
  'error',
  'care',
  'lowSupply',
  'unloadReminder',
] as const;

export async function getPrefs(
  database: Database,
  { applianceId, userId }: MemberKey,
): Promise<NotificationPrefs> {
  const prefs = await database
    .selectFrom('notificationPrefs')
    .select(PREFERENCE_COLUMNS)
    .where('applianceId', '=', applianceId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return prefs ?? DEFAULT_PREFS;
}

export function upsertPrefs(
  database: Database,
  member: MemberKey,
  update: Partial<NotificationPrefs>,
): Promise<NotificationPrefs> {
  return database
    .insertInto('notificationPrefs')
    .values({ ...member, ...DEFAULT_PREFS, ...update })
    .onConflict(conflict =>
      conflict.columns(['applianceId', 'userId']).doUpdateSet(update),
    )
    .returning(PREFERENCE_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** The lock keeps a concurrent removal from failing the caller's insert on its foreign key. */
export function lockMembersWithPrefs(
  transaction: Database,
  applianceId: string,
) {
  return transaction
    .selectFrom('applianceMembers as member')
    .leftJoin('notificationPrefs as prefs', join =>
      join
        .onRef('prefs.applianceId', '=', 'member.applianceId')
        .onRef('prefs.userId', '=', 'member.userId'),
    )
    .select(['member.userId', ...PREFERENCE_COLUMNS])
    .where('member.applianceId', '=', applianceId)
    .forKeyShare('member')
    .execute();
}
