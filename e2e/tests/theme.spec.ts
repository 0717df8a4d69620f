import type { Page } from '@playwright/test';

import { expectTheme, getButton, getCard, getRadio, launchApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { HEADPHONES, importFeed } from '../support/operator';

const CARD_BACKGROUNDS = { light: 'rgb(255, 255, 255)', dark: 'rgb(22, 29, 61)' };

async function expectDealsTheme(page: Page, scheme: keyof typeof CARD_BACKGROUNDS) {
  const card = getCard(page, HEADPHONES.title).locator('..');
  await expect(card).toHaveCSS('background-color', CARD_BACKGROUNDS[scheme]);
  await expectTheme(page, scheme);
}

test.beforeEach(async ({ page }) => {
  await importFeed([HEADPHONES]);
  await launchApp(page);
  // react-native-web misses a change of the system's theme during the app's first render.
  await expectDealsTheme(page, 'light');
});

test('Acceptance 11: Theme, following the system', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });

  await expectDealsTheme(page, 'dark');
});

test('Acceptance 11: Theme, with "light" overriding the system', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectDealsTheme(page, 'dark');

  await getButton(page, 'الإعدادات').click();
  await getRadio(page, 'فاتح').click();
  await getButton(page, 'رجوع').click();

  await expectDealsTheme(page, 'light');
});
