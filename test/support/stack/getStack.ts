import { createStackClient, type Stack } from './stackClient';
import type { StackProcess } from './spawnStack';

export type { Household, Stack, TestAppliance, TestUser } from './stackClient';

// Provided by jestEnvironment.ts.
declare const getWorkerStack: () => Promise<StackProcess>;
declare const afterEach: (hook: () => Promise<void>) => void;

let currentStack: Promise<Stack> | undefined;

afterEach(async () => {
  const stack = currentStack;
  currentStack = undefined;
  await (await stack)?.removePushListeners();
});

/** Returns the current test's stack. The first call in a test empties it. */
export function getStack(): Promise<Stack> {
  currentStack ??= getWorkerStack().then(({ controlUrl }) =>
    createStackClient(controlUrl),
  );
  return currentStack;
}
