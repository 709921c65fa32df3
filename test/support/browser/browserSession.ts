import type { Browser } from 'playwright-core';

import { createStackClient, type Stack } from '../stack/stackClient';
import { createAppDriver } from './appDriver';

const START_TIME = '2027-01-12T10:00:00Z';
const TIME_ZONE = 'Europe/London';
const ACTION_TIMEOUT_MS = 60_000;

// Stack processes inherit the zone, and households default to it.
process.env.TZ = TIME_ZONE;

export type BrowserSession = Awaited<ReturnType<typeof openBrowserSession>>;

export type BrowserTarget = {
  browser: Browser;
  appUrl: string;
  controlUrl: string;
  deviceScaleFactor: number;
  fontScale: number;
};

/** Opens a new page on an emptied stack, with one clock for both. */
export async function openBrowserSession(target: BrowserTarget) {
  const { browser, appUrl, controlUrl, deviceScaleFactor } = target;
  const stackClient = await createStackClient(controlUrl, [appUrl]);
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor,
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const pageErrors: Error[] = [];
  page.on('pageerror', error => pageErrors.push(error));

  const updatePageClock = async () =>
    page.clock.setSystemTime(await stackClient.getTime());
  const stack: Stack = {
    ...stackClient,
    setTime: (...parameters) =>
      stackClient.setTime(...parameters).then(updatePageClock),
    advanceTime: duration =>
      stackClient.advanceTime(duration).then(updatePageClock),
  };
  await stack.setTime(START_TIME);

  async function close() {
    await stack.removePushListeners();
    await page.close();
  }

  return {
    stack,
    page,
    pageErrors,
    app: createAppDriver(page, stack, target),
    close,
  };
}
