import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { createNotifications } from '../notifications/service.ts';
import { getLocalDate } from './dates.ts';
import { claimDueReminders } from './repository.ts';
import { describeDueCare } from './texts.ts';

const POLL_INTERVAL_MS = 30_000;
const BATCH_SIZE = 50;

/** Returns whether more reminders may be due. */
function notifyDueCare(context: ServerContext): Promise<boolean> {
  const now = context.clock.now();
  return runTransaction(context.database, async transaction => {
    const reminders = await claimDueReminders(transaction, now, BATCH_SIZE);
    for (const reminder of reminders) {
      const { applianceId, part, nextDueAt, timeZone } = reminder;
      await createNotifications(context, transaction, {
        ...describeDueCare(reminder, getLocalDate(now, timeZone)),
        applianceId,
        kind: 'careDue',
        // Undo restores a due date that may already have its notification.
        deduplicationKey: `${part}:${nextDueAt}`,
        occurredAt: now,
      });
    }
    return reminders.length === BATCH_SIZE;
  });
}

export function registerCareJobs(context: ServerContext): void {
  context.jobQueue.addPeriodicTask({
    name: 'notifyDueCare',
    intervalMs: POLL_INTERVAL_MS,
    run: () => notifyDueCare(context),
  });
}
