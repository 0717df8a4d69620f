import { and, asc, count, desc, eq, max, ne, sql } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { products } from '../../db/schema/products.js';
import { stores } from '../../db/schema/stores.js';
import type { CategoryList, DealSort, ProductListQuery } from './catalogContract.js';
import { CATEGORY_IDS, CATEGORY_NAMES } from './categories.js';
import {
  getSortOrder,
  isAvailableProduct,
  isDiscounted,
  isStoreCurrent,
  matchesFilters,
  type ProductFilters,
} from './productFilters.js';
import { createProductNotFoundError, parseProductId } from './productId.js';
import { productColumns, type ProductRecord } from './productResponse.js';

const MAX_OFFER_COUNT = 20;

type DealsVariant = ProductFilters & { sort: DealSort };

const belongsToStore = eq(stores.id, products.storeId);

/** Each combination of sort and filters is a statement of its own, so that it gets its own plan. */
const getDealsQuery = definePreparedQuery((database, name, variant: DealsVariant) =>
  database
    .select(productColumns)
    .from(products)
    .innerJoin(stores, belongsToStore)
    .where(and(isDiscounted, isStoreCurrent(sql.placeholder('now')), matchesFilters(variant)))
    .orderBy(...getSortOrder(variant.sort))
    .limit(sql.placeholder('limit'))
    .offset(sql.placeholder('offset'))
    .prepare(name),
);

export function listDeals(
  { database, clock }: Context,
  { sort, category, discountStatus, page, pageSize }: ProductListQuery & DealsVariant,
): Promise<ProductRecord[]> {
  return getDealsQuery(database, { sort, category, discountStatus }).execute({
    now: clock.getNow(),
    limit: pageSize + 1,
    offset: (page - 1) * pageSize,
  });
}

const getProductQuery = definePreparedQuery((database, name) =>
  database
    .select({ ...productColumns, gtin: products.gtin })
    .from(products)
    .innerJoin(stores, belongsToStore)
    .where(isAvailableProduct)
    .prepare(name),
);

export async function getAvailableProduct(
  { database }: Context,
  productId: string,
): Promise<ProductRecord & { gtin: string | null }> {
  const [record] = await getProductQuery(database).execute({ id: parseProductId(productId) });
  if (!record) throw createProductNotFoundError(productId);
  return record;
}

export async function listOffers(context: Context, productId: string): Promise<ProductRecord[]> {
  const { gtin, storeId } = await getAvailableProduct(context, productId);
  if (gtin === null) return [];
  return context.database
    .select(productColumns)
    .from(products)
    .innerJoin(stores, belongsToStore)
    .where(
      and(
        eq(products.gtin, gtin),
        ne(products.storeId, storeId),
        eq(products.isAvailable, true),
        isStoreCurrent(context.clock.getNow()),
      ),
    )
    .orderBy(desc(products.inStock), asc(products.currentPrice), asc(products.id))
    .limit(MAX_OFFER_COUNT);
}

export async function listCategories({ database, clock }: Context): Promise<CategoryList> {
  const dealCounts = await database
    .select({ categoryId: products.categoryId, dealCount: count() })
    .from(products)
    .innerJoin(stores, belongsToStore)
    .where(and(isDiscounted, isStoreCurrent(clock.getNow())))
    .groupBy(products.categoryId);
  const [latest] = await database
    .select({ importedAt: max(stores.lastImportedAt) })
    .from(stores)
    .where(eq(stores.isEnabled, true));

  return {
    items: CATEGORY_IDS.map((id, index) => ({
      id,
      nameAr: CATEGORY_NAMES[id],
      sortOrder: index + 1,
      dealCount: dealCounts.find(({ categoryId }) => categoryId === id)?.dealCount ?? 0,
    })),
    lastImportedAt: latest?.importedAt?.toISOString() ?? null,
  };
}
