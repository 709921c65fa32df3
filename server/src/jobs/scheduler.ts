import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

/** Runs on every instance, so `run` must be idempotent and safe to run concurrently. */
export interface PeriodicTask {
  name: string;
  intervalMs: number;
  run: () => Promise<unknown>;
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
      await task.run();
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

  async #repeat({ name, intervalMs, run }: PeriodicTask): Promise<void> {
    // A signal per task stays under Node's listener limit for one signal.
    const signal = AbortSignal.any([this.#abortController.signal]);
    while (!signal.aborted) {
      await run().catch((err: unknown) =>
        this.#logger.error({ err, task: name }, 'Periodic task failed'),
      );
      // The timer rejects only on abort, which ends the loop.
      await sleep(intervalMs, undefined, { signal }).catch(() => {});
    }
  }
}
