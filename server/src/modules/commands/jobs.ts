import { subDays } from 'date-fns';
import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import type { ServerContext } from '../../context.ts';
import { deleteCommandsBefore } from './repository.ts';
import { expireOverdueCommands } from './service.ts';

const RETENTION_DAYS = 30;
/** After downtime, one statement for the whole backlog could exceed the timeout on every attempt. */
const DELETE_BATCH_SIZE = 5_000;

async function deleteOldCommands({
  database,
  clock,
}: ServerContext): Promise<boolean> {
  const cutoff = subDays(clock.now(), RETENTION_DAYS);
  const deletedCount = await deleteCommandsBefore(
    database,
    cutoff,
    DELETE_BATCH_SIZE,
  );
  return deletedCount === DELETE_BATCH_SIZE;
}

export function registerCommandJobs(context: ServerContext): void {
  const { jobQueue } = context;
  jobQueue.addPeriodicTask({
    name: 'expireOverdueCommands',
    intervalMs: millisecondsInSecond,
    run: () => expireOverdueCommands(context),
  });
  jobQueue.addPeriodicTask({
    name: 'deleteOldCommands',
    intervalMs: millisecondsInHour,
    run: () => deleteOldCommands(context),
  });
}
