import { test as baseTest, expect } from '@playwright/test';

import { clearDatabase } from './backend';
import { addStore } from './operator';

export { expect };

const THIRD_PARTY_WARNINGS = [
  // React Navigation and react-native-toast-message pass these to react-native-web.
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
];

/** What Chromium itself logs for a request that fails. */
const NETWORK_ERRORS = [/^Failed to load resource/, /^WebSocket connection to .* failed/];

/**
 * Chromium drops a media query's pending change event when `matches` is read, which
 * react-native-web does on every render. Reading a second query keeps the event.
 */
function keepMediaQueryEvents() {
  const createQuery = window.matchMedia.bind(window);
  window.matchMedia = (text) =>
    Object.defineProperty(createQuery(text), 'matches', { get: () => createQuery(text).matches });
}

/** A fresh install that reaches only loopback, and whose console must stay clean. */
export const browserTest = baseTest.extend<{ allowsNetworkErrors: boolean }>({
  allowsNetworkErrors: [false, { option: true }],
  baseURL: process.env.E2E_PREVIEW_URL,

  context: async ({ context, allowsNetworkErrors }, runTest) => {
    const allowedPatterns = [
      ...THIRD_PARTY_WARNINGS,
      ...(allowsNetworkErrors ? NETWORK_ERRORS : []),
    ];
    const problems: string[] = [];
    context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
    context.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !allowedPatterns.some((pattern) => pattern.test(message.text()))) {
        problems.push(`${message.text()} (${message.location().url})`);
      }
    });
    await context.route(
      ({ hostname }) => hostname !== '127.0.0.1',
      (route) => route.abort('blockedbyclient'),
    );
    // The development bundle connects to Metro, which does not run here.
    await context.routeWebSocket(/\/(hot|message|expo-dev-plugins\/broadcast)$/, () => undefined);
    await context.addInitScript(keepMediaQueryEvents);

    await runTest(context);

    expect(problems, 'console errors, warnings and uncaught errors').toEqual([]);
  },
});

/** Also starts from a database that holds one store and nothing else. */
export const test = browserTest.extend<{ emptyStore: void }>({
  emptyStore: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
    async ({}, runTest) => {
      await clearDatabase();
      await addStore();
      await runTest();
    },
    { auto: true },
  ],
});
