import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  countCommandRequests,
  createReadyHousehold,
  findDial,
  openRunSettings,
  pickFinishTime,
} from '../support/runs';
import { setTime } from '../support/time';

async function openReserveSheet(householdOptions = {}) {
  const household = await createReadyHousehold(householdOptions);
  const app = await openRunSettings(household.owner, 'Towels');
  await pressButton('Reserve finish');
  return { ...household, app };
}

it('shows the allowed window before the user picks a time', async () => {
  await openReserveSheet();

  expect(
    await screen.findByText(
      'Any time from today at 11:15 to tomorrow at 10:00',
    ),
  ).toBeOnTheScreen();
});

it('refuses a finish before the run can end and names the earliest one', async () => {
  const { app } = await openReserveSheet();

  await pickFinishTime('10:30');

  expect(
    await screen.findByText(
      'That’s too soon. The earliest finish is today at 11:15.',
    ),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Reserve for 10:30' }),
  ).toBeDisabled();
  expect(countCommandRequests(app)).toBe(0);
});

it('refuses a finish after maxReserveHours and names the latest one', async () => {
  await openReserveSheet({ modelCode: 'SW-T500' });

  await pickFinishTime('23:00');

  expect(
    await screen.findByText(
      'That’s too far ahead. The latest finish is today at 22:00.',
    ),
  ).toBeOnTheScreen();
});

it('reserves 18:00 after a refused time', async () => {
  const { appliance } = await openReserveSheet();
  await pickFinishTime('10:30');

  await pickFinishTime('18:00');
  await pressButton('Reserve for 18:00');

  expect(await findDial(/^Reserved for 18:00/)).toBeOnTheScreen();
  expect((await appliance.getStatus()).state).toBe('reserved');
});

it('subtracts the duration once: a 60 minute course for 18:00 runs from 17:00', async () => {
  await openReserveSheet();
  await screen.findByText('Starts today at 17:00');
  await pressButton('Reserve for 18:00');
  await findDial('Reserved for 18:00, Starts 17:00');

  await setTime('2027-01-12T17:00:05Z');

  expect(await findDial(/^Done about 18:00/)).toBeOnTheScreen();
});

it('says tomorrow, before confirming, for a time of day that has passed', async () => {
  await openReserveSheet();

  await pickFinishTime('08:07');

  expect(
    await screen.findByText('Finishes tomorrow at 08:00'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Starts tomorrow at 07:00')).toBeOnTheScreen();
});

it('reserves the local time of day over a daylight saving change', async () => {
  const { appliance } = await openReserveSheet({
    time: '2027-03-27T22:00:00Z',
  });

  await pickFinishTime('07:00');
  await pressButton('Reserve for 07:00');

  await screen.findByText('Wash reserved');
  expect((await appliance.getStatus()).reservedFinishAt).toBe(
    '2027-03-28T06:00:00.000Z',
  );
});

it('names the zone of the phone when the appliance is in another', async () => {
  await openReserveSheet({ timeZone: 'Asia/Tokyo' });

  expect(
    await screen.findByText(
      'Times are in London time. Your washer is on Tokyo time.',
    ),
  ).toBeOnTheScreen();
});

it('reserves the usual course from Home for the time last used', async () => {
  const { stack, owner, appliance } = await createReadyHousehold();
  await stack.sendCommand(owner, appliance, 'reserve', {
    courseId: 'towels',
    finishAt: '2027-01-12T20:30:00Z',
  });
  await stack.sendCommand(owner, appliance, 'cancelReserve');
  await renderApp({ user: owner });
  await screen.findByText('Your usual: Towels, 1 h');

  await pressButton('Reserve');
  await pressButton('Reserve finish');
  await pressControl('radio', 'Same as last time, 20:30');
  await pressButton('Reserve for 20:30');

  expect(await findDial('Reserved for 20:30, Starts 19:30')).toBeOnTheScreen();
});

it('takes today from the server when the clock of the phone is a day behind', async () => {
  const { stack, owner, appliance } = await createReadyHousehold();
  await stack.advanceTime({ days: 1 });
  await openRunSettings(owner, 'Towels');
  await pressButton('Reserve finish');

  await screen.findByText('Finishes today at 18:00');
  await pressButton('Reserve for 18:00');

  await screen.findByText('Wash reserved');
  expect((await appliance.getStatus()).reservedFinishAt).toBe(
    '2027-01-13T18:00:00.000Z',
  );
});
