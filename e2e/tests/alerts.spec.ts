import {
  getButton,
  getCard,
  getHeading,
  getTab,
  getText,
  getToast,
  launchApp,
  waitForDeviceId,
  watchProducts,
} from '../support/app';
import { findDevice, listWatches, announceCoupons } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { HEADPHONES, importCoupons, importFeed, KETTLE } from '../support/operator';

test.describe(() => {
  test.beforeEach(async ({ page }) => {
    await importFeed([HEADPHONES]);
    await launchApp(page);
    await watchProducts(page, [HEADPHONES.title]);
  });

  test('Acceptance 5: Watch and drop alert, pushed to the open app', async ({ page }) => {
    // Only a push raises this toast, and it can arrive before the import's process has ended.
    await Promise.all([
      expect(getToast(page)).toContainText('انخفض السعر ١٠٪'),
      importFeed([{ ...HEADPHONES, price: 450 }]),
    ]);
  });

  test('Acceptance 5: Watch and drop alert, listed in the inbox', async ({ page }) => {
    await importFeed([{ ...HEADPHONES, price: 450 }]);

    await getTab(page, 'الإشعارات').click();

    await expect(getCard(page, 'انخفض السعر ١٠٪')).toContainText(/من ٥٠٠ إلى ٤٥٠/);
  });

  test('Acceptance 5: Watch and drop alert, shown on Radar as −10%', async ({ page }) => {
    await getTab(page, 'الرادار').click();
    await expect(getText(page, 'بلا تغيير')).toBeVisible();

    await importFeed([{ ...HEADPHONES, price: 450 }]);

    await expect(getCard(page, HEADPHONES.title)).toContainText('−١٠٪');
  });

  test('Acceptance 6: Rise alerts off and on, no alert while off', async ({ page }) => {
    const { alertCount } = await importFeed([{ ...HEADPHONES, price: 550 }]);

    expect(alertCount).toBe(0);
    await getTab(page, 'الرادار').click();
    await expect(getText(page, '+١٠٪')).toBeVisible();
    await getTab(page, 'الإشعارات').click();
    await expect(getText(page, 'لا إشعارات بعد')).toBeVisible();
  });

  test('Acceptance 6: Rise alerts off and on, an alert while on', async ({ page }) => {
    await getTab(page, 'الرادار').click();
    await page.getByRole('switch', { name: 'تنبيه عند الارتفاع' }).click();
    await expect.poll(listWatches).toMatchObject([{ notify_rise: true }]);

    await importFeed([{ ...HEADPHONES, price: 550 }]);

    await getTab(page, 'غير المقروءة: ١').click();
    await expect(getCard(page, 'ارتفع السعر ١٠٪')).toContainText(/من ٥٠٠ إلى ٥٥٠/);
  });
});

test('Acceptance 12: Inbox read state', async ({ page }) => {
  const products = [HEADPHONES, KETTLE, { id: 'watch', title: 'ساعة ذكية', price: 900 }];
  await importFeed(products);
  await launchApp(page);
  await watchProducts(
    page,
    products.map(({ title }) => title),
  );
  await importFeed(products.map((product) => ({ ...product, price: product.price - 50 })));
  const inboxTab = getTab(page, 'الإشعارات');
  await expect(inboxTab).toContainText('٣');
  await inboxTab.click();

  await getCard(page, 'غير مقروء').filter({ hasText: KETTLE.title }).click();
  await expect(getHeading(page, KETTLE.title)).toBeVisible();
  await getButton(page, 'رجوع').click();
  await expect(inboxTab).toContainText('٢');

  await getButton(page, 'قراءة الكل').click();
  await expect(inboxTab).not.toContainText(/[٠-٩]/);
});

test('opens the coupon of an inbox item', async ({ page }) => {
  await launchApp(page);
  // A broadcast reaches the devices that were registered before it.
  const deviceId = await waitForDeviceId(page);
  await expect.poll(() => findDevice(deviceId)).toBeDefined();
  await importCoupons([{ code: 'SAVE20' }]);
  await announceCoupons();

  await getTab(page, 'الإشعارات').click();
  await getCard(page, 'كوبون جديد من متجر المدار').click();

  await expect(getText(page, 'من الإشعار')).toBeVisible();
  await expect(getButton(page, 'نسخ الكود SAVE20')).toBeVisible();
});
