import { addMinutes, max } from 'date-fns';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { createNotifications } from './service.ts';
import { describeUnloadReminder } from './texts.ts';

const UNLOAD_DELAY_MINUTES = 30;
/** After a late finish report, the appliance's later reports need time to arrive. */
const MIN_DELAY_MINUTES = 2;

/** Replaces the reminder of the appliance's previous run. */
export async function scheduleUnloadReminder(
  context: ServerContext,
  transaction: Database,
  {
    applianceId,
    runId,
    endedAt,
  }: { applianceId: string; runId: string; endedAt: Date },
): Promise<void> {
  const dueAt = max([
    addMinutes(endedAt, UNLOAD_DELAY_MINUTES),
    addMinutes(context.clock.now(), MIN_DELAY_MINUTES),
  ]);
  await transaction
    .insertInto('pendingUnloadReminders')
    .values({ applianceId, runId, dueAt })
    .onConflict(conflict =>
      conflict.column('applianceId').doUpdateSet({ runId, dueAt }),
    )
    .execute();
}

function lockNextDueReminder(transaction: Database, now: Date) {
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

/** Returns false when no reminder is due. */
async function processNextReminder(
  context: ServerContext,
  transaction: Database,
): Promise<boolean> {
  const reminder = await lockNextDueReminder(transaction, context.clock.now());
  if (!reminder) {
    return false;
  }
  const { applianceId } = reminder;
  await transaction
    .deleteFrom('pendingUnloadReminders')
    .where('applianceId', '=', applianceId)
    .execute();
  if (reminder.lastKnownState === 'finished') {
    await createNotifications(context, transaction, {
      ...describeUnloadReminder(reminder.nickname),
      applianceId,
      kind: 'unloadReminder',
      deduplicationKey: reminder.runId,
      occurredAt: reminder.dueAt,
    });
  }
  return true;
}

export async function sendUnloadReminders(
  context: ServerContext,
): Promise<void> {
  let hasProcessedReminder;
  do {
    hasProcessedReminder = await context.database
      .transaction()
      .execute(transaction => processNextReminder(context, transaction));
  } while (hasProcessedReminder);
}
