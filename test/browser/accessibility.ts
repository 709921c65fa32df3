import axe from 'axe-core';
import type { Page } from 'playwright-core';

import { setAppearance } from '../screenshots/capture';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// These rules concern the browser's document and keyboard, which a phone app lacks.
const DOCUMENT_RULES = [
  'aria-hidden-focus',
  'document-title',
  'html-has-lang',
  'meta-viewport',
  'scrollable-region-focusable',
];

async function runAxe(page: Page, options: axe.RunOptions): Promise<string[]> {
  const { violations } = await page.evaluate(
    runOptions => window.axe.run(runOptions),
    { ...options, resultTypes: ['violations' as const] },
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`,
    ),
  );
}

declare const window: { axe: typeof axe };

/** Checks WCAG 2.2 AA in the light theme, and contrast in the dark one too. */
export async function listAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  await page.evaluate(axe.source);
  const lightViolations = await runAxe(page, {
    runOnly: WCAG_TAGS,
    rules: Object.fromEntries(
      DOCUMENT_RULES.map(id => [id, { enabled: false }]),
    ),
  });
  await setAppearance(page, 'dark', '390');
  const darkViolations = await runAxe(page, { runOnly: ['color-contrast'] });
  await setAppearance(page, 'light', '390');
  return [...lightViolations, ...darkViolations.map(text => `(dark) ${text}`)];
}
