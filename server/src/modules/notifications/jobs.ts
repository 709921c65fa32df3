import { addMinutes, subDays } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';
import type { ServerContext } from '../../context.ts';
import { notifyOutages } from './outages.ts';
import { deleteNotificationsBefore } from './repository.ts';
import { sendUnloadReminders } from './unloadReminders.ts';

const CHECK_INTERVAL_MS = 30_000;
/** After server downtime, every appliance looks offline until it has reconnected. */
const RECONNECT_GRACE_MINUTES = 2;
const RETENTION_DAYS = 90;
const DELETE_BATCH_SIZE = 5_000;

async function deleteExpiredNotifications({
  database,
  clock,
}: ServerContext): Promise<void> {
  const cutoff = subDays(clock.now(), RETENTION_DAYS);
  let deletedCount;
  do {
    deletedCount = await deleteNotificationsBefore(
      database,
      cutoff,
      DELETE_BATCH_SIZE,
    );
  } while (deletedCount === DELETE_BATCH_SIZE);
}

export function registerNotificationJobs(context: ServerContext): void {
  const { clock, jobQueue } = context;
  const graceEndsAt = addMinutes(clock.now(), RECONNECT_GRACE_MINUTES);

  jobQueue.addPeriodicTask({
    name: 'notifyOutages',
    intervalMs: CHECK_INTERVAL_MS,
    async run() {
      if (clock.now() >= graceEndsAt) {
        await notifyOutages(context);
      }
    },
  });
  jobQueue.addPeriodicTask({
    name: 'sendUnloadReminders',
    intervalMs: CHECK_INTERVAL_MS,
    run: () => sendUnloadReminders(context),
  });
  jobQueue.addPeriodicTask({
    name: 'deleteExpiredNotifications',
    intervalMs: millisecondsInHour,
    run: () => deleteExpiredNotifications(context),
  });
}
