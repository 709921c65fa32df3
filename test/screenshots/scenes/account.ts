import type { Stack } from '../../support/stack/stackClient';
import type { Scenes } from '../scene';

async function createSharedHousehold(stack: Stack) {
  const owner = await stack.createUser({
    displayName: 'Sam Rivera',
    email: 'sam@example.com',
  });
  const household = await stack.createHousehold({ owner });
  await stack.addMember(household, { displayName: 'Alex' });
  return household;
}

export const scenes: Scenes = {
  async overview({ stack, app, page, capture }) {
    const { owner } = await createSharedHousehold(stack);
    await app.open({ user: owner });
    await app.navigate('Tabs', { screen: 'Account' });
    await capture('top');
    await app.scrollToEnd();
    await capture('bottom');
    await app.press('Sign out');
    await capture('signOut');
    await app.goOffline();
    await capture('signOutOffline');
    await app.press('Stay signed in');
    await page.getByText('sam@example.com').scrollIntoViewIfNeeded();
  },

  async unavailableProfile({ stack, app, capture }) {
    const { owner } = await stack.createHousehold({
      modelCode: 'SW-T300',
      nickname: 'Basement by the door',
    });
    await app.failRequests('GET /account');
    await app.open({ user: owner });
    await app.navigate('Tabs', { screen: 'Account' });
    await capture('error');
    await app.restoreRequests();
    await app.holdRequests('GET /account');
    await app.press('Retry');
  },

  async editName({ stack, app, capture }) {
    const { owner } = await createSharedHousehold(stack);
    await app.open({ user: owner });
    await app.navigate('Tabs', { screen: 'Account' });
    await app.press(/Edit name/);
    await capture('form');
    await app.fill('Name', 'Samantha Rivera');
    await app.failRequests('PATCH /account');
    await app.press('Save');
    await capture('error');
    await app.restoreRequests();
    await app.press('Save');
    await app.waitForText('Name saved');
  },

  async changeEmail({ stack, app, capture }) {
    const { owner } = await createSharedHousehold(stack);
    await stack.createUser({ email: 'taken@example.com' });
    await app.open({ user: owner });
    await app.navigate('ChangeEmail');
    await capture('empty');
    await app.fill('New email', 'taken@example.com');
    await app.fill('Password', owner.password);
    await app.press('Save new email');
    await app.waitForText('Another account uses this email.');
  },

  async changePassword({ stack, app, capture }) {
    const { owner } = await stack.createHousehold();
    await app.open({ user: owner });
    await app.navigate('ChangePassword');
    await capture('empty');
    await app.fill('Current password', 'incorrect password');
    await app.fill('New password', 'a new password');
    await app.press('Save new password');
    await app.waitForText(/isn’t right/);
  },

  async support({ stack, app, capture }) {
    const { owner } = await stack.createHousehold();
    await app.open({ user: owner });
    await app.navigate('Help');
    await app.press('Why can’t I start a wash?');
    await capture('help');
    await app.navigate('About');
  },

  async deleteAccount({ stack, app, capture }) {
    const { owner } = await createSharedHousehold(stack);
    await app.open({ user: owner });
    await app.failRequests('GET /appliances/*/members');
    await app.navigate('DeleteAccount');
    await capture('error');
    await app.restoreRequests();
    await app.press('Retry');
    await app.fill('Password', owner.password);
    await capture('form');
    await app.press('Delete my account');
    await app.waitForText('Delete for good');
  },
};
