import {
  getButton,
  getCard,
  getHeading,
  getRadio,
  getTab,
  getToast,
  launchApp,
  openProduct,
} from '../support/app';
import { API_URL, fetchDeals } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { recordAnsweredRequests } from '../support/network';
import { HEADPHONES, importFeed, STORE_NAME } from '../support/operator';

test.beforeEach(async () => {
  await importFeed([HEADPHONES]);
});

test('Acceptance 10: Share', async ({ page }) => {
  const [product] = await fetchDeals();
  await launchApp(page);
  await openProduct(page, HEADPHONES.title);

  await getButton(page, 'مشاركة').click();

  // The preview's stand-in for the share sheet is a toast.
  await expect(getToast(page)).toContainText(
    new RegExp(`${HEADPHONES.title}.*٥٠٠\\sر\\.س.*${API_URL}/p/${product!.id}`, 's'),
  );
});

for (const pathPrefix of ['/product/', '/p/']) {
  test(`opens ${pathPrefix}{id} from a cold start, with Back leading to Deals`, async ({
    page,
  }) => {
    const [product] = await fetchDeals();

    await launchApp(page, pathPrefix + product!.id);
    await expect(getHeading(page, HEADPHONES.title)).toBeVisible();
    await getButton(page, 'رجوع').click();

    await expect(getTab(page, 'العروض')).toHaveAttribute('aria-selected', 'true');
    await expect(getCard(page, HEADPHONES.title)).toBeVisible();
  });
}

test('loads only the first page of Deals behind a linked product', async ({ page }) => {
  await importFeed(Array.from({ length: 60 }, (_, index) => ({ ...HEADPHONES, id: `p${index}` })));
  const [product] = await fetchDeals();
  const requests = recordAnsweredRequests(page, /^\/products$/);

  await launchApp(page, `/product/${product!.id}`);
  await expect(page.locator('[role=button][aria-label*="ر.س"]').first()).toBeAttached();
  // A later round trip, by whose end a second page would have arrived.
  await Promise.all([page.waitForResponse(/range=all/), getRadio(page, 'الكل').click()]);

  expect(requests.map(({ url }) => url.searchParams.get('page'))).toEqual(['1']);
});

test("opens the store's page from Buy", async ({ page, context }) => {
  await launchApp(page);
  await openProduct(page, HEADPHONES.title);
  await context.route('https://store.example/*', (route) => route.fulfill({ body: '' }));
  const storePage = context.waitForEvent('page');

  await getButton(page, `اشترِ من ${STORE_NAME}`).click();

  await expect(await storePage).toHaveURL(`https://store.example/${HEADPHONES.id}`);
});
