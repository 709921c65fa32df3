import type { Insertable, Updateable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { CareReminders } from '../../db/schema.generated.ts';
import type { CareReminder } from './schemas.ts';

function selectCareReminders(database: Database, applianceId: string) {
  return database
    .selectFrom('careReminders')
    .selectAll()
    .where('applianceId', '=', applianceId)
    .orderBy('part');
}

export async function insertCareReminders(
  database: Database,
  rows: Insertable<CareReminders>[],
): Promise<void> {
  await database.insertInto('careReminders').values(rows).execute();
}

export function listCareReminders(
  database: Database,
  applianceId: string,
): Promise<CareReminder[]> {
  return selectCareReminders(database, applianceId).execute();
}

export function lockCareReminders(transaction: Database, applianceId: string) {
  return selectCareReminders(transaction, applianceId).forUpdate().execute();
}

export async function updateCareReminderRow(
  database: Database,
  { applianceId, part }: Pick<CareReminder, 'applianceId' | 'part'>,
  changes: Updateable<CareReminders>,
): Promise<void> {
  await database
    .updateTable('careReminders')
    .set(changes)
    .where('applianceId', '=', applianceId)
    .where('part', '=', part)
    .execute();
}

/** Clears `notifyAt` on at most `limit` due reminders that no other instance holds. */
export function claimDueReminders(
  transaction: Database,
  now: Date,
  limit: number,
) {
  return transaction
    .with('due', query =>
      query
        .selectFrom('careReminders')
        .select(['applianceId', 'part'])
        .where('notifyAt', '<=', now)
        .orderBy('notifyAt')
        .limit(limit)
        .forUpdate()
        .skipLocked(),
    )
    .updateTable('careReminders')
    .set({ notifyAt: null })
    .from(['due', 'appliances'])
    .whereRef('careReminders.applianceId', '=', 'due.applianceId')
    .whereRef('careReminders.part', '=', 'due.part')
    .whereRef('appliances.id', '=', 'due.applianceId')
    .returning([
      'careReminders.applianceId',
      'careReminders.part',
      'careReminders.nextDueAt',
      'appliances.nickname',
      'appliances.timeZone',
    ])
    .execute();
}
