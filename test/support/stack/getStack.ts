import { createStackClient, type Stack } from './stackClient';

export type { Household, Stack, TestAppliance, TestUser } from './stackClient';

// Provided by jestEnvironment.ts.
declare const stackControlUrl: string;
declare const afterEach: (hook: () => Promise<void>) => void;

let currentStack: Promise<Stack> | undefined;

afterEach(async () => {
  const stack = currentStack;
  currentStack = undefined;
  await (await stack)?.removePushListeners();
});

/** Returns the current test's stack. The first call in a test empties it. */
export function getStack(): Promise<Stack> {
  currentStack ??= createStackClient(stackControlUrl);
  return currentStack;
}
