import type { Page } from '@playwright/test';

import type { InboxItem, Product, Watch } from '@/lib/api/types';
import { buildInboxItem, buildWatch } from '@/test/factories';

import {
  getButton,
  getCard,
  getHeading,
  getText,
  getToast,
  launchApp,
  swipeCard,
} from '../support/app';
import { fetchDeals } from '../support/backend';
import { answerRequests, enableAirplaneMode, hangRequests } from '../support/network';
import {
  createLoadStates,
  launchTab,
  refuseRequests,
  scrollToCenter,
  type States,
  withLongText,
  withoutImages,
} from './states';

const WATCHES = /^\/watches$/;
const INBOX = /^\/inbox/;
const COUPONS = /^\/coupons/;
const RESET = /^\/devices\/.+\/watches/;

const INBOX_ITEMS: Partial<InboxItem>[] = [
  { type: 'drop', title: 'انخفض السعر ١٠٪', body: 'سماعات لاسلكية: من ٥٠٠ إلى ٤٥٠ ر.س' },
  { type: 'lowest', title: 'أقل سعر مسجّل', body: 'Tefal مقلاة هوائية 4.2 لتر بـ ٢٨٩ ر.س' },
  {
    type: 'coupon',
    title: 'كوبون جديد من متجر المدار',
    body: 'خصم ١٥٪ على الجوالات',
    couponId: '1',
  },
  { type: 'rise', title: 'ارتفع السعر ٨٪', body: 'ساعة ذكية: من ٨٩٩ إلى ٩٦٩ ر.س' },
  {
    type: 'deal',
    title: 'عروض اليوم: خصم حقيقي ٣٥٪',
    body: 'آلة قهوة بـ ٦٤٩ ر.س، و١٢ خصمًا حقيقيًا آخر',
  },
];

const openRadar = (page: Page) => launchTab(page, 'الرادار');
const openCoupons = (page: Page) => launchTab(page, 'الكوبونات');
const openInbox = (page: Page) => launchTab(page, 'الإشعارات');

/** A fall, a rise with a target, no change, and so on in turn. */
async function routeWatches(page: Page, changeWatch = (watch: Watch) => watch) {
  const watches = (await fetchDeals('pageSize=6')).map((product, index) =>
    buildWatch({
      product,
      priceAtWatch: Math.round(product.currentPrice * [1.2, 0.9, 1][index % 3]!),
      notifyRise: index % 3 === 1,
      targetPrice: index % 3 === 1 ? Math.round(product.currentPrice * 0.8) : null,
      createdAt: new Date(Date.now() - index * 60_000).toISOString(),
    }),
  );
  await answerRequests(page, WATCHES, { items: watches.map(changeWatch) });
  await setPermission(page, 'granted');
}

async function showWatches(page: Page, changeWatch?: (watch: Watch) => Watch) {
  await routeWatches(page, changeWatch);
  await openRadar(page);
  return getCard(page, 'عند المتابعة').first();
}

function showWatchedProducts(page: Page, changeProduct: (product: Product) => Product) {
  return showWatches(page, (watch) => ({ ...watch, product: changeProduct(watch.product) }));
}

async function setPermission(page: Page, permission: string) {
  await launchApp(page);
  await page.evaluate(`fakePush.setPermission('${permission}')`);
}

function routeInbox(page: Page, overrides = INBOX_ITEMS) {
  const items = overrides.map((item, index) =>
    buildInboxItem({
      ...item,
      receivedAt: new Date(Date.now() - index * 15 * 3_600_000).toISOString(),
    }),
  );
  return answerRequests(page, INBOX, { items, nextSince: new Date().toISOString() });
}

async function showInbox(page: Page, overrides?: Partial<InboxItem>[]) {
  await routeInbox(page, overrides);
  await openInbox(page);
  return getCard(page, 'غير مقروء').first();
}

function createSwipeStates(showList: States[string]): States {
  return {
    async swipe(page) {
      const row = await showList(page);
      await swipeCard(page, row);
      return row;
    },
    async 'undo-toast'(page) {
      await swipeCard(page, await showList(page));
      await page.mouse.up();
      return getButton(page, 'تراجع');
    },
  };
}

async function openSettings(page: Page) {
  await launchApp(page);
  await getButton(page, 'الإعدادات').click();
}

async function openResetDialog(page: Page) {
  await openSettings(page);
  await getCard(page, 'إعادة ضبط معرّف الجهاز').click();
  return getButton(page, 'إعادة الضبط');
}

export const RADAR_STATES: States = {
  ...createLoadStates({
    pattern: WATCHES,
    openScreen: openRadar,
    storedText: 'priceAtWatch',
    routeContent: routeWatches,
  }),
  ...createSwipeStates(showWatches),
  content: showWatches,
  async empty(page) {
    await openRadar(page);
    return getHeading(page, 'رادارك فارغ');
  },
  async 'alerts-off'(page) {
    await routeWatches(page);
    await setPermission(page, 'denied');
    await openRadar(page);
    return getText(page, 'التنبيهات متوقفة');
  },
  unavailable: (page) =>
    showWatches(page, (watch) => ({ ...watch, isAvailable: watch.notifyRise })),
  'out-of-stock': (page) =>
    showWatchedProducts(page, (product) => ({ ...product, inStock: false })),
  'long-titles': (page) => showWatchedProducts(page, withLongText),
  'missing-images': (page) => showWatchedProducts(page, withoutImages),
};

export const COUPON_STATES: States = {
  ...createLoadStates({ pattern: COUPONS, openScreen: openCoupons, storedText: 'descriptionAr' }),
  async content(page) {
    await openCoupons(page);
    return getCard(page, 'نسخ الكود').first();
  },
  async empty(page) {
    await answerRequests(page, COUPONS, { items: [] });
    await openCoupons(page);
    return getHeading(page, 'لا توجد كوبونات الآن');
  },
  async 'copy-toast'(page) {
    await page.context().grantPermissions(['clipboard-write']);
    await openCoupons(page);
    await getCard(page, 'نسخ الكود').first().click();
    return getToast(page);
  },
  async highlighted(page) {
    await (await showInbox(page, [{ type: 'coupon', couponId: '1' }])).click();
    return getText(page, 'من الإشعار');
  },
  async expired(page) {
    await (await showInbox(page, [{ type: 'coupon', couponId: '0' }])).click();
    return getText(page, 'انتهت صلاحية الكوبون');
  },
};

export const INBOX_STATES: States = {
  ...createLoadStates({
    pattern: INBOX,
    openScreen: openInbox,
    storedText: 'receivedAt',
    routeContent: routeInbox,
  }),
  ...createSwipeStates(showInbox),
  content: showInbox,
  async read(page) {
    await showInbox(page);
    await getButton(page, 'قراءة الكل').click();
    return getText(page, 'قرأت كل الإشعارات');
  },
  async empty(page) {
    await routeInbox(page, []);
    await openInbox(page);
    return getHeading(page, 'لا إشعارات بعد');
  },
};

export const SETTINGS_STATES: States = {
  async content(page) {
    await openSettings(page);
    return getHeading(page, 'المظهر');
  },
  async about(page) {
    await openSettings(page);
    return scrollToCenter(getCard(page, 'الدعم'));
  },
  'reset-dialog': openResetDialog,
  async 'reset-pending'(page) {
    await hangRequests(page, RESET);
    await (await openResetDialog(page)).click();
    return getButton(page, 'جارٍ إعادة الضبط');
  },
  async 'reset-failed'(page) {
    await refuseRequests(page, RESET);
    await (await openResetDialog(page)).click();
    return getText(page, 'تعذّرت إعادة الضبط');
  },
  async 'reset-offline'(page) {
    await enableAirplaneMode(page);
    await openResetDialog(page);
    return getText(page, 'إعادة الضبط تحتاج إلى اتصال');
  },
};
