import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { BrowserSession } from '../support/browser/browserSession';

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

export function listAreas(): string[] {
  const fileNames = readdirSync(SCENE_DIRECTORY);
  return fileNames
    .filter(name => name.endsWith('.ts'))
    .map(name => path.parse(name).name);
}

export function loadScenes(area: string): Scene[] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the path is computed
  const module: { scenes: Scenes } = require(path.join(SCENE_DIRECTORY, area));
  return Object.entries(module.scenes).map(([name, setUp]) => ({
    area,
    name,
    setUp,
  }));
}

/** Calls `inspectState` for each captured step, and for the final state. */
export async function runScene(
  scene: Scene,
  { stack, app, page, pageErrors }: BrowserSession,
  inspectState: (stateName: string) => Promise<void>,
): Promise<void> {
  async function captureState(stateName: string) {
    await app.waitUntilSettled();
    if (pageErrors[0]) throw pageErrors[0];
    await inspectState(stateName);
  }
  const capture = (stepName: string) =>
    captureState(`${scene.name}-${stepName}`);
  await scene.setUp({ stack, app, page, capture });
  await captureState(scene.name);
}
