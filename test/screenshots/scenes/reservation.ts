import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async finishTime({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold({
      timeZone: 'Asia/Tokyo',
    });
    await stack.sendCommand(owner, appliance, 'reserve', {
      courseId: 'standard',
      finishAt: '2027-01-12T20:30:00Z',
    });
    await stack.sendCommand(owner, appliance, 'cancelReserve');
    await app.open({ user: owner });
    await app.waitForText('Your usual');
    await app.press('Reserve');
    await app.press('Reserve finish');
    await app.waitForText('Same as last time');
    await capture('quickChoices');

    await app.press(/^Finish time,/);
    await app.fill('Finish day and time', '2027-01-12T10:30');
    await app.waitForText('too soon');
  },

  async detail({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    await stack.sendCommand(owner, appliance, 'reserve', {
      courseId: 'standard',
      finishAt: '2027-01-12T18:00:00Z',
    });
    await app.open({ user: owner });
    await app.press('Change');
    await capture('reserved');

    await app.press('Change time');
    await capture('change');
    await app.press('Close');

    await appliance.setBehavior({
      commandMode: 'reject',
      rejectReason: 'unknown',
    });
    await app.press('Cancel reservation');
    await app.press('Yes, cancel it');
    await app.waitForText('will still start');
    await capture('cancelRefused');
    await app.press('Keep reservation');

    await appliance.setOnline(false);
    await app.waitForText('To cancel it now');
    await capture('applianceOffline');

    await appliance.setOnline(true);
    await stack.setTime('2027-01-12T17:20:00Z');
    await app.waitForText('Your wash has started');
  },
};
