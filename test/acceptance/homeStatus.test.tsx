import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  createReadyHousehold,
  createReservedHousehold,
  findDial,
} from '../support/runs';
import { advanceTime, setTime } from '../support/time';

async function renderHome() {
  const household = await createReadyHousehold();
  const app = await renderApp({ user: household.owner });
  await findDial('Washer is Ready');
  return { ...household, app };
}

it('shows the course, settings, phase and finish of a run started at the panel', async () => {
  const { appliance } = await renderHome();

  await appliance.startAtPanel('standard', { temperatureC: 20 });

  expect(await findDial('Done about 10:45, 45 min left')).toBeOnTheScreen();
  expect(screen.getByText('Running · Standard')).toBeOnTheScreen();
  expect(screen.getByLabelText('Auto water: 68°F')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wash, step 1 of 3')).toBeOnTheScreen();
});

it('asks the user to unload a finished run', async () => {
  const { appliance } = await renderHome();

  await appliance.setStatus({ state: 'finished' });

  expect(await findDial('Laundry is Done, at 10:00')).toBeOnTheScreen();
  expect(screen.getByText('Time to unload')).toBeOnTheScreen();
});

it('says what happened and what to do for a known error', async () => {
  const { appliance } = await renderHome();

  await appliance.setStatus({ state: 'error', errorCode: 'E02' });

  expect(await screen.findByText('No water coming in')).toBeOnTheScreen();
  expect(screen.getByText('Open the faucet all the way.')).toBeOnTheScreen();
});

it('gives general advice for an unknown errorCode', async () => {
  const { appliance } = await renderHome();

  await appliance.sendReport({ state: 'error', errorCode: 'X77' });

  expect(await screen.findByText('Washer needs attention')).toBeOnTheScreen();
});

it('uses generic labels for an unknown course and phase', async () => {
  const { appliance } = await renderHome();

  await appliance.sendReport({
    state: 'running',
    courseId: 'steam-plus',
    phase: 'steam',
    remainingMin: 20,
  });

  expect(await screen.findByText('Running · Other course')).toBeOnTheScreen();
  expect(screen.queryByText(/steam/i)).not.toBeOnTheScreen();
});

it('shows an unknown state as unknown, not as idle', async () => {
  const { appliance } = await renderHome();

  await appliance.sendReport({ state: 'selfTest' });

  expect(await findDial('Status is Unknown')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start' })).not.toBeOnTheScreen();
});

it('shows no countdown when an appliance that is off reports remainingMin', async () => {
  const { appliance } = await renderHome();

  await appliance.sendReport({ state: 'off', remainingMin: 3 });

  await findDial('Washer is Off');
  expect(screen.queryByText(/min left/)).not.toBeOnTheScreen();
});

it('keeps the finish time while whole-minute reports arrive every 20 s', async () => {
  const { appliance } = await renderHome();
  await appliance.startAtPanel('quick');
  const initialFinish = (await findDial(/^Done about/)).props[
    'aria-label'
  ].split(',')[0];

  for (let reportCount = 0; reportCount < 7; reportCount += 1) {
    await advanceTime({ seconds: 20 });
    // A visible change that follows the report proves that the report has been rendered.
    const tankLevel = reportCount % 2 === 0 ? 'low' : 'ok';
    await appliance.setStatus({ tankLevels: { detergent: tankLevel } });
    await screen.findByText(
      tankLevel === 'low' ? 'Refill soon' : 'Both tanks OK',
    );

    expect(
      screen.getByRole('img', { name: new RegExp(`^${initialFinish},`) }),
    ).toBeOnTheScreen();
  }
});

it('stamps the last status and invents no finish when the appliance goes offline during a run', async () => {
  const { appliance } = await renderHome();
  await appliance.setStatus({ state: 'running', remainingMin: 5 });
  await appliance.setOnline(false);

  await advanceTime({ minutes: 30 });

  expect(await screen.findByText('Offline · as of 10:00')).toBeOnTheScreen();
  expect(await findDial('Last seen Running, 5 min left')).toBeOnTheScreen();
  expect(screen.getByText('Your washer is offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeDisabled();
});

it('names the course of a run while the appliance is offline', async () => {
  const { appliance } = await renderHome();
  await appliance.startAtPanel('towels');

  await appliance.setOnline(false);

  expect(await screen.findByLabelText('Course: Towels')).toBeOnTheScreen();
});

it('enables the controls again when the appliance reconnects', async () => {
  const { appliance } = await renderHome();
  await appliance.setOnline(false);
  await screen.findByText('Your washer is offline');

  await appliance.setOnline(true);

  expect(
    await screen.findByRole('button', { name: 'Start', disabled: false }),
  ).toBeOnTheScreen();
});

it('switches to another appliance', async () => {
  const { stack, owner } = await createReadyHousehold();
  const { appliance: secondAppliance } = await stack.createHousehold({
    owner,
    nickname: 'Garage',
  });
  await secondAppliance.setStatus({ state: 'off' });
  await renderApp({ user: owner });

  await pressButton(/switch washer$/);
  await pressControl('radio', /Garage/);

  expect(await findDial('Washer is Off')).toBeOnTheScreen();
});

it('shows the state of each appliance in the switcher', async () => {
  const { stack, owner } = await createReadyHousehold();
  const { appliance } = await stack.createHousehold({
    owner,
    nickname: 'Garage',
  });
  await appliance.startAtPanel('standard');
  await renderApp({ user: owner });

  await pressButton(/switch washer$/);

  expect(
    await screen.findByRole('radio', { name: /^Running/ }),
  ).toHaveTextContent(/Garage/);
});

it('does not call the appliance ready during a download', async () => {
  const { stack, owner, appliance } = await renderHome();
  await appliance.setBehavior({ downloadMode: 'stall' });

  await stack.sendCommand(owner, appliance, 'download', { courseId: 'silk' });

  expect(
    await findDial(/^Washer is Busy, Downloading \d+%$/),
  ).toBeOnTheScreen();
  expect(screen.getByText('First let the download finish')).toBeOnTheScreen();
});

it('counts down as reports arrive', async () => {
  const { appliance } = await renderHome();
  await appliance.startAtPanel('standard');

  await advanceTime({ minutes: 5, seconds: 10 });

  expect(await findDial('Done about 10:45, 40 min left')).toBeOnTheScreen();
});

it('says what a remote start needs, and keeps Start enabled, while remoteEnabled is false', async () => {
  const { appliance } = await renderHome();

  await appliance.setStatus({ remoteEnabled: false });

  expect(
    await screen.findByText('First turn on remote operation at the washer'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

it('does not state a future start for a reservation that came due while the appliance was offline', async () => {
  const { owner, appliance } = await createReservedHousehold();
  await appliance.setOnline(false);
  await setTime('2027-01-12T17:30:00Z');

  await renderApp({ user: owner });

  expect(
    await findDial('Last seen Reserved, Start time passed'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('If the washer had power, the wash started at 17:00.'),
  ).toBeOnTheScreen();
});
