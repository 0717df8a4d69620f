import { addDays, type MarketDate } from '../../lib/marketDate.js';
import type { Money } from '../../lib/money.js';
import { assessDiscount, FULL_HISTORY_POINT_COUNT, type Discount } from './discount.js';
import {
  countPoints,
  findHighestPoint,
  findLowestPoint,
  type PriceHistory,
  type PricePoint,
} from './priceHistory.js';
import { listRecentPriceSteps } from './sparkline.js';

const MIN_BADGE_POINT_COUNT = 7;

/** Everything that a product row derives from its history. */
export interface PriceSummary extends Discount {
  currentPrice: Money;
  lowestPrice: Money;
  highestPrice: Money;
  isLowest: boolean;
  /** Until this date, further daily points at an unchanged price leave the summary as it is. */
  nextThresholdOn: MarketDate | null;
  firstSeenOn: MarketDate;
  /** The key of the "newest" sort. */
  newestOn: MarketDate;
  lastIntervalStartsOn: MarketDate | null;
  recentPriceSteps: PricePoint[];
}

export interface Listing {
  /** Stands only while the product has no points; otherwise the last point is the price. */
  currentPrice: Money;
  advertisedPrice: Money | null;
  firstSeenOn: MarketDate;
}

/** Returns the day on which daily points would reach the next count that a rule depends on. */
function findNextThresholdDate(lastPointOn: MarketDate, pointCount: number): MarketDate | null {
  const threshold = [MIN_BADGE_POINT_COUNT, FULL_HISTORY_POINT_COUNT].find(
    (count) => count > pointCount,
  );
  return threshold === undefined ? null : addDays(lastPointOn, threshold - pointCount);
}

export function summarizePrices(
  listing: Listing,
  history: PriceHistory,
  today: MarketDate,
): PriceSummary {
  const lastInterval = history.at(-1);
  const currentPrice = lastInterval?.price ?? listing.currentPrice;
  const lowestPrice = findLowestPoint(history)?.price ?? currentPrice;
  const pointCount = countPoints(history);
  const firstPointOn = history[0]?.startDate ?? listing.firstSeenOn;
  const firstSeenOn = firstPointOn < listing.firstSeenOn ? firstPointOn : listing.firstSeenOn;
  const { advertisedPrice } = listing;
  const discount = assessDiscount({ history, currentPrice, advertisedPrice, today });

  return {
    ...discount,
    currentPrice,
    lowestPrice,
    highestPrice: findHighestPoint(history)?.price ?? currentPrice,
    isLowest: pointCount >= MIN_BADGE_POINT_COUNT && currentPrice <= lowestPrice,
    nextThresholdOn: lastInterval ? findNextThresholdDate(lastInterval.endDate, pointCount) : null,
    firstSeenOn,
    newestOn: discount.lastDropOn ?? firstSeenOn,
    lastIntervalStartsOn: lastInterval?.startDate ?? null,
    recentPriceSteps: listRecentPriceSteps(history, today),
  };
}
