import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';

import { defineInstantColumn, defineMoneyColumn } from '../columns.js';
import { products } from './products.js';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** One row per product: all that a search needs to match, filter and sort without a join. */
export const searchDocuments = pgTable(
  'search_documents',
  {
    id: integer('id')
      .primaryKey()
      .references(() => products.id, { onDelete: 'cascade' }),
    wordCount: smallint('word_count').notNull(),

    // Copies of `products` columns, which the trigger `products_update_search` keeps equal.
    discountPct: smallint('discount_pct').notNull(),
    currentPrice: defineMoneyColumn('current_price').notNull(),
    updatedAt: defineInstantColumn('updated_at').notNull(),
    newestOn: date('newest_on').notNull(),
    isAvailable: boolean('is_available').notNull(),
    inStock: boolean('in_stock').notNull(),
    storeId: text('store_id').notNull(),
    categoryId: text('category_id').notNull(),
    discountStatus: text('discount_status'),

    lexemes: tsvector('lexemes').notNull(),
    isOneWord: boolean('is_one_word').generatedAlwaysAs(sql`word_count = 1`),
    priceDigitCount: smallint('price_digit_count').generatedAlwaysAs(
      sql`length(current_price::text)`,
    ),
  },
  (table) => {
    // `nullsFirst` makes the index order equal to that of a plain ORDER BY ... DESC.
    const toDescending = (column: ExtraConfigColumn): Partial<ExtraConfigColumn> =>
      column.desc().nullsFirst();
    return [
      // Every search reads the whole pending list, whose default limit is 4,096 kB.
      index('search_documents_lexemes_index')
        .using('gin', table.lexemes)
        .with({ gin_pending_list_limit: 512 }),
      index('search_category_index').on(table.categoryId),
      index('search_relevance_index').on(
        toDescending(table.isOneWord),
        toDescending(table.inStock),
        toDescending(table.priceDigitCount),
        table.wordCount,
        toDescending(table.discountPct),
        table.id,
      ),
      index('search_newest_index').on(
        toDescending(table.newestOn),
        toDescending(table.updatedAt),
        table.id,
      ),
      index('search_discount_index').on(
        toDescending(table.discountPct),
        toDescending(table.updatedAt),
        table.id,
      ),
      index('search_price_asc_index').on(
        table.currentPrice.asc(),
        toDescending(table.updatedAt),
        table.id,
      ),
      index('search_price_desc_index').on(
        toDescending(table.currentPrice),
        toDescending(table.updatedAt),
        table.id,
      ),
    ];
  },
);

/**
 * The words that titles have held, as candidates for spelling correction. The key includes the
 * store, so that concurrent imports never wait for each other's uncommitted words.
 */
export const searchWords = pgTable(
  'search_words',
  { word: text('word').notNull(), storeId: text('store_id').notNull() },
  (table) => [primaryKey({ columns: [table.word, table.storeId] })],
);
