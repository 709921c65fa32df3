// Rewrites the PNG files in src/assets from the SVG files in src/assets/source.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { launchChromium } from '../../test/support/browser/chromium';

const ASSET_DIRECTORY = path.resolve(import.meta.dirname, '../../src/assets');
const ICON_BACKGROUND = 'linear-gradient(#0B6BC4, #02478A)';

// Android masks an adaptive icon to the central 61% and a splash icon to a circle.
const IMAGES = [
  {
    name: 'icon',
    source: 'logo',
    sizePx: 1024,
    logoScale: 0.7,
    background: ICON_BACKGROUND,
  },
  { name: 'adaptive-icon', source: 'logo', sizePx: 1024, logoScale: 0.48 },
  {
    name: 'monochrome-icon',
    source: 'logo-monochrome',
    sizePx: 1024,
    logoScale: 0.48,
  },
  { name: 'splash-icon', source: 'logo', sizePx: 1024, logoScale: 0.9 },
  {
    name: 'notification-icon',
    source: 'logo-monochrome',
    sizePx: 96,
    logoScale: 0.92,
  },
];

const browser = await launchChromium();
try {
  const page = await browser.newPage();
  for (const { name, source, sizePx, logoScale, background } of IMAGES) {
    const svg = await readFile(
      path.join(ASSET_DIRECTORY, 'source', `${source}.svg`),
      'utf8',
    );
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background ?? 'none'} }
        svg { width: ${logoScale * 100}vw }
      </style>
      ${svg}`);
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, `${name}.png`),
      omitBackground: !background,
    });
  }
} finally {
  await browser.close();
}
