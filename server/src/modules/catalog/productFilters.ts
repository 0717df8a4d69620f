import { and, asc, desc, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';

import { products } from '../../db/schema/products.js';
import { stores } from '../../db/schema/stores.js';
import type { DealSort, ProductListQuery } from './catalogContract.js';

/** Literal, not bound, so that the planner matches the partial indexes on `products`. */
export const isDiscounted = sql`${products.isAvailable} and ${products.discountPct} >= 1`;

/** Takes the placeholder `id`. */
export const isAvailableProduct = sql`${products.id} = ${sql.placeholder('id')} and ${products.isAvailable}`;

export const isGenuineDeal = sql`${products.discountStatus} = 'genuine' and ${products.inStock}`;

/** Whether the store is enabled and had a successful import in the last 3 days. */
export function isStoreCurrent(now: Date | Placeholder): SQL {
  return sql`${stores.isEnabled} and ${stores.lastImportedAt} >= ${now}::timestamptz - interval '72 hours'`;
}

export type ProductFilters = Pick<ProductListQuery, 'category' | 'discountStatus'>;

export function matchesFilters({ category, discountStatus }: ProductFilters): SQL | undefined {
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
