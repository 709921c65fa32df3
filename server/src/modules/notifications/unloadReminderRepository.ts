import type { Database } from '../../db/database.ts';

/** Replaces the reminder of the appliance's previous run. */
export async function saveUnloadReminder(
  database: Database,
  reminder: { applianceId: string; runId: string; dueAt: Date },
): Promise<void> {
  await database
    .insertInto('pendingUnloadReminders')
    .values(reminder)
    .onConflict(conflict =>
      conflict.column('applianceId').doUpdateSet(reminder),
    )
    .execute();
}

export function lockNextDueReminder(transaction: Database, now: Date) {
  return transaction
    .selectFrom('pendingUnloadReminders as reminder')
    .innerJoin('appliances', 'appliances.id', 'reminder.applianceId')
    .innerJoin(
      'applianceStatuses as status',
      'status.applianceId',
      'reminder.applianceId',
    )
    .select([
      'reminder.applianceId',
      'reminder.runId',
      'reminder.dueAt',
      'appliances.nickname',
      'status.lastKnownState',
    ])
    .where('reminder.dueAt', '<=', now)
    .orderBy('reminder.dueAt')
    .limit(1)
    .forUpdate('reminder')
    .skipLocked()
    .executeTakeFirst();
}

export async function deleteUnloadReminder(
  database: Database,
  applianceId: string,
): Promise<void> {
  await database
    .deleteFrom('pendingUnloadReminders')
    .where('applianceId', '=', applianceId)
    .execute();
}
