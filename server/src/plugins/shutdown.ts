import fastifyPlugin from 'fastify-plugin';
import type { Hubs } from '../modules/index.ts';

const DRAIN_TIMEOUT_MS = 5_000;

/** Closes the connections, then waits for all work that needs the pool, then ends the pool. */
export const shutdownPlugin = fastifyPlugin<Hubs>(
  async (app, { deviceHub, streamHub }) => {
    const { pendingTasks, jobQueue, eventBus, pool } = app.context;

    // Fastify waits for connections only, and a handler keeps running after its client has left.
    app.addHook('onRoute', route => {
      const { handler } = route;
      route.handler = function (request, reply) {
        const result = handler.call(this, request, reply);
        return result instanceof Promise ? pendingTasks.track(result) : result;
      };
    });

    app.addHook('preClose', async () => {
      streamHub.close();
      deviceHub.close();
      // A connection that never sent a request does not count as idle, and would block the close.
      setTimeout(
        () => app.server.closeAllConnections(),
        DRAIN_TIMEOUT_MS,
      ).unref();
    });

    app.addHook('onClose', async () => {
      await jobQueue.stop();
      await pendingTasks.waitUntilIdle();
      await eventBus.stop();
      await pool.end();
    });
  },
);
