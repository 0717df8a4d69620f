import path from 'node:path';

import { expectTheme } from '../support/app';
import { browserTest as test, expect } from '../support/fixtures';
import { ROOT_DIRECTORY } from '../support/paths';
import { CHART_STATES, PRODUCT_STATES } from './productStates';
import { DEALS_STATES, SEARCH_STATES } from './listStates';
import { COUPON_STATES, INBOX_STATES, RADAR_STATES, SETTINGS_STATES } from './tabStates';

const STATES_BY_SCREEN = {
  deals: DEALS_STATES,
  product: PRODUCT_STATES,
  chart: CHART_STATES,
  search: SEARCH_STATES,
  radar: RADAR_STATES,
  coupons: COUPON_STATES,
  inbox: INBOX_STATES,
  settings: SETTINGS_STATES,
};
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

// Reduced motion ends each of the app's animations at once.
test.use({ allowsNetworkErrors: true, contextOptions: { reducedMotion: 'reduce' } });

/** Keeps a toast on screen while the pictures are taken. */
function disableLongTimers() {
  const startTimer = window.setTimeout.bind(window);
  Object.assign(window, {
    setTimeout: (handler: TimerHandler, delayMs = 0, ...values: unknown[]) =>
      delayMs < 3000 ? startTimer(handler, delayMs, ...values) : 0,
  });
}

function loadImages() {
  for (const image of document.images) image.loading = 'eager';
  return Promise.allSettled([...document.images].map((image) => image.decode()));
}

for (const [screenIndex, [screenName, states]] of Object.entries(STATES_BY_SCREEN).entries()) {
  for (const [stateName, showState] of Object.entries(states)) {
    for (const viewport of VIEWPORTS) {
      const name = `${screenIndex + 1}-${screenName}-${stateName}-${viewport.width}`;

      test(name, async ({ page }) => {
        await page.setViewportSize(viewport);
        await page.addInitScript(disableLongTimers);
        const subject = await showState(page);
        await expect(subject).toBeInViewport();
        // Waits until the subject has stopped moving.
        await (await subject.elementHandle()).waitForElementState('stable');
        await page.evaluate(loadImages);

        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await expectTheme(page, colorScheme);
          await page.screenshot({
            path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}-${colorScheme}.png`),
            animations: 'disabled',
          });
        }
      });
    }
  }
}
