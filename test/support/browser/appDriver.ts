import type {
  NavigationContainerRef,
  ParamListBase,
} from '@react-navigation/native';
import type { Page } from 'playwright-core';

import type { Stack, TestUser } from '../stack/stackClient';
import { createRequestControl } from './requestControl';
import { BLANK_PAGE_PATH } from './webApp';

// Set by dev/index.ts in the page.
declare const spinwellNavigation: NavigationContainerRef<ParamListBase>;

const TRANSITION_DURATION_MS = 300;

type OpenOptions = { user?: TestUser; isFirstLaunch?: boolean; path?: string };
type Label = string | RegExp;

export type AppDriver = ReturnType<typeof createAppDriver>;

function createStorageEntries({ user, isFirstLaunch }: OpenOptions) {
  return {
    ...(user && {
      'spinwell.session': JSON.stringify({
        token: user.token,
        userId: user.id,
      }),
    }),
    ...(!isFirstLaunch && { 'spinwell.onboardingComplete': 'true' }),
  };
}

export function createAppDriver(
  page: Page,
  stack: Stack,
  { appUrl, fontScale }: { appUrl: string; fontScale: number },
) {
  const { waitUntilIdle, ...requestControl } = createRequestControl(page);
  // Screens below the top one stay in the document, under `aria-hidden`.
  const foreground = page.locator(':visible:not([aria-hidden="true"] *)');

  async function waitUntilSettled() {
    await waitUntilIdle();
    await page.waitForTimeout(TRANSITION_DURATION_MS);
  }

  return {
    ...requestControl,
    waitUntilSettled,

    /** Starts the app with empty storage, signed in when `user` is given. */
    async open(options: OpenOptions = {}) {
      await page.goto(appUrl + BLANK_PAGE_PATH);
      await page.evaluate(entries => {
        localStorage.clear();
        Object.assign(localStorage, entries);
      }, createStorageEntries(options));

      const url = new URL(options.path ?? '/', appUrl);
      url.searchParams.set('apiUrl', stack.apiUrl);
      url.searchParams.set('setupUrl', stack.setupUrl);
      url.searchParams.set('fontScale', String(fontScale));
      await page.goto(url.href);
      await page.waitForFunction(() => spinwellNavigation.isReady());
      await waitUntilIdle();
    },

    async navigate(routeName: string, params?: object) {
      await page.evaluate(
        route => spinwellNavigation.navigate(route.routeName, route.params),
        { routeName, params },
      );
      await waitUntilIdle();
    },

    /** Prefers a control with the accessible name `label` to plain text. */
    async press(label: Label) {
      const control = (
        ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const
      )
        .map(role => page.getByRole(role, { name: label, exact: true }))
        .reduce((union, locator) => union.or(locator));
      const text = page.getByText(label, { exact: true }).and(foreground);
      await control.or(text).first().waitFor();
      // An open sheet covers the screen, which may have a control of the same name.
      const sheetTarget = page
        .locator('[aria-modal="true"]')
        .locator(control.or(text));
      if ((await sheetTarget.count()) > 0) return sheetTarget.first().click();
      return ((await control.count()) > 0 ? control : text).first().click();
    },

    fill: (label: Label, text: string) =>
      page
        .getByLabel(label, { exact: true })
        .and(page.locator('input, textarea'))
        .and(foreground)
        .first()
        .fill(text),

    waitForText: (text: Label) =>
      page.getByText(text).and(foreground).first().waitFor(),

    goOffline: () => page.context().setOffline(true),

    scrollToEnd: () =>
      page.evaluate(() => {
        for (const element of document.querySelectorAll('div')) {
          if (
            ['auto', 'scroll'].includes(getComputedStyle(element).overflowY)
          ) {
            element.scrollTop = element.scrollHeight;
          }
        }
      }),
  };
}
