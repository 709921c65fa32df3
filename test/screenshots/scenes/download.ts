import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async replaceCourse({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    await app.open({ user: owner });
    await app.navigate('DownloadCourse', { applianceId: appliance.id });
    await capture('emptySlot');
    await appliance.setStatus({ downloadedCourseId: 'cashmere' });
    await appliance.setBehavior({ downloadMode: 'fail' });
    await app.press(/^Down Jacket/);
    await capture('confirmation');
    await app.press('Replace Cashmere');
    await app.waitForText('Down Jacket didn’t download');
    await capture('failed');
    await appliance.setBehavior({ downloadMode: 'stall' });
    await app.press(/^Down Jacket,/);
    await app.press('Replace Cashmere');
    await app.waitForText('Downloading Down Jacket');
    await capture('progress');
    await app.press('Back');
    await app.waitForText('First let the download finish');
  },

  async offer({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    await app.open({ user: owner });
    await app.navigate('RunSettings', {
      applianceId: appliance.id,
      courseId: 'down-jacket',
    });
    await capture('ready');
    await appliance.startAtPanel('standard');
    await app.waitForText('Wait until this wash has finished.');
    await capture('washerRunning');
    await appliance.setOnline(false);
    await app.waitForText('Your washer is offline');
    await capture('washerOffline');
    await app.goOffline();
    await app.waitForText('No connection');
  },

  async locked({ stack, app }) {
    const { owner, appliance } = await stack.createHousehold();
    await app.open({ user: owner, path: '/?entitlements=locked' });
    await app.navigate('DownloadCourse', { applianceId: appliance.id });
    await app.press('Restore');
    await app.waitForText('We found no purchase to restore.');
  },
};
