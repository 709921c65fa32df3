import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async dosingBrand({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    await appliance.setStatus({ tankLevels: { detergent: 'low' } });
    await app.open({ user: owner });
    await app.navigate('AutoDosing', { applianceId: appliance.id });
    await app.waitForText('Save to washer');
    await capture('initial');
    await app.press('Brand');
    await capture('picker');
    await app.fill('Search brands', 'zzz');
    await capture('noResults');
    await app.fill('Search brands', 'clear');
    await app.press('Clearbrook Unscented');
    await capture('unsaved');
    await app.press('Save to washer');
    await app.waitForText('Saved to your washer');
  },

  async dosingOther({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    await appliance.setBehavior({
      commandMode: 'reject',
      rejectReason: 'invalidState',
    });
    await app.open({ user: owner });
    await app.navigate('AutoDosing', { applianceId: appliance.id });
    await app.press('Brand');
    await app.press(/Enter the dose from the bottle/);
    await app.fill('Dose from the bottle (ml)', '1.5 fl oz');
    await app.press('Save to washer');
    await capture('invalid');
    await app.fill('Dose from the bottle (ml)', '44');
    await app.press('Save to washer');
    await app.waitForText(/can’t do that right now/);
    await capture('rejected');
    await appliance.setBehavior({ commandMode: 'ignore' });
    await app.press('Save to washer');
    await app.waitForText('Waiting for your washer');
  },

  async dosingUnavailable({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    await appliance.startAtPanel('standard');
    await app.open({ user: owner });
    await app.failRequests('GET /brands');
    await app.navigate('AutoDosing', { applianceId: appliance.id });
    await app.waitForText('Retry');
    await capture('error');
    await app.restoreRequests();
    await app.press('Retry');
    await app.waitForText('Doses can’t be changed right now');
  },
};
