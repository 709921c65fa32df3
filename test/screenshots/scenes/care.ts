import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async careDue({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    await stack.advanceTime({ days: 9 });
    await appliance.setStatus({ tankLevels: { detergent: 'low' } });
    await app.open({ user: owner });
    await app.waitForText('Time to clean');
    await app.scrollToEnd();
    await capture('homeTiles');
    await app.navigate('CareReminders', { applianceId: appliance.id });
    await app.waitForText('2 days overdue');
    await capture('overdue');
    await app.press('How to clean it');
    await capture('steps');
    await app.press('Got it');
    await app.press('Remind every');
    await capture('interval');
    await app.fill('Days between cleanings', '120');
    await app.press('Save');
    await capture('intervalError');
    await app.press('Close');
    await app.goOffline();
    await app.press('Mark cleaned');
    await app.waitForText('Undo');
  },

  async careUnavailable({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    await app.holdRequests('GET /appliances/*/care-reminders');
    await app.open({ user: owner });
    await app.navigate('CareReminders', { applianceId: appliance.id });
    await capture('loading');
    await app.restoreRequests();
    await app.failRequests('PUT /appliances/*/care-reminders/*', {
      status: 422,
      code: 'invalidCareDate',
    });
    await app.press('Mark cleaned');
    await app.waitForText('Your last change wasn’t saved');
  },
};
