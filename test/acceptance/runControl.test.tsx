import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  countCommandRequests,
  createReadyHousehold,
  DOOR_MESSAGE,
  findDial,
} from '../support/runs';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

async function renderRunningHome() {
  const { stack, owner, appliance } = await createReadyHousehold();
  await stack.sendCommand(owner, appliance, 'start', { courseId: 'towels' });
  return { appliance, app: await renderApp({ user: owner }) };
}

it('pauses and resumes a run', async () => {
  await renderRunningHome();

  await pressButton('Pause');
  expect(await findDial('Washer is Paused, 1 h left')).toBeOnTheScreen();

  await pressButton('Resume');
  expect(await findDial(/^Done about/)).toBeOnTheScreen();
});

it('refuses to resume with the door message while the door is open', async () => {
  const { appliance, app } = await renderRunningHome();
  await appliance.pressButton('pause');
  await appliance.setStatus({ doorClosed: false });
  await screen.findByLabelText('Door: Open');

  await pressButton('Resume');

  expect(await screen.findByText(DOOR_MESSAGE)).toBeOnTheScreen();
  expect(countCommandRequests(app)).toBe(0);
});

it('stops a run after a confirmation', async () => {
  const { appliance } = await renderRunningHome();

  await pressButton('Stop');
  await pressButton('Stop wash');

  await findDial(/^Washer is Ready/);
  expect((await appliance.getStatus()).lastRun).toMatchObject({
    outcome: 'stopped',
  });
});

it('gives success haptics for a stop, although its controls are gone by then', async () => {
  await renderRunningHome();
  jest.mocked(notificationAsync).mockClear();

  await pressButton('Stop');
  await pressButton('Stop wash');

  await waitFor(() =>
    expect(notificationAsync).toHaveBeenCalledWith('success'),
  );
});

it('sends nothing when the confirmation is declined', async () => {
  const { app } = await renderRunningHome();

  await pressButton('Stop');
  await pressButton('Keep washing');

  expect(screen.queryByText('Stop this wash?')).not.toBeOnTheScreen();
  expect(countCommandRequests(app)).toBe(0);
});
