import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { App } from '../../App';
import { QUERY_CACHE_KEY } from '../../src/queries/persistence';
import { CARE_SYMBOLS } from '../../src/utils/care/careSymbols';
import { pressButton, pressTab, signIn } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getStack } from '../support/stack/getStack';
import { advanceTime, setTime } from '../support/time';

const OFFLINE_STAMP = 'No connection · as of 08:42';

const readCache = () => AsyncStorage.getItem(QUERY_CACHE_KEY);

/** Opens Home at 08:42 and waits until its status is in storage. */
async function openHome() {
  const stack = await getStack();
  await setTime('2027-01-12T08:42:00Z');
  const household = await stack.createHousehold();
  const app = await renderApp({ user: household.owner });
  await screen.findByText('Ready');
  await waitFor(async () =>
    expect(await readCache()).toContain('commandAvailability'),
  );
  return { stack, app, ...household };
}

describe('without a network', () => {
  it('shows the stamped cached status on Home and disables Start', async () => {
    const { app } = await openHome();

    app.setNetworkConnected(false);

    expect(await screen.findByText(OFFLINE_STAMP)).toBeVisible();
    expect(screen.getByText('Ready')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('displays the care symbols', async () => {
    const { app } = await openHome();
    app.setNetworkConnected(false);
    await app.restart();

    await pressTab('Guide');
    await pressButton(/Care symbols/);

    await screen.findByLabelText('Search symbols');
    for (const { meaning } of CARE_SYMBOLS)
      expect(screen.getByLabelText(meaning)).toBeVisible();
  });

  it('shows the cached status with its date on a cold start a week later', async () => {
    const { app } = await openHome();
    await app.quit();
    app.setNetworkConnected(false);
    await advanceTime({ weeks: 1 });

    await app.launch();

    expect(
      await screen.findByText('No connection · as of Jan 12 at 08:42'),
    ).toBeVisible();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('refreshes the status when the network returns', async () => {
    const { app, appliance } = await openHome();
    app.setNetworkConnected(false);
    await appliance.startAtPanel('standard');

    app.setNetworkConnected(true);

    expect(await screen.findByText('Running · Standard')).toBeVisible();
  });

  it('never sends a start that was tapped offline', async () => {
    const { app, appliance } = await openHome();
    app.navigate('RunSettings', {
      applianceId: appliance.id,
      courseId: 'standard',
    });
    await screen.findByRole('button', { name: 'Start now', disabled: false });

    app.setServerMode('refuse');
    await pressButton('Start now');
    await screen.findAllByText(/No connection/);
    await app.quit();
    app.setServerMode('forward');
    await app.launch();

    await waitFor(() => expect(app.getOpenStreamCount()).toBe(1));
    expect(await appliance.listCommands()).toEqual([]);
  });
});

describe('with a network but no server', () => {
  it('shows "No connection" on Home and recovers when the server returns', async () => {
    const { stack } = await openHome();

    await stack.stopServer();
    await screen.findByText(OFFLINE_STAMP);
    await stack.startServer();

    expect(await screen.findByText('Online')).toBeVisible();
  });

  it('keeps the cache through a launch in which every refetch failed', async () => {
    const { app } = await openHome();
    app.setServerMode('refuse');
    await app.restart();
    await screen.findByText(OFFLINE_STAMP);

    await app.restart();

    expect(await screen.findByText(OFFLINE_STAMP)).toBeVisible();
  });

  it('shows the cached status on a cold start before any response', async () => {
    const { app } = await openHome();
    await app.quit();
    app.setServerMode('hang');
    await advanceTime({ hours: 1 });

    await app.launch();

    expect(await screen.findByText('Updating · as of 08:42')).toBeVisible();
  });
});

describe('a cache written by version 1.0.0', () => {
  const ADDED_FIELDS = [
    'isCleaningAssumed',
    'bodyTime',
    'formerApplianceId',
    'latestUnreadSequence',
  ];

  async function launchOffline() {
    const { app, appliance } = await openHome();
    await screen.findByText(/Next in/);
    await appliance.setStatus({ state: 'finished' });
    await screen.findByText('Done');
    await pressTab('Activity');
    await waitFor(async () =>
      expect(await readCache()).toContain('Time to unload.'),
    );
    await app.quit();
    const cache = { ...JSON.parse(await readCache()), formatVersion: 1 };
    await AsyncStorage.setItem(
      QUERY_CACHE_KEY,
      JSON.stringify(cache, (key, value) =>
        ADDED_FIELDS.includes(key) ? undefined : value,
      ),
    );
    app.setNetworkConnected(false);
    await app.launch();
    return { app, appliance };
  }

  it('shows the status on Home', async () => {
    await launchOffline();

    expect(await screen.findByText('Done')).toBeVisible();
  });

  it('shows the care reminders', async () => {
    const { app, appliance } = await launchOffline();

    app.navigate('CareReminders', { applianceId: appliance.id });

    expect(await screen.findByText('7 days to go')).toBeVisible();
  });

  it('shows the notifications in Activity', async () => {
    await launchOffline();

    await pressTab('Activity');

    expect(await screen.findByText(/Time to unload\./)).toBeVisible();
  });
});

describe('the persisted cache', () => {
  it.each([
    ['is truncated', json => json.slice(0, 100)],
    [
      'has another format version',
      json => json.replace(/"formatVersion":\d+/, '"formatVersion":0'),
    ],
  ])('is discarded when it %s', async (_description, changeCache) => {
    const { app } = await openHome();
    await app.quit();
    await AsyncStorage.setItem(QUERY_CACHE_KEY, changeCache(await readCache()));
    app.setNetworkConnected(false);
    // React Query logs a failed restore outside production.
    const spies = ['error', 'warn'].map(level =>
      jest.spyOn(console, level).mockImplementation(),
    );

    await app.launch();

    spies.forEach(spy => spy.mockRestore());
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
    expect(screen.queryByText('Laundry room')).toBeNull();
  });

  it('is discarded by the error boundary when its data cannot be rendered', async () => {
    const { app } = await openHome();
    await app.quit();
    await AsyncStorage.setItem(
      QUERY_CACHE_KEY,
      (await readCache()).replaceAll('"features"', '"renamed"'),
    );
    const errorSpy = jest.spyOn(console, 'error').mockImplementation();
    render(<App services={app.services} />);

    await pressButton('Restart Spinwell');

    errorSpy.mockRestore();
    expect(await screen.findByText('Ready')).toBeVisible();
  });

  it('is not restored for another account', async () => {
    const { stack, app } = await openHome();
    const otherUser = await stack.createUser();
    await app.quit();
    await app.services.tokenStore.save({
      token: otherUser.token,
      userId: otherUser.id,
    });
    app.setNetworkConnected(false);

    await app.launch();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
    expect(screen.queryByText('Laundry room')).toBeNull();
  });

  it('is deleted on sign-out, so the next account starts empty', async () => {
    const { stack } = await openHome();
    await pressTab('Account');
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await screen.findByLabelText('Email');
    await waitFor(async () => expect(await readCache()).toBeNull());

    await signIn(await stack.createUser());

    expect(await screen.findByText('Register your washer')).toBeVisible();
  });

  it('does not contain the bearer token after a failed request', async () => {
    const { app, owner } = await openHome();

    app.setServerMode('refuse');
    await screen.findByText(OFFLINE_STAMP);

    expect(await readCache()).not.toContain(owner.token);
  });
});
