import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import {
  countCommandRequests,
  createReadyHousehold,
  DOOR_MESSAGE,
  openRunSettings,
} from '../support/runs';

it('shows the door message and sends no command when the door is open', async () => {
  const { owner, appliance } = await createReadyHousehold();
  await appliance.setStatus({ doorClosed: false });
  const app = await openRunSettings(owner, 'Standard');

  await pressButton('Start now');

  expect(await screen.findByText(DOOR_MESSAGE)).toBeOnTheScreen();
  expect(countCommandRequests(app)).toBe(0);
});

it('shows the door message after opening the door has cleared remoteEnabled', async () => {
  const { owner, appliance } = await createReadyHousehold();
  const app = await openRunSettings(owner, 'Standard');
  await appliance.setStatus({ doorClosed: false });
  await appliance.setStatus({ doorClosed: true });
  await screen.findByText('Remote operation is off');

  await pressButton('Start now');

  expect(await screen.findByText(DOOR_MESSAGE)).toBeOnTheScreen();
  expect(countCommandRequests(app)).toBe(0);
});

it('refuses a reservation with the door message', async () => {
  const { owner, appliance } = await createReadyHousehold();
  await appliance.setStatus({ doorClosed: false });
  const app = await openRunSettings(owner, 'Standard');

  await pressButton('Reserve finish');
  await pressButton('Reserve for 18:00');

  expect(await screen.findByText(DOOR_MESSAGE)).toBeOnTheScreen();
  expect(countCommandRequests(app)).toBe(0);
});

it('removes the door message, without starting, once the appliance is ready', async () => {
  const { owner, appliance } = await createReadyHousehold();
  await appliance.setStatus({ doorClosed: false });
  const app = await openRunSettings(owner, 'Standard');
  await pressButton('Start now');
  await screen.findByText(DOOR_MESSAGE);

  await appliance.setStatus({ doorClosed: true, remoteEnabled: true });

  await screen.findByText('Door closed, remote operation on');
  expect(screen.queryByText(DOOR_MESSAGE)).not.toBeOnTheScreen();
  expect(countCommandRequests(app)).toBe(0);
});

it('does not report remote operation as the cause when the door state is unknown', async () => {
  const { owner, appliance } = await createReadyHousehold();
  await openRunSettings(owner, 'Standard');

  await appliance.sendReport({ doorClosed: null });

  expect(await screen.findByText('Your washer isn’t ready')).toBeOnTheScreen();
});
