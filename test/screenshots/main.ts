import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { captureVariants, OUTPUT_DIRECTORY } from './capture';
import { SHEET_DIRECTORY, writeContactSheets } from './contactSheets';
import { runWithOptions, type Options } from './options';
import { selectScenes } from './scene';
import { runScenes } from './sceneRunner';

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

void runWithOptions(async options => {
  const scenes = selectScenes(options);
  for (const area of new Set(scenes.map(scene => scene.area))) {
    await removeOutdatedFiles(area, options);
  }
  await runScenes(scenes, options, {
    inspectState: (page, state) => captureVariants(page, state, options),
    async reportResults(screenshots, browser) {
      const sheetPaths = await writeContactSheets(browser, screenshots);
      console.log(['Contact sheets:', ...sheetPaths].join('\n  '));
    },
  });
});
