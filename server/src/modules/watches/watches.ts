import { and, desc, eq, inArray } from 'drizzle-orm';

import type { Context } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { devices, watches, type WatchRow } from '../../db/schema/devices.js';
import { products } from '../../db/schema/products.js';
import { stores } from '../../db/schema/stores.js';
import { ProblemError } from '../../http/problem.js';
import { toMoney, type Money } from '../../lib/money.js';
import { createProductNotFoundError, parseProductId } from '../catalog/productId.js';
import { productColumns, type ProductRecord } from '../catalog/productResponse.js';
import { upsertDevice } from '../devices/devices.js';
import type { WatchOptions } from './watchContract.js';

export const MAX_WATCH_COUNT = 200;

const watchedProductColumns = { ...productColumns, isAvailable: products.isAvailable };

export interface WatchRecord {
  watch: WatchRow;
  product: ProductRecord & { isAvailable: boolean };
}

export async function listWatches({ database }: Context, deviceId: string): Promise<WatchRecord[]> {
  return database
    .select({ watch: watches, product: watchedProductColumns })
    .from(watches)
    .innerJoin(devices, eq(devices.key, watches.deviceKey))
    .innerJoin(products, eq(products.id, watches.productId))
    .innerJoin(stores, eq(stores.id, products.storeId))
    .where(eq(devices.id, deviceId))
    .orderBy(desc(watches.createdAt), desc(watches.productId));
}

/** The device must be locked, or concurrent requests could pass the limit together. */
async function assertBelowWatchLimit(transaction: Transaction, deviceKey: number): Promise<void> {
  const watchCount = await transaction.$count(watches, eq(watches.deviceKey, deviceKey));
  if (watchCount < MAX_WATCH_COUNT) return;
  throw new ProblemError('watchlist_full', `A device watches at most ${MAX_WATCH_COUNT} products`);
}

function buildWatch(
  deviceKey: number,
  product: ProductRecord,
  { notifyRise = false, priceAtWatch, targetPrice }: WatchOptions,
  createdAt: Date,
): WatchRow {
  const startPrice = priceAtWatch ? toMoney(priceAtWatch) : product.currentPrice;
  return {
    deviceKey,
    productId: product.id,
    priceAtWatch: startPrice,
    lastNotifiedPrice: startPrice,
    targetPrice: targetPrice ? toMoney(targetPrice) : null,
    notifyRise,
    isAwaitingRestock: !product.inStock,
    createdAt,
  };
}

function applyOptions(stored: WatchRow, options: WatchOptions, currentPrice: Money): WatchRow {
  const watch = { ...stored, notifyRise: options.notifyRise ?? stored.notifyRise };
  if (options.targetPrice === undefined) return watch;
  const targetPrice = options.targetPrice === null ? null : toMoney(options.targetPrice);
  if (targetPrice === stored.targetPrice) return watch;
  return { ...watch, targetPrice, lastNotifiedPrice: currentPrice };
}

/** Creates the watch, registering the device if needed, or changes the options of the stored one. */
export function saveWatch(
  context: Context,
  deviceId: string,
  productId: string,
  options: WatchOptions,
): Promise<WatchRecord> {
  const productRowId = parseProductId(productId);
  return context.database.transaction(async (transaction) => {
    const device = await upsertDevice(context, transaction, deviceId);
    const isThisWatch = and(eq(watches.deviceKey, device.key), eq(watches.productId, productRowId));
    // The lock waits for an import that is alerting this watch, so the price read next is its price.
    const [stored] = await transaction.select().from(watches).where(isThisWatch).for('update');
    const [product] = await transaction
      .select(watchedProductColumns)
      .from(products)
      .innerJoin(stores, eq(stores.id, products.storeId))
      .where(eq(products.id, productRowId));

    if (stored && product) {
      const watch = applyOptions(stored, options, product.currentPrice);
      await transaction.update(watches).set(watch).where(isThisWatch);
      return { watch, product };
    }

    if (!product?.isAvailable) throw createProductNotFoundError(productId);
    await assertBelowWatchLimit(transaction, device.key);
    const watch = buildWatch(device.key, product, options, context.clock.getNow());
    await transaction.insert(watches).values(watch);
    return { watch, product };
  });
}

export async function deleteWatch(
  { database }: Context,
  deviceId: string,
  productId: string,
): Promise<void> {
  const deviceKey = database
    .select({ key: devices.key })
    .from(devices)
    .where(eq(devices.id, deviceId));
  await database
    .delete(watches)
    .where(
      and(inArray(watches.deviceKey, deviceKey), eq(watches.productId, parseProductId(productId))),
    );
}
