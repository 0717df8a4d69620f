import { sql } from 'drizzle-orm';

import { products } from '../../db/schema/products.js';
import { quoteValue } from '../../lib/quoteValue.js';
import type { ParsedRow } from '../feeds/rowTypes.js';
import type { FingerprintedItem, ImportRun } from './importRun.js';

// The ids of the feed are staged in PostgreSQL, so that memory stays flat as the feed grows.

export async function createIdStagingTable({ transaction }: ImportRun): Promise<void> {
  await transaction.execute(sql`
    create temporary table staged_ids (external_id text collate "C" primary key) on commit drop`);
}

/** Stages the ids of `rows`, and returns the rows with each repeat of an id as a rejection. */
export async function stageIds(
  { transaction }: ImportRun,
  rows: ParsedRow<FingerprintedItem>[],
): Promise<ParsedRow<FingerprintedItem>[]> {
  // A rejected row's id is staged too, so that its product keeps its last state.
  const externalIds = rows.flatMap((row) => ('item' in row ? row.item.externalId : (row.id ?? [])));
  const inserted = await transaction.execute<{ external_id: string }>(sql`
    insert into staged_ids select unnest(${sql.param(externalIds)}::text[])
    on conflict do nothing returning external_id`);
  const unclaimedIds = new Set(inserted.rows.map((row) => row.external_id));

  return rows.map((row) => {
    const id = 'item' in row ? row.item.externalId : row.id;
    const isFirstUse = id !== null && unclaimedIds.delete(id);
    if (isFirstUse || !('item' in row)) return row;
    const reason = `id ${quoteValue(id)} repeats an earlier row`;
    return { rowNumber: row.rowNumber, id, code: 'repeated_id', reason };
  });
}

/** Marks the products that the feed no longer holds as unavailable, and returns their count. */
export async function markAbsentProducts(run: ImportRun): Promise<number> {
  const result = await run.transaction.execute(sql`
    update ${products} set is_available = false, updated_at = ${run.observedAt}
    where store_id = ${run.storeId} and is_available and not exists (
      select from staged_ids
      where staged_ids.external_id = products.external_id and not products.is_superseded
    )`);
  return result.rowCount ?? 0;
}
