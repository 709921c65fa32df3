import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { hasViolations, runChecks, type Report } from './checks/runChecks.ts';
import {
  withEnvironment,
  type Environment,
} from './environment/environment.ts';
import { buildServer } from './environment/serverBuild.ts';
import { parseOptions } from './options.ts';
import { createRandom } from './random.ts';
import { crashAllServers } from './schedule/finalCrash.ts';
import { runSchedule } from './schedule/schedule.ts';

const TEST_TIMEOUT_MS = 20 * 60_000;
const MAX_PRINTED_VIOLATIONS = 5;

const { seed, profile, serverDirectory } = parseOptions();
const random = createRandom(seed);

function printProgress(message: string): void {
  console.log(`[${Math.round(process.uptime())} s] ${message}`);
}

function printReport({ counts, violations }: Report): void {
  console.table(Object.fromEntries(Object.entries(counts).sort()));
  for (const [invariant, messages] of Object.entries(violations)) {
    const { length } = messages;
    console.log(length ? `FAIL ${invariant}: ${length}` : `PASS ${invariant}`);
    for (const message of messages.slice(0, MAX_PRINTED_VIOLATIONS)) {
      console.log(`     ${message}`);
    }
  }
}

async function rejectOnInterruption(): Promise<never> {
  const cause = await Promise.race([
    sleep(TEST_TIMEOUT_MS, `the timeout of ${TEST_TIMEOUT_MS} ms`),
    ...['SIGINT', 'SIGTERM'].map(name => once(process, name).then(() => name)),
  ]);
  throw new Error(`The test was interrupted by ${cause}`);
}

async function runPhases(environment: Environment): Promise<Report> {
  printProgress(`Running the schedule of seed ${seed}`);
  await runSchedule(environment, profile, random);
  printProgress('Killing both servers with jobs in flight');
  const crash = await crashAllServers(environment);
  printProgress('Waiting for recovery');
  return runChecks(environment, crash);
}

async function runTest(environment: Environment): Promise<Report> {
  const { households, pool } = environment;
  // The checks count course uses from zero.
  await pool.query('delete from course_history');
  for (const household of households) await household.registerMembers();
  const synchronizations = households.map(({ owner }) =>
    owner.synchronizeStatuses(
      households
        .filter(({ members }) => members.includes(owner))
        .map(({ applianceId }) => applianceId),
    ),
  );
  return Promise.race([
    runPhases(environment),
    rejectOnInterruption(),
    ...synchronizations,
  ]);
}

const directory = await mkdtemp(join(tmpdir(), 'spinwell-faults-'));
let hasPassed = false;
try {
  printProgress(`Building ${serverDirectory}`);
  const entryPath = buildServer(serverDirectory, directory);
  const report = await withEnvironment(
    { entryPath, logDirectory: directory, profile, random },
    runTest,
  );
  printReport(report);
  hasPassed = !hasViolations(report.violations);
} catch (error) {
  console.error(error);
}

if (hasPassed) {
  await rm(directory, { recursive: true });
  printProgress(`Seed ${seed} passed`);
} else {
  printProgress(`Seed ${seed} failed; the server logs are in ${directory}`);
}
// After an error, the schedule's other tasks still hold timers.
process.exit(hasPassed ? 0 : 1);
