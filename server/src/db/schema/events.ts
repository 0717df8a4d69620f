import { index, pgTable, text } from 'drizzle-orm/pg-core';

import { defineInstantColumn } from '../columns.js';

/** Anonymous: no column identifies a device, an address or a request. */
export const events = pgTable(
  'events',
  {
    occurredAt: defineInstantColumn('occurred_at').notNull(),
    type: text('type', { enum: ['screen_view', 'buy_tap'] }).notNull(),
    screen: text('screen'),
    productId: text('product_id'),
  },
  (table) => [index('events_time_index').on(table.occurredAt)],
);
