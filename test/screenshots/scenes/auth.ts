import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async onboarding({ app, capture }) {
    await app.open({ isFirstLaunch: true });
    await capture('remoteStart');
    await app.press('Next');
    await app.waitForText('Done right when you get home');
    await capture('reserveFinish');
    await app.press('Next');
    await app.waitForText('Get started');
  },

  async signIn({ app, capture }) {
    await app.open();
    await capture('empty');
    await app.press('Sign in');
    await app.waitForText('Enter your password.');
    await capture('invalid');
    await app.fill('Email', 'sam@example.com');
    await app.fill('Password', 'incorrect password');
    await app.press('Sign in');
    await app.waitForText(/don’t match/);
    await capture('rejected');
    await app.holdRequests('POST /auth/sign-in');
    await app.press('Sign in');
  },

  async signUp({ stack, app, capture }) {
    await stack.createUser({ email: 'sam@example.com' });
    await app.open();
    await app.press('Create an account');
    await capture('empty');
    await app.fill('Name', 'Sam');
    await app.press('Create account');
    await capture('invalid');
    await app.fill('Email', 'sam@example.com');
    await app.fill('Password', 'a new password');
    await app.press('Create account');
    await app.waitForText('Is this your email?');
    await capture('confirmation');
    await app.press('Yes, create account');
    await app.waitForText(/already exists/);
    await capture('emailTaken');
    await app.press('Back');
    await app.waitForText('Discard your changes?');
  },

  async passwordReset({ app, capture }) {
    await app.open();
    await app.fill('Email', 'sam@example.com');
    await app.press('Forgot password?');
    await capture('request');
    await app.press('Send code');
    await app.waitForText('Check your email');
    await capture('code');
    await app.fill('Code', '1234 5678');
    await app.fill('New password', 'a new password');
    await app.press('Set new password');
    await app.waitForText(/wrong or has expired/);
  },
};
