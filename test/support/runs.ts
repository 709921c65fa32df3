import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_TIME_PICKER_LABEL } from '../fakes/timePicker';
import { pressButton } from './interactions';
import { renderApp, type TestApp } from './renderApp';
import { getStack } from './stack/getStack';
import type { Stack } from './stack/stackClient';
import { setTime } from './time';

export const DOOR_MESSAGE =
  'Close the door and enable remote operation on the machine';

type HouseholdOptions = Parameters<Stack['createHousehold']>[0] & {
  time?: string;
};

/** An idle appliance, by default at 10:00 in London. */
export async function createReadyHousehold({
  time = '2027-01-12T10:00:00Z',
  ...overrides
}: HouseholdOptions = {}) {
  const stack = await getStack();
  await setTime(time);
  return { stack, ...(await stack.createHousehold(overrides)) };
}

/** The owner has reserved Towels, which takes 60 minutes, for 18:00. */
export async function createReservedHousehold() {
  const household = await createReadyHousehold();
  const { stack, owner, appliance } = household;
  await stack.sendCommand(owner, appliance, 'reserve', {
    courseId: 'towels',
    finishAt: '2027-01-12T18:00:00Z',
  });
  return household;
}

/** Launches the app and goes from Home to the Run Settings of a course on the Machine tab. */
export async function openRunSettings(
  user: { id: string; token: string },
  courseName: string,
): Promise<TestApp> {
  const app = await renderApp({ user });
  await screen.findByText('Start Remotely');
  await pressButton('Choose course');
  await pressButton(new RegExp(`^${courseName},`));
  return app;
}

export async function pickFinishTime(timeOfDay: string): Promise<void> {
  await pressButton(/^Finish time,/);
  fireEvent.changeText(
    await screen.findByLabelText(FAKE_TIME_PICKER_LABEL),
    timeOfDay,
  );
}

/** Finds Home's status dial by the text that a screen reader speaks. */
export function findDial(name: string | RegExp) {
  return screen.findByRole('img', { name });
}

export function countCommandRequests({ requests }: TestApp): number {
  return requests.filter(
    ({ method, path }) => method === 'POST' && path.endsWith('/commands'),
  ).length;
}
