import { expect, it, vi } from 'vitest';
import {
  RETAILER_SETTING,
  startOrderingHousehold,
} from './support/ordering.ts';

it('empty reported 50 times across two instances places one order', async () => {
  const { server, device, retailer, reportLevels } =
    await startOrderingHousehold();
  const instances = [server, await server.startPeer()];

  for (let connectionIndex = 0; connectionIndex < 10; connectionIndex += 1) {
    await device.connect({}, instances[connectionIndex % 2]);
    await reportLevels('empty', 'empty', 'empty', 'empty', 'empty');
    await Promise.all(instances.map(instance => instance.runPeriodicTasks()));
  }

  expect(retailer.requests).toHaveLength(1);
  expect(retailer.orders).toHaveLength(1);
});

it('manual orders that race an automatic one place one order per refill', async () => {
  const { server, owner, retailer, reportLevels, postOrder } =
    await startOrderingHousehold();
  const peer = await server.startPeer();

  for (let refillCount = 1; refillCount <= 10; refillCount += 1) {
    await reportLevels('ok', 'low');
    const [, first, second] = await Promise.all([
      reportLevels('empty'),
      postOrder(),
      postOrder(owner, peer),
    ]);
    await Promise.all([server.runPeriodicTasks(), peer.runPeriodicTasks()]);

    expect([first.status, second.status]).toEqual([202, 202]);
    expect(first.body.id).toBe(second.body.id);
    expect(retailer.orders).toHaveLength(refillCount);
  }
});

it('a retailer that accepts and drops the connection holds one order', async () => {
  const { server, retailer, reportLevels, listOrders } =
    await startOrderingHousehold();
  retailer.setBehavior('acceptAndDrop');

  await reportLevels('empty');
  await server.runPeriodicTasks();

  expect(retailer.requests).toHaveLength(2);
  expect(retailer.orders).toHaveLength(1);
  expect(await listOrders()).toMatchObject([
    { status: 'placed', retailerOrderId: 'R-1' },
  ]);
});

it.each([
  [['empty', 'ok', 'empty'], 2],
  [['low', 'empty', 'low', 'empty'], 1],
  [['empty', null, 'empty'], 1],
  [['empty', 'overflowing', 'empty'], 1],
  [['empty', 'ok', null, 'empty'], 2],
  [['low', 'ok', 'low'], 0],
])('the levels %j place %i orders', async (levels, expectedCount) => {
  const { server, retailer, reportLevels } = await startOrderingHousehold();

  for (const level of levels) {
    await reportLevels(level);
    await server.runPeriodicTasks();
  }

  expect(retailer.orders).toHaveLength(expectedCount);
});

it('an order that is pending while the level goes to ok and back covers the new shortage', async () => {
  const { server, retailer, reportLevels } = await startOrderingHousehold();

  await reportLevels('empty', 'ok', 'empty');
  await server.runPeriodicTasks();
  await reportLevels('low', 'empty');
  await server.runPeriodicTasks();

  expect(retailer.orders).toHaveLength(1);
});

it('a backlog of reports with two shortages places one order', async () => {
  const { server, device, retailer } = await startOrderingHousehold();
  const takenAt = server.clock.now().toISOString();
  server.clock.advance({ hours: 1 });

  for (const detergent of ['empty', 'ok', 'empty']) {
    await device.report({ takenAt, tankLevels: { detergent, softener: 'ok' } });
    await server.runPeriodicTasks();
  }
  server.clock.advance({ minutes: 1 });
  await server.runPeriodicTasks();

  expect(retailer.orders).toHaveLength(1);
});

it('an order that is placed after the refill does not block the next shortage', async () => {
  const { server, retailer, reportLevels } = await startOrderingHousehold();
  await reportLevels('empty', 'ok');
  await server.runPeriodicTasks();

  await reportLevels('empty');
  await server.runPeriodicTasks();

  expect(retailer.orders).toHaveLength(2);
});

it('a manual order on low prevents the automatic order on empty', async () => {
  const { server, retailer, reportLevels, postOrder } =
    await startOrderingHousehold();
  await reportLevels('low');
  await postOrder();
  await server.runPeriodicTasks();

  await reportLevels('empty');
  await server.runPeriodicTasks();

  expect(retailer.requests).toHaveLength(1);
});

it('an instance that fails after the retailer accepted is followed by a retry with the same id', async () => {
  const { server, retailer, reportLevels, listOrders } =
    await startOrderingHousehold();
  const { retailerClient } = server.gateways;
  const { placeOrder } = retailerClient;
  vi.spyOn(retailerClient, 'placeOrder').mockImplementationOnce(async order => {
    await placeOrder(order);
    throw new Error('Injected crash');
  });
  await reportLevels('empty');
  await expect(server.runPeriodicTasks()).rejects.toThrow('Injected crash');

  server.clock.advance({ minutes: 1 });
  await server.runPeriodicTasks();

  expect(retailer.orders).toHaveLength(1);
  expect(await listOrders()).toMatchObject([{ status: 'placed' }]);
});

it('a retry of an unconfirmed order keeps its id and product after the setting changed', async () => {
  const {
    server,
    retailer,
    reportLevels,
    exhaustAttempts,
    saveSetting,
    postOrder,
    listOrders,
  } = await startOrderingHousehold();
  retailer.setBehavior('outage');
  await reportLevels('empty');
  await exhaustAttempts();
  const [failedOrder] = await listOrders();
  expect(failedOrder).toMatchObject({
    status: 'failed',
    failureReason: 'unconfirmed',
    active: true,
  });
  await saveSetting({ ...RETAILER_SETTING, productRef: 'HS-1002' });
  retailer.setBehavior('succeed');

  await postOrder();
  await server.runPeriodicTasks();

  expect(retailer.orders).toMatchObject([
    { idempotencyKey: failedOrder.id, productRef: 'HS-1001' },
  ]);
  expect(await listOrders()).toMatchObject([
    { id: failedOrder.id, status: 'placed', failureReason: null },
  ]);
});

it('an automatic order reuses the id of an unconfirmed manual order', async () => {
  const { server, retailer, reportLevels, exhaustAttempts, postOrder } =
    await startOrderingHousehold();
  retailer.setBehavior('outage');
  await reportLevels('low');
  const { body: manualOrder } = await postOrder();
  await exhaustAttempts();
  retailer.setBehavior('succeed');

  await reportLevels('empty');
  await server.runPeriodicTasks();

  expect(retailer.orders).toMatchObject([{ idempotencyKey: manualOrder.id }]);
});

it('an order after a refusal has a new id', async () => {
  const { server, retailer, reportLevels, postOrder } =
    await startOrderingHousehold();
  retailer.setBehavior('refuse');
  await reportLevels('empty');
  await server.runPeriodicTasks();
  retailer.setBehavior('succeed');

  await postOrder();
  await server.runPeriodicTasks();

  expect(retailer.orders).toHaveLength(1);
  expect(retailer.orders[0].idempotencyKey).not.toBe(
    retailer.requests[0].idempotencyKey,
  );
});

it('a refused automatic order is not repeated when the level alternates between low and empty', async () => {
  const { server, retailer, reportLevels } = await startOrderingHousehold();
  retailer.setBehavior('refuse');
  await reportLevels('empty');
  await server.runPeriodicTasks();

  await reportLevels('low', 'empty');
  await server.runPeriodicTasks();

  expect(retailer.requests).toHaveLength(1);
});

it('the database rejects a second active order for a tank', async () => {
  const { server, reportLevels } = await startOrderingHousehold();
  await reportLevels('empty');

  const insertion = server.context.pool.query(`
    insert into orders (appliance_id, tank, site_id, site_name, product_ref, automatic, status,
      next_attempt_at, retry_until, created_at)
    select appliance_id, tank, site_id, site_name, product_ref, false, 'pending',
      next_attempt_at, retry_until, created_at from orders`);

  await expect(insertion).rejects.toThrow('orders_one_active_per_tank');
});
