import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl, pressTab } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getStack } from '../support/stack/getStack';

async function openGuide({ hasAppliance = true } = {}) {
  const stack = await getStack();
  const owner = await stack.createUser();
  if (hasAppliance) await stack.createHousehold({ owner });
  const app = await renderApp({ user: owner });
  if (!hasAppliance) await pressButton('Not now');
  await pressTab('Guide');
  return app;
}

async function selectSymbols(...meanings: string[]) {
  await pressButton(/^Match my label/);
  for (const meaning of meanings) await pressControl('checkbox', meaning);
}

it('opens Run Settings with options within the label', async () => {
  await openGuide();

  await selectSymbols('Machine wash up to 30°C');
  await pressButton(/^See all/);
  await pressButton(/^Towels, 86°F/);

  expect(
    await screen.findByText('These settings stay within your label'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '86°F' })).toBeChecked();
});

it('warns when an option is changed past the label', async () => {
  await openGuide();
  await selectSymbols('Machine wash up to 30°C, mild');
  await pressButton(/^Easy Care,/);

  await pressControl('radio', '104°F');

  expect(
    await screen.findByText('Your label allows up to 30°C (86°F).'),
  ).toBeOnTheScreen();
});

it('warns when drying is turned on and the label has no drying symbol', async () => {
  await openGuide();
  await selectSymbols('Machine wash up to 30°C, mild');
  await pressButton(/^Easy Care,/);

  await pressButton('Increase Drying');

  expect(
    await screen.findByText('Check that your label allows tumble drying.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/stay within your label/)).toBeNull();
});

it('marks a matching course that is not on the appliance', async () => {
  await openGuide();
  await selectSymbols('Hand wash up to 30°C');

  await pressButton(/^See all/);

  expect(
    await screen.findByRole('button', {
      name: /^Cashmere,.*, Download first$/,
    }),
  ).toBeOnTheScreen();
});

it('gives a reason and no course for a label that forbids washing', async () => {
  await openGuide();

  await selectSymbols('Do not wash at home');

  expect(screen.getByText(/water would damage it/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Safe for this label/)).toBeNull();
});

it('offers registration instead of a course when the account has no appliance', async () => {
  await openGuide({ hasAppliance: false });

  await selectSymbols('Machine wash up to 40°C');

  expect(screen.getByText(/^Add your washer to see which/)).toBeOnTheScreen();
});

it('explains a care symbol without an appliance or a connection', async () => {
  const app = await openGuide({ hasAppliance: false });
  await app.setNetworkConnected(false);

  await pressButton(/^Care symbols/);
  fireEvent.changeText(
    await screen.findByLabelText('Search symbols'),
    ' STEAM ',
  );
  await pressButton('Iron up to 120°C, no steam');

  expect(screen.getByText(/with the steam turned off/)).toBeOnTheScreen();
});
