import type { Page } from 'playwright-core';

import type { Stack } from '../../support/stack/getStack';
import type { Scenes } from '../scene';

/** Sets what the browser's PushGateway reports. Call before `app.open`. */
function setPermission(page: Page, permission: 'undetermined' | 'denied') {
  return page.addInitScript(
    value => localStorage.setItem('dev.pushPermission', value),
    permission,
  );
}

async function createReservation(stack: Stack) {
  const household = await stack.createHousehold({
    timeZone: 'America/New_York',
  });
  const { owner, appliance } = household;
  const member = await stack.addMember(household);
  await stack.sendCommand(owner, appliance, 'reserve', {
    courseId: 'standard',
    options: {},
    finishAt: '2027-01-12T18:00:00Z',
  });
  const moveFinishAsMember = () =>
    stack.sendCommand(member, appliance, 'changeReserve', {
      finishAt: '2027-01-12T19:00:00Z',
    });
  return { owner, appliance, moveFinishAsMember };
}

export const scenes: Scenes = {
  async settings({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    await app.open({ user: owner });
    await app.navigate('NotificationSettings', { applianceId: appliance.id });
    await app.press('Unload reminder');
    await capture('saved');
    await app.failRequests('PUT /appliances/*/notification-prefs');
    await app.press('Errors');
    await app.waitForText(/wasn’t saved/);
  },

  async permissionDenied({ stack, app, page, capture }) {
    const { owner, appliance } = await stack.createHousehold({
      modelCode: 'SW-T300',
    });
    await setPermission(page, 'denied');
    await app.open({ user: owner });
    await app.navigate('NotificationSettings', { applianceId: appliance.id });
    await app.waitForText('Open phone settings');
    await capture('online');
    await app.goOffline();
  },

  async permissionUndetermined({ stack, app, page }) {
    const { owner } = await stack.createHousehold();
    await setPermission(page, 'undetermined');
    await app.open({ user: owner });
    await app.navigate('Tabs', { screen: 'Activity' });
    await app.waitForText('Allow notifications');
  },

  async banner({ stack, app }) {
    const { owner, appliance } = await stack.createHousehold();
    await appliance.startAtPanel('standard');
    await app.open({ user: owner });
    await app.waitForText('Laundry room');
    await appliance.setStatus({ state: 'finished' });
    await app.waitForText('Laundry room has finished');
  },

  async secondBanner({ stack, app }) {
    const { owner, appliance, moveFinishAsMember } =
      await createReservation(stack);
    await app.open({ user: owner });
    await app.navigate('NotificationSettings', { applianceId: appliance.id });
    await app.waitForText('Run finished');
    await appliance.setStatus({ tankLevels: { detergent: 'low' } });
    await moveFinishAsMember();
    await app.waitForText('Reservation changed on Laundry room');
  },

  async accessLost({ stack, app, capture }) {
    const household = await stack.createHousehold();
    await app.open({ user: await stack.addMember(household) });
    await app.waitForText('Ready');
    await household.owner.api.delete(`/appliances/${household.appliance.id}`);
    await app.waitForText('Laundry room is no longer shared with you');
    await capture('banner');
    await app.press('Dismiss notice');
    await app.navigate('Tabs', { screen: 'Activity' });
    await app.waitForText('1 unread');
  },

  async otherTimeZone({ stack, app }) {
    const { owner, moveFinishAsMember } = await createReservation(stack);
    await moveFinishAsMember();
    await app.open({ user: owner });
    await app.navigate('Tabs', { screen: 'Activity' });
    await app.waitForText('1 unread');
  },
};
