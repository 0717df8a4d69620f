import { and, eq, lt } from 'drizzle-orm';

import { getToday, type Context } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { isAnyOf } from '../../db/conditions.js';
import { products } from '../../db/schema/products.js';
import { stores } from '../../db/schema/stores.js';
import { splitIntoBatches } from '../../lib/batches.js';
import { DEAL_WINDOW_DAYS } from '../pricing/discount.js';
import { getTrailingRange } from '../pricing/priceHistory.js';
import { loadTrackedProducts, saveRevisions } from '../pricing/trackedProducts.js';
import { lockStore } from '../stores/storeLookup.js';

const BATCH_SIZE = 1000;

/** Recomputes the discounts whose deal started over 30 days ago. The store must be locked. */
export async function refreshExpiredStoreDeals(
  context: Context,
  transaction: Transaction,
  storeId: string,
): Promise<void> {
  const { startDate } = getTrailingRange(getToday(context), DEAL_WINDOW_DAYS);
  const expiredProducts = await transaction
    .select({ id: products.id })
    .from(products)
    .where(and(eq(products.storeId, storeId), lt(products.dealStartedOn, startDate)));

  for await (const batch of splitIntoBatches(expiredProducts, BATCH_SIZE)) {
    const productIds = batch.map(({ id }) => id);
    const trackedProducts = await loadTrackedProducts(
      transaction,
      isAnyOf(products.id, productIds),
    );
    await saveRevisions(
      context,
      transaction,
      trackedProducts.map((stored) => ({ stored })),
    );
  }
}

/** Does the same for every store, since deals also expire at a store that has no import. */
export async function refreshExpiredDeals(context: Context): Promise<void> {
  for (const { id } of await context.database.select({ id: stores.id }).from(stores)) {
    await context.database.transaction(async (transaction) => {
      await lockStore(transaction, id);
      await refreshExpiredStoreDeals(context, transaction, id);
    });
  }
}
