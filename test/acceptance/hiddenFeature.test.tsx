import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createReadyHousehold, findDial } from '../support/runs';

const BASIC_MODEL = { modelCode: 'SW-T300' };
const FEATURE_BUTTONS = ['Reserve', 'Download a course', 'Auto-dosing'];

it('has no Downloadable or App-only tab on a model without those features', async () => {
  const { owner } = await createReadyHousehold(BASIC_MODEL);
  await renderApp({ user: owner });

  await pressButton('Choose course');

  await screen.findByRole('tab', { name: 'Machine' });
  expect(
    screen.queryByRole('tab', { name: 'Downloadable' }),
  ).not.toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'App-only' })).not.toBeOnTheScreen();
});

it('has the Downloadable tab on a model with download', async () => {
  const { owner } = await createReadyHousehold();
  await renderApp({ user: owner });

  await pressButton('Choose course');

  expect(
    await screen.findByRole('tab', { name: 'Downloadable' }),
  ).toBeOnTheScreen();
});

it('hides the buttons on Home whose feature the model lacks', async () => {
  const { owner } = await createReadyHousehold(BASIC_MODEL);

  await renderApp({ user: owner });

  await findDial('Washer is Ready');
  expect(
    FEATURE_BUTTONS.filter(name => screen.queryByRole('button', { name })),
  ).toEqual([]);
});

it('shows those buttons on a model with every feature', async () => {
  const { owner } = await createReadyHousehold();

  await renderApp({ user: owner });

  await findDial('Washer is Ready');
  expect(
    FEATURE_BUTTONS.filter(name => screen.queryByRole('button', { name })),
  ).toEqual(FEATURE_BUTTONS);
});

it('has no Pause or Stop on a model without runControl', async () => {
  const { owner, appliance } = await createReadyHousehold(BASIC_MODEL);
  await appliance.startAtPanel('standard');

  await renderApp({ user: owner });

  await screen.findByText('Washing');
  expect(
    screen.queryByRole('button', { name: /^(Pause|Stop)$/ }),
  ).not.toBeOnTheScreen();
});
