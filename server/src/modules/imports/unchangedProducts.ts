import { sql } from 'drizzle-orm';

import { priceIntervals } from '../../db/schema/products.js';
import { addDays } from '../../lib/marketDate.js';
import type { FingerprintedItem, ImportRun } from './importRun.js';
import { buildProductLookup } from './productLookup.js';

/**
 * Most rows repeat yesterday's. For those, extending the last price interval is the whole change,
 * and one statement does it without reading a history. Returns the other items.
 */
export async function extendUnchangedProducts(
  { transaction, storeId, date }: ImportRun,
  items: FingerprintedItem[],
): Promise<FingerprintedItem[]> {
  const extended = await transaction.execute<{ external_id: string }>(sql`
    update ${priceIntervals} set end_date = ${date}
    from unnest(
      ${sql.param(items.map(({ externalId }) => externalId))}::text[],
      ${sql.param(items.map(({ fingerprint }) => fingerprint))}::text[],
      ${sql.param(items.map(({ price }) => price))}::bigint[]
    ) as item(external_id, fingerprint, current_price)
    join ${buildProductLookup(storeId)} using (external_id, fingerprint, current_price)
    where products.is_available and products.in_stock and products.deferred_price is null
      and (products.next_threshold_on is null or products.next_threshold_on > ${date})
      and price_intervals.product_id = products.id
      and price_intervals.start_date = products.last_interval_starts_on
      and price_intervals.end_date between ${addDays(date, -1)} and ${date}
    returning products.external_id`);
  const extendedIds = new Set(extended.rows.map((row) => row.external_id));
  return items.filter(({ externalId }) => !extendedIds.has(externalId));
}
