import { getToday, type Context } from '../../context.js';
import { products } from '../../db/schema/products.js';
import { stores } from '../../db/schema/stores.js';
import { toMajorUnits, toMajorUnitsOrNull } from '../../lib/money.js';
import { buildSparkline } from '../pricing/sparkline.js';
import type { Product, ProductListQuery, ProductPage } from './catalogContract.js';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/** The selection behind a `Product`, for a query that joins `products` and `stores`. */
export const productColumns = {
  id: products.id,
  title: products.title,
  imageUrls: products.imageUrls,
  categoryId: products.categoryId,
  currentPrice: products.currentPrice,
  previousPrice: products.previousPrice,
  discountPct: products.discountPct,
  lowestPrice: products.lowestPrice,
  highestPrice: products.highestPrice,
  isLowest: products.isLowest,
  referencePrice: products.referencePrice,
  realDiscountPct: products.realDiscountPct,
  discountStatus: products.discountStatus,
  dealStartedOn: products.dealStartedOn,
  lastDropOn: products.lastDropOn,
  firstSeenAt: products.firstSeenAt,
  firstSeenOn: products.firstSeenOn,
  updatedAt: products.updatedAt,
  buyUrl: products.buyUrl,
  inStock: products.inStock,
  recentPriceSteps: products.recentPriceSteps,
  storeId: products.storeId,
  storeName: stores.name,
  storeLogoUrl: stores.logoUrl,
  isAffiliate: stores.isAffiliate,
  lastImportedAt: stores.lastImportedAt,
};

export type ProductRecord = SelectResultFields<typeof productColumns>;
export type ProductMapper = (record: ProductRecord) => Product;

/** Returns the mapper for one response: it holds today's date. */
export function createProductMapper(context: Context, publicBaseUrl: string): ProductMapper {
  const today = getToday(context);
  return (record) => ({
    id: String(record.id),
    title: record.title,
    imageUrls: record.imageUrls,
    storeId: record.storeId,
    store: { id: record.storeId, name: record.storeName, logoUrl: record.storeLogoUrl },
    categoryId: record.categoryId,
    currency: context.market.currency,
    currentPrice: toMajorUnits(record.currentPrice),
    previousPrice: toMajorUnitsOrNull(record.previousPrice),
    discountPct: record.discountPct,
    lowestPrice: toMajorUnits(record.lowestPrice),
    highestPrice: toMajorUnits(record.highestPrice),
    isLowest: record.isLowest,
    referencePrice: toMajorUnitsOrNull(record.referencePrice),
    realDiscountPct: record.realDiscountPct,
    discountStatus: record.discountStatus,
    dealStartedAt: record.dealStartedOn,
    lastDropAt: record.lastDropOn,
    firstSeenAt: record.firstSeenAt.toISOString(),
    firstSeenDate: record.firstSeenOn,
    updatedAt: record.updatedAt.toISOString(),
    lastImportedAt: (record.lastImportedAt ?? record.updatedAt).toISOString(),
    buyUrl: record.buyUrl,
    shareUrl: `${publicBaseUrl}/p/${record.id}`,
    isAffiliate: record.isAffiliate,
    inStock: record.inStock,
    sparkline: buildSparkline(record.recentPriceSteps, today).map(({ daysAgo, price }) => ({
      daysAgo,
      price: toMajorUnits(price),
    })),
  });
}

/** `records` holds one more than `pageSize` when another page follows. */
export function buildProductPage(
  records: ProductRecord[],
  { page, pageSize }: ProductListQuery,
  toProduct: ProductMapper,
): ProductPage {
  const items = records.slice(0, pageSize).map(toProduct);
  return { items, page, pageSize, hasNextPage: records.length > pageSize };
}
