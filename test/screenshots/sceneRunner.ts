import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import type { BrowserSession } from '../support/browser/browserSession';
import { startSessionPool } from '../support/browser/sessionPool';
import { getOutputDirectory, type Options } from './options';
import type { Scene } from './scene';

export type SceneState = { area: string; stateName: string };

type SceneHandlers<Result> = {
  /** Called for each captured step of a scene, and for its final state. */
  inspectState(page: Page, state: SceneState): Promise<Result[]>;
  /** Gets the results in the order of the scenes. */
  reportResults(results: Result[], browser: Browser): Promise<void>;
};

/** A failure is printed with a screenshot, and does not stop the other scenes. */
async function runScene<Result>(
  { area, name, setUp }: Scene,
  { stack, app, page, pageErrors }: BrowserSession,
  { inspectState }: SceneHandlers<Result>,
  outputDirectory: string,
): Promise<Result[]> {
  const results: Result[] = [];

  async function captureState(stateName: string) {
    await app.waitUntilSettled();
    if (pageErrors[0]) throw pageErrors[0];
    results.push(...(await inspectState(page, { area, stateName })));
  }

  try {
    await setUp({
      stack,
      app,
      page,
      capture: stepName => captureState(`${name}-${stepName}`),
    });
    await captureState(name);
    console.log(`ok      ${area}/${name}`);
  } catch (error) {
    const failurePath = path.join(outputDirectory, area, `${name}.failed.png`);
    const stackTrace = (pageErrors[0] ?? (error as Error)).stack;
    console.error(`FAILED  ${area}/${name} (${failurePath})\n${stackTrace}`);
    process.exitCode = 1;
    await page.screenshot({ path: failurePath });
  }
  return results;
}

export async function runScenes<Result>(
  scenes: Scene[],
  options: Options,
  handlers: SceneHandlers<Result>,
): Promise<void> {
  const workerCount = Math.min(options.workers, scenes.length);
  const pool = await startSessionPool({
    size: workerCount,
    deviceScaleFactor: options.scale,
    fontScale: options['font-scale'],
  });
  const resultsByScene: Result[][] = [];
  // The workers share one iterator, so each scene goes to one of them.
  const pendingScenes = scenes.entries();

  async function runWorker() {
    for (const [index, scene] of pendingScenes) {
      resultsByScene[index] = await pool.withSession(session =>
        runScene(scene, session, handlers, getOutputDirectory(options)),
      );
    }
  }

  try {
    await Promise.all(Array.from({ length: workerCount }, runWorker));
    await handlers.reportResults(resultsByScene.flat(), pool.browser);
  } finally {
    await pool.close();
  }
}
