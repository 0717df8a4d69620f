import { and, asc, desc, eq, gte, sql, type SQL } from 'drizzle-orm';

import { products } from '../../db/schema/products.js';
import { stores } from '../../db/schema/stores.js';
import { MILLISECONDS_PER_DAY } from '../../lib/marketDate.js';
import type { DealSort, ProductListQuery } from './catalogContract.js';

const MAX_STORE_AGE_MS = 3 * MILLISECONDS_PER_DAY;

/** Literal, not bound, so that the planner matches the partial indexes on `products`. */
export const isDiscounted = sql`${products.isAvailable} and ${products.discountPct} >= 1`;

export const isGenuineDeal = sql`${products.discountStatus} = 'genuine' and ${products.inStock}`;

/** Whether the store is enabled and had a successful import in the last 3 days. */
export function isStoreCurrent(now: Date): SQL | undefined {
  const oldestImportTime = new Date(now.getTime() - MAX_STORE_AGE_MS);
  return and(eq(stores.isEnabled, true), gte(stores.lastImportedAt, oldestImportTime));
}

export function matchesFilters({ category, discountStatus }: ProductListQuery): SQL | undefined {
  return and(category && eq(products.categoryId, category), discountStatus && isGenuineDeal);
}

const SORT_KEYS: Record<DealSort, SQL> = {
  newest: desc(products.newestOn),
  discount: desc(products.discountPct),
  price_asc: asc(products.currentPrice),
  price_desc: desc(products.currentPrice),
};

export function getSortOrder(sort: DealSort): SQL[] {
  return [SORT_KEYS[sort], desc(products.updatedAt), asc(products.id)];
}
