import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { captureVariants } from './capture';
import { writeContactSheets } from './contactSheets';
import { getOutputDirectory, runWithOptions, type Options } from './options';
import { selectScenes } from './scene';
import { runScenes } from './sceneRunner';

function getSheetDirectory(options: Options) {
  return path.join(getOutputDirectory(options), 'sheets');
}

/** Keeps the screenshots of an area whose scenes are only partly selected. */
async function removeOutdatedFiles(area: string, options: Options) {
  const sheetDirectory = getSheetDirectory(options);
  await mkdir(sheetDirectory, { recursive: true });
  const paths = (await readdir(sheetDirectory))
    .filter(fileName => fileName.startsWith(`${area}.`))
    .map(fileName => path.join(sheetDirectory, fileName));
  if (!options.scene) paths.push(path.join(getOutputDirectory(options), area));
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
      const sheetPaths = await writeContactSheets(
        browser,
        screenshots,
        getSheetDirectory(options),
      );
      console.log(['Contact sheets:', ...sheetPaths].join('\n  '));
    },
  });
});
