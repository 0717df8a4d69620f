import { boolean, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';

import { defineInstantColumn } from '../columns.js';
import { stores } from './stores.js';

export const coupons = pgTable(
  'coupons',
  {
    id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
    storeId: text('store_id')
      .notNull()
      .references(() => stores.id),
    code: text('code').notNull(),
    descriptionAr: text('description_ar').notNull(),
    /** Null for a coupon that is valid from `createdAt`. */
    startsAt: defineInstantColumn('starts_at'),
    expiresAt: defineInstantColumn('expires_at'),
    createdAt: defineInstantColumn('created_at').notNull(),
    /** Whether the current period of validity has had its broadcast. */
    isAnnounced: boolean('is_announced').notNull().default(false),
  },
  (table) => [unique('coupons_store_code_unique').on(table.storeId, table.code)],
);
