import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressTab, signIn } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getStack } from '../support/stack/getStack';

it('signing in to an account without appliances opens Register Appliance', async () => {
  const user = await (await getStack()).createUser();
  await renderApp();

  await signIn(user);

  expect(await screen.findByText('Register your washer')).toBeVisible();
  expect(await screen.findByText('Drum washer-dryers')).toBeVisible();
});

it('signing in to an account with an appliance opens Home', async () => {
  const { owner } = await (await getStack()).createHousehold();
  const app = await renderApp();

  await signIn(owner);

  await screen.findByText('Ready');
  expect(screen.getByText('Laundry room')).toBeVisible();
  expect(app.getRouteName()).toBe('Home');
});

it('"Not now" leads to Home, where the other tabs are available', async () => {
  const app = await renderApp({ user: await (await getStack()).createUser() });

  await pressButton('Not now');
  await waitFor(() => expect(app.getRouteName()).toBe('Home'));
  await pressTab('Guide');

  expect(await screen.findByText('Match my label')).toBeVisible();
});
