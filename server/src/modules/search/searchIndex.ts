import { and, eq, gt, sql } from 'drizzle-orm';

import { buildRecordset } from '../../db/bulkWrite.js';
import type { Database, Transaction } from '../../db/client.js';
import { products, type ProductRow } from '../../db/schema/products.js';
import { searchDocuments, searchWords } from '../../db/schema/search.js';
import { stores } from '../../db/schema/stores.js';
import { lockStore } from '../stores/storeLookup.js';
import { isCorrectable } from './correction.js';
import { buildTitleDocument } from './titleDocument.js';

export type ProductTitle = Pick<ProductRow, 'id' | 'title'>;

const REINDEX_BATCH_SIZE = 2000;

const COPIED_COLUMNS = sql.raw(`
  discount_pct, current_price, updated_at, newest_on, is_available, in_stock,
  store_id, category_id, discount_status`);

/** Makes saved products of one store searchable by `titles`, in place of any earlier title. */
export async function indexTitles(
  transaction: Transaction,
  storeId: string,
  titles: ProductTitle[],
): Promise<void> {
  if (titles.length === 0) return;
  const documents = titles.map(({ id, title }) => ({ id, ...buildTitleDocument(title) }));
  const rows = documents.map(({ id, wordCount, lexemes }) => ({ id, wordCount, lexemes }));
  await transaction.execute(sql`
    insert into ${searchDocuments} (id, word_count, lexemes, ${COPIED_COLUMNS})
    select id, source."wordCount", source.lexemes, ${COPIED_COLUMNS}
    from ${buildRecordset(searchDocuments, rows)} join ${products} using (id)
    on conflict (id) do update set word_count = excluded.word_count, lexemes = excluded.lexemes`);

  const words = [...new Set(documents.flatMap(({ stems }) => stems))].filter(isCorrectable);
  await transaction.execute(sql`
    insert into ${searchWords} (word, store_id)
    select unnest(${sql.param(words)}::text[]), ${storeId}
    on conflict do nothing`);
}

async function reindexStore(transaction: Transaction, storeId: string): Promise<void> {
  await lockStore(transaction, storeId);
  await transaction.delete(searchWords).where(eq(searchWords.storeId, storeId));
  let lastId: number | undefined = 0;
  while (lastId !== undefined) {
    const titles: ProductTitle[] = await transaction
      .select({ id: products.id, title: products.title })
      .from(products)
      .where(and(eq(products.storeId, storeId), gt(products.id, lastId)))
      .orderBy(products.id)
      .limit(REINDEX_BATCH_SIZE);
    await indexTitles(transaction, storeId, titles);
    lastId = titles.at(-1)?.id;
  }
}

/** Indexes every title again, as a change to the spellings or to the word rules requires. */
export async function reindexAllTitles(database: Database): Promise<void> {
  for (const { id } of await database.select({ id: stores.id }).from(stores)) {
    await database.transaction((transaction) => reindexStore(transaction, id));
  }
}
