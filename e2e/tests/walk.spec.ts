import {
  getButton,
  getCard,
  getChart,
  getHeading,
  getRadio,
  getTab,
  getText,
  getToast,
  launchApp,
  openProduct,
  swipeCard,
  watchProducts,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  HEADPHONES,
  importCoupons,
  importFeed,
  importHistory,
  KETTLE,
  repeatPrice,
} from '../support/operator';

// The fixture fails this test, like every other, on a console error or warning.
test('a walk through every screen leaves the console clean', async ({ page }) => {
  await importFeed([HEADPHONES, KETTLE]);
  await importHistory({ [HEADPHONES.id]: repeatPrice(1000, 39) });
  await importCoupons([{ code: 'SAVE20' }]);
  await launchApp(page);

  await test.step('Deals', async () => {
    await getCard(page, 'الترتيب:').click();
    await getRadio(page, 'الأقل سعرًا').click();
    await page.getByRole('checkbox', { name: 'الخصومات الحقيقية فقط' }).click();
    await expect(getCard(page, KETTLE.title)).toHaveCount(0);
    await watchProducts(page, [HEADPHONES.title]);
  });

  await test.step('Product', async () => {
    await openProduct(page, HEADPHONES.title);
    await getRadio(page, 'الكل').click();
    await getChart(page).tap();
    await getCard(page, 'السعر المستهدف').click();
    await page.getByRole('textbox', { name: 'نبّهني عند هذا السعر أو أقل' }).fill('٤٦٠');
    await getButton(page, 'حفظ').click();
    await expect(getText(page, 'هدفك ٤٦٠')).toBeVisible();
    await getButton(page, 'رجوع').click();
  });

  await test.step('Settings', async () => {
    await getButton(page, 'الإعدادات').click();
    await getRadio(page, 'داكن').click();
    await page.getByRole('switch', { name: 'ملخص العروض اليومي' }).click();
    await getCard(page, 'إعادة ضبط معرّف الجهاز').click();
    await getButton(page, 'إلغاء').click();
    await getButton(page, 'رجوع').click();
  });

  await test.step('Search', async () => {
    await getTab(page, 'البحث').click();
    await getButton(page, 'لابتوب').click();
    await expect(getHeading(page, 'لا توجد نتائج')).toBeVisible();
    await page.getByRole('searchbox').fill('غلايه');
    await expect(getCard(page, KETTLE.title)).toBeVisible();
  });

  await test.step('Coupons', async () => {
    await getTab(page, 'الكوبونات').click();
    await expect(getButton(page, 'نسخ الكود SAVE20')).toBeVisible();
  });

  await test.step('Inbox', async () => {
    await importFeed([{ ...HEADPHONES, price: 450 }, KETTLE]);
    await getTab(page, 'الإشعارات').click();
    await swipeCard(page, getCard(page, 'وصل إلى سعرك المستهدف'));
    await page.mouse.up();
    await expect(getToast(page)).toContainText('حُذف الإشعار');
  });

  await test.step('Radar', async () => {
    await getTab(page, 'الرادار').click();
    await swipeCard(page, getCard(page, 'عند المتابعة'));
    await page.mouse.up();
    await expect(getHeading(page, 'رادارك فارغ')).toBeVisible();
    await getButton(page, 'تراجع').click();
    await expect(getText(page, 'بلغ هدفك ٤٦٠')).toBeVisible();
  });
});
