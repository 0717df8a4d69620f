import type { Page, Route } from '@playwright/test';

import { API_URL } from './backend';

/** Handles the API requests whose path and query match `pattern`. A later route takes precedence. */
export async function routeApi(page: Page, pattern: RegExp, handler: (route: Route) => unknown) {
  await page.route(
    ({ origin, pathname, search }) => origin === API_URL && pattern.test(pathname + search),
    handler,
  );
}

/** Call before a launch. Matching requests get no answer, and never time out. */
export async function hangRequests(page: Page, pattern = /./) {
  await routeApi(page, pattern, () => undefined);
  await page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => undefined }),
  );
}

export function answerRequests(page: Page, pattern: RegExp, json: unknown, status = 200) {
  return routeApi(page, pattern, (route) => route.fulfill({ json, status }));
}

/** Returns a list that grows by each API request to a matching path that gets an answer. */
export function recordAnsweredRequests(page: Page, pattern: RegExp) {
  const requests: { method: string; url: URL }[] = [];
  page.on('requestfinished', (request) => {
    const url = new URL(request.url());
    if (url.origin === API_URL && pattern.test(url.pathname)) {
      requests.push({ method: request.method(), url });
    }
  });
  return requests;
}

export async function enableAirplaneMode(page: Page) {
  // A phone has the app installed, so Playwright fetches the preview's own files for the browser.
  await page
    .context()
    .route(`${process.env.E2E_PREVIEW_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
  await page.context().setOffline(true);
}

export async function disableAirplaneMode(page: Page) {
  // Chromium takes a page that Playwright served for a public one, which must ask for loopback.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(false);
}
