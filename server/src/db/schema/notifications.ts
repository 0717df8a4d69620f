import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
} from 'drizzle-orm/pg-core';

import { defineInstantColumn, defineMoneyColumn } from '../columns.js';
import { coupons } from './coupons.js';
import { devices } from './devices.js';
import { products } from './products.js';

const PUSH_STATUSES = ['pending', 'accepted', 'skipped'] as const;
export type PushStatus = (typeof PUSH_STATUSES)[number];

/** What one device is told about one watched product. The text is rendered when it is read. */
export const alerts = pgTable(
  'alerts',
  {
    id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    deviceKey: bigint('device_key', { mode: 'number' })
      .notNull()
      .references(() => devices.key, { onDelete: 'cascade' }),
    /** Copied from a watch. A foreign key would add a query per alert to every import. */
    productId: integer('product_id').notNull(),
    date: date('date').notNull(),
    oldPrice: defineMoneyColumn('old_price').notNull(),
    newPrice: defineMoneyColumn('new_price').notNull(),
    createdAt: defineInstantColumn('created_at').notNull(),
    kind: text('kind', { enum: ['drop', 'target', 'rise', 'restock'] }).notNull(),
    isLowest: boolean('is_lowest').notNull(),
    pushStatus: text('push_status', { enum: PUSH_STATUSES }).notNull(),
  },
  (table) => [
    unique('alerts_daily_unique').on(table.deviceKey, table.productId, table.date),
    index('alerts_pending_index')
      .on(table.id)
      .where(sql`${table.pushStatus} = 'pending'`),
  ],
);

/** An item for every device registered by `createdAt`, about either a product or a coupon. */
export const broadcasts = pgTable(
  'broadcasts',
  {
    id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
    kind: text('kind', { enum: ['deal', 'lowest', 'coupon'] }).notNull(),
    date: date('date').notNull(),
    createdAt: defineInstantColumn('created_at').notNull(),
    couponId: integer('coupon_id').references(() => coupons.id),
    productId: integer('product_id').references(() => products.id),
    oldPrice: defineMoneyColumn('old_price'),
    newPrice: defineMoneyColumn('new_price'),
    /** For a `deal`: the count of the day's other new genuine discounts. */
    otherDealCount: integer('other_deal_count').notNull().default(0),
  },
  (table) => [
    uniqueIndex('broadcasts_daily_index')
      .on(table.kind, table.date)
      .where(sql`${table.kind} <> 'coupon'`),
    index('broadcasts_time_index').on(table.createdAt),
  ],
);

/** The push of a `deal` broadcast to one device that has the digest on. */
export const digestPushes = pgTable(
  'digest_pushes',
  {
    id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    deviceKey: bigint('device_key', { mode: 'number' })
      .notNull()
      .references(() => devices.key, { onDelete: 'cascade' }),
    broadcastId: integer('broadcast_id')
      .notNull()
      .references(() => broadcasts.id, { onDelete: 'cascade' }),
    pushStatus: text('push_status', { enum: PUSH_STATUSES }).notNull().default('pending'),
  },
  (table) => [
    unique('digest_pushes_device_unique').on(table.deviceKey, table.broadcastId),
    index('digest_pushes_broadcast_index').on(table.broadcastId),
    index('digest_pushes_pending_index')
      .on(table.id)
      .where(sql`${table.pushStatus} = 'pending'`),
  ],
);
