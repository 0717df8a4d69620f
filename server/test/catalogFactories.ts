import { and, eq } from 'drizzle-orm';

import { products } from '../src/db/schema/products.js';
import { stores } from '../src/db/schema/stores.js';
import { toMoney } from '../src/lib/money.js';
import type { FeedItem } from '../src/modules/feeds/rowTypes.js';
import { importFeed, type ImportOptions } from '../src/modules/imports/importFeed.js';
import type { TestContext } from './testContext.js';

export const STORE_ID = 'madar';
export const EXTERNAL_ID = 'sku-1';

/** The fields of a feed item that matter to a test, with prices in major units. */
export type ItemFields = Partial<FeedItem>;

export async function addStore(
  context: TestContext,
  fields: Partial<typeof stores.$inferInsert> = {},
) {
  await context.database
    .insert(stores)
    .values({ id: STORE_ID, name: 'متجر المدار', ...fields })
    .onConflictDoNothing();
}

export function createFeedItem({
  price = 100,
  advertisedPrice = null,
  ...fields
}: ItemFields = {}): FeedItem {
  const externalId = fields.externalId ?? EXTERNAL_ID;
  return {
    externalId,
    title: 'سماعات رأس لاسلكية',
    buyUrl: `https://store.example/${externalId}`,
    imageUrls: [],
    gtin: null,
    categoryId: 'electronics',
    inStock: true,
    price: toMoney(price),
    advertisedPrice: advertisedPrice === null ? null : toMoney(advertisedPrice),
    ...fields,
  };
}

/** Imports `items` as today's whole feed, registering the store when it is new. */
export async function importItems(
  context: TestContext,
  items: ItemFields[],
  options: Partial<ImportOptions> = {},
) {
  const { storeId = STORE_ID } = options;
  await addStore(context, { id: storeId });
  const rows = items.map((fields, index) => ({
    rowNumber: index + 1,
    item: createFeedItem(fields),
  }));
  return importFeed(context, { storeId, openRows: () => rows, ...options });
}

/** Imports one product on consecutive days, starting today. The clock ends on the last of them. */
export async function importDays(context: TestContext, days: ItemFields[]) {
  for (const [index, fields] of days.entries()) {
    if (index > 0) context.advanceDays(1);
    await importItems(context, [fields]);
  }
}

export function repeatDays(dayCount: number, fields: ItemFields): ItemFields[] {
  return Array.from({ length: dayCount }, () => fields);
}

/** Returns the API's id of the product that now has `externalId`. */
export async function getProductId(
  context: TestContext,
  externalId = EXTERNAL_ID,
  storeId = STORE_ID,
) {
  const [product] = await context.database
    .select({ id: products.id })
    .from(products)
    .where(
      and(
        eq(products.storeId, storeId),
        eq(products.externalId, externalId),
        eq(products.isSuperseded, false),
      ),
    );
  return String(product!.id);
}
