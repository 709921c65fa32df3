import { setTimeout as sleep } from 'node:timers/promises';

import type { Environment } from '../environment/environment.ts';
import type { Crash, JobAttempt } from '../schedule/finalCrash.ts';

const RETRY_DEADLINE_MS = 120_000;
const POLL_INTERVAL_MS = 1000;

async function listJobsWithoutRetry({ pool }: Environment, jobs: JobAttempt[]) {
  // pg-boss increments retry_count when it starts the retry. A statement that was
  // in flight at the crash can still end a job, which then needs no retry.
  const { rows } = await pool.query<Omit<JobAttempt, 'kind'>>(
    `select id, retry_count + 1 as "attemptNumber" from pgboss.job where state <> 'completed'
     union all
     select id, attempt_count from orders where status = 'pending'`,
  );
  const attemptNumbers = new Map(rows.map(row => [row.id, row.attemptNumber]));
  return jobs.filter(
    ({ id, attemptNumber }) => attemptNumbers.get(id) === attemptNumber,
  );
}

export async function findLateRetries(environment: Environment, crash: Crash) {
  let jobs = crash.interruptedJobs;
  while (jobs.length > 0 && Date.now() - crash.time < RETRY_DEADLINE_MS) {
    await sleep(POLL_INTERVAL_MS);
    jobs = await listJobsWithoutRetry(environment, jobs);
  }
  environment.counters.increment(
    'secondsUntilLastRetry',
    Math.round((Date.now() - crash.time) / 1000),
  );
  return jobs.map(
    ({ id, kind, attemptNumber }) =>
      `Attempt ${attemptNumber} of ${kind} job ${id} was not retried within ${RETRY_DEADLINE_MS} ms`,
  );
}
