import { randomUUID } from 'node:crypto';

import { subDays, subMinutes } from 'date-fns';

import type { Household, Stack } from '../../support/stack/getStack';
import type { SceneContext, Scenes } from '../scene';

const PAST_RUN_DAY_OFFSETS = [
  150, 140, 128, 118, 110, 100, 96, 90, 80, 70, 62, 56, 50, 45, 35, 28, 20, 15,
  8, 3,
];
const READY_STATUS = {
  state: 'idle',
  doorClosed: true,
  remoteEnabled: true,
} as const;

async function reportPastRuns(stack: Stack, { owner, appliance }: Household) {
  const now = await stack.getTime();
  for (const dayOffset of PAST_RUN_DAY_OFFSETS) {
    const endedAt = subDays(now, dayOffset);
    await appliance.sendReport({
      lastRun: {
        runId: randomUUID(),
        courseId: 'towels',
        startedAt: subMinutes(endedAt, 60).toISOString(),
        endedAt: endedAt.toISOString(),
        outcome: 'finished',
        energyWh: 700 + dayOffset * 3,
        waterLiters: 58,
      },
    });
  }
  await owner.api.put('/notifications/read', {});
}

async function createHistory(stack: Stack) {
  const household = await stack.createHousehold();
  const { owner, appliance } = household;
  await reportPastRuns(stack, household);
  const member = await stack.addMember(household);

  await appliance.startAtPanel('delicates');
  await stack.advanceTime({ minutes: 12 });
  await appliance.setStatus({ state: 'error', errorCode: 'E03' });
  await appliance.setStatus(READY_STATUS);
  await owner.api.put('/notifications/read', {});
  await stack.advanceTime({ days: 1 });
  await stack.sendCommand(member, appliance, 'start', {
    courseId: 'standard',
    options: {},
  });
  await stack.advanceTime({ minutes: 50 });
  await appliance.setStatus({
    ...READY_STATUS,
    tankLevels: { detergent: 'low' },
  });
  return household;
}

async function openActivity(
  app: SceneContext['app'],
  user: Household['owner'],
) {
  await app.open({ user });
  await app.navigate('Tabs', { screen: 'Activity' });
}

export const scenes: Scenes = {
  async history({ stack, app, capture }) {
    await openActivity(app, (await createHistory(stack)).owner);
    await app.waitForText('Mark all read');
    await capture('notices');
    await app.press('Runs');
    await app.waitForText('This month');
    await capture('runs');
    await app.press('Energy');
    await capture('energy');
    await app.press('Delicates');
    await app.waitForText('Stopped by an error');
    await capture('failedRun');
    await app.press('Back');
    await app.press('Standard');
    await app.waitForText('Ended');
    await capture('finishedRun');
    await app.press('Back');
    await app.goOffline();
    await app.waitForText('Showing what was saved on this phone.');
  },

  async empty({ stack, app, capture }) {
    const { owner } = await stack.createHousehold();
    await stack.createHousehold({ owner, nickname: 'Grandma’s big washer' });
    await openActivity(app, owner);
    await app.waitForText('No notices yet');
    await capture('notices');
    await app.press('Runs');
    await app.waitForText('No runs yet');
  },

  async noAppliance({ stack, app }) {
    await app.open({ user: await stack.createUser() });
    await app.press('Not now');
    await app.navigate('Tabs', { screen: 'Activity' });
    await app.press('Runs');
    await app.waitForText('Add a washer');
  },

  async unavailable({ stack, app, capture }) {
    const { owner } = await stack.createHousehold();
    await app.holdRequests('GET /notifications');
    await app.failRequests('GET /appliances/*/runs');
    await openActivity(app, owner);
    await capture('loading');
    await app.press('Runs');
    await app.waitForText('Retry');
  },
};
