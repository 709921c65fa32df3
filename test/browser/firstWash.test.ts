import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { BrowserSession } from '../support/browser/browserSession';
import { startSessionPool } from '../support/browser/sessionPool';

async function createAccount({ app }: BrowserSession) {
  await app.press('Skip');
  await app.press('Create an account');
  await app.fill('Name', 'Alex');
  await app.fill('Email', 'alex@example.com');
  await app.fill('Password', 'correct horse battery');
  await app.press('Create account');
  await app.press('Yes, create account');
}

async function registerAppliance({ app, stack }: BrowserSession) {
  const appliance = await stack.createAppliance({ modelCode: 'SW-DD900' });
  await app.press(/SW-DD900/);
  await appliance.pressButton('network');
  await app.fill('Wi-Fi name', stack.wifi.ssid);
  await app.fill('Wi-Fi password', stack.wifi.password);
  await app.press('Continue');
  await app.press('Connect washer');
  await app.fill('Nickname', 'Basement');
  await app.press('Finish');
  return appliance;
}

test('a new user signs up, registers an appliance and starts a run', async context => {
  const pool = await startSessionPool();
  context.after(pool.close);

  await pool.withSession(async session => {
    const { app, pageErrors } = session;
    await app.open({ isFirstLaunch: true });
    await createAccount(session);
    const appliance = await registerAppliance(session);

    await app.press('Start');
    await app.press(/^Standard,/);
    await app.press('Start now');

    await app.waitForText('Running · Standard');
    const { status } = await appliance.getView();
    assert.deepEqual([status.state, status.courseId], ['running', 'standard']);
    assert.deepEqual(pageErrors, []);
  });
});
