import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { darkColors } from '../../src/theme';
import { getSignInStatus, submitForm } from '../support/accountForms';
import { fillField, pressButton, pressTab } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getStack } from '../support/stack/getStack';

const NEW_PASSWORD = 'a new password';

async function openAccountTab() {
  const stack = await getStack();
  const household = await stack.createHousehold();
  const app = await renderApp({ user: household.owner });
  await pressTab('Account');
  await screen.findByText(household.owner.email);
  return { stack, app, household, owner: household.owner };
}

async function confirmSignOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  await screen.findByRole('button', { name: 'Sign in' });
}

describe('display name', () => {
  it('appears on the Account tab after a save', async () => {
    await openAccountTab();
    await pressButton(/Edit name/);

    await submitForm('Save', { Name: ' Zoë ' });

    expect(
      await screen.findByRole('button', { name: /^Zoë, .*Edit name/ }),
    ).toBeOnTheScreen();
  });

  it('stays in the field after a failed save', async () => {
    const { app } = await openAccountTab();
    await pressButton(/Edit name/);
    app.setNetworkConnected(false);

    await submitForm('Save', { Name: 'Zoë' });

    expect(await screen.findByText(/Check your internet/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zoë');
  });

  it('is discarded only after a confirmation', async () => {
    const { app, owner } = await openAccountTab();
    await pressButton(/Edit name/);
    await fillField('Name', 'Zoë');
    await screen.findByDisplayValue('Zoë');

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(app.getRouteName()).toBe('Account'));
    expect(await screen.findByText(owner.displayName)).toBeOnTheScreen();
  });
});

describe('email change', () => {
  async function submitEmailChange(email: string, password: string) {
    await pressButton('Change email');
    await submitForm('Save new email', {
      'New email': email,
      Password: password,
    });
  }

  it('shows the new address on the Account tab', async () => {
    const { owner } = await openAccountTab();

    await submitEmailChange(' New@Example.com ', owner.password);

    expect(
      await screen.findByRole('button', { name: /new@example.com. Edit name/ }),
    ).toBeOnTheScreen();
  });

  it('reports an address that another account has', async () => {
    const { stack, owner } = await openAccountTab();
    const otherUser = await stack.createUser();

    await submitEmailChange(otherUser.email, owner.password);

    expect(
      await screen.findByText('Another account uses this email.'),
    ).toBeOnTheScreen();
  });

  it('keeps the new address after an incorrect password', async () => {
    await openAccountTab();

    await submitEmailChange('new@example.com', 'incorrect password');

    await screen.findByText('That password isn’t right.');
    expect(screen.getByLabelText('New email')).toHaveDisplayValue(
      'new@example.com',
    );
  });
});

describe('password change', () => {
  it('replaces the password and keeps this phone signed in', async () => {
    const { app, owner } = await openAccountTab();
    await pressButton('Change password');

    await submitForm('Save new password', {
      'Current password': owner.password,
      'New password': NEW_PASSWORD,
    });

    await screen.findByText('Password changed');
    expect(await getSignInStatus(owner.email, NEW_PASSWORD)).toBe(200);
    expect(app.getRouteName()).toBe('Account');
  });

  it('ignores the return key while a request is pending', async () => {
    const { app, owner } = await openAccountTab();
    await pressButton('Change password');
    const releaseResponses = app.holdResponses();
    await submitForm('Save new password', {
      'Current password': owner.password,
      'New password': NEW_PASSWORD,
    });
    await screen.findByRole('button', {
      name: 'Save new password',
      busy: true,
    });

    fireEvent(screen.getByLabelText('New password'), 'submitEditing');
    releaseResponses();

    await screen.findByText('Password changed');
    expect(
      app.requests.filter(({ path }) => path === '/account/password'),
    ).toHaveLength(1);
  });

  it('reports an incorrect current password', async () => {
    await openAccountTab();
    await pressButton('Change password');

    await submitForm('Save new password', {
      'Current password': 'incorrect password',
      'New password': NEW_PASSWORD,
    });

    expect(
      await screen.findByText('That password isn’t right.'),
    ).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  it('stays dark after a restart', async () => {
    const { app } = await openAccountTab();
    fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
    await screen.findByRole('radio', { name: 'Dark', checked: true });

    await app.restart();
    await pressTab('Account');

    expect(await screen.findByText('Your washers')).toHaveStyle({
      color: darkColors.text,
    });
  });
});

describe('appliance rows', () => {
  it.each([
    ['Laundry room settings', 'ApplianceSettings'],
    ['Notifications for Laundry room', 'NotificationSettings'],
    ['Add a washer', 'RegisterAppliance'],
    ['Join a household', 'JoinHousehold'],
  ])('"%s" opens %s', async (buttonName, expectedRoute) => {
    const { app } = await openAccountTab();

    await pressButton(buttonName);

    await waitFor(() => expect(app.getRouteName()).toBe(expectedRoute));
  });
});

describe('sign-out', () => {
  it('revokes the token on the server', async () => {
    const { owner } = await openAccountTab();

    await confirmSignOut();

    const response = await owner.api.get('/account', { validateStatus: null });
    expect(response.status).toBe(401);
  });

  it('clears the local session without a connection', async () => {
    const { app } = await openAccountTab();
    app.setNetworkConnected(false);

    await confirmSignOut();

    expect(await app.services.tokenStore.load()).toBeNull();
  });

  it('clears the local session when the server does not reply', async () => {
    const { app } = await openAccountTab();
    app.setServerMode('hang');

    await confirmSignOut();

    expect(await app.services.tokenStore.load()).toBeNull();
  });

  it('unregisters the push token again on reconnect after a failure', async () => {
    const { app } = await openAccountTab();
    const unregisterToken = jest
      .spyOn(app.services.pushGateway, 'unregisterToken')
      .mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    app.setNetworkConnected(false);
    await confirmSignOut();
    expect(unregisterToken).toHaveBeenCalledTimes(1);

    app.setNetworkConnected(true);

    await waitFor(() => expect(unregisterToken).toHaveBeenCalledTimes(2));
  });
});

describe('account deletion', () => {
  async function openConfirmation(password: string) {
    await pressButton('Delete account');
    await submitForm('Delete my account', { Password: password });
    await screen.findByText('Delete your account for good?');
  }

  it('names the shared users on the screen and in the confirmation', async () => {
    const { stack, household, owner } = await openAccountTab();
    await stack.addMember(household, { displayName: 'Alex' });

    await openConfirmation(owner.password);

    expect(screen.getAllByText('Alex will lose access')).toHaveLength(2);
  });

  it('deletes the account and returns to Sign-in', async () => {
    const { owner } = await openAccountTab();
    await openConfirmation(owner.password);

    await pressButton('Delete for good');

    expect(
      await screen.findByRole('button', { name: 'Sign in' }),
    ).toBeOnTheScreen();
    expect(await getSignInStatus(owner.email, owner.password)).toBe(401);
  });

  it('keeps the account after an incorrect password', async () => {
    const { owner } = await openAccountTab();
    await openConfirmation('incorrect password');

    await pressButton('Delete for good');

    expect(
      await screen.findByText('That password isn’t right.'),
    ).toBeOnTheScreen();
    expect(await getSignInStatus(owner.email, owner.password)).toBe(200);
  });
});
