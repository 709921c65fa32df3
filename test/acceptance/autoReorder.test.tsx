import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getStack } from '../support/stack/getStack';
import { advanceTime } from '../support/time';

const RETAILER_SETTING = { siteId: 'home-supply', productRef: 'HS-1001' };

async function createHousehold({
  level = 'low',
  setting = RETAILER_SETTING,
} = {}) {
  const stack = await getStack();
  const household = await stack.createHousehold();
  const { owner, appliance } = household;
  const settingsPath = `/appliances/${appliance.id}/purchase-settings`;
  if (setting) await owner.api.put(`${settingsPath}/detergent`, setting);
  await appliance.setStatus({ tankLevels: { detergent: level } });
  const getStoredSetting = async () =>
    (await owner.api.get(settingsPath)).data[0];
  return { stack, household, owner, appliance, getStoredSetting };
}

async function openSupplies(user) {
  const app = await renderApp({ user });
  fireEvent.press(await screen.findByRole('button', { name: /^Supplies/ }));
  await screen.findByText('Order history');
  return app;
}

function openPurchaseSite() {
  const card = within(screen.getByLabelText('Detergent'));
  fireEvent.press(card.getByRole('button', { name: /Purchase site/ }));
}

async function findHistory() {
  return within(await screen.findByLabelText('Order history'));
}

it('with automatic reorder on, two empty reports place one order', async () => {
  const { stack, owner, appliance } = await createHousehold({
    level: 'ok',
    setting: null,
  });
  await openSupplies(owner);
  openPurchaseSite();
  await pressControl('radio', /Home Supply/);
  await pressControl('radio', /Clearbrook Unscented/);
  await pressButton('Save');
  await pressControl('switch', 'Reorder automatically');
  await pressButton('Turn on');
  await screen.findByRole('switch', {
    name: 'Reorder automatically',
    checked: true,
  });

  await appliance.setStatus({ tankLevels: { detergent: 'empty' } });
  await appliance.sendReport();
  await stack.runPeriodicTasks();

  const history = await findHistory();
  expect(await history.findAllByText('Placed')).toHaveLength(1);
  expect(history.getAllByText(/automatic/)).toHaveLength(1);
  expect(await stack.listRetailerOrders()).toMatchObject([
    { productRef: 'HS-1001' },
  ]);
});

it('canceling the confirmation leaves automatic reorder off', async () => {
  const { owner, getStoredSetting } = await createHousehold();
  await openSupplies(owner);

  await pressControl('switch', 'Reorder automatically');
  await pressButton('Cancel');

  expect(
    screen.getByRole('switch', { name: 'Reorder automatically' }),
  ).not.toBeChecked();
  expect((await getStoredSetting()).autoReorder).toBe(false);
});

it('turning automatic reorder off without a server leaves it on and says so', async () => {
  const { owner } = await createHousehold({
    setting: { ...RETAILER_SETTING, autoReorder: true },
  });
  const app = await openSupplies(owner);
  const getSwitch = () =>
    screen.getByRole('switch', { name: 'Reorder automatically' });

  app.setServerMode('refuse');
  fireEvent.press(getSwitch());

  await screen.findByText(/Automatic reorder is still on/);
  await waitFor(() => expect(getSwitch()).toBeChecked());
});

it('Home shows a badge for a low tank', async () => {
  const { owner } = await createHousehold();

  await renderApp({ user: owner });

  expect(
    await screen.findByRole('button', { name: 'Supplies: Detergent, Low' }),
  ).toBeOnTheScreen();
});

it('Home tells a shared user that a refill is ordered', async () => {
  const { stack, household } = await createHousehold({
    level: 'empty',
    setting: { ...RETAILER_SETTING, autoReorder: true },
  });

  await renderApp({ user: await stack.addMember(household) });

  expect(
    await screen.findByRole('button', {
      name: 'Supplies: Detergent, Empty, Refill ordered',
    }),
  ).toBeOnTheScreen();
});

it('a tank at level ok has no order button', async () => {
  const { owner } = await createHousehold({ level: 'ok' });

  await openSupplies(owner);

  expect(screen.queryByRole('button', { name: 'Order now' })).toBeNull();
});

it('a manual order is sent only after its confirmation, and then replaces the button', async () => {
  const { stack, owner } = await createHousehold();
  const app = await openSupplies(owner);

  await pressButton('Order now');
  await screen.findByRole('link', { name: /Payment and address/ });
  expect(app.requests.map(({ path }) => path)).not.toContain('/orders');
  await pressButton('Place order');

  expect(await screen.findByText('Ordered today')).toBeOnTheScreen();
  expect(screen.getByText(/has it as order R-1\./)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Order now' })).toBeNull();
  expect(await stack.listRetailerOrders()).toHaveLength(1);
});

it('with two appliances, the order confirmation names its appliance', async () => {
  const { stack, owner } = await createHousehold();
  await stack.createHousehold({ owner, nickname: 'Garage' });
  await openSupplies(owner);

  await pressButton('Order now');

  expect(
    await screen.findByText('1 item from Home Supply for Laundry room'),
  ).toBeOnTheScreen();
});

it('a refused order shows its reason in the history and can be ordered again', async () => {
  const { stack, owner } = await createHousehold();
  await stack.setRetailerBehavior('refuse');
  await openSupplies(owner);

  await pressButton('Order now');
  await pressButton('Place order');

  expect(
    await (await findHistory()).findByText('Today · out of stock'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Order now' })).toBeEnabled();
});

it('trying an unconfirmed order again sends the same idempotency key', async () => {
  const { stack, owner, appliance } = await createHousehold();
  await stack.setRetailerBehavior('outage');
  const { data: order } = await owner.api.post('/orders', {
    applianceId: appliance.id,
    tank: 'detergent',
  });
  await advanceTime({ minutes: 3 });
  await openSupplies(owner);
  await screen.findByText('Not confirmed: the shop didn’t answer');
  await stack.setRetailerBehavior('succeed');

  await pressButton('Try again');
  await pressButton('Place order');

  await screen.findByText('Ordered today');
  expect(await stack.listRetailerOrders()).toMatchObject([
    { idempotencyKey: order.id },
  ]);
});

it('another site opens its product page with the product code encoded', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { owner } = await createHousehold({
    setting: { siteId: 'bulk-depot', productRef: 'A&B #7/ü' },
  });
  await openSupplies(owner);

  await pressButton('Order at Bulk Depot');

  expect(openUrl).toHaveBeenCalledWith(
    'https://bulk-depot.example/catalog?sku=A%26B%20%237%2F%C3%BC',
  );
  expect(
    screen.queryByRole('switch', { name: 'Reorder automatically' }),
  ).toBeNull();
});

it('changing the site warns that automatic reorder ends, and ends it', async () => {
  const { owner, getStoredSetting } = await createHousehold({
    setting: { ...RETAILER_SETTING, autoReorder: true },
  });
  await openSupplies(owner);
  openPurchaseSite();

  await pressControl('radio', /Corner Market/);
  await pressControl('radio', /Sudsworth Everyday/);
  expect(
    screen.getByText('Saving this site turns automatic reorder off.'),
  ).toBeOnTheScreen();
  await pressButton('Save');

  await waitFor(async () =>
    expect(await getStoredSetting()).toMatchObject({
      siteId: 'corner-market',
      autoReorder: false,
    }),
  );
});

it('removing the purchase site returns to Supplies without a setting', async () => {
  const { owner, getStoredSetting } = await createHousehold();
  await openSupplies(owner);
  openPurchaseSite();

  await pressButton('Remove purchase site');
  await pressButton('Remove');

  expect(
    await screen.findByRole('button', { name: 'Choose where to order' }),
  ).toBeOnTheScreen();
  expect(await getStoredSetting()).toBeUndefined();
});

it('a shared user sees levels and history but no control', async () => {
  const { stack, household, owner, appliance } = await createHousehold();
  await stack.setRetailerBehavior('refuse');
  await owner.api.post('/orders', {
    applianceId: appliance.id,
    tank: 'detergent',
  });

  await openSupplies(await stack.addMember(household));

  expect(await (await findHistory()).findByText('Failed')).toBeOnTheScreen();
  const card = within(screen.getByLabelText('Detergent'));
  expect(card.getByText('Low')).toBeOnTheScreen();
  expect(card.queryByRole('button')).toBeNull();
  expect(card.queryByRole('switch')).toBeNull();
});

it('a model without dosing and ordering has no Supplies tile', async () => {
  const stack = await getStack();
  const { owner } = await stack.createHousehold({ modelCode: 'SW-T300' });

  await renderApp({ user: owner });

  await screen.findByRole('button', { name: /^Care reminders/ });
  expect(
    screen.queryByRole('button', { name: /^Supplies|Auto-dosing/ }),
  ).toBeNull();
});
