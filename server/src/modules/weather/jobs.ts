import { subDays } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';
import type { ServerContext } from '../../context.ts';
import { deleteUnusedForecasts } from './repository.ts';

/** By then every stored hour is in the past. */
const RETENTION_DAYS = 3;

export function registerWeatherJobs({
  database,
  clock,
  jobQueue,
}: ServerContext): void {
  jobQueue.addPeriodicTask({
    name: 'deleteUnusedForecasts',
    intervalMs: millisecondsInHour,
    run: () =>
      deleteUnusedForecasts(database, subDays(clock.now(), RETENTION_DAYS)),
  });
}
