import {
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { SectionList } from 'react-native';

import { pressButton, pressControl, pressTab } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  getStack,
  type Household,
  type TestUser,
} from '../support/stack/getStack';
import { advanceTime, setTime } from '../support/time';

async function createHousehold() {
  await setTime('2027-01-12T10:00:00Z');
  return (await getStack()).createHousehold();
}

async function completeRun(
  { owner, appliance }: Household,
  { user = owner, options = {} } = {},
) {
  await (
    await getStack()
  ).sendCommand(user, appliance, 'start', { courseId: 'standard', options });
  await appliance.setStatus({ state: 'finished' });
  await appliance.setStatus({
    state: 'idle',
    doorClosed: true,
    remoteEnabled: true,
  });
}

async function openActivity(
  user: TestUser,
  tabName: 'Notices' | 'Runs' = 'Notices',
) {
  const app = await renderApp({ user });
  await pressTab('Activity');
  await pressControl('tab', tabName);
  return app;
}

describe('the notification list', () => {
  it('shows an empty state without notifications', async () => {
    await openActivity((await createHousehold()).owner);

    expect(await screen.findByText('No notices yet')).toBeOnTheScreen();
  });

  it('groups notifications by day', async () => {
    const household = await createHousehold();
    await completeRun(household);
    await advanceTime({ days: 1 });
    await household.appliance.setStatus({ state: 'error', errorCode: 'E03' });

    await openActivity(household.owner);

    const texts = await screen.findAllByText(
      /^(Today|Yesterday|Laundry room (has|needs).*)$/,
    );
    expect(texts.map(text => text.props.children)).toEqual([
      'Today',
      'Laundry room needs attention',
      'Yesterday',
      'Laundry room has finished',
    ]);
  });

  it('Mark all read clears the tab badge', async () => {
    const household = await createHousehold();
    await completeRun(household);
    await openActivity(household.owner);
    await screen.findByLabelText('Activity, 1 unread');

    await pressButton('Mark all read');

    await waitForElementToBeRemoved(() =>
      screen.queryAllByLabelText(/unread/i),
    );
  });

  it('Mark all read leaves a notification unread that the list has not loaded', async () => {
    const household = await createHousehold();
    await completeRun(household);
    await renderApp({
      user: household.owner,
      services: { eventStream: { open: () => () => {} } },
    });
    await pressTab('Activity');
    await screen.findByText('Laundry room has finished');
    await household.appliance.setStatus({ state: 'error', errorCode: 'E03' });

    await pressButton('Mark all read');

    await screen.findByLabelText(/^Laundry room has finished/);
    expect(
      screen.getByLabelText(/^Unread. Laundry room needs attention/),
    ).toBeOnTheScreen();
  });

  it("states a moved finish in the phone's clock format", async () => {
    const stack = await getStack();
    const household = await createHousehold();
    const { owner, appliance } = household;
    const member = await stack.addMember(household, { displayName: 'Sam' });
    await stack.sendCommand(owner, appliance, 'reserve', {
      courseId: 'standard',
      options: {},
      finishAt: '2027-01-12T18:00:00Z',
    });
    await stack.sendCommand(member, appliance, 'changeReserve', {
      finishAt: '2027-01-12T19:00:00Z',
    });

    await openActivity(owner);

    expect(
      await screen.findByText(/^Sam moved the finish to Jan 12 at 19:00\./),
    ).toBeOnTheScreen();
  });

  it("names the phone's zone when the appliance is in another", async () => {
    const stack = await getStack();
    const household = await stack.createHousehold({ timeZone: 'Asia/Tokyo' });
    await completeRun(household);

    await openActivity(household.owner);

    expect(
      await screen.findByText(/^Times are in London time/),
    ).toBeOnTheScreen();
  });

  it('a finished notification opens its run', async () => {
    const household = await createHousehold();
    await completeRun(household);
    await openActivity(household.owner);

    await pressButton(/has finished/);

    expect(
      await screen.findByRole('button', { name: 'Run again' }),
    ).toBeOnTheScreen();
  });

  describe('with two pages', () => {
    async function loadSecondPage() {
      const { owner, appliance } = await createHousehold();
      for (let index = 0; index < 31; index += 1) {
        await appliance.setStatus({ state: 'error', errorCode: `X${index}` });
      }
      const app = await openActivity(owner);
      await waitFor(() => {
        fireEvent(screen.getByLabelText('Notices'), 'endReached');
        expect(countListItems()).toBeGreaterThan(30);
      });
      return app;
    }

    const countListItems = () =>
      screen.UNSAFE_getByType(SectionList).props.sections[0]?.data.length ?? 0;

    it('loads the second page at the end of the list', async () => {
      await loadSecondPage();

      expect(countListItems()).toBe(31);
    });

    it('reopens with the first page only', async () => {
      await loadSecondPage();

      fireEvent.press(screen.getByRole('tab', { name: 'Runs' }));
      fireEvent.press(screen.getByRole('tab', { name: 'Notices' }));

      await waitFor(() => expect(countListItems()).toBe(30));
    });
  });

  it('shows the cached notifications after an offline restart', async () => {
    const household = await createHousehold();
    await completeRun(household);
    const app = await openActivity(household.owner);
    await screen.findByText('Laundry room has finished');
    app.setNetworkConnected(false);

    await app.restart();
    await pressTab('Activity');

    expect(
      await screen.findByText('Laundry room has finished'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Showing what was saved on this phone.'),
    ).toBeOnTheScreen();
  });
});

describe('the run list', () => {
  it('adds a run that ends while it is open, with the member who started it', async () => {
    const household = await createHousehold();
    const member = await (
      await getStack()
    ).addMember(household, { displayName: 'Sam' });
    await openActivity(household.owner, 'Runs');
    await screen.findByText('No runs yet');

    await completeRun(household, { user: member });

    expect(await screen.findByText(/By Sam/)).toBeOnTheScreen();
    expect(
      await screen.findByRole('img', { name: 'January: 1 load' }),
    ).toBeOnTheScreen();
  });

  it('keeps the appliance choice when the runs of the chosen one fail to load', async () => {
    const { owner } = await createHousehold();
    await (await getStack()).createHousehold({ owner, nickname: 'Cabin' });
    const app = await openActivity(owner, 'Runs');
    await screen.findByText('No runs yet');
    app.setNetworkConnected(false);

    await pressControl('radio', 'Cabin');
    await screen.findByRole('button', { name: 'Retry' });
    await pressControl('radio', 'Laundry room');

    expect(await screen.findByText('No runs yet')).toBeOnTheScreen();
  });

  it('the chart switches between loads, energy and water', async () => {
    const household = await createHousehold();
    await completeRun(household);
    await openActivity(household.owner, 'Runs');

    await pressControl('radio', 'Energy');
    expect(
      screen.getByRole('img', { name: /^January: [\d.]+ kWh$/ }),
    ).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('radio', { name: 'Water' }));
    expect(
      screen.getByRole('img', { name: 'December: 0 L' }),
    ).toBeOnTheScreen();
  });

  it('Run again starts the same course with the same options', async () => {
    const household = await createHousehold();
    await completeRun(household, { options: { rinseCount: 3 } });
    await openActivity(household.owner, 'Runs');
    await pressButton(/^Standard/);

    await pressButton('Run again');
    await pressButton('Start now');

    await waitFor(async () =>
      expect(await household.appliance.getStatus()).toMatchObject({
        state: 'running',
        courseId: 'standard',
        options: { rinseCount: 3 },
      }),
    );
  });

  it('a run of an unknown course has a generic name and no Run again', async () => {
    const { owner, appliance } = await createHousehold();
    await appliance.sendReport({
      lastRun: {
        runId: crypto.randomUUID(),
        courseId: 'steam-plus',
        endedAt: new Date().toISOString(),
        outcome: 'finished',
      },
    });
    await openActivity(owner, 'Runs');

    await pressButton(/^Other course/);

    expect(
      await screen.findByText(/doesn’t know this course/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Run again' })).toBeNull();
  });
});
