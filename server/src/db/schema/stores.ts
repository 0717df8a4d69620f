import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgSequence,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';

import type { CategoryId } from '../../modules/catalog/categories.js';
import { defineInstantColumn } from '../columns.js';

export const storeRevisions = pgSequence('store_revisions');
export const nextStoreRevision = sql`nextval('store_revisions')`;

export const stores = pgTable('stores', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  logoUrl: text('logo_url'),
  /** May hold an API key. */
  feedUrl: text('feed_url'),
  encoding: text('encoding').notNull().default('utf-8'),
  defaultCategoryId: text('default_category_id').$type<CategoryId>(),
  isAffiliate: boolean('is_affiliate').notNull().default(false),
  isEnabled: boolean('is_enabled').notNull().default(true),
  /** When the prices of the last successful import were observed. */
  lastImportedAt: defineInstantColumn('last_imported_at'),
  /** Grows with every write to the store or its products, which outdates cached responses. */
  revision: bigint('revision', { mode: 'number' })
    .notNull()
    .default(nextStoreRevision)
    .$onUpdate(() => nextStoreRevision),
});

export type Store = typeof stores.$inferSelect;

export const imports = pgTable(
  'imports',
  {
    id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
    storeId: text('store_id')
      .notNull()
      .references(() => stores.id),
    date: date('date').notNull(),
    startedAt: defineInstantColumn('started_at').notNull(),
    finishedAt: defineInstantColumn('finished_at').notNull(),
    /** Null when the import succeeded. */
    failureMessage: text('failure_message'),
    rowCount: integer('row_count').notNull().default(0),
    importedCount: integer('imported_count').notNull().default(0),
    rejectedCount: integer('rejected_count').notNull().default(0),
    deferredCount: integer('deferred_count').notNull().default(0),
    unavailableCount: integer('unavailable_count').notNull().default(0),
    alertCount: integer('alert_count').notNull().default(0),
  },
  (table) => [index('imports_store_index').on(table.storeId, table.id)],
);

/** One row, written by the first import: the currency of every stored price. */
export const marketCurrency = pgTable(
  'market_currency',
  {
    id: integer('id').primaryKey().default(1),
    currency: text('currency').notNull(),
  },
  (table) => [check('market_currency_single_row', sql`${table.id} = 1`)],
);
