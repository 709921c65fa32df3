import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

const BEHAVIORS = [
  'succeed',
  'refuse',
  'hang',
  'acceptAndDrop',
  'outage',
] as const;

/**
 * `hang` never responds and `outage` responds 503; neither stores anything.
 * `acceptAndDrop` stores a new order and closes the connection; a repeated
 * idempotency key then gets its response.
 */
export type RetailerBehavior = (typeof BEHAVIORS)[number];

export interface RetailerRequest {
  idempotencyKey: string;
  accountId: string;
  productRef: string;
  quantity: number;
}

export interface FakeRetailer {
  url: string;
  apiKey: string;
  /** Accepted orders, one per idempotency key. */
  orders: RetailerRequest[];
  /** Every authenticated order request, repeats included. */
  requests: RetailerRequest[];
  setBehavior(behavior: RetailerBehavior): void;
  reset(): void;
  close(): Promise<void>;
}

function sendJson(response: ServerResponse, status: number, body: unknown) {
  response.writeHead(status, { 'content-type': 'application/json' });
  response.end(JSON.stringify(body));
}

/**
 * Implements the retailer contract of docs/ordering.md on loopback, plus two
 * controls: `GET /orders` and `PUT /behavior/<name>`.
 */
export async function startFakeRetailer({
  port = 0,
  apiKey = 'dev-retailer-key',
}: { port?: number; apiKey?: string } = {}): Promise<FakeRetailer> {
  const orders: RetailerRequest[] = [];
  const requests: RetailerRequest[] = [];
  const responsesByKey = new Map<string, { status: number; body: object }>();
  let behavior: RetailerBehavior = 'succeed';

  function decideOrder(order: RetailerRequest) {
    if (behavior === 'refuse') {
      return { status: 422, body: { code: 'outOfStock' } };
    }
    orders.push(order);
    return { status: 201, body: { orderId: `R-${orders.length}` } };
  }

  async function handleOrder(
    request: IncomingMessage,
    response: ServerResponse,
  ) {
    const { authorization, 'idempotency-key': idempotencyKey } =
      request.headers;
    if (authorization !== `Bearer ${apiKey}`) {
      return sendJson(response, 401, { message: 'Invalid API key' });
    }
    if (typeof idempotencyKey !== 'string') {
      return sendJson(response, 400, { message: 'Missing Idempotency-Key' });
    }
    const body = (await json(request)) as Omit<
      RetailerRequest,
      'idempotencyKey'
    >;
    const order = { ...body, idempotencyKey };
    requests.push(order);
    if (behavior === 'hang') return;
    if (behavior === 'outage')
      return sendJson(response, 503, { message: 'Unavailable' });

    const storedResponse = responsesByKey.get(idempotencyKey);
    const result = storedResponse ?? decideOrder(order);
    responsesByKey.set(idempotencyKey, result);
    if (behavior === 'acceptAndDrop' && !storedResponse) response.destroy();
    else sendJson(response, result.status, result.body);
  }

  const server = createServer((request, response) => {
    const route = `${request.method} ${request.url}`;
    const requestedBehavior = BEHAVIORS.find(
      name => route === `PUT /behavior/${name}`,
    );
    if (route === 'POST /orders') {
      handleOrder(request, response).catch(() =>
        sendJson(response, 400, { message: 'The body is not JSON' }),
      );
    } else if (route === 'GET /orders') {
      sendJson(response, 200, orders);
    } else if (requestedBehavior) {
      behavior = requestedBehavior;
      sendJson(response, 200, { behavior });
    } else {
      sendJson(response, 404, { message: `Unknown route ${route}` });
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    apiKey,
    orders,
    requests,
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
    reset() {
      behavior = 'succeed';
      orders.length = 0;
      requests.length = 0;
      responsesByKey.clear();
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
