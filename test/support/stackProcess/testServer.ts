import { setTimeout as sleep } from 'node:timers/promises';

import type { AppOptions } from '../../../server/src/app.ts';
import { listenApp } from '../../../server/src/server.ts';

const TASK_INTERVAL_MS = 300;

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * The real server, except that one loop runs its periodic tasks in place of
 * their own timers. A clock jump can then hold them back until the appliances
 * have reported, which keeps the jump from counting as silence.
 */
export async function startTestServer(options: AppOptions) {
  const app = await listenApp(options);
  const { jobQueue, database } = app.context;
  let lastTask: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  /** Calls `prepare`, then runs every periodic task; never two at a time. */
  function runPeriodicTasks(prepare?: () => Promise<void>): Promise<void> {
    const task = lastTask.then(async () => {
      await prepare?.();
      if (!isClosed) await jobQueue.runPeriodicTasks();
    });
    lastTask = task.catch(() => {});
    return task;
  }

  async function repeatPeriodicTasks() {
    while (!isClosed) {
      await sleep(TASK_INTERVAL_MS);
      await runPeriodicTasks().catch((err: unknown) =>
        options.logger.error({ err }, 'Periodic task failed'),
      );
    }
  }
  void repeatPeriodicTasks();

  return {
    url: app.listeningOrigin,
    database,
    runPeriodicTasks,
    async close() {
      isClosed = true;
      await lastTask;
      const closed = app.close();
      // A browser's unused connection would otherwise delay the close.
      app.server.closeAllConnections();
      await closed;
    },
  };
}
