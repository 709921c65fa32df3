import type { Scenes } from '../scene';

const STATUS_REQUEST = 'GET /appliances/*/status';

export const scenes: Scenes = {
  async emptyAccount({ stack, app }) {
    await app.open({ user: await stack.createUser() });
    await app.press('Not now');
    await app.waitForText('No washer yet');
  },

  async idle({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    await stack.sendCommand(owner, appliance, 'start', {
      courseId: 'standard',
    });
    await stack.advanceTime({ days: 1 });
    await appliance.setStatus({
      state: 'idle',
      remoteEnabled: true,
      downloadedCourseId: 'silk',
      tankLevels: { detergent: 'low' },
    });
    await app.open({ user: owner });
    await app.waitForText('Your usual');
    await capture('ready');

    await appliance.setStatus({ doorClosed: false });
    await app.waitForText('First close the door');
    await capture('doorOpen');

    await app.scrollToEnd();
  },

  async run({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    await stack.sendCommand(owner, appliance, 'start', {
      courseId: 'auto-wash-dry',
    });
    await stack.advanceTime({ minutes: 30 });
    await app.open({ user: owner });
    await app.waitForText('Rinsing');
    await capture('rinsing');

    await stack.advanceTime({ minutes: 60 });
    await app.open({ user: owner });
    await app.waitForText('1 h 15 min left');
    await capture('drying');

    await app.press('Pause');
    await app.waitForText('Resume');
    await capture('paused');

    await app.press('Stop');
    await capture('confirmStop');

    await appliance.setStatus({ state: 'finished' });
    await app.open({ user: owner });
    await app.waitForText('Time to unload');
  },

  async predictedTwelveHour({ stack, app, page }) {
    const { owner, appliance } = await stack.createHousehold();
    // Three runs that take 20 minutes longer than the appliance's first estimate.
    for (let runCount = 0; runCount < 3; runCount += 1) {
      await appliance.startAtPanel('auto-wash-dry');
      await stack.advanceTime({ minutes: 160 });
      await appliance.setStatus({ remainingMin: 25 });
      await stack.advanceTime({ minutes: 26 });
      await appliance.setStatus({ state: 'idle' });
    }
    await appliance.startAtPanel('auto-wash-dry');
    await stack.advanceTime({ minutes: 10 });
    // expo-localization reads the browser's clock format from here.
    await page.addInitScript(`{
      const { resolvedOptions } = Intl.DateTimeFormat.prototype;
      Intl.DateTimeFormat.prototype.resolvedOptions = function () {
        return { ...resolvedOptions.call(this), hourCycle: 'h12' };
      };
    }`);
    await app.open({ user: owner });
    await app.waitForText('Estimated from past washes');
  },

  async stopped({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    await appliance.setStatus({ state: 'off' });
    await app.open({ user: owner });
    await app.waitForText('Turn it on to begin');
    await capture('off');

    await appliance.sendReport({ state: 'selfTest' });
    await app.waitForText('Unknown');
    await capture('unknown');

    await appliance.startAtPanel('standard');
    await appliance.setStatus({ state: 'error', errorCode: 'E01' });
    await app.open({ user: owner });
    await app.waitForText('What to do');
  },

  async reserved({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    await stack.sendCommand(owner, appliance, 'reserve', {
      courseId: 'standard',
      finishAt: '2027-01-12T18:00:00Z',
    });
    await stack.advanceTime({ hours: 1 });
    await app.open({ user: owner });
    await app.waitForText('Wash reserved');
    await capture('online');

    await app.goOffline();
    await app.waitForText('Controls return');
  },

  async detachedCommand({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    await stack.sendCommand(owner, appliance, 'reserve', {
      courseId: 'standard',
      finishAt: '2027-01-12T18:00:00Z',
    });
    await appliance.setBehavior({ commandMode: 'ignore' });
    await app.open({ user: owner });
    for (const label of [
      'Change',
      'Cancel reservation',
      'Yes, cancel it',
      'Close',
      'Back',
    ])
      await app.press(label);
    await app.waitForText('Still waiting');
    await capture('pending');

    await stack.advanceTime({ seconds: 31 });
    await app.waitForText('may still start');
  },

  async reservationOverdue({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    await stack.sendCommand(owner, appliance, 'reserve', {
      courseId: 'standard',
      finishAt: '2027-01-12T18:00:00Z',
    });
    await appliance.setOnline(false);
    await stack.advanceTime({ hours: 9 });
    await app.open({ user: owner });
    await app.waitForText('Start time passed');
    await capture('home');

    await app.press(/^Reservation/);
    await app.waitForText('Was due');
  },

  async applianceOffline({ stack, app }) {
    const { owner, appliance } = await stack.createHousehold();
    await appliance.startAtPanel('standard');
    await stack.advanceTime({ minutes: 30 });
    await appliance.setOnline(false);
    await app.open({ user: owner });
    await app.waitForText('Your washer is offline');
  },

  async statusLoading({ stack, app }) {
    const { owner } = await stack.createHousehold();
    await app.holdRequests(STATUS_REQUEST);
    await app.open({ user: owner });
    await app.waitForText('One moment');
  },

  async statusError({ stack, app }) {
    const { owner } = await stack.createHousehold();
    await app.failRequests(STATUS_REQUEST);
    await app.open({ user: owner });
    await app.waitForText('Retry');
  },

  async switcher({ stack, app, capture }) {
    const { owner } = await stack.createHousehold({
      modelCode: 'SW-T300',
      nickname: 'Downstairs mud rooms',
    });
    const { appliance } = await stack.createHousehold({ owner });
    await appliance.startAtPanel('standard');
    await app.open({ user: owner });
    await app.waitForText('Start Remotely');
    await capture('basicModel');

    await app.press(/switch washer/);
    await app.waitForText('Add a washer');
    await capture('sheet');

    await app.press('Close');
    await app.press('Choose course');
    await app.press(/^Standard,/);
  },
};
