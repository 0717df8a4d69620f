import { isDeepStrictEqual } from 'node:util';

import { sql, type SQL } from 'drizzle-orm';

import { getToday, type Context } from '../../context.js';
import { buildBulkInsert, buildBulkUpdate, buildRecordset } from '../../db/bulkWrite.js';
import type { Transaction } from '../../db/client.js';
import { priceIntervals, products, type ProductRow } from '../../db/schema/products.js';
import { toNoonInstant } from '../../lib/marketDate.js';
import { historyColumn } from './historyColumn.js';
import type { PriceHistory } from './priceHistory.js';
import { summarizePrices } from './priceSummary.js';

export interface TrackedProduct {
  product: ProductRow;
  history: PriceHistory;
}

export interface ProductRevision {
  stored: TrackedProduct;
  changes?: Partial<ProductRow>;
  /** Defaults to the stored history. */
  history?: PriceHistory;
}

type IntervalRow = typeof priceIntervals.$inferSelect;

export async function loadTrackedProducts(
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<TrackedProduct[]> {
  return transaction
    .select({ product: products, history: historyColumn })
    .from(products)
    .where(condition);
}

/** Returns the intervals of `history` that `otherHistory` lacks, as table rows. */
function subtractHistory(
  productId: number,
  history: PriceHistory,
  otherHistory: PriceHistory,
): IntervalRow[] {
  const otherIntervals = new Map(otherHistory.map((interval) => [interval.startDate, interval]));
  return history
    .filter(({ startDate, endDate, price }) => {
      const otherInterval = otherIntervals.get(startDate);
      return otherInterval?.endDate !== endDate || otherInterval.price !== price;
    })
    .map(({ startDate, endDate, price }) => ({ productId, startDate, endDate, price }));
}

async function saveHistories(
  transaction: Transaction,
  revisions: ProductRevision[],
): Promise<void> {
  const removedRows = revisions.flatMap(({ stored, history }) =>
    history ? subtractHistory(stored.product.id, stored.history, history) : [],
  );
  const addedRows = revisions.flatMap(({ stored, history }) =>
    history ? subtractHistory(stored.product.id, history, stored.history) : [],
  );
  if (removedRows.length > 0) {
    await transaction.execute(sql`
      delete from ${priceIntervals} using ${buildRecordset(priceIntervals, removedRows)}
      where ${priceIntervals.productId} = source."productId"
        and ${priceIntervals.startDate} = source."startDate"`);
  }
  if (addedRows.length > 0) await transaction.execute(buildBulkInsert(priceIntervals, addedRows));
}

/**
 * Saves each revision together with the price summary that follows from it, so that a product row
 * always agrees with its chart. Writes only the intervals and rows that differ.
 */
export async function saveRevisions(
  context: Context,
  transaction: Transaction,
  revisions: ProductRevision[],
): Promise<void> {
  const today = getToday(context);
  const changedRows = revisions.flatMap(({ stored, changes, history = stored.history }) => {
    const listing = { ...stored.product, ...changes };
    const row = { ...listing, ...summarizePrices(listing, history, today) };
    if (row.firstSeenOn !== stored.product.firstSeenOn) {
      row.firstSeenAt = toNoonInstant(row.firstSeenOn, context.market.timeZone);
    }
    return isDeepStrictEqual(row, stored.product) ? [] : [row];
  });

  await saveHistories(transaction, revisions);
  if (changedRows.length > 0) await transaction.execute(buildBulkUpdate(products, changedRows));
}
