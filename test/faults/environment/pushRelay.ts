import { fastify } from 'fastify';

export const RELAY_FAULTS = [
  'outage',
  'providerError',
  'hang',
  'acceptAndDrop',
] as const;

/** Only `succeed` and `acceptAndDrop` deliver; the latter then closes the connection. */
export type RelayBehavior = 'succeed' | (typeof RELAY_FAULTS)[number];

export type PushRelay = Awaited<ReturnType<typeof startPushRelay>>;

type PushRequest = { notifications: { notif_id: string; tokens: string[] }[] };

/** A mock of gorush's `POST /api/push` in synchronous mode. */
export async function startPushRelay() {
  const deliveries: { notificationId: string; token: string }[] = [];
  let behavior: RelayBehavior = 'succeed';
  let requestCount = 0;

  const app = fastify({ forceCloseConnections: true });
  app.post<{ Body: PushRequest }>('/api/push', (request, reply) => {
    requestCount += 1;
    if (behavior === 'hang') return;
    if (behavior === 'outage') return void reply.status(503).send();
    if (behavior === 'providerError') {
      const logs = [{ type: 'failed-push', error: 'ServiceUnavailable' }];
      return void reply.send({ counts: 1, logs });
    }
    for (const { notif_id, tokens } of request.body.notifications) {
      for (const token of tokens) {
        deliveries.push({ notificationId: notif_id, token });
      }
    }
    if (behavior === 'acceptAndDrop') reply.raw.destroy();
    else void reply.send({ counts: 1, logs: [] });
  });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    url: `${origin}/api/push`,
    deliveries,
    getRequestCount: () => requestCount,
    setBehavior(nextBehavior: RelayBehavior) {
      behavior = nextBehavior;
    },
    close: () => app.close(),
  };
}
