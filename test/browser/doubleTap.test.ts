import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startSessionPool } from '../support/browser/sessionPool';

test('a tap on a sheet that has just opened does not confirm it', async context => {
  const pool = await startSessionPool();
  context.after(pool.close);

  await pool.withSession(async ({ stack, app, page }) => {
    const { owner, appliance } = await stack.createHousehold();
    await app.open({ user: owner });
    await app.navigate('ApplianceSettings', { applianceId: appliance.id });
    // Stops the page's timers, so the second tap is in time on a machine of any speed.
    await page.clock.pauseAt((await stack.getTime()).getTime() + 60_000);
    await app.press('Unregister washer');

    await page
      .getByRole('button', { name: 'Unregister', exact: true })
      .click({ force: true });

    await page.clock.resume();
    await app.waitUntilSettled();
    assert.equal((await owner.api.get('/appliances')).data.length, 1);
  });
});
