import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

/** Runs on every instance, so `run` must be idempotent and safe to run concurrently. */
export interface PeriodicTask {
  name: string;
  intervalMs: number;
  /** How many runs may overlap on one instance, for a task that waits on a gateway. Defaults to 1. */
  concurrency?: number;
  /** Resolves with true if work remains, which repeats it without a delay. */
  run: () => Promise<boolean | void>;
}

export class Scheduler {
  readonly #tasks: PeriodicTask[] = [];
  readonly #abortController = new AbortController();
  readonly #logger: Logger;
  #loops: Promise<void>[] = [];

  constructor(logger: Logger) {
    this.#logger = logger;
  }

  add(task: PeriodicTask): void {
    this.#tasks.push(task);
  }

  async runAll(): Promise<void> {
    for (const task of this.#tasks) {
      await this.#runUntilDone(task);
    }
  }

  start(): void {
    this.#loops = this.#tasks.map(task => this.#repeat(task));
  }

  /** Resolves when the tasks in progress have ended. */
  async stop(): Promise<void> {
    this.#abortController.abort();
    await Promise.all(this.#loops);
  }

  async #runUntilDone({ run }: PeriodicTask): Promise<void> {
    let hasMoreWork;
    do {
      hasMoreWork = await run();
    } while (hasMoreWork && !this.#abortController.signal.aborted);
  }

  async #repeat(task: PeriodicTask): Promise<void> {
    const { name, intervalMs, concurrency = 1 } = task;
    // A signal per task stays under Node's listener limit for one signal.
    const signal = AbortSignal.any([this.#abortController.signal]);
    const activeRuns = new Set<Promise<unknown>>();
    while (!signal.aborted) {
      const run: Promise<unknown> = this.#runUntilDone(task)
        .catch((err: unknown) =>
          this.#logger.error({ err, task: name }, 'Periodic task failed'),
        )
        .finally(() => activeRuns.delete(run));
      activeRuns.add(run);
      if (activeRuns.size >= concurrency) {
        await Promise.race(activeRuns);
      }
      // The timer rejects only on abort, which ends the loop.
      await sleep(intervalMs, undefined, { signal }).catch(() => {});
    }
    await Promise.all(activeRuns);
  }
}
