import { sql, type SQL } from 'drizzle-orm';

import { products } from '../../db/schema/products.js';

/**
 * Builds a FROM item named `products`: the store's products with the `external_id` of the
 * preceding FROM item, `item`.
 *
 * `offset 0` forces one index lookup per id. The planner has no statistics on a new store, takes it
 * for tiny, and would otherwise read all its products for every batch.
 */
export function buildProductLookup(storeId: string): SQL {
  return sql`lateral (
    select * from ${products}
    where store_id = ${storeId} and external_id = item.external_id offset 0
  ) as products`;
}

export function hasAnyExternalId(storeId: string, externalIds: string[]): SQL {
  return sql`${products.id} = any(array(
    select products.id
    from unnest(${sql.param(externalIds)}::text[]) as item(external_id), ${buildProductLookup(storeId)}
  ))`;
}
