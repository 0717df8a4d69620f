import { countDaysBetween, type MarketDate } from '../../lib/marketDate.js';
import type { Money } from '../../lib/money.js';
import type { PriceHistory, PricePoint } from './priceHistory.js';

const MAX_DAYS_AGO = 29;

interface SparklineStep {
  daysAgo: number;
  price: Money;
}

/** Keeps the steps of the last 30 days, and the one in progress at their start. */
function dropExpiredSteps(steps: PricePoint[], today: MarketDate): PricePoint[] {
  const firstIndex = steps.findLastIndex(
    ({ date }) => countDaysBetween(date, today) >= MAX_DAYS_AGO,
  );
  return steps.slice(Math.max(firstIndex, 0));
}

/**
 * Returns the points at which the price took a new value. They stay valid while the price is
 * unchanged, so a product row needs no daily rewrite for its sparkline.
 */
export function listRecentPriceSteps(history: PriceHistory, today: MarketDate): PricePoint[] {
  const steps = history
    .filter(({ price }, index) => price !== history[index - 1]?.price)
    .map(({ startDate, price }) => ({ date: startDate, price }));
  return dropExpiredSteps(steps, today);
}

export function buildSparkline(steps: PricePoint[], today: MarketDate): SparklineStep[] {
  return dropExpiredSteps(steps, today).map(({ date, price }) => ({
    daysAgo: Math.min(countDaysBetween(date, today), MAX_DAYS_AGO),
    price,
  }));
}
