import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  type ExtraConfigColumn,
  type IndexBuilder,
} from 'drizzle-orm/pg-core';

import type { CategoryId } from '../../modules/catalog/categories.js';
import type { DiscountStatus } from '../../modules/pricing/discount.js';
import type { PricePoint } from '../../modules/pricing/priceHistory.js';
import { defineInstantColumn, defineMoneyColumn } from '../columns.js';
import { stores } from './stores.js';

export const products = pgTable(
  'products',
  {
    id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
    storeId: text('store_id')
      .notNull()
      .references(() => stores.id),

    // The listing, as the store's feed gives it.
    externalId: text('external_id').notNull(),
    title: text('title').notNull(),
    imageUrls: text('image_urls').array().notNull(),
    buyUrl: text('buy_url').notNull(),
    gtin: text('gtin'),
    categoryId: text('category_id').$type<CategoryId>().notNull(),
    advertisedPrice: defineMoneyColumn('advertised_price'),
    inStock: boolean('in_stock').notNull(),

    // Import state.
    /** Hash of the last imported feed row; an equal hash means that nothing changed. */
    fingerprint: text('fingerprint').notNull(),
    /** Whether the store's last feed held the product, in stock or not. */
    isAvailable: boolean('is_available').notNull().default(true),
    /** Whether the store now uses `externalId` for another product. */
    isSuperseded: boolean('is_superseded').notNull().default(false),
    /** An outlier price that waits for a later day's import to repeat it. */
    deferredPrice: defineMoneyColumn('deferred_price'),
    deferredOn: date('deferred_on'),
    firstSeenAt: defineInstantColumn('first_seen_at').notNull(),
    updatedAt: defineInstantColumn('updated_at').notNull(),

    // The `PriceSummary`, derived from the price intervals.
    currentPrice: defineMoneyColumn('current_price').notNull(),
    previousPrice: defineMoneyColumn('previous_price'),
    referencePrice: defineMoneyColumn('reference_price'),
    lowestPrice: defineMoneyColumn('lowest_price').notNull(),
    highestPrice: defineMoneyColumn('highest_price').notNull(),
    discountPct: smallint('discount_pct').notNull(),
    realDiscountPct: smallint('real_discount_pct').notNull(),
    discountStatus: text('discount_status').$type<DiscountStatus>(),
    isLowest: boolean('is_lowest').notNull(),
    nextThresholdOn: date('next_threshold_on'),
    firstSeenOn: date('first_seen_on').notNull(),
    dealStartedOn: date('deal_started_on'),
    lastDropOn: date('last_drop_on'),
    newestOn: date('newest_on').notNull(),
    lastIntervalStartsOn: date('last_interval_starts_on'),
    recentPriceSteps: jsonb('recent_price_steps').$type<PricePoint[]>().notNull(),
  },
  (table) => {
    // `nullsFirst` makes the index order equal to that of a plain ORDER BY ... DESC. The last two
    // columns let a filtered page skip other products without reading their rows.
    const defineDealsIndex = (name: string, sortKey: Partial<ExtraConfigColumn>): IndexBuilder =>
      index(name)
        .on(
          sortKey,
          table.updatedAt.desc().nullsFirst(),
          table.id,
          table.categoryId,
          table.discountStatus,
        )
        .where(sql`${table.isAvailable} and ${table.discountPct} >= 1`);
    return [
      // `text_pattern_ops` compares bytes, which is faster than the database's collation.
      index('products_external_id_index').on(
        table.storeId.op('text_pattern_ops'),
        table.externalId.op('text_pattern_ops'),
      ),
      index('products_gtin_index')
        .on(table.gtin)
        .where(sql`${table.gtin} is not null`),
      defineDealsIndex('deals_newest_index', table.newestOn.desc().nullsFirst()),
      defineDealsIndex('deals_discount_index', table.discountPct.desc().nullsFirst()),
      defineDealsIndex('deals_price_asc_index', table.currentPrice.asc()),
      defineDealsIndex('deals_price_desc_index', table.currentPrice.desc().nullsFirst()),
    ];
  },
);

export type ProductRow = typeof products.$inferSelect;

/** A run of consecutive days, both ends included, on which a product had one price. */
export const priceIntervals = pgTable(
  'price_intervals',
  {
    price: defineMoneyColumn('price').notNull(),
    productId: integer('product_id')
      .notNull()
      .references(() => products.id),
    startDate: date('start_date').notNull(),
    endDate: date('end_date').notNull(),
  },
  (table) => [primaryKey({ columns: [table.productId, table.startDate] })],
);
