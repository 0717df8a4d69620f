import { and, eq } from 'drizzle-orm';

import { products } from '../../db/schema/products.js';
import { stores } from '../../db/schema/stores.js';
import { readAhead, splitIntoBatches } from '../../lib/batches.js';
import type { FeedItem, ParsedRow, RowSource } from '../feeds/rowTypes.js';
import { saveChangedProducts } from './changedProducts.js';
import { refreshExpiredStoreDeals } from './expiredDeals.js';
import { assertFewRejections, assertFewRemovals } from './importGuards.js';
import { addFingerprint, type FingerprintedItem, type ImportRun } from './importRun.js';
import { addRejection, createRejectionLog, type RejectionLog } from './rejectionLog.js';
import { createIdStagingTable, markAbsentProducts, stageIds } from './stagedIds.js';
import { extendUnchangedProducts } from './unchangedProducts.js';

const BATCH_SIZE = 2000;

/** `rowCount` is the sum of the imported, rejected and deferred counts. */
export interface FeedResult extends RejectionLog {
  rowCount: number;
  importedCount: number;
  deferredCount: number;
  unavailableCount: number;
}

async function* prepareBatches(
  rows: RowSource<FeedItem>,
): AsyncGenerator<ParsedRow<FingerprintedItem>[]> {
  for await (const batch of splitIntoBatches(rows, BATCH_SIZE)) {
    yield batch.map((row) => ('item' in row ? { ...row, item: addFingerprint(row.item) } : row));
  }
}

/** Brings the store's products and histories to the state that `rows` describe. */
export async function applyFeed(
  run: ImportRun,
  rows: RowSource<FeedItem>,
  { isForced, signal }: { isForced: boolean; signal: AbortSignal },
): Promise<FeedResult> {
  const { context, transaction, storeId } = run;
  const availableCount = await transaction.$count(
    products,
    and(eq(products.storeId, storeId), eq(products.isAvailable, true)),
  );
  await createIdStagingTable(run);

  const rejectionLog = createRejectionLog();
  let rowCount = 0;
  let deferredCount = 0;
  for await (const batch of readAhead(prepareBatches(rows))) {
    signal.throwIfAborted();
    const items: FingerprintedItem[] = [];
    for (const row of await stageIds(run, batch)) {
      if ('item' in row) items.push(row.item);
      else addRejection(rejectionLog, row);
    }
    const changedItems = await extendUnchangedProducts(run, items);
    deferredCount += await saveChangedProducts(run, changedItems);
    rowCount += batch.length;
  }

  const unavailableCount = await markAbsentProducts(run);
  if (!isForced) {
    assertFewRejections(rejectionLog, rowCount);
    assertFewRemovals(unavailableCount, availableCount);
  }
  await refreshExpiredStoreDeals(context, transaction, storeId);
  await transaction
    .update(stores)
    .set({ lastImportedAt: run.observedAt })
    .where(eq(stores.id, storeId));

  const importedCount = rowCount - rejectionLog.rejectedCount - deferredCount;
  return { ...rejectionLog, rowCount, importedCount, deferredCount, unavailableCount };
}
