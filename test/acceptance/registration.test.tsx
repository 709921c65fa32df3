import { inspect } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { type NetInfoState, useNetInfo } from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createApplianceProvisioner } from '../../src/services/applianceProvisioner';
import { fillField, pressButton } from '../support/interactions';
import { connectAppliance, enterCredentials } from '../support/pairing';
import { renderApp } from '../support/renderApp';
import { getStack } from '../support/stack/getStack';
import { advanceTime } from '../support/time';

async function startRegistration({
  modelCode = 'SW-DD900',
  services = {},
} = {}) {
  const stack = await getStack();
  const user = await stack.createUser();
  const appliance = await stack.createAppliance({ modelCode });
  await appliance.pressButton('network');
  const app = await renderApp({ user, services });
  await pressButton(/SW-DD900/);
  return { stack, user, appliance, app };
}

const findNicknameStep = () => screen.findByText('Step 4 of 4');
const findWaitingStep = () =>
  screen.findByLabelText('Reaching Spinwell, in progress');

it('the four steps register the appliance with its nickname and the time zone of the phone', async () => {
  const { user, app } = await startRegistration();

  await connectAppliance();
  await fillField('Nickname', '  Basement 🧺 ');
  await pressButton('Finish');

  await screen.findByText('Online');
  expect(screen.getByText('Basement 🧺')).toBeVisible();
  expect(app.getRouteName()).toBe('Home');
  expect((await user.api.get('/appliances')).data).toMatchObject([
    { nickname: 'Basement 🧺', timeZone: 'Europe/London' },
  ]);
});

it('no Wi-Fi password reaches the server, storage or the console', async () => {
  const consoleSpies = ['log', 'info', 'warn', 'error'].map(level =>
    jest.spyOn(console, level),
  );
  const { stack, app } = await startRegistration();

  await connectAppliance({ password: `${stack.wifi.password}-wrong` });
  await pressButton('Try again');
  await connectAppliance();
  await findNicknameStep();

  const storedEntries = await AsyncStorage.multiGet(
    await AsyncStorage.getAllKeys(),
  );
  const consoleCalls = consoleSpies.map(spy => spy.mock.calls);
  expect(
    inspect([app.requests, storedEntries, consoleCalls], {
      depth: null,
      maxArrayLength: null,
      maxStringLength: null,
    }),
  ).not.toContain(stack.wifi.password);
});

describe('going back from the Wi-Fi form', () => {
  it('returns to the models at once while it is empty', async () => {
    await startRegistration();

    await pressButton('Back');

    expect(await screen.findByText('Which washer is yours?')).toBeVisible();
  });

  it('keeps the typed text if the user declines to discard it', async () => {
    const { app } = await startRegistration();
    await fillField('Wi-Fi name', 'Attic');

    app.pressHardwareBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Wi-Fi name')).toHaveDisplayValue('Attic');
  });

  it('returns to the models after a confirmation', async () => {
    await startRegistration();
    await fillField('Wi-Fi password', 'secret');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByText('Which washer is yours?')).toBeVisible();
  });
});

describe('mobile data', () => {
  const isAndroid = Platform.OS === 'android';

  async function openSetupNetworkStep(type: string) {
    jest.mocked(useNetInfo).mockReturnValue({ type } as NetInfoState);
    await startRegistration();
    await enterCredentials();
  }

  it('gets a warning before the first attempt, on Android only', async () => {
    await openSetupNetworkStep('cellular');

    expect(screen.queryByText(/is using mobile data/) !== null).toBe(isAndroid);
  });

  it('gets no warning while the phone uses Wi-Fi', async () => {
    await openSetupNetworkStep('wifi');

    expect(screen.queryByText(/is using mobile data/)).not.toBeOnTheScreen();
  });

  it('gets a reminder once the appliance has the credentials, on Android only', async () => {
    const { appliance } = await startRegistration();
    await appliance.setOnline(false);

    await connectAppliance();
    await findWaitingStep();

    expect(screen.queryByText(/mobile data back on/) !== null).toBe(isAndroid);
  });
});

it('a wrong password can be corrected while the phone has no internet', async () => {
  const { app } = await startRegistration();
  await enterCredentials({ password: 'not-the-password' });
  app.setServerMode('refuse');
  await pressButton('Connect washer');
  await screen.findByText('Wrong Wi-Fi password');

  await pressButton('Try again');
  await connectAppliance();
  await findWaitingStep();
  app.setServerMode('forward');

  expect(await findNicknameStep()).toBeVisible();
});

it('the SSID keeps its spaces, also after a failure', async () => {
  await startRegistration();
  await connectAppliance({ ssid: 'Home Wi-Fi ' });
  await screen.findByText('Network not found');

  await pressButton('Try again');

  expect((await screen.findByLabelText('Wi-Fi name')).props.value).toBe(
    'Home Wi-Fi ',
  );
});

it('pairing times out after 120 s and succeeds on a retry', async () => {
  const { appliance } = await startRegistration();
  await appliance.setOnline(false);
  await connectAppliance();
  await findWaitingStep();

  await advanceTime({ seconds: 121 });
  await screen.findByText('The washer didn’t connect');
  await pressButton('Try again');
  await appliance.setOnline(true);
  await appliance.pressButton('network');
  await connectAppliance();

  expect(await findNicknameStep()).toBeVisible();
});

it('pairing continues after a timeout that was caused by a phone without internet', async () => {
  const { app } = await startRegistration();
  await enterCredentials();
  app.setServerMode('refuse');
  await pressButton('Connect washer');
  await findWaitingStep();
  await advanceTime({ seconds: 121 });
  await screen.findByText('The washer didn’t connect');

  app.setServerMode('forward');

  expect(await findNicknameStep()).toBeVisible();
});

it('an appliance of another household can be registered after a factory reset', async () => {
  const stack = await getStack();
  const { appliance } = await stack.createHousehold();
  await appliance.pressButton('network');
  await renderApp({ user: await stack.createUser() });
  await pressButton(/SW-DD900/);
  await connectAppliance();
  await screen.findByText('Registered to another household');

  await appliance.pressButton('factoryReset');
  await appliance.pressButton('network');
  await pressButton('Try again');
  await connectAppliance();

  expect(await findNicknameStep()).toBeVisible();
});

it('a first request that the local network prompt blocks is retried', async () => {
  const { provision } = createApplianceProvisioner((await getStack()).setupUrl);
  const applianceProvisioner = {
    provision: jest.fn(provision).mockResolvedValueOnce('unreachable'),
  };
  await startRegistration({ services: { applianceProvisioner } });

  await connectAppliance();

  expect(await findNicknameStep()).toBeVisible();
});

it('an appliance that never answers is reported as unreachable', async () => {
  const { appliance } = await startRegistration();
  await appliance.setPower(false);
  await connectAppliance();
  await screen.findByText('Connecting your washer');

  await advanceTime({ seconds: 30 });

  expect(await screen.findByText('Can’t reach the washer')).toBeVisible();
});

it('a model other than the chosen one is named before registration', async () => {
  await startRegistration({ modelCode: 'SW-T300' });

  await connectAppliance();

  expect(
    await screen.findByText(/We’ll use the model that the washer reports/),
  ).toBeVisible();
});

it('the hardware back button asks before it stops pairing', async () => {
  const { appliance, app } = await startRegistration();
  await appliance.setOnline(false);
  await connectAppliance();
  await findWaitingStep();

  app.pressHardwareBack();
  await pressButton('Stop');

  expect(await screen.findByText('Press the network button')).toBeVisible();
});
