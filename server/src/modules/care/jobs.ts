import { format, parseISO } from 'date-fns';
import type { ServerContext } from '../../context.ts';
import { createNotifications } from '../notifications/service.ts';
import { getLocalDate } from './dates.ts';
import { claimDueReminders } from './repository.ts';
import type { CarePart } from './schemas.ts';

const POLL_INTERVAL_MS = 30_000;
const BATCH_SIZE = 50;

const PART_NAMES: Record<CarePart, string> = {
  tub: 'tub',
  drainFilter: 'drain filter',
};

function describeDueDate(nextDueAt: string, today: string): string {
  return nextDueAt === today
    ? 'It’s due today.'
    : `It was due on ${format(parseISO(nextDueAt), 'MMM d')}.`;
}

/** Returns the number of reminders in the batch. */
function notifyDueBatch(context: ServerContext): Promise<number> {
  const now = context.clock.now();
  return context.database.transaction().execute(async transaction => {
    const reminders = await claimDueReminders(transaction, now, BATCH_SIZE);
    for (const {
      applianceId,
      part,
      nextDueAt,
      nickname,
      timeZone,
    } of reminders) {
      await createNotifications(context, transaction, {
        applianceId,
        kind: 'careDue',
        // Undo restores a due date that may already have its notification.
        deduplicationKey: `${part}:${nextDueAt}`,
        title: `${nickname}: clean the ${PART_NAMES[part]}`,
        body: `${describeDueDate(nextDueAt, getLocalDate(now, timeZone))} Tap for the steps.`,
        occurredAt: now,
      });
    }
    return reminders.length;
  });
}

export function registerCareJobs(context: ServerContext): void {
  context.jobQueue.addPeriodicTask({
    name: 'notifyDueCare',
    intervalMs: POLL_INTERVAL_MS,
    async run() {
      let reminderCount;
      do {
        reminderCount = await notifyDueBatch(context);
      } while (reminderCount === BATCH_SIZE);
    },
  });
}
