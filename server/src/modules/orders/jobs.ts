import type { ServerContext } from '../../context.ts';
import { submitDueOrders } from './submission.ts';

const POLL_INTERVAL_MS = 500;
/** A request that the retailer never answers holds up its own batch only. */
const CONCURRENT_BATCH_COUNT = 8;

export function registerOrderJobs(context: ServerContext): void {
  context.jobQueue.addPeriodicTask({
    name: 'submitDueOrders',
    intervalMs: POLL_INTERVAL_MS,
    concurrency: CONCURRENT_BATCH_COUNT,
    run: () => submitDueOrders(context),
  });
}
