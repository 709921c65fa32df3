import { addMinutes, subDays } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';
import type { ServerContext } from '../../context.ts';
import { notifyOutages } from './outages.ts';
import { deleteNotificationsBefore } from './repository.ts';
import { sendNextUnloadReminder } from './unloadReminders.ts';

const CHECK_INTERVAL_MS = 30_000;
/** After downtime of the server or the database, every appliance looks offline until it has reconnected. */
const RECONNECT_GRACE_MINUTES = 2;
const RETENTION_DAYS = 90;
const DELETE_BATCH_SIZE = 5_000;

async function deleteExpiredNotifications({
  database,
  clock,
}: ServerContext): Promise<boolean> {
  const cutoff = subDays(clock.now(), RETENTION_DAYS);
  const deletedCount = await deleteNotificationsBefore(
    database,
    cutoff,
    DELETE_BATCH_SIZE,
  );
  return deletedCount === DELETE_BATCH_SIZE;
}

export function registerNotificationJobs(context: ServerContext): void {
  const { clock, eventBus, jobQueue } = context;
  let connectedAt = clock.now();
  eventBus.on('reconnected', () => {
    connectedAt = clock.now();
  });

  jobQueue.addPeriodicTask({
    name: 'notifyOutages',
    intervalMs: CHECK_INTERVAL_MS,
    run: async () =>
      eventBus.isListening &&
      clock.now() >= addMinutes(connectedAt, RECONNECT_GRACE_MINUTES) &&
      notifyOutages(context),
  });
  jobQueue.addPeriodicTask({
    name: 'sendUnloadReminders',
    intervalMs: CHECK_INTERVAL_MS,
    run: () => sendNextUnloadReminder(context),
  });
  jobQueue.addPeriodicTask({
    name: 'deleteExpiredNotifications',
    intervalMs: millisecondsInHour,
    run: () => deleteExpiredNotifications(context),
  });
}
