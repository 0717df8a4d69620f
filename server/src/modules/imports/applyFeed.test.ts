import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { addStore, createFeedItem, STORE_ID } from '../../../test/catalogFactories.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { getToday } from '../../context.js';
import { applyFeed } from './applyFeed.js';

const context = setUpTestContext();

/** Applies a first feed of `rowCount` products, and returns how many product rows it read. */
function countProductReads(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    rowNumber: index + 1,
    item: createFeedItem({ externalId: `sku-${index}` }),
  }));
  return context.database.transaction(async (transaction) => {
    const run = {
      context,
      transaction,
      storeId: STORE_ID,
      date: getToday(context),
      observedAt: context.clock.getNow(),
    };
    await applyFeed(run, rows, { isForced: false, signal: new AbortController().signal });
    const statistics = await transaction.execute<{ read_count: number }>(sql`
      select (seq_tup_read + idx_tup_fetch)::int as read_count
      from pg_stat_xact_user_tables where relname = 'products'`);
    return statistics.rows[0]!.read_count;
  });
}

describe('applyFeed', () => {
  it("does not reread a new store's products for each batch", async () => {
    await addStore(context);
    const rowCount = 20_000;
    expect(await countProductReads(rowCount)).toBeLessThan(10 * rowCount);
  });
});
