import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { QUERY_CACHE_KEY } from '../../src/queries/persistence';
import { pressButton, signIn } from '../support/interactions';
import {
  countCommandRequests,
  createReadyHousehold,
  findDial,
  openRunSettings,
} from '../support/runs';
import { getStack } from '../support/stack/getStack';
import { advanceTime } from '../support/time';
import { waitUntil } from '../support/waitUntil';

const TIMEOUT_MESSAGE = /^Requested at 10:0\d\. Your washer didn’t answer/;

function waitUntilAttemptIsRemoved() {
  return waitUntil(
    async () =>
      !(await AsyncStorage.getItem(QUERY_CACHE_KEY))?.includes(
        'commandAttempt',
      ),
  );
}

async function openStandard() {
  const household = await createReadyHousehold();
  const app = await openRunSettings(household.owner, 'Standard');
  await screen.findByText('About 45 min');
  return { ...household, app };
}

/** The appliance reads the command after `delayMs`, by default too late. */
async function sendPendingStart(delayMs = 45_000) {
  const context = await openStandard();
  const { appliance } = context;
  await appliance.setBehavior({ commandMode: 'delay', delayMs });
  await pressButton('Start now');
  await waitUntil(async () => (await appliance.listCommands()).length === 1);
  return context;
}

it('reports a start that timed out after the app was killed, without sending it again', async () => {
  const { app } = await sendPendingStart();
  await app.quit();
  await advanceTime({ minutes: 5 });

  await app.launch();

  expect(await screen.findByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
  expect(countCommandRequests(app)).toBe(1);
});

it('follows a start that is still pending at the next launch', async () => {
  const { app } = await sendPendingStart();
  await (await getStack()).setTime(new Date(), { frozen: true });
  await app.restart();
  await screen.findByText(/^Still waiting/);

  await advanceTime({ seconds: 31 });

  expect(await screen.findByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
});

it.each([5, -5])(
  'reports a start whose request never reached the server, with the clock moved by %i minutes',
  async minutes => {
    const { app, appliance } = await openStandard();
    app.setServerMode('hang');
    await pressButton('Start now');
    await waitUntil(async () => countCommandRequests(app) === 1);
    await app.quit();
    app.setServerMode('forward');
    await advanceTime({ minutes });

    await app.launch();

    expect(
      await screen.findByText(/never reached your washer/),
    ).toBeOnTheScreen();
    expect(await appliance.listCommands()).toEqual([]);
  },
);

it('reports the failure once connected after a launch without a connection', async () => {
  const { app } = await sendPendingStart();
  await app.quit();
  await advanceTime({ minutes: 5 });
  app.setNetworkConnected(false);
  await app.launch();
  await screen.findByText(/^No connection · as of/);

  app.setNetworkConnected(true);

  expect(await screen.findByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
});

it('reports a failure that arrived in the background', async () => {
  const { app } = await sendPendingStart();
  app.moveToBackground();
  await advanceTime({ seconds: 31 });
  await screen.findByText(/^Your washer didn’t answer in time/);
  await app.quit();
  app.moveToForeground();

  await app.launch();

  expect(await screen.findByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
});

it('names the appliance in the toast when the account has several', async () => {
  const { stack, owner, app } = await sendPendingStart();
  await stack.createHousehold({ owner, nickname: 'Garage' });
  await waitUntil(async () =>
    Boolean((await AsyncStorage.getItem(QUERY_CACHE_KEY))?.includes('Garage')),
  );
  await app.quit();
  await advanceTime({ minutes: 5 });

  await app.launch();

  expect(
    await screen.findByText(/^.+: Remote start not confirmed$/),
  ).toBeOnTheScreen();
});

it('reports nothing for a start that was accepted after the app was killed', async () => {
  const { app } = await sendPendingStart(20_000);
  await app.quit();
  await advanceTime({ seconds: 21 });

  await app.launch();

  await screen.findByText('Running · Standard');
  await waitUntilAttemptIsRemoved();
  expect(
    screen.queryByText(/^(Requested|Still waiting)/),
  ).not.toBeOnTheScreen();
});

it('reports nothing for a failure that is more than a day old', async () => {
  const { app } = await sendPendingStart();
  await app.quit();
  await advanceTime({ hours: 25 });

  await app.launch();

  await findDial('Washer is Ready');
  await waitUntilAttemptIsRemoved();
  expect(screen.queryByText(/^Requested/)).not.toBeOnTheScreen();
});

it('does not report again a failure that the user saw on its screen', async () => {
  const { app } = await sendPendingStart();
  await advanceTime({ seconds: 31 });
  await screen.findByText(/^Your washer didn’t answer in time/);
  await waitUntilAttemptIsRemoved();

  await app.restart();

  await findDial('Washer is Ready');
  expect(screen.queryByText(/^Requested/)).not.toBeOnTheScreen();
});

it('does not report again a failure that the user dismissed', async () => {
  const { app } = await sendPendingStart();
  await app.quit();
  await advanceTime({ minutes: 5 });
  await app.launch();
  await pressButton('Dismiss');
  await waitUntilAttemptIsRemoved();

  await app.restart();

  await findDial('Washer is Ready');
  expect(screen.queryByText(/^Requested/)).not.toBeOnTheScreen();
});

it('deletes the command when the session ends', async () => {
  const { app, owner } = await sendPendingStart();
  await app.quit();
  await owner.api.post('/auth/sign-out', {});
  await advanceTime({ minutes: 5 });
  await app.launch();
  await waitUntilAttemptIsRemoved();

  await signIn(owner);

  await findDial('Washer is Ready');
  expect(screen.queryByText(/^Requested/)).not.toBeOnTheScreen();
});
