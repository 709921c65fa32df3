import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async settings({ stack, app, capture }) {
    const household = await stack.createHousehold();
    await stack.addMember(household);
    await household.appliance.startAtPanel('standard');
    await app.open({ user: household.owner });
    await app.navigate('ApplianceSettings', {
      applianceId: household.appliance.id,
    });
    await capture('owner');
    await app.press('Nickname');
    await capture('rename');
    await app.press('Close');
    await app.press('Change Wi-Fi');
    await capture('changeWifi');
    await app.press('Back');
    await app.press('Unregister washer');
  },

  async sharedUser({ stack, app, capture }) {
    const household = await stack.createHousehold({
      modelCode: 'SW-T300',
      nickname: 'Grandma’s old washer',
    });
    await app.open({ user: await stack.addMember(household) });
    await app.navigate('ApplianceSettings', {
      applianceId: household.appliance.id,
    });
    await capture('settings');
    await app.press('Shared users');
    await capture('members');
    await app.goOffline();
    await capture('offline');
    await app.press('Leave household');
  },

  async members({ stack, app, capture }) {
    const household = await stack.createHousehold();
    await app.open({ user: household.owner });
    await app.navigate('Members', { applianceId: household.appliance.id });
    await capture('alone');
    await stack.addMember(household);
    await app.press('Invite someone');
    await app.waitForText('Share invitation');
    await capture('invitation');
    await app.press('Done');
    await capture('list');
    await app.press('Remove Sam');
  },

  async closedInvitation({ stack, app, page, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    const invitee = await stack.createUser({ displayName: 'Sam' });
    const path = `/appliances/${appliance.id}/invitations`;
    await app.open({ user: owner });
    await app.navigate('Members', { applianceId: appliance.id });
    await app.press('Invite someone');
    await app.waitForText('Share invitation');
    const [{ id }] = (await owner.api.get(path)).data;
    await owner.api.delete(`${path}/${id}`);
    await app.waitForText('This code no longer works');
    await capture('revoked');
    await app.press('Done');
    await app.press('Invite someone');
    const code = await page.getByText(/^\w{4}-\w{4}$/).textContent();
    await invitee.api.post('/invitations/accept', { code });
    await app.waitForText('Sam joined');
  },

  async unreadableResponse({ stack, app, page }) {
    const { owner } = await stack.createHousehold();
    await app.open({ user: owner });
    await page.route(`${stack.apiUrl}/appliances`, async route =>
      route.fulfill({
        response: await route.fetch(),
        json: [{ id: 'incomplete' }],
      }),
    );
    await page.reload();
    await app.waitForText('Restart Spinwell');
  },

  async timeZone({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold({
      timeZone: 'Asia/Tokyo',
    });
    await app.open({ user: owner });
    await app.navigate('TimeZone', { applianceId: appliance.id });
    await capture('list');
    await app.fill('Search city or country', 'Atlantis');
  },
};
