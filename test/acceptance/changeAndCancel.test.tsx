import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  createReservedHousehold,
  findDial,
  pickFinishTime,
} from '../support/runs';
import { setTime } from '../support/time';

async function openReservation() {
  const household = await createReservedHousehold();
  await renderApp({ user: household.owner });
  await pressButton('Change');
  return household;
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
