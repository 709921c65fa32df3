import PgBoss from 'pg-boss';
import { beforeEach, expect, it, vi } from 'vitest';
import { startTestServer } from './support/testServer.ts';

const QUEUE = { name: 'testQueue', retryLimit: 8, retryDelaySeconds: 60 };
const JOB_DATA = { value: 1 };

let server, handleJob;

beforeEach(async () => {
  server = await startTestServer();
  handleJob = vi.fn().mockRejectedValue(new Error('Gateway is unavailable'));
  const { jobQueue } = server.context;
  jobQueue.addWorker(QUEUE, data => handleJob(data));
  await jobQueue.prepare();
  await jobQueue.enqueue(server.database, QUEUE, JOB_DATA);
});

async function runAttempts(attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await server.retryJobs();
  }
}

/** Leaves the next attempt claimed by a dead instance, and runs pg-boss's timeout step. */
async function interruptNextAttempt() {
  const { pool } = server.context;
  await pool.query(
    `update pgboss.job
     set state = 'active', start_after = now() - interval '1 minute', started_on = now() - interval '1 minute'
     where state < 'active'`,
  );
  await new PgBoss({ db: { executeSql: text => pool.query(text) } }).expire();
}

it('retries an interrupted attempt without the backoff of earlier failures', async () => {
  await runAttempts(6);
  await interruptNextAttempt();
  handleJob.mockClear();

  await server.runPeriodicTasks();

  expect(handleJob).toHaveBeenCalledExactlyOnceWith(JOB_DATA);
});

it('doubles the delay after each failure, with jitter', async () => {
  await runAttempts(4);

  const { rows } = await server.context.pool.query(
    `select extract(epoch from start_after - now())::float as "delaySeconds"
     from pgboss.job where state < 'active'`,
  );
  expect(rows).toHaveLength(1);
  expect(rows[0].delaySeconds).toBeGreaterThan(QUEUE.retryDelaySeconds * 7);
  expect(rows[0].delaySeconds).toBeLessThan(QUEUE.retryDelaySeconds * 16);
});

it('abandons a job after retryLimit retries', async () => {
  await runAttempts(QUEUE.retryLimit + 3);

  expect(handleJob).toHaveBeenCalledTimes(QUEUE.retryLimit + 1);
});
