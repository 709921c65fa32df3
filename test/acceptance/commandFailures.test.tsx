import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { pressButton } from '../support/interactions';
import {
  countCommandRequests,
  createReadyHousehold,
  openRunSettings,
} from '../support/runs';
import { advanceTime } from '../support/time';
import { waitUntil } from '../support/waitUntil';

async function openStandard() {
  const household = await createReadyHousehold();
  const app = await openRunSettings(household.owner, 'Standard');
  await screen.findByText('About 45 min');
  return { ...household, app };
}

it('shows progress and blocks another tap while the command is pending', async () => {
  const { appliance } = await openStandard();
  await appliance.setBehavior({ commandMode: 'ignore' });

  await pressButton('Start now');

  expect(await screen.findByText('Waiting for your washer')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start now' })).toBeDisabled();
});

it('gives the reason when the appliance rejects the command', async () => {
  const { appliance } = await openStandard();
  await appliance.setBehavior({
    commandMode: 'reject',
    rejectReason: 'invalidPayload',
  });

  await pressButton('Start now');

  expect(
    await screen.findByText(/didn’t accept these settings/),
  ).toBeOnTheScreen();
});

it('says that the appliance was busy on a 409', async () => {
  const { owner, appliance } = await openStandard();
  await appliance.setBehavior({ commandMode: 'ignore' });
  await owner.api.post(
    `/appliances/${appliance.id}/commands`,
    { type: 'start', payload: { courseId: 'quick' } },
    { headers: { 'Idempotency-Key': randomUUID() } },
  );

  await pressButton('Start now');

  expect(
    await screen.findByText(/was busy with another request/),
  ).toBeOnTheScreen();
});

it('times out after 30 s, and an appliance that reads the command at 45 s does not start', async () => {
  const { appliance, app } = await openStandard();
  await appliance.setBehavior({ commandMode: 'delay', delayMs: 45_000 });
  await pressButton('Start now');
  await waitUntil(async () => (await appliance.listCommands()).length === 1);

  await advanceTime({ seconds: 31 });
  expect(
    await screen.findByText(/^Your washer didn’t answer in time/),
  ).toBeOnTheScreen();

  await advanceTime({ seconds: 20 });
  expect((await appliance.getStatus()).state).toBe('idle');
  expect(countCommandRequests(app)).toBe(1);
});

it('says that the appliance may have received the command when the response is lost', async () => {
  const { app } = await openStandard();
  app.setServerMode('dropPostResponses');

  await pressButton('Start now');

  expect(
    await screen.findByText(/it may have received the request/),
  ).toBeOnTheScreen();
  expect(countCommandRequests(app)).toBe(1);
});

it('follows the same command when the user repeats a request whose response was lost', async () => {
  const { appliance, app } = await openStandard();
  await appliance.setBehavior({ commandMode: 'delay', delayMs: 20_000 });
  app.setServerMode('dropPostResponses');
  await pressButton('Start now');
  await screen.findByText(/it may have received the request/);
  app.setServerMode('forward');

  await pressButton('Start now');
  await waitUntil(async () => countCommandRequests(app) === 2);
  await advanceTime({ seconds: 20 });

  expect(await screen.findByText('Standard started')).toBeOnTheScreen();
  expect(await appliance.listCommands()).toHaveLength(1);
});

it('sends nothing after a reconnect when a start failed for lack of a connection', async () => {
  const { appliance, app } = await openStandard();
  app.setServerMode('refuse');
  fireEvent.press(screen.getByRole('button', { name: 'Start now' }));
  await screen.findByText('You can start this course when you’re back online.');

  app.setServerMode('forward');

  await screen.findByText('Door closed, remote operation on');
  expect(countCommandRequests(app)).toBe(0);
  expect(await appliance.listCommands()).toEqual([]);
});

it('stops waiting on Home when a start is accepted after the user left its screen', async () => {
  const { appliance } = await openStandard();
  await appliance.setBehavior({ commandMode: 'delay', delayMs: 20_000 });
  await pressButton('Start now');
  await waitUntil(async () => (await appliance.listCommands()).length === 1);
  await pressButton('Back');
  await pressButton('Back');
  await screen.findByText(/^Still waiting/);

  await advanceTime({ seconds: 20 });

  await screen.findByText('Running · Standard');
  await waitFor(() =>
    expect(screen.queryByText(/^Still waiting/)).not.toBeOnTheScreen(),
  );
});

it('sends no second command while one whose screen the user left is pending', async () => {
  const { appliance, app } = await openStandard();
  await appliance.setBehavior({ commandMode: 'ignore' });
  await pressButton('Start now');
  await waitUntil(async () => (await appliance.listCommands()).length === 1);
  await pressButton('Back');
  await pressButton(/^Quick,/);

  await pressButton('Start now');

  await screen.findByText(/was busy with another request/);
  expect(countCommandRequests(app)).toBe(1);
});

it('removes a refusal for the wrong state once the appliance can start again', async () => {
  const { appliance } = await openStandard();
  await appliance.setBehavior({
    commandMode: 'reject',
    rejectReason: 'invalidState',
  });
  await pressButton('Start now');
  await screen.findByText(/isn’t ready for a new wash/);
  await appliance.startAtPanel('quick');
  await screen.findByText('A wash is in progress');

  await appliance.setStatus({ state: 'idle', remoteEnabled: true });

  await screen.findByText('Door closed, remote operation on');
  await waitFor(() =>
    expect(
      screen.queryByText(/isn’t ready for a new wash/),
    ).not.toBeOnTheScreen(),
  );
});
