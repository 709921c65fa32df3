import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async picker({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    await appliance.setStatus({ downloadedCourseId: 'silk' });
    await app.open({ user: owner });
    await app.press('Choose course');
    await capture('machine');

    await app.press('App-only');
    await capture('appOnly');

    await app.press('Downloadable');
    await capture('downloadable');

    await app.press('History');
    await capture('emptyHistory');

    for (const payload of [
      { courseId: 'standard' },
      { courseId: 'towels', options: { temperatureC: 60 } },
      {
        courseId: 'standard',
        options: { waterLevel: 'high', rinseCount: 3, spinMinutes: 12 },
      },
      { courseId: 'quick' },
    ]) {
      await stack.sendCommand(owner, appliance, 'start', payload);
      await appliance.setStatus({ state: 'idle', remoteEnabled: true });
    }
    await app.waitForText('Quick');
  },

  async pickerLoading({ stack, app }) {
    const { owner } = await stack.createHousehold();
    await app.holdRequests('GET /courses');
    await app.open({ user: owner });
    await app.press('Choose course');
  },

  async pickerError({ stack, app }) {
    const { owner } = await stack.createHousehold();
    await app.failRequests('GET /courses');
    await app.open({ user: owner });
    await app.press('Choose course');
    await app.waitForText('Retry');
  },

  async runSettings({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    await stack.sendCommand(owner, appliance, 'doseSettings', {
      detergent: { brandId: null, mlPerLoad: 25 },
      softener: { brandId: null, mlPerLoad: 15 },
    });
    await app.open({ user: owner });
    await app.navigate('RunSettings', {
      applianceId: appliance.id,
      courseId: 'standard',
    });
    await app.waitForText('About 45 min');
    await capture('ready');

    await appliance.setStatus({ doorClosed: false });
    await app.waitForText('The door is open');
    await app.press('Start now');
    await capture('doorOpen');

    await appliance.setStatus({ doorClosed: true, remoteEnabled: true });
    await appliance.setBehavior({ commandMode: 'ignore' });
    await app.waitForText('Door closed');
    await app.press('Start now');
    await app.waitForText('Waiting for your washer');
    await capture('pending');

    await stack.advanceTime({ seconds: 31 });
    await app.waitForText('didn’t answer in time');
  },

  async alreadyReserved({ stack, app }) {
    const { owner, appliance } = await stack.createHousehold({
      modelCode: 'SW-T500',
    });
    await appliance.setStatus({ state: 'reserved' });
    await app.open({ user: owner });
    await app.navigate('RunSettings', {
      applianceId: appliance.id,
      courseId: 'standard',
    });
    await app.waitForText('View reservation');
  },

  async notReservable({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    await app.open({ user: owner });
    await app.navigate('RunSettings', {
      applianceId: appliance.id,
      courseId: 'tub-clean',
    });
    await capture('ready');

    await app.goOffline();
    await app.waitForText('when you’re back online');
  },
};
