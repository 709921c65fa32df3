import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createReadyHousehold, openRunSettings } from '../support/runs';

it('offers no reservation for a course outside reservableCourseIds', async () => {
  const { owner, appliance } = await createReadyHousehold();
  const app = await renderApp({ user: owner });
  await screen.findByText('Start Remotely');

  app.navigate('RunSettings', {
    applianceId: appliance.id,
    courseId: 'tub-clean',
  });

  await screen.findByRole('button', { name: 'Start now' });
  expect(
    screen.queryByRole('button', { name: 'Reserve finish' }),
  ).not.toBeOnTheScreen();
});

it('offers no reservation on a model without reserve', async () => {
  const { owner } = await createReadyHousehold({ modelCode: 'SW-T300' });

  await openRunSettings(owner, 'Standard');

  await screen.findByRole('button', { name: 'Start now' });
  expect(
    screen.queryByRole('button', { name: 'Reserve finish' }),
  ).not.toBeOnTheScreen();
});

it('omits a non-reservable course from the picker after Reserve on Home', async () => {
  const { stack, owner, appliance } = await createReadyHousehold();
  await stack.sendCommand(owner, appliance, 'start', { courseId: 'tub-clean' });
  await appliance.setStatus({ state: 'idle', remoteEnabled: true });
  await renderApp({ user: owner });

  await pressButton('Reserve');
  await pressControl('tab', 'History');

  expect(await screen.findByText('No history yet')).toBeOnTheScreen();
});

it('omits a non-reservable course from a search that follows Reserve on Home', async () => {
  const { owner } = await createReadyHousehold();
  await renderApp({ user: owner });
  await pressButton('Reserve');
  await screen.findByText('Reserve a course');

  await pressButton('Course Search');

  await screen.findByText('Soil level');
  expect(screen.getByRole('button', { name: /^Standard,/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Wool/ })).not.toBeOnTheScreen();
});
