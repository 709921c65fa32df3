import Fastify from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Config } from '../config.ts';
import type { Hubs } from '../modules/index.ts';

const DURATION_BUCKETS_SECONDS = [
  0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5,
];

function addGauge(
  registry: Registry,
  name: string,
  help: string,
  readValue: () => number,
): void {
  new Gauge({
    name,
    help,
    registers: [registry],
    collect() {
      this.set(readValue());
    },
  });
}

/** Serves Prometheus metrics on a listener of their own, so that the public port never exposes them. */
export const metricsPlugin = fastifyPlugin<Config['metrics'] & Hubs>(
  async (app, { host, port, deviceHub, streamHub }) => {
    if (port === undefined) {
      return;
    }
    const { pool, eventBus } = app.context;
    const registry = new Registry();
    collectDefaultMetrics({ register: registry });
    addGauge(
      registry,
      'spinwell_device_connections',
      'Open device WebSockets',
      () => deviceHub.connectionCount,
    );
    addGauge(
      registry,
      'spinwell_event_streams',
      'Open event streams',
      () => streamHub.streamCount,
    );
    addGauge(
      registry,
      'spinwell_database_waiting_queries',
      'Queries that wait for a pooled connection',
      () => pool.waitingCount,
    );
    addGauge(
      registry,
      'spinwell_event_bus_listening',
      '1 while the LISTEN connection is up',
      () => Number(eventBus.isListening),
    );

    const requestDuration = new Histogram({
      name: 'spinwell_http_request_duration_seconds',
      help: 'Request duration by method, route and status',
      labelNames: ['method', 'route', 'status'],
      buckets: DURATION_BUCKETS_SECONDS,
      registers: [registry],
    });
    app.addHook(
      'onResponse',
      ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
        requestDuration.observe(
          {
            method,
            route: routeOptions.url ?? 'unmatched',
            status: statusCode,
          },
          elapsedTime / 1_000,
        );
        done();
      },
    );

    const metricsApp = Fastify();
    metricsApp.get('/metrics', async (_request, reply) =>
      reply.type(registry.contentType).send(await registry.metrics()),
    );
    await metricsApp.listen({ host, port });
    app.log.info(
      { url: `${metricsApp.listeningOrigin}/metrics` },
      'Serving metrics',
    );
    app.addHook('onClose', () => metricsApp.close());
  },
);
