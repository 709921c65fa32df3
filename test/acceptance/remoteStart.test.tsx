import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  countCommandRequests,
  createReadyHousehold,
  findDial,
  openRunSettings,
} from '../support/runs';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

it('starts a course, shows it running and counts it once in History', async () => {
  const { owner } = await createReadyHousehold();
  await openRunSettings(owner, 'Standard');

  await pressButton('Start now');

  expect(await findDial('Done about 10:45, 45 min left')).toBeOnTheScreen();
  expect(screen.getByText('Running · Standard')).toBeOnTheScreen();
  await pressButton('Choose course');
  await pressControl('tab', 'History');
  expect(
    await screen.findByRole('button', { name: /^Standard,.*, 1 time$/ }),
  ).toBeOnTheScreen();
});

it('confirms an accepted start with success haptics', async () => {
  const { owner } = await createReadyHousehold();
  await openRunSettings(owner, 'Standard');
  jest.mocked(notificationAsync).mockClear();

  await pressButton('Start now');

  await screen.findByText('Standard started');
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]);
});

it('opens the course picker from Start when there is no history', async () => {
  const { owner } = await createReadyHousehold();
  await renderApp({ user: owner });

  await pressButton('Start');

  expect(await screen.findByText('Choose a course')).toBeOnTheScreen();
});

it('starts the usual course with its last options in two taps', async () => {
  const { stack, owner, appliance } = await createReadyHousehold();
  await stack.sendCommand(owner, appliance, 'start', {
    courseId: 'standard',
    options: { rinseCount: 3 },
  });
  await appliance.setStatus({ state: 'idle', remoteEnabled: true });
  await renderApp({ user: owner });
  await screen.findByText('Your usual: Standard');

  await pressButton('Start');
  await pressButton('Start now');

  await screen.findByText('Running · Standard');
  expect((await appliance.getStatus()).options).toMatchObject({
    rinseCount: 3,
  });
});

it('runs the course and options of the app when the panel shows another course', async () => {
  const { owner, appliance } = await createReadyHousehold();
  await appliance.setStatus({ courseId: 'standard' });
  await openRunSettings(owner, 'Delicates');

  await pressControl('radio', '68°F');
  await pressButton('Start now');

  await screen.findByText('Running · Delicates');
  expect(await appliance.getStatus()).toMatchObject({
    courseId: 'delicates',
    options: { temperatureC: 20 },
  });
});

it('gives the Celsius value of the chosen temperature on a Fahrenheit phone', async () => {
  const { owner } = await createReadyHousehold();
  await openRunSettings(owner, 'Standard');

  await pressControl('radio', '86°F');

  expect(
    await screen.findByText('That’s 30°C on a care label.'),
  ).toBeOnTheScreen();
});

it('names the appliance that will run when the account has several', async () => {
  const { stack, owner } = await createReadyHousehold();
  const { appliance } = await stack.createHousehold({
    owner,
    nickname: 'Garage',
  });
  const app = await renderApp({ user: owner });
  await screen.findByText('Start Remotely');

  app.navigate('RunSettings', {
    applianceId: appliance.id,
    courseId: 'standard',
  });

  await screen.findByRole('button', { name: 'Start now' });
  expect(screen.getByText('Garage')).toBeOnTheScreen();
});

it('keeps the warning of an empty detergent tank after a failed start', async () => {
  const { owner, appliance } = await createReadyHousehold();
  await appliance.setStatus({ tankLevels: { detergent: 'empty' } });
  await appliance.setBehavior({
    commandMode: 'reject',
    rejectReason: 'unknown',
  });
  await openRunSettings(owner, 'Standard');

  await pressButton('Start now');

  await screen.findByText(/turned down the request/);
  expect(screen.getByText(/^The detergent tank is empty/)).toBeOnTheScreen();
});

it('does not carry an option over to the next course', async () => {
  const { owner } = await createReadyHousehold();
  await openRunSettings(owner, 'Standard');
  await pressButton('Increase Spin');
  await screen.findByText('12 min');

  await pressButton('Back');
  await pressButton(/^Delicates,/);

  expect(await screen.findByText('2 min')).toBeOnTheScreen();
  expect(screen.queryByText('12 min')).not.toBeOnTheScreen();
});

it('updates the duration and the finish when an option changes', async () => {
  const { owner } = await createReadyHousehold();
  await openRunSettings(owner, 'Standard');
  await screen.findByText('About 45 min');

  await pressButton('Increase Drying');

  expect(await screen.findByText('About 1 h 15 min')).toBeOnTheScreen();
  expect(
    screen.getByText('Start now and it’s done at 11:15'),
  ).toBeOnTheScreen();
});

it('shows the doses that the appliance holds', async () => {
  const { stack, owner, appliance } = await createReadyHousehold();
  await stack.sendCommand(owner, appliance, 'doseSettings', {
    detergent: { brandId: null, mlPerLoad: 25 },
    softener: { brandId: null, mlPerLoad: 15 },
  });

  await openRunSettings(owner, 'Standard');

  expect(
    await screen.findByText('Detergent 25 ml · softener 15 ml'),
  ).toBeOnTheScreen();
});

it('sends one command for a double tap', async () => {
  const { owner } = await createReadyHousehold();
  const app = await openRunSettings(owner, 'Standard');
  const button = await screen.findByRole('button', {
    name: 'Start now',
    disabled: false,
  });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Running · Standard');
  expect(countCommandRequests(app)).toBe(1);
});

it('disables Start now and gives the cause while another run is in progress', async () => {
  const { owner, appliance } = await createReadyHousehold();
  await openRunSettings(owner, 'Standard');

  await appliance.startAtPanel('towels');

  expect(await screen.findByText('A wash is in progress')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start now' })).toBeDisabled();
});

it('promises no finish time while another run blocks the start', async () => {
  const { owner, appliance } = await createReadyHousehold();
  await openRunSettings(owner, 'Standard');
  await screen.findByText(/^Start now and it’s done/);

  await appliance.startAtPanel('towels');

  await screen.findByText('A wash is in progress');
  expect(screen.queryByText(/^Start now and it’s done/)).toBeNull();
});

it('warns of an empty detergent tank until automatic dosing is turned off', async () => {
  const { owner, appliance } = await createReadyHousehold();
  await appliance.setStatus({ tankLevels: { detergent: 'empty' } });
  await openRunSettings(owner, 'Standard');
  await screen.findByText(/^The detergent tank is empty/);

  await pressControl('switch', /^Automatic dosing/);

  expect(screen.queryByText(/^The detergent tank is empty/)).toBeNull();
});

it('shows in History the options that differ from the defaults', async () => {
  const { stack, owner, appliance } = await createReadyHousehold();
  await stack.sendCommand(owner, appliance, 'start', {
    courseId: 'standard',
    options: { rinseCount: 3 },
  });
  await renderApp({ user: owner });
  await screen.findByText('Running · Standard');

  await pressButton('Choose course');
  await pressControl('tab', 'History');

  expect(
    await screen.findByRole('button', { name: 'Standard, 3 rinses, 1 time' }),
  ).toBeOnTheScreen();
});
