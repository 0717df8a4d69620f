import dayjs from 'dayjs';

import type { Coupon, InboxItem, PricePoint, Product, Store, Watch } from '@/lib/api/types';

/** Today in the stub server's market. */
export const MARKET_TODAY = '2027-01-11';

const STORE: Store = { id: 'madar', name: 'متجر المدار', logoUrl: null };

let lastId = 0;

function createId(): string {
  lastId += 1;
  return String(lastId);
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  const id = overrides.id ?? createId();
  const currentPrice = overrides.currentPrice ?? 500;
  return {
    id,
    title: `منتج ${id}`,
    imageUrls: [],
    storeId: STORE.id,
    store: STORE,
    categoryId: 'electronics',
    currency: 'SAR',
    currentPrice,
    previousPrice: currentPrice * 1.25,
    discountPct: 20,
    lowestPrice: currentPrice * 0.8,
    highestPrice: currentPrice * 1.25,
    isLowest: false,
    referencePrice: null,
    realDiscountPct: 0,
    discountStatus: 'unverified',
    dealStartedAt: null,
    lastDropAt: null,
    firstSeenAt: '2026-12-03T03:00:00.000Z',
    firstSeenDate: '2026-12-03',
    updatedAt: `${MARKET_TODAY}T03:00:00.000Z`,
    lastImportedAt: new Date().toISOString(),
    buyUrl: `https://store.example/products/${id}`,
    shareUrl: `https://laqta.example/p/${id}`,
    isAffiliate: false,
    inStock: true,
    sparkline: [],
    ...overrides,
  };
}

/** One point a day, oldest first, ending on MARKET_TODAY. */
export function buildPricePoints(prices: number[]): PricePoint[] {
  return prices.map((price, index) => ({
    date: dayjs(MARKET_TODAY)
      .subtract(prices.length - 1 - index, 'day')
      .format('YYYY-MM-DD'),
    price,
  }));
}

export function buildWatch(overrides: Partial<Watch> = {}): Watch {
  const product = overrides.product ?? buildProduct();
  return {
    productId: product.id,
    product,
    isAvailable: true,
    priceAtWatch: product.currentPrice,
    lastNotifiedPrice: product.currentPrice,
    notifyRise: false,
    targetPrice: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildInboxItem(overrides: Partial<InboxItem> = {}): InboxItem {
  return {
    id: `alert-${createId()}`,
    type: 'drop',
    title: 'انخفض السعر ١٠٪',
    body: 'سماعات لاسلكية: من ٥٠٠ إلى ٤٥٠ ر.س',
    productId: null,
    couponId: null,
    receivedAt: new Date().toISOString(),
    oldPrice: null,
    newPrice: null,
    currency: null,
    isBroadcast: false,
    isPushed: false,
    ...overrides,
  };
}

export function buildCoupon(overrides: Partial<Coupon> = {}): Coupon {
  const id = overrides.id ?? createId();
  return {
    id,
    storeId: STORE.id,
    store: STORE,
    code: `SAVE${id}`,
    descriptionAr: 'خصم على السماعات',
    startsAt: '2020-01-01T00:00:00.000Z',
    expiresAt: null,
    ...overrides,
  };
}
