import type { Page, Request, Route } from 'playwright-core';

import { waitUntil } from '../waitUntil';

const IDLE_DURATION_MS = 200;

/** A method and a path, in which `*` matches one segment, such as `GET /appliances`. */
type RequestPattern = string;
type Failure = { status?: number; code?: string } | 'abort';

function matchesPattern(request: Request, pattern: RequestPattern): boolean {
  const expression = new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`);
  return expression.test(
    `${request.method()} ${new URL(request.url()).pathname}`,
  );
}

/** Tracks a page's requests, and holds or fails chosen ones. */
export function createRequestControl(page: Page) {
  const activeRequests = new Set<Request>();
  const heldRoutes: Route[] = [];
  let lastActivityTime = performance.now();

  function setActive(request: Request, isActive: boolean) {
    if (matchesPattern(request, 'GET /events')) return;
    lastActivityTime = performance.now();
    if (isActive) activeRequests.add(request);
    else activeRequests.delete(request);
  }
  page.on('request', request => setActive(request, true));
  page.on('requestfinished', request => setActive(request, false));
  page.on('requestfailed', request => setActive(request, false));
  // Requests of the previous document may never report an end.
  page.on('domcontentloaded', () => activeRequests.clear());

  async function interceptRequests(
    pattern: RequestPattern,
    handleRoute: (route: Route) => unknown,
  ) {
    await page.route('**/*', route =>
      route.request().resourceType() !== 'document' &&
      matchesPattern(route.request(), pattern)
        ? handleRoute(route)
        : route.fallback(),
    );
  }

  return {
    holdRequests: (pattern: RequestPattern) =>
      interceptRequests(pattern, route => {
        heldRoutes.push(route);
        setActive(route.request(), false);
      }),

    failRequests: (pattern: RequestPattern, failure: Failure = {}) =>
      interceptRequests(pattern, route => {
        if (failure === 'abort') return route.abort();
        const { status = 500, code = 'internalError' } = failure;
        return route.fulfill({
          status,
          headers: { 'access-control-allow-origin': '*' },
          json: { code, message: `Injected failure for ${pattern}` },
        });
      }),

    /** Ends holding and failing, and lets held requests reach the server. */
    async restoreRequests() {
      await Promise.all(heldRoutes.splice(0).map(route => route.continue()));
      await page.unrouteAll();
    },

    async waitUntilIdle() {
      lastActivityTime = performance.now();
      await waitUntil(
        () =>
          activeRequests.size === 0 &&
          performance.now() - lastActivityTime >= IDLE_DURATION_MS,
        { description: "the page's requests to end" },
      );
    },
  };
}
