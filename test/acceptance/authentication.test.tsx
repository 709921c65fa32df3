import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { getSignInStatus, submitForm } from '../support/accountForms';
import { renderApp } from '../support/renderApp';
import { getStack } from '../support/stack/getStack';
import { waitUntil } from '../support/waitUntil';

const NEW_PASSWORD = 'a new password';

describe('sign-in', () => {
  it('accepts an email with different case and surrounding spaces', async () => {
    const { owner } = await (await getStack()).createHousehold();
    const app = await renderApp();

    await submitForm('Sign in', {
      Email: ` ${owner.email.toUpperCase()} `,
      Password: owner.password,
    });

    await waitFor(() => expect(app.getRouteName()).toBe('Home'));
  });

  it('shows field errors without sending a request', async () => {
    const app = await renderApp();

    await submitForm('Sign in', { Email: 'sam@example' });

    expect(
      await screen.findByText('Enter an email address like you@example.com.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(app.requests).toEqual([]);
  });

  it('keeps the input after rejected credentials', async () => {
    const user = await (await getStack()).createUser();
    await renderApp();

    await submitForm('Sign in', {
      Email: user.email,
      Password: 'incorrect password',
    });

    expect(
      await screen.findByText('That email and password don’t match.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.email);
  });

  it('names a missing connection as the cause', async () => {
    const app = await renderApp();
    app.setNetworkConnected(false);

    await submitForm('Sign in', {
      Email: 'sam@example.com',
      Password: NEW_PASSWORD,
    });

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });

  it('explains the return to Sign-in after a 401', async () => {
    const { owner } = await (await getStack()).createHousehold();

    await renderApp({ user: { id: owner.id, token: 'revoked' } });

    expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
  });

  it('reveals the password on request', async () => {
    await renderApp();
    expect(await screen.findByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      true,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    await waitFor(() =>
      expect(screen.getByLabelText('Password')).toHaveProp(
        'secureTextEntry',
        false,
      ),
    );
  });
});

describe('sign-up', () => {
  async function submitSignUp(email: string) {
    const app = await renderApp();
    await pressButton('Create an account');
    await submitForm('Create account', {
      Name: 'Sam',
      Email: email,
      Password: NEW_PASSWORD,
    });
    return app;
  }

  it('creates the account and opens appliance registration', async () => {
    const app = await submitSignUp('sam@example.com');

    await pressButton('Yes, create account');

    await waitFor(() => expect(app.getRouteName()).toBe('RegisterAppliance'));
    expect(await getSignInStatus('sam@example.com', NEW_PASSWORD)).toBe(200);
  });

  it('starts with the email that was typed on Sign-in', async () => {
    await renderApp();

    await submitForm('Create an account', { Email: 'sam@example.com' });

    await screen.findByText('Create your account');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'sam@example.com',
    );
  });

  it('shows the address for correction before it sends a request', async () => {
    const app = await submitSignUp(' Sam@Exmaple.com');
    await screen.findByText('sam@exmaple.com');

    await pressButton('Edit email');

    expect(screen.getByLabelText('Password')).toHaveDisplayValue(NEW_PASSWORD);
    expect(app.requests).toEqual([]);
  });

  it('offers a password reset for an email that already has an account', async () => {
    const stack = await getStack();
    const user = await stack.createUser();
    await submitSignUp(user.email);
    await pressButton('Yes, create account');
    await screen.findByText(/already exists/);

    await pressButton('Reset its password');
    await pressButton('Send code');

    await waitFor(async () =>
      expect(await stack.listMail()).toMatchObject([{ to: user.email }]),
    );
  });
});

describe('password reset', () => {
  async function requestResetCode() {
    const stack = await getStack();
    const { owner } = await stack.createHousehold();
    const app = await renderApp();
    await submitForm('Forgot password?', { Email: owner.email });
    await submitForm('Send code', {});
    await waitUntil(async () => (await stack.listMail()).length > 0);
    const [mail] = await stack.listMail();
    const [code] = mail!.text.match(/\d{8}/)!;
    return { app, owner, code };
  }

  it('sets the password with the emailed code and signs in', async () => {
    const { app, owner, code } = await requestResetCode();

    await submitForm('Set new password', {
      Code: code,
      'New password': NEW_PASSWORD,
    });

    await waitFor(() => expect(app.getRouteName()).toBe('Home'));
    expect(await getSignInStatus(owner.email, NEW_PASSWORD)).toBe(200);
  });

  it('keeps the new password after an incorrect code', async () => {
    const { code } = await requestResetCode();
    const incorrectCode = code.replace(/^\d/, digit =>
      digit === '0' ? '1' : '0',
    );

    await submitForm('Set new password', {
      Code: incorrectCode,
      'New password': NEW_PASSWORD,
    });

    expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(
      NEW_PASSWORD,
    );
  });
});
