import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startSessionPool } from '../support/browser/sessionPool';
import { waitUntil } from '../support/waitUntil';

// The part of the button that reaches into the header.
const TOP_EDGE = { x: 40, y: 4 };

test('a tap just after Pause has become Resume does not resume the run', async context => {
  const pool = await startSessionPool();
  context.after(pool.close);

  await pool.withSession(async ({ stack, app, page }) => {
    const { owner, appliance } = await stack.createHousehold();
    await stack.sendCommand(owner, appliance, 'start', { courseId: 'towels' });
    await app.open({ user: owner });
    await app.waitForText('Washing');
    // Stops the page's timers, so the tap is in time on a machine of any speed.
    await page.clock.pauseAt((await stack.getTime()).getTime() + 60_000);
    // Sent from the page, the command could keep Resume disabled until the guard has expired.
    await stack.sendCommand(owner, appliance, 'pause', {});
    const resumeButton = page.getByRole('button', {
      name: 'Resume',
      disabled: false,
    });
    await waitUntil(async () => {
      // React Query delivers an update on a timer.
      await page.clock.runFor(100);
      return resumeButton.isVisible();
    });

    await resumeButton.click({ force: true, position: TOP_EDGE });

    await page.clock.resume();
    await app.waitUntilSettled();
    assert.equal((await appliance.getStatus()).state, 'paused');
  });
});
