import { sql } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { buildBulkInsert } from '../../db/bulkWrite.js';
import type { Transaction } from '../../db/client.js';
import { coupons } from '../../db/schema/coupons.js';
import { stores } from '../../db/schema/stores.js';
import { splitIntoBatches } from '../../lib/batches.js';
import { quoteValue } from '../../lib/quoteValue.js';
import type { CouponItem, ParsedRow, RowSource } from '../feeds/rowTypes.js';
import { addRejection, createRejectionLog, type RejectionLog } from '../imports/rejectionLog.js';

const BATCH_SIZE = 1000;

interface CouponImportResult extends RejectionLog {
  rowCount: number;
  importedCount: number;
}

type RowValidator = (row: ParsedRow<CouponItem>) => ParsedRow<CouponItem>;

/** The validator rejects a row of an unknown store, and each repeat of a store's code. */
async function createRowValidator(transaction: Transaction): Promise<RowValidator> {
  const storeRows = await transaction.select({ id: stores.id }).from(stores);
  const codesByStoreId = new Map(storeRows.map(({ id }) => [id, new Set<string>()]));
  return (row) => {
    if (!('item' in row)) return row;
    const { rowNumber, item } = row;
    const storeCodes = codesByStoreId.get(item.storeId);
    if (!storeCodes) {
      const reason = `store_id ${quoteValue(item.storeId)} is not a registered store`;
      return { rowNumber, id: item.code, code: 'unknown_store', reason };
    }
    if (storeCodes.has(item.code)) {
      const reason = `code ${quoteValue(item.code)} repeats an earlier row of its store`;
      return { rowNumber, id: item.code, code: 'repeated_code', reason };
    }
    storeCodes.add(item.code);
    return row;
  };
}

async function upsertCoupons(
  transaction: Transaction,
  items: CouponItem[],
  now: Date,
): Promise<void> {
  if (items.length === 0) return;
  const rows = items.map((item) => ({ ...item, createdAt: now }));
  // A code that had expired, or now starts later, will be newly valid and is announced again.
  await transaction.execute(sql`
    ${buildBulkInsert(coupons, rows)}
    on conflict (store_id, code) do update set
      description_ar = excluded.description_ar,
      starts_at = excluded.starts_at,
      expires_at = excluded.expires_at,
      is_announced = coupons.is_announced
        and (coupons.expires_at < ${now} or excluded.starts_at > ${now}) is not true`);
}

/** Upserts `rows` by store and code, in one transaction. */
export function saveCoupons(
  { database, clock }: Context,
  rows: RowSource<CouponItem>,
): Promise<CouponImportResult> {
  return database.transaction(async (transaction) => {
    // Two files with the same codes in different orders would deadlock. Readers are not blocked.
    await transaction.execute(sql`lock table ${coupons} in share row exclusive mode`);
    const validateRow = await createRowValidator(transaction);
    const rejectionLog = createRejectionLog();
    let rowCount = 0;
    for await (const batch of splitIntoBatches(rows, BATCH_SIZE)) {
      const items: CouponItem[] = [];
      for (const row of batch.map(validateRow)) {
        if ('item' in row) items.push(row.item);
        else addRejection(rejectionLog, row);
      }
      await upsertCoupons(transaction, items, clock.getNow());
      rowCount += batch.length;
    }
    return { ...rejectionLog, rowCount, importedCount: rowCount - rejectionLog.rejectedCount };
  });
}
