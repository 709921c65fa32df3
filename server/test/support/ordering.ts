import { onTestFinished } from 'vitest';
import { seedPurchaseSites } from '../../../dev/fakes/purchaseSites.ts';
import { startFakeRetailer } from '../../../dev/fakes/retailer.ts';
import { createRetailerClient } from '../../src/gateways/retailerClient.ts';
import { createHousehold } from './factories.ts';
import { startTestServer } from './testServer.ts';

export const RETAILER_SETTING = {
  siteId: 'home-supply',
  productRef: 'HS-1001',
};

export async function startRetailer(clientOptions = {}) {
  const retailer = await startFakeRetailer();
  onTestFinished(() => retailer.close());
  const { url, apiKey } = retailer;
  return {
    retailer,
    retailerClient: createRetailerClient({
      url,
      apiKey,
      retryDelayMs: 1,
      ...clientOptions,
    }),
  };
}

/** A household whose detergent comes from the HTTP fake retailer, through the real client. */
export async function startOrderingHousehold({
  autoReorder = true,
  clientOptions = {},
} = {}) {
  const { retailer, retailerClient } = await startRetailer(clientOptions);
  const server = await startTestServer({ gateways: { retailerClient } });
  await seedPurchaseSites(server.database);
  const household = await createHousehold(server);
  const { owner, device, applianceId, path } = household;
  const saveSetting = (setting, user = owner) =>
    server.request(user, 'PUT', `${path}/purchase-settings/detergent`, setting);
  await saveSetting({ ...RETAILER_SETTING, autoReorder });

  return {
    ...household,
    server,
    retailer,
    saveSetting,
    async reportLevels(...levels) {
      for (const detergent of levels) {
        await device.report({ tankLevels: { detergent, softener: 'ok' } });
      }
    },
    postOrder: (user = owner, instance = server) =>
      instance.request(user, 'POST', '/orders', {
        applianceId,
        tank: 'detergent',
      }),
    listOrders: async () =>
      (await server.request(owner, 'GET', `${path}/orders`)).body,
    /** Runs three attempts a minute apart, which ends an order that the retailer never confirms. */
    async exhaustAttempts() {
      for (let attempt = 0; attempt < 3; attempt += 1) {
        await server.runPeriodicTasks();
        server.clock.advance({ minutes: 1 });
      }
    },
  };
}
