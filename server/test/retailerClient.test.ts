import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, it } from 'vitest';
import { createRetailerClient } from '../src/gateways/retailerClient.ts';
import { startRetailer } from './support/ordering.ts';

const order = {
  orderId: 'order-1',
  accountId: 'account-1',
  productRef: 'HS-1001',
};

async function placeOrderWithResponse(status, body) {
  const server = createServer((_request, response) =>
    response.writeHead(status).end(body),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const url = `http://127.0.0.1:${server.address().port}`;
  return createRetailerClient({
    url,
    apiKey: 'key',
    retryDelayMs: 1,
  }).placeOrder(order);
}

it('an order is sent with its id as the idempotency key', async () => {
  const { retailer, retailerClient } = await startRetailer();

  expect(await retailerClient.placeOrder(order)).toEqual({
    outcome: 'placed',
    retailerOrderId: 'R-1',
  });
  expect(retailer.requests).toEqual([
    {
      idempotencyKey: 'order-1',
      accountId: 'account-1',
      productRef: 'HS-1001',
      quantity: 1,
    },
  ]);
});

it('a refusal is returned without a retry', async () => {
  const { retailer, retailerClient } = await startRetailer();
  retailer.setBehavior('refuse');

  expect(await retailerClient.placeOrder(order)).toEqual({
    outcome: 'refused',
    reason: 'outOfStock',
  });
  expect(retailer.requests).toHaveLength(1);
});

it('a retailer that never responds leaves the order unconfirmed', async () => {
  const { retailer, retailerClient } = await startRetailer({ timeoutMs: 50 });
  retailer.setBehavior('hang');

  expect(await retailerClient.placeOrder(order)).toMatchObject({
    outcome: 'unconfirmed',
  });
});

it('a server error is retried twice', async () => {
  const { retailer, retailerClient } = await startRetailer();
  retailer.setBehavior('outage');

  await retailerClient.placeOrder(order);

  expect(retailer.requests).toHaveLength(3);
});

it('an undocumented refusal code becomes the generic reason', async () => {
  expect(await placeOrderWithResponse(422, '{"code":"regionBlocked"}')).toEqual(
    {
      outcome: 'refused',
      reason: 'refused',
    },
  );
});

it.each([
  [401, '{"code":"invalidKey"}'],
  [409, '{"code":"inProgress"}'],
  [422, '<html>Blocked</html>'],
  [200, '<html>Maintenance</html>'],
])(
  'status %i with body %s is neither an acceptance nor a refusal',
  async (status, body) => {
    expect(await placeOrderWithResponse(status, body)).toMatchObject({
      outcome: 'unconfirmed',
    });
  },
);
