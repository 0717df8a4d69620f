import { sql } from 'drizzle-orm';

import { getToday, type Context } from '../../context.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { priceIntervals, products } from '../../db/schema/products.js';
import type { MarketDate } from '../../lib/marketDate.js';
import { toMajorUnits, type Money } from '../../lib/money.js';
import {
  clipHistory,
  countPoints,
  expandToPoints,
  findHighestPoint,
  findLowestPoint,
  getTrailingRange,
  type PricePoint,
} from '../pricing/priceHistory.js';
import type { ChartRange, PriceChart } from './catalogContract.js';
import { isAvailableProduct } from './productFilters.js';
import { createProductNotFoundError, parseProductId } from './productId.js';

const RANGE_DAY_COUNTS = { '7d': 7, '30d': 30 };

type IntervalTuple = [startDate: MarketDate, endDate: MarketDate, price: Money];

// One JSON value parses faster than a result row per interval.
const intervalTuples = sql<IntervalTuple[] | null>`(
  select json_agg(json_build_array(start_date, end_date, price) order by start_date)
  from ${priceIntervals} where product_id = products.id
)`;

const getHistoryQuery = definePreparedQuery((database) =>
  database
    .select({ firstSeenOn: products.firstSeenOn, intervals: intervalTuples })
    .from(products)
    .where(isAvailableProduct)
    .prepare('get_price_history'),
);

function toApiPoint({ date, price }: PricePoint): PricePoint {
  return { date, price: toMajorUnits(price) };
}

function calculateAveragePrice(points: PricePoint[], fractionDigits: number): number | null {
  if (points.length === 0) return null;
  const total = points.reduce((sum, { price }) => sum + price, 0);
  return Number(toMajorUnits(total / points.length).toFixed(fractionDigits));
}

export async function getPriceChart(
  context: Context,
  productId: string,
  chartRange: ChartRange,
): Promise<PriceChart> {
  const [product] = await getHistoryQuery(context.database).execute({
    id: parseProductId(productId),
  });
  if (!product) throw createProductNotFoundError(productId);

  const today = getToday(context);
  const range =
    chartRange === 'all'
      ? { startDate: product.firstSeenOn, endDate: today }
      : getTrailingRange(today, RANGE_DAY_COUNTS[chartRange]);
  const history = (product.intervals ?? []).map(([startDate, endDate, price]) => ({
    startDate,
    endDate,
    price,
  }));
  const points = expandToPoints(clipHistory(history, range));
  const lowestPoint = findLowestPoint(history);
  const highestPoint = findHighestPoint(history);
  const lastInterval = history.at(-1);

  return {
    ...range,
    points: points.map(toApiPoint),
    averagePrice: calculateAveragePrice(points, context.market.fractionDigits),
    lowestPoint: lowestPoint && toApiPoint(lowestPoint),
    highestPoint: highestPoint && toApiPoint(highestPoint),
    latestPoint: lastInterval
      ? toApiPoint({ date: lastInterval.endDate, price: lastInterval.price })
      : null,
    totalPointCount: countPoints(history),
  };
}
