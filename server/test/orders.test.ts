import { expect, it } from 'vitest';
import { addSharedUser, createUser } from './support/factories.ts';
import { listNotifications } from './support/notifications.ts';
import {
  RETAILER_SETTING,
  startOrderingHousehold,
} from './support/ordering.ts';

async function listKinds(server, user) {
  return (await listNotifications(server, user))
    .map(notification => notification.kind)
    .sort();
}

it("an order is billed to the owner's account id", async () => {
  const { server, owner, retailer, reportLevels } =
    await startOrderingHousehold();

  await reportLevels('empty');
  await server.runPeriodicTasks();

  expect(retailer.orders).toMatchObject([
    { accountId: owner.accountId, productRef: 'HS-1001' },
  ]);
});

it.each([
  ['succeed', 'orderPlaced'],
  ['refuse', 'orderFailed'],
])(
  'with retailer behavior %s only the owner gets an %s notification',
  async (behavior, expectedKind) => {
    const household = await startOrderingHousehold();
    const { server, owner, retailer, reportLevels } = household;
    const sharedUser = await addSharedUser(server, household);
    retailer.setBehavior(behavior);

    await reportLevels('empty');
    await server.runPeriodicTasks();

    expect(await listKinds(server, owner)).toEqual(['lowSupply', expectedKind]);
    expect(await listKinds(server, sharedUser)).toEqual(['lowSupply']);
  },
);

it('an order stays pending through a short outage and is then placed', async () => {
  const { server, retailer, reportLevels, listOrders } =
    await startOrderingHousehold();
  retailer.setBehavior('outage');
  await reportLevels('empty');
  await server.runPeriodicTasks();
  expect(await listOrders()).toMatchObject([{ status: 'pending' }]);

  retailer.setBehavior('succeed');
  server.clock.advance({ minutes: 1 });
  await server.runPeriodicTasks();

  expect(await listOrders()).toMatchObject([
    { status: 'placed', placedAt: server.clock.now().toISOString() },
  ]);
});

it('an order fails at once when no retailer is configured', async () => {
  const { server, reportLevels, listOrders } = await startOrderingHousehold({
    clientOptions: { url: undefined },
  });

  await reportLevels('empty');
  await server.runPeriodicTasks();

  expect(await listOrders()).toMatchObject([
    { status: 'failed', failureReason: 'notConfigured' },
  ]);
});

it('enabling autoReorder for an empty tank places no order', async () => {
  const { reportLevels, saveSetting, listOrders } =
    await startOrderingHousehold({ autoReorder: false });
  await reportLevels('empty');

  await saveSetting({ ...RETAILER_SETTING, autoReorder: true });
  await reportLevels('empty');

  expect(await listOrders()).toEqual([]);
});

it('a manual order for a tank at level ok is refused', async () => {
  const { postOrder } = await startOrderingHousehold();

  expect(await postOrder()).toMatchObject({
    status: 409,
    body: { code: 'tankNotLow' },
  });
});

it('a manual order needs the auto-reorder retailer', async () => {
  const { reportLevels, saveSetting, postOrder } =
    await startOrderingHousehold();
  await saveSetting({ siteId: 'bulk-depot', productRef: '42' });
  await reportLevels('low');

  expect(await postOrder()).toMatchObject({
    status: 409,
    body: { code: 'purchaseSiteRequired' },
  });
});

it('an order by a shared user gets 403 and one by a non-member gets 404', async () => {
  const household = await startOrderingHousehold();
  const { server, reportLevels, postOrder, listOrders } = household;
  await reportLevels('low');

  expect((await postOrder(await addSharedUser(server, household))).status).toBe(
    403,
  );
  expect((await postOrder(await createUser(server))).status).toBe(404);
  expect(await listOrders()).toEqual([]);
});

it('each low level notifies once until the level returns to ok', async () => {
  const { server, owner, reportLevels } = await startOrderingHousehold({
    autoReorder: false,
  });

  await reportLevels('low', 'low', 'empty', 'low', null, 'empty', 'ok', 'low');

  const titles = (await listNotifications(server, owner)).map(
    notification => notification.title,
  );
  expect(titles.sort()).toEqual([
    'Laundry room: detergent is empty',
    'Laundry room: detergent is low',
    'Laundry room: detergent is low',
  ]);
});

it('a low-supply notification is muted when its preference is off', async () => {
  const { server, owner, path, reportLevels } = await startOrderingHousehold();
  await server.request(owner, 'PUT', `${path}/notification-prefs`, {
    lowSupply: false,
  });

  await reportLevels('low');

  expect(await listNotifications(server, owner)).toMatchObject([
    { kind: 'lowSupply', muted: true },
  ]);
});
