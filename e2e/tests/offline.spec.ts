import {
  getButton,
  getCard,
  getTab,
  getText,
  getWatchSwitch,
  launchApp,
  openProduct,
  waitUntilStored,
} from '../support/app';
import { listWatches } from '../support/backend';
import { expect, test } from '../support/fixtures';
import {
  disableAirplaneMode,
  enableAirplaneMode,
  hangRequests,
  recordAnsweredRequests,
} from '../support/network';
import { HEADPHONES, importFeed, STORE_NAME } from '../support/operator';

const OFFLINE_BANNER = 'لا يوجد اتصال، نعرض البيانات المحفوظة';

test.use({ allowsNetworkErrors: true });

test.beforeEach(async ({ page }) => {
  await importFeed([HEADPHONES]);
  await launchApp(page);
  await expect(getCard(page, HEADPHONES.title)).toBeVisible();
  await waitUntilStored(page, HEADPHONES.title);
});

test.describe(() => {
  test.beforeEach(async ({ page }) => {
    await enableAirplaneMode(page);
    await launchApp(page);
  });

  test('Acceptance 9: Offline, with cached deals and the banner', async ({ page }) => {
    await expect(getCard(page, HEADPHONES.title)).toBeVisible();
    await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  });

  test('Acceptance 9: Offline, with Buy disabled', async ({ page }) => {
    await openProduct(page, HEADPHONES.title);

    await expect(getButton(page, `اشترِ من ${STORE_NAME}`)).toBeDisabled();
    await expect(getText(page, 'الشراء يحتاج إلى اتصال بالإنترنت')).toBeVisible();
  });

  test('Acceptance 9: Offline, with Search disabled', async ({ page }) => {
    await getTab(page, 'البحث').click();

    await expect(page.getByRole('searchbox')).not.toBeEditable();
    await expect(getText(page, 'البحث يحتاج إلى اتصال بالإنترنت')).toBeVisible();
  });

  test('keeps an offline watch across a restart, and sends it once', async ({ page }) => {
    await getWatchSwitch(page, HEADPHONES.title).click();
    await waitUntilStored(page, 'priceAtWatch');
    await launchApp(page);
    await getTab(page, 'الرادار').click();
    await expect(getText(page, 'بانتظار الاتصال')).toBeVisible();
    const answeredRequests = recordAnsweredRequests(page, /^\/watches\/./);

    await disableAirplaneMode(page);
    await page.waitForResponse('**/watches');
    await launchApp(page);
    await page.waitForResponse('**/watches');

    expect(answeredRequests).toMatchObject([{ method: 'PUT' }]);
    expect(await listWatches()).toHaveLength(1);
  });
});

test('shows saved deals while the network hangs', async ({ page }) => {
  await hangRequests(page);

  await launchApp(page);

  await expect(getCard(page, HEADPHONES.title)).toBeVisible();
  await expect(getText(page, OFFLINE_BANNER)).toHaveCount(0);
});
