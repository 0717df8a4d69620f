import { getButton, getTab, getText, getToast, launchApp } from '../support/app';
import { getMarketDate } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { importCoupons } from '../support/operator';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(async ({ page }) => {
  await importCoupons([
    { code: 'Save-20', expiryDate: getMarketDate(5) },
    { code: 'EXPIRED10', expiryDate: getMarketDate(-1) },
  ]);
  await launchApp(page);
  await getTab(page, 'الكوبونات').click();
});

test('Acceptance 8: Copy coupon, with the exact code and a toast', async ({ page }) => {
  await getButton(page, 'نسخ الكود Save-20').click();

  await expect(getToast(page)).toContainText('تم نسخ الكود');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Save-20');
});

test('Acceptance 8: Copy coupon, with no expired coupon listed', async ({ page }) => {
  await expect(getText(page, 'Save-20')).toBeVisible();
  await expect(getText(page, 'EXPIRED10')).toHaveCount(0);
});
