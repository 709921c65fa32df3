import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import {
  startSessionPool,
  type SessionPool,
} from '../support/browser/sessionPool';
import { captureVariants, OUTPUT_DIRECTORY, type Screenshot } from './capture';
import { SHEET_DIRECTORY, writeContactSheets } from './contactSheets';
import { parseOptions, type Options } from './options';
import { listAreas, loadScenes, runScene, type Scene } from './scene';

function selectScenes(options: Options): Scene[] {
  const knownAreas = listAreas();
  const scenes = (options.area ?? knownAreas)
    .filter(area => knownAreas.includes(area))
    .flatMap(loadScenes)
    .filter(
      ({ name }) =>
        options.scene?.some(text =>
          name.toLowerCase().includes(text.toLowerCase()),
        ) ?? true,
    );
  if (scenes.length === 0) {
    throw new Error(
      `No scene matches the filters. Areas: ${knownAreas.join(', ')}`,
    );
  }
  return scenes;
}

/** Keeps the screenshots of an area whose scenes are only partly selected. */
async function removeOutdatedFiles(area: string, options: Options) {
  await mkdir(SHEET_DIRECTORY, { recursive: true });
  const paths = (await readdir(SHEET_DIRECTORY))
    .filter(fileName => fileName.startsWith(`${area}.`))
    .map(fileName => path.join(SHEET_DIRECTORY, fileName));
  if (!options.scene) paths.push(path.join(OUTPUT_DIRECTORY, area));
  await Promise.all(
    paths.map(target => rm(target, { recursive: true, force: true })),
  );
}

/** A failure is reported with a screenshot and does not stop the other scenes. */
async function captureScene(pool: SessionPool, scene: Scene, options: Options) {
  const { area, name } = scene;
  const screenshots: Screenshot[] = [];
  await pool.withSession(async session => {
    try {
      await runScene(scene, session, async stateName => {
        screenshots.push(
          ...(await captureVariants(
            session.page,
            { area, stateName },
            options,
          )),
        );
      });
      console.log(`ok      ${area}/${name}`);
    } catch (error) {
      const failurePath = path.join(
        OUTPUT_DIRECTORY,
        area,
        `${name}.failed.png`,
      );
      process.exitCode = 1;
      console.error(`FAILED  ${area}/${name} (${failurePath})\n`, error);
      await session.page.screenshot({ path: failurePath });
    }
  });
  return screenshots;
}

async function main() {
  const options = parseOptions(process.argv.slice(2));
  const scenes = selectScenes(options);
  for (const area of new Set(scenes.map(scene => scene.area))) {
    await removeOutdatedFiles(area, options);
  }

  const workerCount = Math.min(options.workers, scenes.length);
  const pool = await startSessionPool({
    size: workerCount,
    deviceScaleFactor: options.scale,
  });
  try {
    const screenshotsByScene: Screenshot[][] = [];
    // The workers share one iterator, so each scene goes to one of them.
    const pendingScenes = scenes.entries();
    await Promise.all(
      Array.from({ length: workerCount }, async () => {
        for (const [index, scene] of pendingScenes) {
          screenshotsByScene[index] = await captureScene(pool, scene, options);
        }
      }),
    );
    const sheetPaths = await writeContactSheets(
      pool.browser,
      screenshotsByScene.flat(),
    );
    console.log(['Contact sheets:', ...sheetPaths].join('\n  '));
  } finally {
    await pool.close();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
