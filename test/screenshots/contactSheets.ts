import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import type { Screenshot } from './capture';
import { VIEWPORTS, type Size } from './options';

const GRIDS: Record<Size, { columnCount: number; rowCount: number }> = {
  '390': { columnCount: 5, rowCount: 2 },
  '320': { columnCount: 6, rowCount: 2 },
  tall: { columnCount: 5, rowCount: 1 },
};

async function createSheetHtml(screenshots: Screenshot[], size: Size) {
  const figures = await Promise.all(
    screenshots.map(async ({ stateName, filePath }) => {
      const source = `data:image/png;base64,${await readFile(filePath, 'base64')}`;
      return `<div><p>${stateName}</p><img src="${source}"></div>`;
    }),
  );
  const columnCount = Math.min(GRIDS[size].columnCount, screenshots.length);
  return `
    <style>
      body { display: inline-grid; gap: 8px; margin: 0; padding: 8px; background: #6b7280;
        grid-template-columns: repeat(${columnCount}, ${VIEWPORTS[size].width}px); }
      p { margin: 0 0 4px; color: white; font: 600 15px sans-serif; }
      img { display: block; width: 100%; }
    </style>${figures.join('')}`;
}

/** Writes sheets for each area, theme and size, and returns their paths. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  sheetDirectory: string,
): Promise<string[]> {
  const groups = new Map<string, { size: Size; members: Screenshot[] }>();
  for (const screenshot of screenshots) {
    const { area, theme, size } = screenshot;
    const name = `${area}.${theme}.${size}`;
    groups.set(name, {
      size,
      members: [...(groups.get(name)?.members ?? []), screenshot],
    });
  }

  const page = await browser.newPage();
  const sheetPaths: string[] = [];
  for (const [name, { size, members }] of groups) {
    const capacity = GRIDS[size].columnCount * GRIDS[size].rowCount;
    for (let index = 0; index * capacity < members.length; index += 1) {
      const sheetPath = path.join(sheetDirectory, `${name}.${index + 1}.png`);
      const sheetMembers = members.slice(
        index * capacity,
        (index + 1) * capacity,
      );
      await page.setContent(
        `<!doctype html>${await createSheetHtml(sheetMembers, size)}`,
      );
      await page.locator('body').screenshot({ path: sheetPath });
      sheetPaths.push(sheetPath);
    }
  }
  await page.close();
  return sheetPaths;
}
