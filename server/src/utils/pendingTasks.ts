import { setImmediate } from 'node:timers/promises';

/** Counts the asynchronous work in progress, so that a shutdown can wait for it. */
export class PendingTasks {
  #taskCount = 0;
  #resolveIdle: (() => void) | undefined;

  async track<Result>(task: Promise<Result>): Promise<Result> {
    this.#taskCount += 1;
    try {
      return await task;
    } finally {
      this.#taskCount -= 1;
      if (this.#taskCount === 0) {
        this.#resolveIdle?.();
      }
    }
  }

  /** Also waits for a task that starts when another ends, as a handler does after its hooks. */
  async waitUntilIdle(): Promise<void> {
    await setImmediate();
    while (this.#taskCount > 0) {
      await new Promise<void>(resolve => (this.#resolveIdle = resolve));
      await setImmediate();
    }
  }
}
