import { and, desc, eq } from 'drizzle-orm';

import { getToday, type Context } from '../../src/context.js';
import { watches, type WatchRow } from '../../src/db/schema/devices.js';
import { alerts } from '../../src/db/schema/notifications.js';
import { products, type ProductRow } from '../../src/db/schema/products.js';
import { OperatorError } from '../../src/lib/errors.js';
import { MONEY_SCALE, toMajorUnits, type Money } from '../../src/lib/money.js';
import { parseProductId } from '../../src/modules/catalog/productId.js';
import { importFeed } from '../../src/modules/imports/importFeed.js';
import { shouldDeferPrice } from '../../src/modules/imports/outliers.js';
import { MIN_CHANGE_PCT } from '../../src/modules/pricing/discount.js';
import { buildFeedRows } from './feeds.js';
import { listListings } from './listings.js';

const DEFAULT_PRICE_RATIO = 0.9;
const HALALA: Money = MONEY_SCALE / 100;

export interface PriceChangeRequest {
  /** Defaults to the most recently watched product. */
  productId?: string;
  /** Defaults to 10% below the current price. */
  price?: Money;
}

export interface PriceChange {
  /** As it was before the change. */
  product: ProductRow;
  price: Money;
  /** One sentence for each watch of the product. */
  watchOutcomes: string[];
}

async function getProduct({ database }: Context, productId?: string): Promise<ProductRow> {
  const isAvailable = eq(products.isAvailable, true);
  if (productId !== undefined) {
    const [product] = await database
      .select()
      .from(products)
      .where(and(isAvailable, eq(products.id, parseProductId(productId))));
    if (product) return product;
    throw new OperatorError(`No available product has the id ${JSON.stringify(productId)}`);
  }
  const [latest] = await database
    .select()
    .from(watches)
    .innerJoin(products, eq(products.id, watches.productId))
    .where(isAvailable)
    .orderBy(desc(watches.createdAt))
    .limit(1);
  if (latest) return latest.products;
  throw new OperatorError(
    'No product is watched. Tap a radar icon in the app, or pass a productId',
  );
}

/** Imports the store's feed of today again, with `price` for `product` and earlier changes kept. */
async function importPrice(context: Context, product: ProductRow, price: Money): Promise<void> {
  const { storeId } = product;
  const storedProducts = await context.database
    .select()
    .from(products)
    .where(and(eq(products.storeId, storeId), eq(products.inStock, true)));
  const pricesByExternalId = new Map(
    storedProducts.map(({ externalId, currentPrice }) => [externalId, currentPrice]),
  ).set(product.externalId, price);

  const listings = listListings().filter((listing) => listing.storeId === storeId);
  const rows = buildFeedRows(listings, getToday(context)).map((row) => {
    const itemPrice = pricesByExternalId.get(row.item.externalId);
    if (itemPrice === undefined) return row;
    const oldPrice = row.item.advertisedPrice;
    const advertisedPrice = oldPrice !== null && oldPrice > itemPrice ? oldPrice : null;
    return { ...row, item: { ...row.item, price: itemPrice, advertisedPrice, inStock: true } };
  });
  await importFeed(context, { storeId, openRows: () => rows });
}

async function listAlertedDeviceKeys(context: Context, productId: number): Promise<number[]> {
  const rows = await context.database
    .select({ deviceKey: alerts.deviceKey })
    .from(alerts)
    .where(and(eq(alerts.productId, productId), eq(alerts.date, getToday(context))));
  return rows.map(({ deviceKey }) => deviceKey);
}

function explainMissingAlert(watch: WatchRow, price: Money): string {
  const { lastNotifiedPrice, targetPrice, notifyRise } = watch;
  if (price > lastNotifiedPrice && !notifyRise) return 'the price rose, and rise alerts are off';
  if (price < lastNotifiedPrice && targetPrice !== null && price > targetPrice) {
    return `the price is above the target, ${toMajorUnits(targetPrice)}`;
  }
  return `the price is within ${MIN_CHANGE_PCT}% of the last notified one, ${toMajorUnits(lastNotifiedPrice)}`;
}

/** Sets a demo product's price for the rest of today, and puts it in stock. */
export async function changeDemoPrice(
  context: Context,
  request: PriceChangeRequest,
): Promise<PriceChange> {
  const product = await getProduct(context, request.productId);
  const price =
    request.price ?? Math.round((product.currentPrice * DEFAULT_PRICE_RATIO) / HALALA) * HALALA;
  if (shouldDeferPrice(product, price, getToday(context))) {
    throw new OperatorError(
      `The price ${toMajorUnits(price)} is so far from ${toMajorUnits(product.currentPrice)} that the import would defer it as a typo; choose a closer one`,
    );
  }

  const productWatches = await context.database
    .select()
    .from(watches)
    .where(eq(watches.productId, product.id));
  const earlierKeys = await listAlertedDeviceKeys(context, product.id);
  await importPrice(context, product, price);
  const alertedKeys = await listAlertedDeviceKeys(context, product.id);

  const watchOutcomes = productWatches.map((watch) => {
    if (earlierKeys.includes(watch.deviceKey)) {
      return 'No alert: a product alerts a device once a day. Watch another product.';
    }
    if (alertedKeys.includes(watch.deviceKey)) return 'Alert created.';
    return `No alert: ${explainMissingAlert(watch, price)}.`;
  });
  return { product, price, watchOutcomes };
}
