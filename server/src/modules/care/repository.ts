import type { Database } from '../../db/database.ts';
import { addDaysToDate, getLocalDate, getNotificationTime } from './dates.ts';
import { carePartSchema, type CarePart, type CareReminder } from './schemas.ts';

const DEFAULT_INTERVAL_DAYS: Record<CarePart, number> = {
  tub: 30,
  drainFilter: 7,
};

interface ApplianceZone {
  applianceId: string;
  timeZone: string;
}

interface CareEdit {
  lastCleanedAt?: string;
  intervalDays?: number;
  editedAt: Date;
}

export async function createCareReminders(
  transaction: Database,
  { applianceId, timeZone, now }: ApplianceZone & { now: Date },
): Promise<void> {
  const lastCleanedAt = getLocalDate(now, timeZone);
  const rows = carePartSchema.options.map(part => {
    const intervalDays = DEFAULT_INTERVAL_DAYS[part];
    const nextDueAt = addDaysToDate(lastCleanedAt, intervalDays);
    const notifyAt = getNotificationTime(nextDueAt, timeZone);
    return { applianceId, part, intervalDays, lastCleanedAt, notifyAt };
  });
  await transaction.insertInto('careReminders').values(rows).execute();
}

export function listCareReminders(
  database: Database,
  applianceId: string,
): Promise<CareReminder[]> {
  return database
    .selectFrom('careReminders')
    .selectAll()
    .where('applianceId', '=', applianceId)
    .orderBy('part')
    .execute();
}

function isLatestEdit(editedAt: Date, previousEditedAt: Date | null): boolean {
  return previousEditedAt === null || editedAt >= previousEditedAt;
}

/** Applies each field unless a later edit of that field is stored. */
export async function applyCareEdit(
  transaction: Database,
  { applianceId, timeZone, part }: ApplianceZone & { part: CarePart },
  { lastCleanedAt, intervalDays, editedAt }: CareEdit,
): Promise<void> {
  const row = await transaction
    .selectFrom('careReminders')
    .selectAll()
    .where('applianceId', '=', applianceId)
    .where('part', '=', part)
    .forUpdate()
    .executeTakeFirst();
  if (!row) return;

  const cleaning =
    lastCleanedAt !== undefined &&
    isLatestEdit(editedAt, row.lastCleanedEditedAt)
      ? { lastCleanedAt, lastCleanedEditedAt: editedAt }
      : { lastCleanedAt: row.lastCleanedAt };
  const interval =
    intervalDays !== undefined && isLatestEdit(editedAt, row.intervalEditedAt)
      ? { intervalDays, intervalEditedAt: editedAt }
      : { intervalDays: row.intervalDays };
  const nextDueAt = addDaysToDate(
    cleaning.lastCleanedAt,
    interval.intervalDays,
  );
  const notifyAt =
    nextDueAt === row.nextDueAt
      ? row.notifyAt
      : getNotificationTime(nextDueAt, timeZone);

  await transaction
    .updateTable('careReminders')
    .set({ ...cleaning, ...interval, notifyAt })
    .where('applianceId', '=', applianceId)
    .where('part', '=', part)
    .execute();
}

/** Moves unsent notifications to 09:00 in the appliance's new `timeZone`. */
export async function rescheduleCareNotifications(
  transaction: Database,
  { applianceId, timeZone }: ApplianceZone,
): Promise<void> {
  const unsentReminders = await transaction
    .selectFrom('careReminders')
    .select(['part', 'nextDueAt'])
    .where('applianceId', '=', applianceId)
    .where('notifyAt', 'is not', null)
    .forUpdate()
    .execute();
  for (const { part, nextDueAt } of unsentReminders) {
    await transaction
      .updateTable('careReminders')
      .set({ notifyAt: getNotificationTime(nextDueAt, timeZone) })
      .where('applianceId', '=', applianceId)
      .where('part', '=', part)
      .execute();
  }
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
