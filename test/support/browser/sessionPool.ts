import { spawnStack } from '../stack/spawnStack';
import { openBrowserSession, type BrowserSession } from './browserSession';
import { launchChromium } from './chromium';
import { startWebApp } from './webApp';

/** Starts the web app, Chromium and one stack for each concurrent session. */
export async function startSessionPool({
  size = 1,
  deviceScaleFactor = 1,
  fontScale = 1,
} = {}) {
  const browser = await launchChromium();
  const [webApp, stacks] = await Promise.all([
    startWebApp(),
    Promise.all(Array.from({ length: size }, spawnStack)),
  ]).catch(async (error: unknown) => {
    await browser.close();
    throw error;
  });
  const idleStacks = [...stacks];

  return {
    browser,

    /** At most `size` calls may be in progress. */
    async withSession<Result>(
      run: (session: BrowserSession) => Promise<Result>,
    ) {
      const stack = idleStacks.pop();
      if (!stack) throw new Error(`More than ${size} sessions are in progress`);
      let session: BrowserSession | undefined;
      try {
        session = await openBrowserSession({
          browser,
          appUrl: webApp.url,
          controlUrl: stack.controlUrl,
          deviceScaleFactor,
          fontScale,
        });
        return await run(session);
      } finally {
        await session?.close();
        idleStacks.push(stack);
      }
    },

    async close() {
      await browser.close();
      await Promise.all([webApp.close(), ...stacks.map(stack => stack.stop())]);
    },
  };
}
