import { expect, type Page } from '@playwright/test';

import type { Product } from '@/lib/api/types';

import {
  getButton,
  getCard,
  getHeading,
  getRadio,
  getText,
  getToast,
  launchApp,
  scrollList,
} from '../support/app';
import { fetchDeals } from '../support/backend';
import { answerRequests, enableAirplaneMode, hangRequests } from '../support/network';
import {
  createLoadStates,
  getSkeleton,
  launchTab,
  refuseRequests,
  type States,
  withLongText,
  withoutImages,
} from './states';

const DEALS = /^\/products\?/;
const SEARCH = /^\/search\?/;
const SECOND_PAGE = /[?&]page=2/;

function getFirstCard(page: Page) {
  return getCard(page, 'ر.س').first();
}

function answerOnePage(page: Page, pattern: RegExp, items: Product[]) {
  return answerRequests(page, pattern, { items, page: 1, pageSize: 20, hasNextPage: false });
}

async function launchWithDeals(page: Page, changeProduct: (product: Product) => Product) {
  await answerOnePage(page, DEALS, (await fetchDeals()).map(changeProduct));
  await launchApp(page);
  return getFirstCard(page);
}

async function searchFor(page: Page, query = 'جوال') {
  await launchTab(page, 'البحث');
  await page.getByRole('searchbox').fill(query);
  await page.keyboard.press('Enter');
}

/** The three ends of a paged list. */
function createFooterStates(pattern: RegExp, openList: (page: Page) => Promise<void>): States {
  async function scrollToFooter(page: Page, footer = getSkeleton(page)) {
    await openList(page);
    // The list's height grows as it measures its rows.
    await expect(async () => {
      await scrollList(getFirstCard(page), 100_000);
      await expect(footer).toBeInViewport({ ratio: 1, timeout: 1000 });
    }).toPass();
    return footer;
  }

  return {
    async 'loading-more'(page) {
      await hangRequests(page, SECOND_PAGE);
      return scrollToFooter(page);
    },
    async 'failed-page'(page) {
      await refuseRequests(page, SECOND_PAGE);
      return scrollToFooter(page, getButton(page, 'إعادة المحاولة'));
    },
    async end(page) {
      await answerOnePage(page, pattern, await fetchDeals('pageSize=6'));
      return scrollToFooter(page, getText(page, 'وصلت إلى نهاية القائمة'));
    },
  };
}

export const DEALS_STATES: States = {
  ...createLoadStates({
    pattern: /^\/(products|categories)/,
    openScreen: launchApp,
    storedText: 'productPages',
  }),
  ...createFooterStates(DEALS, launchApp),
  async content(page) {
    await launchApp(page);
    return getFirstCard(page);
  },
  async empty(page) {
    await answerOnePage(page, DEALS, []);
    await launchApp(page);
    return getHeading(page, 'لا توجد عروض الآن');
  },
  async 'no-match'(page) {
    await answerOnePage(page, /discountStatus=genuine/, []);
    await launchApp(page);
    await page.getByRole('checkbox').click();
    return getHeading(page, 'لا توجد عروض مطابقة');
  },
  async 'sort-sheet'(page) {
    await launchApp(page);
    await expect(getFirstCard(page)).toBeVisible();
    await getCard(page, 'الترتيب:').click();
    return getRadio(page, 'الأعلى سعرًا');
  },
  async 'watch-toast'(page) {
    await launchApp(page);
    await page.getByRole('switch').first().click();
    return getToast(page);
  },
  async 'server-down'(page) {
    await answerRequests(page, /./, { code: 'database_unavailable' }, 503);
    await launchApp(page);
    return getButton(page, 'إعادة المحاولة');
  },
  'long-titles': (page) => launchWithDeals(page, withLongText),
  'missing-images': (page) => launchWithDeals(page, withoutImages),
  'out-of-stock': (page) => launchWithDeals(page, (product) => ({ ...product, inStock: false })),
};

export const SEARCH_STATES: States = {
  ...createFooterStates(SEARCH, searchFor),
  async start(page) {
    await launchTab(page, 'البحث');
    return getHeading(page, 'ابحث قبل أن تشتري');
  },
  async recent(page) {
    for (const query of ['قهوة', 'سماعات لاسلكية', 'iPhone']) await searchFor(page, query);
    await getButton(page, 'مسح النص').click();
    return getHeading(page, 'آخر عمليات البحث');
  },
  async content(page) {
    await searchFor(page);
    return getFirstCard(page);
  },
  async skeleton(page) {
    await hangRequests(page, SEARCH);
    await searchFor(page);
    return getSkeleton(page);
  },
  async empty(page) {
    await searchFor(page, 'غواصة نووية');
    return getHeading(page, 'لا توجد نتائج');
  },
  async error(page) {
    await refuseRequests(page, SEARCH);
    await searchFor(page);
    return getHeading(page, 'تعذّر التحميل');
  },
  async offline(page) {
    await enableAirplaneMode(page);
    await launchTab(page, 'البحث');
    return getHeading(page, 'البحث يحتاج إلى اتصال');
  },
};
