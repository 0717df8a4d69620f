import { sql } from 'drizzle-orm';

import { priceIntervals } from '../../db/schema/products.js';
import type { MarketDate } from '../../lib/marketDate.js';
import type { Money } from '../../lib/money.js';
import type { PriceHistory } from './priceHistory.js';

type IntervalTuple = [startDate: MarketDate, endDate: MarketDate, price: Money];

/**
 * Selects the history of each row of `products`. One JSON value parses several times faster than a
 * result row per interval.
 */
export const historyColumn = sql`(
  select coalesce(json_agg(json_build_array(start_date, end_date, price) order by start_date), '[]')
  from ${priceIntervals} where product_id = products.id
)`.mapWith((tuples: IntervalTuple[]): PriceHistory =>
  tuples.map(([startDate, endDate, price]) => ({ startDate, endDate, price })),
);
