import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { BrowserSession } from '../support/browser/browserSession';
import type { Options } from './options';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

export type SceneContext = Pick<BrowserSession, 'stack' | 'app' | 'page'> & {
  /** Captures the current state as `<scene>-<stepName>`. */
  capture(stepName: string): Promise<void>;
};

/** Each function brings the app into a state, which is then captured. */
export type Scenes = Record<
  string,
  (context: SceneContext) => Promise<unknown>
>;

export type Scene = { area: string; name: string; setUp: Scenes[string] };

function loadScenes(area: string): Scene[] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the path is computed
  const { scenes }: { scenes: Scenes } = require(
    path.join(SCENE_DIRECTORY, area),
  );
  return Object.entries(scenes).map(([name, setUp]) => ({ area, name, setUp }));
}

export function selectScenes(options: Options): Scene[] {
  const knownAreas = readdirSync(SCENE_DIRECTORY).map(
    fileName => path.parse(fileName).name,
  );
  const unknownArea = options.area?.find(area => !knownAreas.includes(area));
  if (unknownArea) {
    throw new Error(
      `--area ${unknownArea} is not one of: ${knownAreas.join(', ')}`,
    );
  }
  const scenes = (options.area ?? knownAreas)
    .flatMap(loadScenes)
    .filter(
      ({ name }) =>
        options.scene?.some(text =>
          name.toLowerCase().includes(text.toLowerCase()),
        ) ?? true,
    );
  if (scenes.length === 0) {
    throw new Error(`--scene ${options.scene} matches no scene`);
  }
  return scenes;
}
