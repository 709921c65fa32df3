import { subDays } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';
import type { ServerContext } from '../../context.ts';
import { deletePairingsExpiredBefore } from './repository.ts';

export function registerPairingJobs({
  jobQueue,
  database,
  clock,
}: ServerContext): void {
  jobQueue.addPeriodicTask({
    name: 'deleteExpiredPairings',
    intervalMs: millisecondsInHour,
    run: () => deletePairingsExpiredBefore(database, subDays(clock.now(), 1)),
  });
}
