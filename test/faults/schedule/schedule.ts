import { setTimeout as sleep } from 'node:timers/promises';

import type { Environment } from '../environment/environment.ts';
import type { Profile } from '../options.ts';
import {
  forkRandom,
  shuffleItems,
  sleepBetween,
  type Random,
} from '../random.ts';
import {
  createDisconnectFault,
  createExpiryFault,
  createRedeliveryFault,
} from './applianceFaults.ts';
import { runCommandWorkload } from './commandWorkload.ts';
import {
  listDatabaseFaults,
  listRelayFaults,
  listRetailerFaults,
  listServerFaults,
  type Fault,
} from './infrastructureFaults.ts';
import { runTankWorkload } from './tankWorkload.ts';

const POLL_INTERVAL_MS = 1000;

/** Faults of one group are injected in sequence; groups run concurrently. */
type FaultGroup = { faults: Fault[]; maxPauseMs: number };

function listFaultGroups(environment: Environment): FaultGroup[] {
  const { households, counters } = environment;
  // The first appliance receives only the commands that are made to expire.
  const expiryFault = createExpiryFault(households[0]!, counters);
  const redeliveryFault = createRedeliveryFault(households.slice(1));
  const disconnectFault = createDisconnectFault(households);
  return [
    { faults: listServerFaults(environment), maxPauseMs: 16_000 },
    { faults: listDatabaseFaults(environment), maxPauseMs: 16_000 },
    { faults: listRelayFaults(environment), maxPauseMs: 6000 },
    { faults: listRetailerFaults(environment), maxPauseMs: 6000 },
    { faults: Array(3).fill(disconnectFault), maxPauseMs: 6000 },
    { faults: Array(5).fill(redeliveryFault), maxPauseMs: 4000 },
    { faults: [expiryFault], maxPauseMs: 0 },
  ];
}

async function injectFaults(
  { counters }: Environment,
  { faults, maxPauseMs }: FaultGroup,
  roundCount: number,
  random: Random,
): Promise<void> {
  for (let round = 0; round < roundCount; round += 1) {
    for (const fault of shuffleItems(random, faults)) {
      await sleepBetween(random, 0, maxPauseMs);
      await fault.inject(random);
      counters.increment(`fault.${fault.name}`);
    }
  }
}

export function countWorkload({ counters, households, retailer }: Environment) {
  return {
    commands: counters.getCount('commands'),
    finishedRuns: households.flatMap(household => [...household.finishedRunIds])
      .length,
    retailerOrders: retailer.orders.length,
  };
}

function hasReachedMinimums(environment: Environment, profile: Profile) {
  const counts = countWorkload(environment);
  const { commands, finishedRuns, retailerOrders } = profile.minimumCounts;
  return (
    counts.commands >= commands &&
    counts.finishedRuns >= finishedRuns &&
    counts.retailerOrders >= retailerOrders
  );
}

/** Runs the workload until every fault has been injected and the minimum counts are reached. */
export async function runSchedule(
  environment: Environment,
  profile: Profile,
  random: Random,
): Promise<void> {
  const { households, counters } = environment;
  const abortController = new AbortController();
  const { signal } = abortController;

  async function runFaults() {
    households.forEach(({ reportFaults }) => (reportFaults.isEnabled = true));
    await Promise.all(
      listFaultGroups(environment).map(group =>
        injectFaults(
          environment,
          group,
          profile.roundCount,
          forkRandom(random),
        ),
      ),
    );
    // A slow machine takes longer; only the timeout of the whole test applies.
    while (!hasReachedMinimums(environment, profile))
      await sleep(POLL_INTERVAL_MS);
    households.forEach(({ reportFaults }) => (reportFaults.isEnabled = false));
    abortController.abort();
  }

  await Promise.all([
    runFaults(),
    ...households
      .slice(1)
      .map(household =>
        runCommandWorkload(household, forkRandom(random), counters, signal),
      ),
    ...households.map(household =>
      runTankWorkload(household, forkRandom(random), counters, signal),
    ),
  ]);
}
