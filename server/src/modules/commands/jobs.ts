import { subDays } from 'date-fns';
import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import type { ServerContext } from '../../context.ts';
import { deleteCommandsBefore } from './repository.ts';
import { expireOverdueCommands } from './service.ts';

const RETENTION_DAYS = 30;

export function registerCommandJobs(context: ServerContext): void {
  const { jobQueue, database, clock } = context;
  jobQueue.addPeriodicTask({
    name: 'expireOverdueCommands',
    intervalMs: millisecondsInSecond,
    run: () => expireOverdueCommands(context),
  });
  jobQueue.addPeriodicTask({
    name: 'deleteOldCommands',
    intervalMs: millisecondsInHour,
    run: () =>
      deleteCommandsBefore(database, subDays(clock.now(), RETENTION_DAYS)),
  });
}
