import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { PushPlatform } from '../../modules/devices/deviceContract.js';
import { defineInstantColumn, defineMoneyColumn } from '../columns.js';
import { products } from './products.js';

export const devices = pgTable(
  'devices',
  {
    /** What other tables reference, so that the secret `id` is stored in this row alone. */
    key: bigint('key', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    id: uuid('id').notNull().unique(),
    pushToken: text('push_token'),
    pushPlatform: text('push_platform').$type<PushPlatform>(),
    digestEnabled: boolean('digest_enabled').notNull().default(false),
    createdAt: defineInstantColumn('created_at').notNull(),
    lastSeenOn: date('last_seen_on').notNull(),
  },
  (table) => [
    // Partial, so that PostgreSQL does not treat the token as a key: changing a key would wait for
    // the FOR KEY SHARE lock of an import.
    uniqueIndex('devices_push_token_index')
      .on(table.pushToken)
      .where(sql`${table.pushToken} is not null`),
  ],
);

export const watches = pgTable(
  'watches',
  {
    deviceKey: bigint('device_key', { mode: 'number' })
      .notNull()
      .references(() => devices.key, { onDelete: 'cascade' }),
    priceAtWatch: defineMoneyColumn('price_at_watch').notNull(),
    lastNotifiedPrice: defineMoneyColumn('last_notified_price').notNull(),
    targetPrice: defineMoneyColumn('target_price'),
    createdAt: defineInstantColumn('created_at').notNull(),
    productId: integer('product_id')
      .notNull()
      .references(() => products.id),
    notifyRise: boolean('notify_rise').notNull(),
    /** Whether the product has been out of stock since the watch began or last alerted. */
    isAwaitingRestock: boolean('is_awaiting_restock').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.deviceKey, table.productId] }),
    index('watches_product_index').on(table.productId),
  ],
);

export type WatchRow = typeof watches.$inferSelect;
