import path from 'node:path';

import type { Page } from 'playwright-core';

import {
  getOutputDirectory,
  VIEWPORTS,
  type Options,
  type Size,
  type Theme,
} from './options';

const LAYOUT_DURATION_MS = 150;

export type Screenshot = {
  area: string;
  stateName: string;
  theme: Theme;
  size: Size;
  filePath: string;
};

export async function setAppearance(page: Page, theme: Theme, size: Size) {
  await page.emulateMedia({ colorScheme: theme });
  await page.setViewportSize(VIEWPORTS[size]);
  await page.waitForTimeout(LAYOUT_DURATION_MS);
}

/** Captures the page's current state in every selected theme and size. */
export async function captureVariants(
  page: Page,
  { area, stateName }: Pick<Screenshot, 'area' | 'stateName'>,
  options: Options,
): Promise<Screenshot[]> {
  const screenshots: Screenshot[] = [];
  // A pointer that rests on a control would show its hover state.
  await page.mouse.move(0, 0);
  for (const size of options.size) {
    for (const theme of options.theme) {
      const fileName = `${stateName}.${theme}.${size}.png`;
      const filePath = path.join(getOutputDirectory(options), area, fileName);
      await setAppearance(page, theme, size);
      await page.screenshot({ path: filePath });
      screenshots.push({ area, stateName, theme, size, filePath });
    }
  }
  await setAppearance(page, 'light', '390');
  return screenshots;
}
