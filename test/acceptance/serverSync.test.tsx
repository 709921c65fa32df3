import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { QUERY_CACHE_KEY } from '../../src/queries/persistence';
import * as homeLinks from '../../src/screens/home/HomeLinks';
import { pressButton, signIn } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getStack } from '../support/stack/getStack';

jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(),
  hide: jest.fn(),
}));

const eventStreamThatNeverOpens = { open: () => () => {} };

async function openHome(options = {}) {
  const stack = await getStack();
  const household = await stack.createHousehold();
  const app = await renderApp({ user: household.owner, ...options });
  await screen.findByText('Ready');
  return { stack, app, ...household };
}

describe('status updates', () => {
  it('polls for a change while the event stream is down', async () => {
    const { appliance } = await openHome({
      services: { eventStream: eventStreamThatNeverOpens },
    });

    await appliance.startAtPanel('standard');

    expect(await screen.findByText('Running · Standard')).toBeVisible();
  });

  it('closes the event stream in the background', async () => {
    const { app } = await openHome();
    await waitFor(() => expect(app.getOpenStreamCount()).toBe(1));

    app.moveToBackground();

    await waitFor(() => expect(app.getOpenStreamCount()).toBe(0));
  });

  it('shows a change from the background period on return to the foreground', async () => {
    const { app, appliance } = await openHome();
    app.moveToBackground();
    await appliance.startAtPanel('standard');

    app.moveToForeground();

    expect(await screen.findByText('Running · Standard')).toBeVisible();
  });

  it('does not re-render the rest of Home for a status event', async () => {
    const renderLinks = jest.spyOn(homeLinks, 'HomeLinks');
    const { appliance } = await openHome();
    await appliance.setStatus({ doorClosed: false });
    await screen.findAllByText('Open');
    const renderCount = renderLinks.mock.calls.length;

    await appliance.setStatus({ doorClosed: true });

    await screen.findByText('Closed');
    expect(renderCount).toBeGreaterThan(0);
    expect(renderLinks).toHaveBeenCalledTimes(renderCount);
  });

  it('shows a rename from another phone without a refresh', async () => {
    const { owner, appliance } = await openHome();

    await owner.api.patch(`/appliances/${appliance.id}`, {
      nickname: 'Upstairs',
    });

    expect(await screen.findByText('Upstairs')).toBeVisible();
  });
});

it('sends every request of an uncached Home by the second round trip', async () => {
  const { app } = await openHome();
  await screen.findByText(/Next in/);
  await app.quit();
  const expectedPaths = new Set(app.requests.splice(0).map(({ path }) => path));
  await AsyncStorage.removeItem(QUERY_CACHE_KEY);
  app.setServerMode('hang', { exceptPath: '/appliances' });

  await app.launch();

  await waitFor(() =>
    expect(app.requests.map(({ path }) => path)).toEqual(
      expect.arrayContaining([...expectedPaths]),
    ),
  );
});

describe('refused requests', () => {
  it('returns to Sign-in and deletes the token and the cache on a 401', async () => {
    const { owner, app } = await openHome();

    await owner.api.post('/auth/sign-out', {});

    expect(
      await screen.findByRole('button', { name: 'Sign in' }),
    ).toBeVisible();
    expect(await app.services.tokenStore.load()).toBeNull();
    await waitFor(async () =>
      expect(await AsyncStorage.getItem(QUERY_CACHE_KEY)).toBeNull(),
    );
  });

  it('shows the role message for a 403', async () => {
    const stack = await getStack();
    const household = await stack.createHousehold({ timeZone: 'Asia/Tokyo' });
    const app = await renderApp({ user: await stack.addMember(household) });
    app.navigate('TimeZone', { applianceId: household.appliance.id });

    fireEvent.press(await screen.findByRole('radio', { name: /this phone/ }));
    await pressButton('Save');

    expect(
      await screen.findByText('Only the washer’s owner can do this.'),
    ).toBeVisible();
  });
});

describe('deep links', () => {
  it('opens a screen of an appliance, with Home behind it', async () => {
    const { owner, appliance } = await (await getStack()).createHousehold();
    const app = await renderApp({
      user: owner,
      url: `spinwell://appliances/${appliance.id}/settings`,
    });
    await screen.findByText('Washer settings');

    await pressButton('Back');

    await waitFor(() => expect(app.getRouteName()).toBe('Home'));
  });

  it('closes a confirmation when its screen opens for another appliance', async () => {
    const stack = await getStack();
    const { owner, appliance } = await stack.createHousehold();
    const other = await stack.createHousehold({ owner, nickname: 'Garage' });
    const app = await renderApp({
      user: owner,
      url: `spinwell://appliances/${appliance.id}/settings`,
    });
    await pressButton('Unregister washer');

    app.navigate('ApplianceSettings', { applianceId: other.appliance.id });

    await screen.findByRole('button', { name: 'Garage' });
    expect(screen.queryByRole('button', { name: 'Unregister' })).toBeNull();
  });

  it('opens Home for an unknown appliance', async () => {
    const { app } = await openHome({
      url: 'spinwell://appliances/unknown/settings',
    });

    expect(app.getRouteName()).toBe('Home');
  });

  it('hides the splash screen after a link that is opened while signed out', async () => {
    jest.mocked(SplashScreen.hide).mockClear();

    await renderApp({ url: 'spinwell://join/ABCD-EFGH' });

    await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
  });

  it('keeps an invitation link until after sign-in', async () => {
    const user = await (await getStack()).createUser();
    await renderApp({ url: 'spinwell://join/ABCD-EFGH' });

    await signIn(user);

    expect(await screen.findByLabelText('Invitation code')).toHaveDisplayValue(
      'ABCD-EFGH',
    );
  });
});
