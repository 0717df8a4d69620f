import { expect, type Page } from '@playwright/test';

import type { ChartRange, Product } from '@/lib/api/types';
import { buildPricePoints } from '@/test/factories';
import { createChart } from '@/test/stubRoutes';

import {
  getButton,
  getCard,
  getChart,
  getHeading,
  getRadio,
  getText,
  launchApp,
  waitUntilStored,
} from '../support/app';
import { fetchDeals } from '../support/backend';
import { answerRequests, enableAirplaneMode, hangRequests, routeApi } from '../support/network';
import { repeatPrice } from '../support/operator';
import {
  createLoadStates,
  getSkeleton,
  refuseRequests,
  scrollToCenter,
  type States,
  withLongText,
  withoutImages,
} from './states';

const PRODUCT = /^\/products\/\w+$/;
const PRICES = /\/prices\?/;

function isBestDeal({ discountStatus, isLowest }: Product) {
  return discountStatus === 'genuine' && isLowest;
}

async function findDemoProduct(isMatch = isBestDeal) {
  for (let pageNumber = 1; ; pageNumber += 1) {
    const products = await fetchDeals(`pageSize=50&page=${pageNumber}`);
    expect(products, 'the demo catalog has a matching product').not.toEqual([]);
    const product = products.find(isMatch);
    if (product) return product;
  }
}

async function launchProduct(page: Page, isMatch?: (product: Product) => boolean) {
  await launchApp(page, `/product/${(await findDemoProduct(isMatch)).id}`);
}

async function launchChangedProduct(page: Page, changeProduct: (product: Product) => Product) {
  await answerRequests(page, PRODUCT, changeProduct(await findDemoProduct()));
  await launchProduct(page);
  return getText(page, 'آخر تحديث').last();
}

async function showStatus(page: Page, status: Product['discountStatus'], label: string) {
  await launchProduct(page, ({ discountStatus }) => discountStatus === status);
  return scrollToCenter(page.getByText(label, { exact: true }).filter({ visible: true }).last());
}

async function openTargetSheet(page: Page) {
  await launchProduct(page);
  await page.getByRole('switch', { name: 'على رادارك' }).click();
  await getCard(page, 'السعر المستهدف').click();
}

/** A price of 0 is a day without a point. */
async function showHistory(page: Page, prices: number[], rangeLabel = 'الكل') {
  const points = buildPricePoints(prices).filter(({ price }) => price > 0);
  await routeApi(page, PRICES, (route) => {
    const range = new URL(route.request().url()).searchParams.get('range') as ChartRange;
    return route.fulfill({ json: createChart(points, range) });
  });
  await launchChangedProduct(page, (product) => ({ ...product, firstSeenDate: points[0]!.date }));
  return selectRange(page, rangeLabel);
}

async function selectRange(page: Page, rangeLabel: string) {
  await getRadio(page, rangeLabel).click();
  const content = page.locator('[aria-busy=false]', { hasText: /أدنى سعر|لا يوجد تاريخ/ });
  return scrollToCenter(content);
}

async function showDemoRange(page: Page, rangeLabel: string) {
  await launchProduct(page);
  return selectRange(page, rangeLabel);
}

export const PRODUCT_STATES: States = {
  // The pattern includes Deals, whose card would fill the screen.
  ...createLoadStates({
    pattern: /^\/products/,
    openScreen: launchProduct,
    storedText: 'priceChart',
  }),
  async content(page) {
    await launchProduct(page);
    await expect(getChart(page)).toBeAttached();
    return getText(page, 'آخر تحديث').last();
  },
  async 'watch-settings'(page) {
    await launchProduct(page);
    await expect(getChart(page)).toBeAttached();
    return scrollToCenter(getText(page, 'نبّهني عند الارتفاع أيضًا'));
  },
  async 'other-stores'(page) {
    const product = await findDemoProduct();
    const items = (await fetchDeals('pageSize=4'))
      .filter(({ storeId }) => storeId !== product.storeId)
      .map((offer, index) => ({ ...offer, currentPrice: product.currentPrice + (index - 1) * 20 }));
    await answerRequests(page, /\/offers/, { items });
    await launchProduct(page);
    await expect(getChart(page)).toBeAttached();
    return scrollToCenter(getHeading(page, 'في متاجر أخرى'));
  },
  overstated: (page) => showStatus(page, 'overstated', 'خصم مبالغ فيه'),
  'no-reduction': (page) => showStatus(page, 'no_reduction', 'لا خصم فعلي'),
  unverified: (page) => showStatus(page, 'unverified', 'قيد التحقق'),
  async 'out-of-stock'(page) {
    await launchProduct(page, ({ inStock }) => !inStock);
    return scrollToCenter(getText(page, 'هذا آخر سعر سجّلناه وهو متوفر'));
  },
  async unavailable(page) {
    await launchApp(page, '/product/0');
    return getHeading(page, 'هذا العرض لم يعد متاحًا');
  },
  'long-title': (page) => launchChangedProduct(page, withLongText),
  async 'long-title-expanded'(page) {
    await launchChangedProduct(page, withLongText);
    await getButton(page, 'عرض الاسم كاملًا').click();
    return getHeading(page, 'Tefal');
  },
  'missing-image': (page) => launchChangedProduct(page, withoutImages),
  async 'target-sheet'(page) {
    await openTargetSheet(page);
    return getButton(page, 'حفظ');
  },
  async 'target-sheet-invalid'(page) {
    await openTargetSheet(page);
    await page.getByRole('textbox').fill('٩٩٩٩٩');
    await getButton(page, 'حفظ').click();
    return getText(page, 'اكتب سعرًا أقل من');
  },
};

export const CHART_STATES: States = {
  '07-days': (page) => showDemoRange(page, '٧ أيام'),
  '30-days': (page) => showDemoRange(page, '٣٠ يومًا'),
  all: (page) => showDemoRange(page, 'الكل'),
  async touched(page) {
    const content = await showDemoRange(page, 'الكل');
    await getChart(page).tap();
    return content;
  },
  async target(page) {
    await openTargetSheet(page);
    await page.getByRole('dialog').getByRole('radio').first().click();
    await getButton(page, 'حفظ').click();
    // The closing sheet scrolls back to the row that opened it.
    await expect(page.getByRole('dialog')).toHaveCount(0);
    return scrollToCenter(getChart(page).filter({ hasText: 'هدفك' }));
  },
  flat: (page) => showHistory(page, repeatPrice(199, 45)),
  gap: (page) => showHistory(page, [700, 700, 700, ...repeatPrice(0, 5), 500, 500]),
  'one-point': (page) => showHistory(page, [250]),
  'two-points': (page) => showHistory(page, [250, 199]),
  'empty-range': (page) => showHistory(page, [300, 280, ...repeatPrice(0, 12)], '٧ أيام'),
  'off-scale': (page) => showHistory(page, [900, 250, ...repeatPrice(520, 30), 479], '٣٠ يومًا'),
  'five-years': (page) =>
    showHistory(
      page,
      Array.from({ length: 60 }, (_, month) =>
        repeatPrice(3200 - month * 18 + ((month * 7) % 5) * 120, 30),
      ).flat(),
    ),
  async skeleton(page) {
    await hangRequests(page, PRICES);
    await launchProduct(page);
    await expect(getHeading(page, 'تاريخ السعر')).toBeVisible();
    return scrollToCenter(getSkeleton(page));
  },
  async error(page) {
    await refuseRequests(page, PRICES);
    await launchProduct(page);
    return scrollToCenter(getText(page, 'تعذّر تحميل تاريخ السعر'));
  },
  async 'saved-copy'(page) {
    await launchProduct(page);
    await waitUntilStored(page, 'priceChart');
    await enableAirplaneMode(page);
    await launchProduct(page);
    return scrollToCenter(page.locator('[aria-busy=false]', { hasText: 'نسخة محفوظة بتاريخ' }));
  },
};
