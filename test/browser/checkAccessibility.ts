import axe from 'axe-core';
import type { Page } from 'playwright-core';

import { setAppearance } from '../screenshots/capture';
import { runWithOptions } from '../screenshots/options';
import { selectScenes } from '../screenshots/scene';
import { runScenes, type SceneState } from '../screenshots/sceneRunner';

// Set in the page by evaluating `axe.source`.
declare const window: { axe: typeof axe };

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const DISABLED_RULES = [
  // These concern the browser's document and keyboard, which a phone app lacks.
  'aria-hidden-focus',
  'document-title',
  'html-has-lang',
  'meta-viewport',
  'scrollable-region-focusable',
  // The web build drops `accessibilityHint`, in which a phone reads a row's second line.
  'label-content-name-mismatch',
];

async function runAxe(page: Page, options: axe.RunOptions): Promise<string[]> {
  const { violations } = await page.evaluate(
    runOptions => window.axe.run(runOptions),
    {
      ...options,
      resultTypes: ['violations' as const],
    },
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => {
      const element = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160);
      return `${id}: ${element}\n${failureSummary}`;
    }),
  );
}

/** Checks WCAG 2.2 AA in the light theme, and contrast in the dark one too. */
async function listViolations(page: Page, { area, stateName }: SceneState) {
  await page.evaluate(axe.source);
  const lightViolations = await runAxe(page, {
    runOnly: WCAG_TAGS,
    rules: Object.fromEntries(
      DISABLED_RULES.map(id => [id, { enabled: false }]),
    ),
  });
  await setAppearance(page, 'dark', '390');
  const darkViolations = await runAxe(page, { runOnly: ['color-contrast'] });
  await setAppearance(page, 'light', '390');
  return [...lightViolations, ...darkViolations].map(description => ({
    description,
    location: `${area}/${stateName}`,
  }));
}

void runWithOptions(options =>
  runScenes(selectScenes(options), options, {
    inspectState: listViolations,
    async reportResults(violations) {
      // A shared component has the same violation in many scenes.
      const locations = new Map(
        violations.map(entry => [entry.description, entry.location]),
      );
      for (const [description, location] of locations) {
        console.error(`\n${location}: ${description}`);
        process.exitCode = 1;
      }
      console.log(`\n${locations.size} accessibility violations`);
    },
  }),
);
