import { and, eq, sql } from 'drizzle-orm';

import { getToday, type Context } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { isAnyOf } from '../../db/conditions.js';
import { products } from '../../db/schema/products.js';
import { splitIntoBatches } from '../../lib/batches.js';
import { groupBy } from '../../lib/groupBy.js';
import type { MarketDate } from '../../lib/marketDate.js';
import { toMajorUnits, type Money } from '../../lib/money.js';
import { quoteValue } from '../../lib/quoteValue.js';
import type { AcceptedRow, HistoryItem, RowSource } from '../feeds/rowTypes.js';
import { addPoints, findPriceOn, type PricePoint } from '../pricing/priceHistory.js';
import {
  loadTrackedProducts,
  saveRevisions,
  type TrackedProduct,
} from '../pricing/trackedProducts.js';
import { lockStore } from '../stores/storeLookup.js';
import { claimMarketCurrency } from './marketCurrency.js';
import { addRejection, createRejectionLog, type RejectionLog } from './rejectionLog.js';

const ROW_BATCH_SIZE = 20_000;
const PRODUCT_BATCH_SIZE = 200;

/** `rowCount` is the sum of the other three counts. */
interface HistoryResult extends RejectionLog {
  rowCount: number;
  importedCount: number;
  /** Rows that give no point, because nobody could pay their price. */
  outOfStockCount: number;
}

type StagedPoint = [rowNumber: number, date: MarketDate, price: Money];
type StagedProduct = { external_id: string; points: StagedPoint[] };

async function stageRows(
  transaction: Transaction,
  rows: AcceptedRow<HistoryItem>[],
): Promise<void> {
  const chunks = [...groupBy(rows, ({ item }) => item.externalId)].map(
    ([externalId, productRows]) => ({
      external_id: externalId,
      points: productRows.map(({ rowNumber, item }) => [rowNumber, item.date, item.price]),
    }),
  );
  await transaction.execute(sql`
    insert into staged_points
    select * from json_to_recordset(${JSON.stringify(chunks)}) as chunk(external_id text, points json)`);
}

/** Yields each id once with all its points, whatever the order of the file. */
async function* readStagedProducts(transaction: Transaction): AsyncGenerator<StagedProduct[]> {
  await transaction.execute(sql`
    declare staged_products cursor for
    select external_id, json_agg(points) as chunks from staged_points group by external_id`);
  while (true) {
    const { rows } = await transaction.execute<{ external_id: string; chunks: StagedPoint[][] }>(
      sql.raw(`fetch ${PRODUCT_BATCH_SIZE} from staged_products`),
    );
    if (rows.length === 0) break;
    yield rows.map(({ external_id, chunks }) => ({ external_id, points: chunks.flat() }));
  }
  await transaction.execute(sql`close staged_products`);
}

/** Returns the file's last price for each day without a point. A recorded price is never replaced. */
function selectNewPoints(
  stored: TrackedProduct,
  stagedPoints: StagedPoint[],
  log: RejectionLog,
): PricePoint[] {
  const pointsInFileOrder = stagedPoints.toSorted(([left], [right]) => left - right);
  const lastPointsByDate = new Map(pointsInFileOrder.map((point) => [point[1], point]));
  const newPoints: PricePoint[] = [];
  for (const [rowNumber, date, price] of lastPointsByDate.values()) {
    const recordedPrice = findPriceOn(stored.history, date);
    if (recordedPrice === undefined) {
      newPoints.push({ date, price });
    } else if (recordedPrice !== price) {
      const { id, externalId } = stored.product;
      const reason =
        `${date} already has the price ${toMajorUnits(recordedPrice)}; ` +
        `to replace it, first run "history delete ${id} ${date}"`;
      addRejection(log, { rowNumber, id: externalId, code: 'recorded_date', reason });
    }
  }
  return newPoints;
}

async function saveStagedProducts(
  context: Context,
  transaction: Transaction,
  storeId: string,
  log: RejectionLog,
): Promise<void> {
  for await (const batch of readStagedProducts(transaction)) {
    const pointsById = new Map(batch.map(({ external_id, points }) => [external_id, points]));
    const trackedProducts = await loadTrackedProducts(
      transaction,
      and(
        eq(products.storeId, storeId),
        eq(products.isSuperseded, false),
        isAnyOf(products.externalId, [...pointsById.keys()]),
      ),
    );
    const revisions = trackedProducts.map((stored) => {
      const newPoints = selectNewPoints(
        stored,
        pointsById.get(stored.product.externalId) ?? [],
        log,
      );
      return { stored, history: addPoints(stored.history, newPoints) };
    });
    await saveRevisions(context, transaction, revisions);

    for (const { product } of trackedProducts) pointsById.delete(product.externalId);
    for (const [id, points] of pointsById) {
      const reason = `id ${quoteValue(id)} is in no imported feed of the store`;
      for (const [rowNumber] of points)
        addRejection(log, { rowNumber, id, code: 'unknown_id', reason });
    }
  }
}

/** Backfills the histories of a store's known products in one transaction. Creates no alert. */
export async function importHistory(
  context: Context,
  storeId: string,
  rows: RowSource<HistoryItem>,
): Promise<HistoryResult> {
  return context.database.transaction(async (transaction) => {
    await lockStore(transaction, storeId);
    await claimMarketCurrency(context, transaction);
    await transaction.execute(sql`
      create temporary table staged_points (external_id text, points json) on commit drop`);

    const today = getToday(context);
    const log = createRejectionLog();
    let rowCount = 0;
    let outOfStockCount = 0;
    for await (const batch of splitIntoBatches(rows, ROW_BATCH_SIZE)) {
      const pointRows: AcceptedRow<HistoryItem>[] = [];
      for (const row of batch) {
        if (!('item' in row)) {
          addRejection(log, row);
        } else if (row.item.date > today) {
          const reason = `date ${row.item.date} is in the future; today is ${today}`;
          addRejection(log, {
            rowNumber: row.rowNumber,
            id: row.item.externalId,
            code: 'future_date',
            reason,
          });
        } else if (row.item.inStock) {
          pointRows.push(row);
        } else {
          outOfStockCount += 1;
        }
      }
      await stageRows(transaction, pointRows);
      rowCount += batch.length;
    }
    await saveStagedProducts(context, transaction, storeId, log);

    log.rejections.sort((left, right) => left.rowNumber - right.rowNumber);
    const importedCount = rowCount - log.rejectedCount - outOfStockCount;
    return { ...log, rowCount, importedCount, outOfStockCount };
  });
}
