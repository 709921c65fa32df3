import type { RetailerBehavior } from '../../../dev/fakes/retailer';
import type { Stack, TestAppliance } from '../../support/stack/stackClient';
import type { Scenes } from '../scene';

async function createLowHousehold(stack: Stack, { autoReorder = false } = {}) {
  const household = await stack.createHousehold();
  const { owner, appliance } = household;
  await stack.sendCommand(owner, appliance, 'doseSettings', {
    detergent: { brandId: 'clearbrook-unscented', mlPerLoad: 25 },
    softener: { brandId: 'cloudmere-cotton', mlPerLoad: 15 },
  });
  await owner.api.put(
    `/appliances/${appliance.id}/purchase-settings/detergent`,
    {
      siteId: 'home-supply',
      productRef: 'HS-1001',
      autoReorder,
    },
  );
  await appliance.setStatus({ tankLevels: { detergent: 'low' } });
  return household;
}

async function completeRefillCycle(
  stack: Stack,
  appliance: TestAppliance,
  retailerBehavior: RetailerBehavior,
) {
  await stack.setRetailerBehavior(retailerBehavior);
  await appliance.setStatus({ tankLevels: { detergent: 'empty' } });
  await stack.advanceTime({ minutes: 1 });
  await stack.advanceTime({ days: 18 });
  await appliance.setStatus({ tankLevels: { detergent: 'ok' } });
}

export const scenes: Scenes = {
  async suppliesLow({ stack, app, capture }) {
    const { owner, appliance } = await createLowHousehold(stack, {
      autoReorder: true,
    });
    await completeRefillCycle(stack, appliance, 'refuse');
    await completeRefillCycle(stack, appliance, 'succeed');
    await appliance.setStatus({ tankLevels: { detergent: 'low' } });
    await app.open({ user: owner });
    await app.navigate('Supplies', { applianceId: appliance.id });
    await app.waitForText('Order now');
    await capture('initial');
    await app.press('Order now');
    await capture('confirmation');
    await app.press('Place order');
    await app.waitForText('Ordered today');
    await capture('placed');
    await app.scrollToEnd();
    await capture('history');
    await app.press('Back');
    await app.waitForText('Refill ordered');
    await app.scrollToEnd();
  },

  async suppliesFailure({ stack, app, capture }) {
    const { owner, appliance } = await createLowHousehold(stack);
    await stack.createHousehold({ owner, nickname: 'Garage' });
    await stack.setRetailerBehavior('outage');
    await app.open({ user: owner });
    await app.navigate('Supplies', { applianceId: appliance.id });
    await app.press('Reorder automatically');
    await capture('autoReorderConfirmation');
    await app.press('Cancel');
    await app.press('Order now');
    await app.press('Place order');
    await app.waitForText('Placing the order');
    await capture('pending');
    await stack.advanceTime({ minutes: 3 });
    await app.press('Dismiss notice');
    await app.waitForText('Try again');
    await capture('unconfirmed');
    await app.goOffline();
    await app.waitForText('No connection');
  },

  async suppliesShared({ stack, app, capture }) {
    const household = await createLowHousehold(stack);
    const { appliance } = household;
    await appliance.setStatus({ tankLevels: { softener: 'empty' } });
    await app.holdRequests('GET /appliances/*/orders');
    await app.open({ user: await stack.addMember(household) });
    await app.navigate('Supplies', { applianceId: appliance.id });
    await capture('loading');
    await app.restoreRequests();
    await app.waitForText('No orders yet');
  },

  async purchaseSiteEmpty({ stack, app, page }) {
    const { owner, appliance } = await stack.createHousehold();
    await app.open({ user: owner });
    await page.route('**/purchase-sites', route => route.fulfill({ json: [] }));
    await app.navigate('PurchaseSite', {
      applianceId: appliance.id,
      tank: 'softener',
    });
    await app.waitForText('No shops yet');
  },

  async purchaseSite({ stack, app, capture }) {
    const { owner, appliance } = await createLowHousehold(stack, {
      autoReorder: true,
    });
    await app.open({ user: owner });
    await app.navigate('Supplies', { applianceId: appliance.id });
    await app.press('Purchase site');
    await app.waitForText('Another product');
    await capture('retailer');
    await app.press('Bulk Depot');
    await app.press('Save');
    await app.waitForText('Enter the code from the product’s page.');
    await capture('productCode');
    await app.fill('Product code', '88-1042');
    await app.press('Save');
    await app.waitForText('Order at Bulk Depot');
  },
};
