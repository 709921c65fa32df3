import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import { QUERY_CACHE_KEY } from '../../src/queries/persistence';
import { loadCareEdits } from '../../src/services/careEditStore';
import { fillField, pressButton, signIn } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getStack } from '../support/stack/getStack';
import { advanceTime, setTime } from '../support/time';

/** Registered on January 5, so the drain filter is due today, January 12. */
async function createDueHousehold() {
  const stack = await getStack();
  await setTime('2027-01-05T10:00:00Z');
  const household = await stack.createHousehold();
  await advanceTime({ days: 7 });
  const path = `/appliances/${household.appliance.id}/care-reminders`;
  const getStoredFilter = async () =>
    (await household.owner.api.get(path)).data.find(
      ({ part }) => part === 'drainFilter',
    );
  return { ...household, path, getStoredFilter };
}

async function openCareReminders() {
  await pressButton(/^Care reminders/);
  await screen.findAllByRole('button', { name: 'Mark cleaned' });
}

const getFilterCard = () => within(screen.getByLabelText('Drain filter'));

function pressFilterButton(name) {
  fireEvent.press(getFilterCard().getByRole('button', { name }));
}

async function saveFilterInterval(text) {
  pressFilterButton(/Remind every/);
  await fillField('Days between cleanings', text);
  await pressButton('Save');
}

it('a filter cleaned 7 days ago is due on Home, and Mark cleaned sets next due to today plus 7 days', async () => {
  const { owner, getStoredFilter } = await createDueHousehold();
  const app = await renderApp({ user: owner });
  const tile = await screen.findByRole('button', {
    name: 'Care reminders: Drain filter, Due',
  });
  expect(within(tile).getByText('Due')).toBeOnTheScreen();

  await openCareReminders();
  pressFilterButton('Mark cleaned');

  expect(await getFilterCard().findByText('Jan 19')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await getStoredFilter()).toMatchObject({
      lastCleanedAt: '2027-01-12',
      nextDueAt: '2027-01-19',
    }),
  );
  app.navigate('Tabs', { screen: 'Home' }, { pop: true });
  expect(await screen.findByText('Next in 7 days')).toBeOnTheScreen();
  expect(screen.queryByText('Due')).toBeNull();
});

it('Undo restores the previous cleaning date', async () => {
  const { owner, getStoredFilter } = await createDueHousehold();
  await renderApp({ user: owner });
  await openCareReminders();
  pressFilterButton('Mark cleaned');
  await waitFor(async () =>
    expect((await getStoredFilter()).lastCleanedAt).toBe('2027-01-12'),
  );

  pressFilterButton('Undo');

  expect(await getFilterCard().findByText('Due')).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await getStoredFilter()).lastCleanedAt).toBe('2027-01-05'),
  );
});

it('a part has no cleaning date until its first cleaning, and again after Undo', async () => {
  const { owner } = await (await getStack()).createHousehold();
  await renderApp({ user: owner });
  await openCareReminders();
  expect(getFilterCard().getByText('Not yet')).toBeOnTheScreen();
  pressFilterButton('Mark cleaned');
  await getFilterCard().findByText('Today');

  pressFilterButton('Undo');

  await getFilterCard().findByText('Not yet');
  await waitFor(async () => expect(await loadCareEdits(owner.id)).toEqual([]));
  expect(getFilterCard().getByText('Not yet')).toBeOnTheScreen();
});

it('an interval above 90 days gets an error and is not stored', async () => {
  const { owner, getStoredFilter } = await createDueHousehold();
  await renderApp({ user: owner });
  await openCareReminders();

  await saveFilterInterval('91');

  expect(
    await screen.findByText('Enter a whole number of days from 1 to 90.'),
  ).toBeOnTheScreen();
  expect((await getStoredFilter()).intervalDays).toBe(7);
});

it('offline edits survive a restart and sync from Home with their own date', async () => {
  const { owner, getStoredFilter } = await createDueHousehold();
  const app = await renderApp({ user: owner });
  await openCareReminders();
  app.setNetworkConnected(false);
  pressFilterButton('Mark cleaned');
  await saveFilterInterval('１４');
  expect(await getFilterCard().findByText('Jan 26')).toBeOnTheScreen();

  await app.quit();
  await advanceTime({ days: 2 });
  await app.launch();
  expect(await screen.findByText('Next in 12 days')).toBeOnTheScreen();
  expect((await getStoredFilter()).lastCleanedAt).toBe('2027-01-05');
  app.setNetworkConnected(true);

  await waitFor(async () =>
    expect(await getStoredFilter()).toMatchObject({
      lastCleanedAt: '2027-01-12',
      intervalDays: 14,
    }),
  );
  expect(app.getRouteName()).toBe('Home');
});

it('an edit that is in flight when the app ends is sent at the next launch', async () => {
  const { owner, getStoredFilter } = await createDueHousehold();
  const app = await renderApp({ user: owner });
  await openCareReminders();
  app.setServerMode('hang');
  pressFilterButton('Mark cleaned');
  await getFilterCard().findByText('Jan 19');

  await app.quit();
  app.setServerMode('forward');
  await app.launch();

  await waitFor(async () =>
    expect((await getStoredFilter()).lastCleanedAt).toBe('2027-01-12'),
  );
});

it('an offline edit loses to a later edit from another phone', async () => {
  const { owner, path } = await createDueHousehold();
  const app = await renderApp({ user: owner });
  await openCareReminders();
  app.setNetworkConnected(false);
  await saveFilterInterval('14');
  await getFilterCard().findByText('14 days');
  await advanceTime({ minutes: 5 });
  await owner.api.put(`${path}/drainFilter`, { intervalDays: 21 });

  app.setNetworkConnected(true);

  expect(await getFilterCard().findByText('21 days')).toBeOnTheScreen();
});

describe('an unsent edit', () => {
  async function markCleanedOffline() {
    const household = await createDueHousehold();
    const app = await renderApp({ user: household.owner });
    await openCareReminders();
    app.setNetworkConnected(false);
    pressFilterButton('Mark cleaned');
    await screen.findByText('Saved on this phone. Waiting to sync.');
    return { ...household, app };
  }

  it('survives the loss of the query cache', async () => {
    const { app, getStoredFilter } = await markCleanedOffline();
    await app.quit();
    await AsyncStorage.removeItem(QUERY_CACHE_KEY);
    app.setNetworkConnected(true);

    await app.launch();

    await waitFor(async () =>
      expect((await getStoredFilter()).lastCleanedAt).toBe('2027-01-12'),
    );
  });

  it('survives an expired session and is sent after sign-in', async () => {
    const { app, owner } = await markCleanedOffline();
    await owner.api.post('/auth/sign-out', {});
    app.setNetworkConnected(true);

    await signIn(owner);

    await screen.findByText('Next in 7 days');
    await waitFor(async () =>
      expect(await loadCareEdits(owner.id)).toEqual([]),
    );
    expect(screen.getByText('Next in 7 days')).toBeOnTheScreen();
  });

  it('is not applied for another member who signs in on the phone', async () => {
    const { app, owner, appliance } = await markCleanedOffline();
    const member = await (await getStack()).addMember({ owner, appliance });
    await app.quit();
    await app.services.tokenStore.save({
      token: member.token,
      userId: member.id,
    });
    app.setNetworkConnected(true);

    await app.launch();

    expect(await screen.findByText('Time to clean')).toBeOnTheScreen();
    expect(
      app.requests.filter(({ path }) => path.endsWith('/drainFilter')),
    ).toEqual([]);
  });

  it('is replaced by a later edit of the same field', async () => {
    const { owner } = await markCleanedOffline();

    pressFilterButton('Undo');

    await waitFor(async () =>
      expect(await loadCareEdits(owner.id)).toMatchObject([
        { change: { lastCleanedAt: '2027-01-05' } },
      ]),
    );
  });

  it('that the server refuses is reverted with its reason', async () => {
    const { app } = await markCleanedOffline();
    await (await getStack()).setTime('2027-01-10T10:00:00Z');

    app.setNetworkConnected(true);

    expect(await screen.findByText(/That date hasn’t come yet/)).toBeVisible();
    expect(getFilterCard().getByText('Due')).toBeVisible();
  });
});
