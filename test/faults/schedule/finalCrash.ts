import type { Environment } from '../environment/environment.ts';
import { selectUniqueProduct } from './tankWorkload.ts';
import { waitForOutcome } from './waitForOutcome.ts';

const DISCONNECTED_APPLIANCE_COUNT = 4;

/** A claimed attempt of a push job or an order. */
export type JobAttempt = {
  id: string;
  kind: 'push' | 'order';
  attemptNumber: number;
};

export type Crash = { time: number; interruptedJobs: JobAttempt[] };

async function listClaimedJobs({ pool }: Environment): Promise<JobAttempt[]> {
  const { rows } = await pool.query<JobAttempt>(
    `select id, 'push' as kind, retry_count + 1 as "attemptNumber"
     from pgboss.job where state = 'active'
     union all
     select id, 'order', attempt_count
     from orders where status = 'pending' and attempt_count > 0`,
  );
  return rows;
}

/** Leaves a push and an order waiting for responses that never come. */
async function startHangingJobs(environment: Environment): Promise<void> {
  const { households, pushRelay, retailer } = environment;
  const activeHouseholds = households.slice(DISCONNECTED_APPLIANCE_COUNT);

  for (const household of activeHouseholds) {
    await selectUniqueProduct(household, 'detergent');
  }
  const orderRequestCount = retailer.requests.length;
  retailer.setBehavior('hang');
  for (const household of activeHouseholds) {
    household.setStatus({ tankLevels: { detergent: 'empty' } });
  }
  await waitForOutcome(
    'an order request',
    () => retailer.requests.length > orderRequestCount,
  );

  const pushRequestCount = pushRelay.getRequestCount();
  pushRelay.setBehavior('hang');
  for (const household of activeHouseholds) {
    household.setStatus({ state: 'idle' });
    household.setStatus({ state: 'finished' });
  }
  await waitForOutcome(
    'a push request',
    () => pushRelay.getRequestCount() > pushRequestCount,
  );
}

/**
 * Kills both servers with jobs in flight, and restarts them. Some appliances
 * never reconnect, so no server observes their disconnection.
 */
export async function crashAllServers(
  environment: Environment,
): Promise<Crash> {
  const { cluster, households, pushRelay, retailer, counters } = environment;
  await waitForOutcome('every appliance to be quiescent', () =>
    households.every(household => household.isQuiescent),
  );
  await startHangingJobs(environment);

  await cluster.killAllServers();
  const time = Date.now();
  counters.increment('fault.sigkill.bothServers');
  for (const { appliance } of households.slice(
    0,
    DISCONNECTED_APPLIANCE_COUNT,
  )) {
    appliance.setNetworkAvailable(false);
  }
  const interruptedJobs = await listClaimedJobs(environment);
  for (const { kind } of interruptedJobs) {
    counters.increment(`interruptedJobs.${kind}`);
  }

  pushRelay.setBehavior('succeed');
  retailer.setBehavior('succeed');
  await cluster.startAllServers();
  return { time, interruptedJobs };
}
