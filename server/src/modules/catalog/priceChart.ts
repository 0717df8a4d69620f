import { getToday, type Context } from '../../context.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { products } from '../../db/schema/products.js';
import { toMajorUnits } from '../../lib/money.js';
import { historyColumn } from '../pricing/historyColumn.js';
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

const getHistoryQuery = definePreparedQuery((database, name) =>
  database
    .select({ firstSeenOn: products.firstSeenOn, history: historyColumn })
    .from(products)
    .where(isAvailableProduct)
    .prepare(name),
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
  const { history } = product;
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
