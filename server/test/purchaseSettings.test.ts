import { expect, it } from 'vitest';
import { purchaseSiteFileSchema } from '../src/modules/supplies/purchaseSiteFile.ts';
import {
  deletePurchaseSite,
  savePurchaseSites,
} from '../src/modules/supplies/purchaseSiteRepository.ts';
import { addSharedUser } from './support/factories.ts';
import {
  RETAILER_SETTING,
  startOrderingHousehold,
} from './support/ordering.ts';

function createSite(overrides = {}) {
  return {
    id: 'shop',
    name: 'Shop',
    productUrlTemplate: 'https://shop.example/{productRef}',
    products: [],
    ...overrides,
  };
}

it('changing the site switches autoReorder off, and changing back leaves it off', async () => {
  const { saveSetting } = await startOrderingHousehold();

  const changed = await saveSetting({ siteId: 'bulk-depot', productRef: '42' });
  const restored = await saveSetting(RETAILER_SETTING);

  expect([changed.body[0].autoReorder, restored.body[0].autoReorder]).toEqual([
    false,
    false,
  ]);
});

it('changing only the product keeps autoReorder on', async () => {
  const { saveSetting } = await startOrderingHousehold();

  const { body } = await saveSetting({
    ...RETAILER_SETTING,
    productRef: 'HS-1002',
  });

  expect(body).toMatchObject([
    { productName: 'Aldermist Original, 64 fl oz', autoReorder: true },
  ]);
});

it.each([
  [{ siteId: 'bulk-depot', autoReorder: true }, 'autoReorderUnavailable'],
  [{ siteId: 'missing' }, 'unknownPurchaseSite'],
  [{ productRef: '  ' }, 'invalidRequest'],
  [{ productRef: '..' }, 'invalidRequest'],
  [{ productRef: 'a\u0000b' }, 'invalidRequest'],
  [{ productRef: '\ud800' }, 'invalidRequest'],
])('the setting %j is refused with %s', async (overrides, expectedCode) => {
  const { saveSetting } = await startOrderingHousehold();

  expect(
    (await saveSetting({ ...RETAILER_SETTING, ...overrides })).body.code,
  ).toBe(expectedCode);
});

it('productRef is trimmed and percent-encoded in the product URL', async () => {
  const { saveSetting } = await startOrderingHousehold();

  const { body } = await saveSetting({
    siteId: 'corner-market',
    productRef: ' ../a?b=$&#é\n',
  });

  expect(body[0].productUrl).toBe(
    'https://corner-market.example/item/..%2Fa%3Fb%3D%24%26%23%C3%A9',
  );
});

it('a shared user cannot change a setting', async () => {
  const household = await startOrderingHousehold();
  const sharedUser = await addSharedUser(household.server, household);

  expect(
    (await household.saveSetting(RETAILER_SETTING, sharedUser)).status,
  ).toBe(403);
});

it('an import that replaces the auto-reorder retailer ends automatic orders at the former one', async () => {
  const { server, reportLevels, listOrders } = await startOrderingHousehold();

  await savePurchaseSites(server.database, [
    createSite({ retailerAccountUrl: 'https://shop.example/account' }),
    createSite({ id: 'home-supply' }),
  ]);
  await reportLevels('empty');

  expect(await listOrders()).toEqual([]);
});

it('an import with a second auto-reorder retailer fails and names both sites', async () => {
  const { server } = await startOrderingHousehold();
  const sites = [
    createSite({ retailerAccountUrl: 'https://shop.example/account' }),
  ];

  await expect(savePurchaseSites(server.database, sites)).rejects.toThrow(
    '"home-supply" and "shop"',
  );
});

it('removing a site keeps its orders in the history', async () => {
  const { server, reportLevels, listOrders } = await startOrderingHousehold();
  await reportLevels('empty');

  await deletePurchaseSite(server.database, 'home-supply');

  expect(await listOrders()).toMatchObject([{ siteName: 'Home Supply' }]);
});

it.each([
  ['https://shop.example/p/{productRef}', true],
  ['http://shop.example/p/{productRef}', false],
  ['https://shop.example/p', false],
  ['https://shop.example{productRef}/p', false],
])(
  'the validity of the product URL template %s is %s',
  (productUrlTemplate, isValid) => {
    expect(
      purchaseSiteFileSchema.safeParse([createSite({ productUrlTemplate })])
        .success,
    ).toBe(isValid);
  },
);
