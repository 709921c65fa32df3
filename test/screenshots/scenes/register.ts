import type { SceneContext, Scenes } from '../scene';

async function enterCredentials({ stack, app }: SceneContext, overrides = {}) {
  const { ssid, password } = { ...stack.wifi, ...overrides };
  await app.fill('Wi-Fi name', ssid);
  await app.fill('Wi-Fi password', password);
  await app.press('Continue');
  await app.waitForText('Join the washer’s Wi-Fi');
}

async function connectAppliance(context: SceneContext, overrides = {}) {
  await enterCredentials(context, overrides);
  await context.app.press('Connect washer');
}

async function openWifiStep({ stack, app }: SceneContext) {
  await app.open({ user: await stack.createUser() });
  await app.press(/SW-DD900/);
}

export const scenes: Scenes = {
  async steps(context) {
    const { stack, app, capture } = context;
    const appliance = await stack.createAppliance({ modelCode: 'SW-T300' });
    await appliance.pressButton('network');
    await appliance.setOnline(false);
    await app.open({ user: await stack.createUser() });
    await app.waitForText('Drum washer-dryers');
    await capture('model');
    await app.press(/SW-DD900/);
    await capture('wifi');
    await enterCredentials(context);
    await capture('setupNetwork');
    await app.press('Connect washer');
    await app.waitForText(/switch back/);
    await stack.advanceTime({ seconds: 30 });
    await capture('waiting');
    await app.press('Cancel');
    await capture('stopConfirmation');
    await app.press('Keep waiting');
    await appliance.setOnline(true);
    await app.press('Laundry room');
  },

  async failures(context) {
    const { stack, app, capture } = context;
    const appliance = await stack.createAppliance();
    await appliance.pressButton('network');
    await appliance.setOnline(false);
    await openWifiStep(context);
    await app.press('Continue');
    await capture('missingName');
    await app.fill('Wi-Fi name', 'Attic');
    await app.press('Back');
    await capture('discardConfirmation');
    await app.press('Keep editing');
    await connectAppliance(context, { password: 'not-the-password' });
    await app.waitForText('Wrong Wi-Fi password');
    await capture('wrongPassword');
    await app.press('Try again');
    await connectAppliance(context, { ssid: 'Home WiFi' });
    await app.waitForText('Network not found');
    await capture('networkNotFound');
    await app.press('Try again');
    await connectAppliance(context);
    await app.waitForText(/switch back/);
    await stack.advanceTime({ seconds: 121 });
    await app.waitForText('The washer didn’t connect');
    await capture('timeout');
    await app.press('Try again');
    await connectAppliance(context);
    await app.waitForText('Connecting your washer');
    await stack.advanceTime({ seconds: 30 });
    await app.waitForText('Can’t reach the washer');
  },

  async otherHousehold(context) {
    const { appliance } = await context.stack.createHousehold();
    await appliance.pressButton('network');
    await openWifiStep(context);
    await connectAppliance(context);
    await context.app.waitForText('Registered to another household');
  },

  async changeWifiAfterReset(context) {
    const { stack, app, capture } = context;
    const { owner, appliance } = await stack.createHousehold();
    await appliance.pressButton('factoryReset');
    await appliance.pressButton('network');
    await app.open({ user: owner });
    await app.press('Change Wi-Fi');
    await connectAppliance(context);
    await app.waitForText('Connected. Now register it again');
    await capture('banner');
    await app.press('Dismiss notice');
  },

  async modelsUnavailable({ stack, app }) {
    await app.failRequests('GET /models');
    await app.open({ user: await stack.createUser() });
    await app.waitForText('Retry');
  },

  async join({ stack, app, capture }) {
    await app.open({ user: await stack.createUser() });
    await app.press('I have an invitation code');
    await capture('empty');
    await app.fill('Invitation code', 'ABCD-EFGH');
    await app.press('Join');
    await app.waitForText(/wrong, used or expired/);
  },
};
