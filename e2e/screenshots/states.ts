import { expect, type Locator, type Page } from '@playwright/test';

import type { Product } from '@/lib/api/types';

import { getHeading, getTab, getText, launchApp, waitUntilStored } from '../support/app';
import { answerRequests, enableAirplaneMode, hangRequests } from '../support/network';

/** By name. Each brings a fresh install into its state, and returns an element that shows it. */
export type States = Record<string, (page: Page) => Promise<Locator>>;

const LONG_TITLE = `Tefal ${'مقلاة هوائية رقمية بدون زيت Easy Fry XXL سعة 6.5 لتر مع 8 برامج طهي وسلة مزدوجة، '.repeat(9)}(أسود)`;

/** The extremes of real feeds: a title of over 700 characters, a long store name, large prices. */
export function withLongText(product: Product): Product {
  return {
    ...product,
    title: LONG_TITLE,
    store: { ...product.store, name: 'الشركة المتحدة للإلكترونيات والأجهزة المنزلية' },
    currentPrice: 12_499.95,
    previousPrice: 18_999.5,
  };
}

export function withoutImages(product: Product): Product {
  return { ...product, imageUrls: [], store: { ...product.store, logoUrl: null } };
}

export async function launchTab(page: Page, tabName: string) {
  await launchApp(page);
  await getTab(page, tabName).click();
}

/** A 5xx would lead to the offline state instead. */
export function refuseRequests(page: Page, pattern: RegExp) {
  return answerRequests(page, pattern, { code: 'invalid_request' }, 400);
}

export function getSkeleton(page: Page) {
  return page.getByRole('progressbar').first();
}

export async function scrollToCenter(locator: Locator) {
  await expect(locator).toBeVisible();
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  return locator;
}

interface LoadStateOptions {
  /** Matches the request that fills the screen. */
  pattern: RegExp;
  openScreen: (page: Page) => Promise<void>;
  /** Text that the app has stored once the screen has loaded. */
  storedText: string;
  /** Supplies the content, where the demo catalog has none. */
  routeContent?: (page: Page) => Promise<void>;
}

/** The states that every screen with saved content has. */
export function createLoadStates(options: LoadStateOptions): States {
  const { pattern, openScreen, storedText, routeContent } = options;
  return {
    async skeleton(page) {
      await hangRequests(page, pattern);
      await openScreen(page);
      return getSkeleton(page);
    },
    async error(page) {
      await refuseRequests(page, pattern);
      await openScreen(page);
      return getHeading(page, 'تعذّر التحميل');
    },
    async 'offline-unsaved'(page) {
      await enableAirplaneMode(page);
      await openScreen(page);
      return getHeading(page, 'لا يوجد اتصال');
    },
    async 'offline-saved'(page) {
      await routeContent?.(page);
      await openScreen(page);
      await waitUntilStored(page, storedText);
      await page.unrouteAll();
      await enableAirplaneMode(page);
      await openScreen(page);
      return getText(page, 'نعرض البيانات المحفوظة').last();
    },
  };
}
