import { addMinutes, max } from 'date-fns';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { createNotifications } from './service.ts';
import { describeUnloadReminder } from './texts.ts';
import {
  deleteUnloadReminder,
  lockNextDueReminder,
  saveUnloadReminder,
} from './unloadReminderRepository.ts';

const UNLOAD_DELAY_MINUTES = 30;
/** After a late finish report, the appliance's later reports need time to arrive. */
const MIN_DELAY_MINUTES = 2;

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
  await saveUnloadReminder(transaction, { applianceId, runId, dueAt });
}

/** Returns false when no reminder was due. */
export function sendNextUnloadReminder(
  context: ServerContext,
): Promise<boolean> {
  return runTransaction(context.database, async transaction => {
    const reminder = await lockNextDueReminder(
      transaction,
      context.clock.now(),
    );
    if (!reminder) {
      return false;
    }
    const { applianceId } = reminder;
    await deleteUnloadReminder(transaction, applianceId);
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
  });
}
