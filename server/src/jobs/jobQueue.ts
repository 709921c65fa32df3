import { CompiledQuery } from 'kysely';
import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from '../db/database.ts';
import { Scheduler, type PeriodicTask } from './scheduler.ts';

export interface Queue {
  name: string;
  retryLimit: number;
  /** The first delay; it doubles with each retry. */
  retryDelaySeconds: number;
}

/** Throwing schedules a retry. A crash can run a job again, so handlers must be idempotent. */
type JobHandler<Data> = (data: Data) => Promise<void>;

interface JobPayload<Data> {
  data: Data;
  failureCount: number;
}

const POLL_INTERVAL_MS = 500;
const BATCH_SIZE = 25;
/** A slow job holds up its own batch only. */
const CONCURRENT_BATCH_COUNT = 8;
/** A job that a crashed instance held is retried after this time plus at most two maintenance intervals. */
const JOB_TIMEOUT_SECONDS = 45;
const MAINTENANCE_INTERVAL_SECONDS = 15;
/**
 * pg-boss retries only timed-out jobs, and without delay. Its own backoff would also delay a
 * retry after a crash, by hours if the job had failed before, so a failure sends a new job.
 */
const JOB_OPTIONS = { expireInSeconds: JOB_TIMEOUT_SECONDS, retryLimit: 10 };

function getRetryDelaySeconds(queue: Queue, failureCount: number): number {
  const jitterFactor = 1 + Math.random();
  return queue.retryDelaySeconds * 2 ** failureCount * jitterFactor;
}

/** Background work: durable jobs in pg-boss, and periodic tasks. */
export class JobQueue {
  readonly #boss: PgBoss;
  readonly #scheduler: Scheduler;
  readonly #logger: Logger;
  readonly #queues: Queue[] = [];

  constructor(pool: Pool, logger: Logger) {
    this.#logger = logger;
    this.#scheduler = new Scheduler(logger);
    this.#boss = new PgBoss({
      db: { executeSql: (text, values) => pool.query(text, values) },
      schedule: false,
      maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
    });
    this.#boss.on('error', err =>
      logger.error({ err }, 'Job maintenance failed'),
    );
  }

  /** The job becomes visible when `transaction` commits. */
  async enqueue(
    transaction: Database,
    queue: Queue,
    data: object,
  ): Promise<void> {
    const payload: JobPayload<object> = { data, failureCount: 0 };
    await this.#boss.send(queue.name, payload, {
      ...JOB_OPTIONS,
      db: {
        executeSql: (text, values) =>
          transaction.executeQuery(CompiledQuery.raw(text, values)),
      },
    });
  }

  addWorker<Data>(queue: Queue, handler: JobHandler<Data>): void {
    this.#queues.push(queue);
    this.addPeriodicTask({
      name: queue.name,
      intervalMs: POLL_INTERVAL_MS,
      concurrency: CONCURRENT_BATCH_COUNT,
      run: () => this.#runBatch(queue, handler),
    });
  }

  addPeriodicTask(task: PeriodicTask): void {
    this.#scheduler.add(task);
  }

  /** Creates pg-boss's schema and the queues of all workers. */
  async prepare(): Promise<void> {
    await this.#boss.start();
    for (const queue of this.#queues) {
      await this.#boss.createQueue(queue.name);
    }
  }

  start(): void {
    this.#scheduler.start();
  }

  /** Runs every periodic task and worker once, in the order of registration. */
  runPeriodicTasks(): Promise<void> {
    return this.#scheduler.runAll();
  }

  async stop(): Promise<void> {
    await this.#scheduler.stop();
    await this.#boss.stop({ graceful: false });
  }

  // `PgBoss.work` gives a whole batch one outcome, and leaves a failed completion unhandled.
  async #runBatch<Data>(
    queue: Queue,
    handler: JobHandler<Data>,
  ): Promise<boolean> {
    const jobs = await this.#boss.fetch<JobPayload<Data>>(queue.name, {
      batchSize: BATCH_SIZE,
    });
    await Promise.all(jobs.map(job => this.#runJob(queue, job, handler)));
    return jobs.length === BATCH_SIZE;
  }

  async #runJob<Data>(
    queue: Queue,
    job: PgBoss.Job<JobPayload<Data>>,
    handler: JobHandler<Data>,
  ): Promise<void> {
    const { data, failureCount } = job.data;
    try {
      await handler(data);
    } catch (err) {
      const willRetry = failureCount < queue.retryLimit;
      this.#logger.warn(
        { err, queue: queue.name, jobId: job.id, failureCount, willRetry },
        'Job failed',
      );
      if (willRetry) {
        const payload = { data, failureCount: failureCount + 1 };
        await this.#boss.send(queue.name, payload, {
          ...JOB_OPTIONS,
          startAfter: getRetryDelaySeconds(queue, failureCount),
        });
      }
    }
    await this.#boss.complete(queue.name, job.id);
  }
}
