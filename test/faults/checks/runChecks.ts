import { setTimeout as sleep } from 'node:timers/promises';

import type { Environment } from '../environment/environment.ts';
import type { Crash } from '../schedule/finalCrash.ts';
import {
  findLateCommands,
  findRepeatedCommands,
  findUnendedCommands,
} from './commands.ts';
import { collectCounts, findCoverageGaps, type Counts } from './coverage.ts';
import { findLateRetries } from './jobs.ts';
import {
  findMissingPushes,
  findWrongNotificationCounts,
} from './notifications.ts';
import { findInconsistentOrders, findRepeatedOrders } from './orders.ts';
import { findStaleStatuses, findWronglyOnlineAppliances } from './statuses.ts';

/** From the final crash; allows for the backoff of a push that has failed several times. */
const CONVERGENCE_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 2000;

/** The violations of each invariant, by its description. */
type Violations = Record<string, string[]>;

export type Report = { counts: Counts; violations: Violations };

async function checkFinalState(environment: Environment): Promise<Violations> {
  const { cluster, households } = environment;
  return {
    'Every command ended': await findUnendedCommands(environment),
    'No command ran twice': await findRepeatedCommands(environment),
    'No command started after it expired': await findLateCommands(environment),
    'Every finished run has one notification per member':
      await findWrongNotificationCounts(environment),
    'Every notification was pushed': await findMissingPushes(environment),
    'Every empty tank has at most one order': findRepeatedOrders(environment),
    "Every order's status agrees with the retailer":
      await findInconsistentOrders(environment),
    "Each client's status equals its appliance's":
      findStaleStatuses(environment),
    'No request was answered with 500': households.flatMap(
      ({ owner }) => owner.internalErrors,
    ),
    'No server exited by itself': cluster.unexpectedExits,
  };
}

export function hasViolations(violations: Violations): boolean {
  return Object.values(violations).some(messages => messages.length > 0);
}

/** Repeats the checks until they all pass at once, or until the timeout. */
export async function runChecks(
  environment: Environment,
  crash: Crash,
): Promise<Report> {
  const [lateRetries, wronglyOnlineAppliances] = await Promise.all([
    findLateRetries(environment, crash),
    findWronglyOnlineAppliances(environment, crash),
  ]);
  let violations = await checkFinalState(environment);
  while (
    hasViolations(violations) &&
    Date.now() - crash.time < CONVERGENCE_TIMEOUT_MS
  ) {
    await sleep(POLL_INTERVAL_MS);
    violations = await checkFinalState(environment);
  }
  const counts = await collectCounts(environment);
  return {
    counts,
    violations: {
      ...violations,
      'No appliance is wrongly shown online': wronglyOnlineAppliances,
      'Every interrupted job was retried within 2 minutes': lateRetries,
      'The schedule exercised every guard': findCoverageGaps(counts),
    },
  };
}
