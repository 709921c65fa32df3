import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  createReadyHousehold,
  createReservedHousehold,
  findDial,
  pickFinishTime,
} from '../support/runs';
import { advanceTime, setTime } from '../support/time';
import { waitUntil } from '../support/waitUntil';

async function openReservation() {
  const household = await createReservedHousehold();
  const app = await renderApp({ user: household.owner });
  await pressButton('Change');
  return { ...household, app };
}

async function leaveUnansweredCancellation() {
  const { appliance } = await openReservation();
  await appliance.setBehavior({ commandMode: 'ignore' });
  await pressButton('Cancel reservation');
  await pressButton('Yes, cancel it');
  await waitUntil(async () => (await appliance.listCommands()).length === 2);
  await pressButton('Close');
  await pressButton('Back');
  await screen.findByText('Still waiting for your washer to answer');
  return appliance;
}

it('shows 19:00 on Home after a change, and idle after a cancellation', async () => {
  await openReservation();

  await pressButton('Change time');
  await pickFinishTime('19:00');
  await pressButton('Change to 19:00');
  await screen.findByText('Changed to today at 19:00');
  await pressButton('Back');
  expect(await findDial('Reserved for 19:00, Starts 18:00')).toBeOnTheScreen();

  await pressButton('Change');
  await pressButton('Cancel reservation');
  await pressButton('Yes, cancel it');
  expect(await findDial('Washer is Ready')).toBeOnTheScreen();
});

it('follows a change from another phone in a sheet that the user has not edited', async () => {
  const { stack, owner, appliance } = await openReservation();
  await pressButton('Change time');
  await screen.findByText('Change to 18:00');

  await stack.sendCommand(owner, appliance, 'changeReserve', {
    finishAt: '2027-01-12T19:00:00Z',
  });

  expect(
    await screen.findByRole('button', { name: 'Change to 19:00' }),
  ).toBeDisabled();
});

it('removes the connection failure from the cancellation sheet after a reconnect', async () => {
  const { app } = await openReservation();
  await pressButton('Cancel reservation');
  app.setNetworkConnected(false);
  await pressButton('Yes, cancel it');
  await screen.findByText(/^No connection\. Check/);

  app.setNetworkConnected(true);

  await waitFor(() =>
    expect(screen.queryByText(/^No connection\. Check/)).not.toBeOnTheScreen(),
  );
});

it('tells the user that they reserved', async () => {
  await openReservation();

  expect(await screen.findByText('Reserved by you')).toBeOnTheScreen();
});

it('tells another member who reserved', async () => {
  const household = await createReservedHousehold();
  await renderApp({ user: await household.stack.addMember(household) });

  await pressButton('Change');

  expect(
    await screen.findByText(`Reserved by ${household.owner.displayName}`),
  ).toBeOnTheScreen();
});

it('says that the wash will still start when a cancellation is rejected', async () => {
  const { appliance } = await openReservation();
  await appliance.setBehavior({
    commandMode: 'reject',
    rejectReason: 'unknown',
  });

  await pressButton('Cancel reservation');
  await pressButton('Yes, cancel it');

  expect(
    await screen.findByText(/The wash will still start as reserved\.$/),
  ).toBeOnTheScreen();
});

it('explains that the run has started when it starts during a cancellation', async () => {
  await openReservation();
  await pressButton('Cancel reservation');

  await setTime('2027-01-12T17:00:05Z');

  expect(await screen.findByText('Your wash has started')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Yes, cancel it' }),
  ).not.toBeOnTheScreen();
});

it('disables both actions while the appliance is offline', async () => {
  const { appliance } = await openReservation();

  await appliance.setOnline(false);

  await screen.findByText(/To cancel it now, open the washer’s door/);
  expect(screen.getByRole('button', { name: 'Change time' })).toBeDisabled();
  expect(
    screen.getByRole('button', { name: 'Cancel reservation' }),
  ).toBeDisabled();
});

it('stamps the reservation while there is no connection', async () => {
  const { app } = await openReservation();

  app.setNetworkConnected(false);

  expect(await screen.findByText(/^Reserved as of 10:00\./)).toBeOnTheScreen();
});

it('reports on Home a cancellation that times out after the user left its screen', async () => {
  await leaveUnansweredCancellation();

  await advanceTime({ seconds: 31 });

  expect(
    await screen.findByText(/The wash may still start\.$/),
  ).toBeOnTheScreen();
  // The banner's title and the toast, which also shows on other screens.
  expect(screen.getAllByText('Cancellation not confirmed')).toHaveLength(2);
});

it('removes the failure from Home when a second cancellation succeeds', async () => {
  const appliance = await leaveUnansweredCancellation();
  await advanceTime({ seconds: 31 });
  await screen.findByRole('button', { name: 'Dismiss' });
  await appliance.setBehavior({ commandMode: 'accept' });

  await pressButton('Change');
  await pressButton('Cancel reservation');
  await pressButton('Yes, cancel it');

  await findDial('Washer is Ready');
  expect(
    screen.queryByRole('button', { name: 'Dismiss' }),
  ).not.toBeOnTheScreen();
});

it('leads from the settings of another course to the reservation that blocks it', async () => {
  const { owner } = await createReservedHousehold();
  await renderApp({ user: owner });
  await pressButton('Choose course');
  await pressButton(/^Quick,/);

  await pressButton('View reservation');

  expect(await screen.findByText('Reserved by you')).toBeOnTheScreen();
});

describe('at midnight', () => {
  async function renderHomeBeforeMidnight() {
    const { stack, owner, appliance } = await createReadyHousehold({
      time: '2027-01-12T23:50:00Z',
      timeZone: 'Asia/Tokyo',
    });
    await stack.sendCommand(owner, appliance, 'reserve', {
      courseId: 'towels',
      finishAt: '2027-01-13T07:00:00Z',
    });
    const app = await renderApp({ user: owner });
    await findDial('Tomorrow at 07:00, Starts 06:00');
    return app;
  }

  it('turns tomorrow into today on Home, in the zone of the phone', async () => {
    await renderHomeBeforeMidnight();

    await setTime('2027-01-13T00:01:00Z');

    expect(
      await findDial('Reserved for 07:00, Starts 06:00'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Starts today at 06:00')).toBeOnTheScreen();
  });

  it('moves the finish and the timestamp by a day on the open reservation without a connection', async () => {
    const app = await renderHomeBeforeMidnight();
    await pressButton('Change');
    app.setNetworkConnected(false);
    await screen.findByText(/^Reserved as of 23:5\d/);

    await setTime('2027-01-13T00:01:00Z');

    expect(
      await screen.findByLabelText('Finishes today at 07:00'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/^Reserved as of yesterday at 23:5\d/),
    ).toBeOnTheScreen();
  });
});
