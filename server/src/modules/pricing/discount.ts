import { addDays, type MarketDate } from '../../lib/marketDate.js';
import { calculateChangePct, type Money } from '../../lib/money.js';
import {
  clipHistory,
  countPoints,
  findLowestPoint,
  getTrailingRange,
  type PriceHistory,
} from './priceHistory.js';

export const DISCOUNT_STATUSES = ['genuine', 'overstated', 'no_reduction', 'unverified'] as const;
export type DiscountStatus = (typeof DISCOUNT_STATUSES)[number];

/** A smaller change of price is neither a drop nor a rise. */
export const MIN_CHANGE_PCT = 1;
/** The length of a deal, and of the period before it that gives the reference price. */
export const DEAL_WINDOW_DAYS = 30;
/** With this many points, the absence of a drop disproves an advertised discount. */
export const FULL_HISTORY_POINT_COUNT = 30;

const MIN_REFERENCE_POINT_COUNT = 7;
const MIN_JUDGED_DISCOUNT_PCT = 5;
const MAX_DISCOUNT_PCT = 99;
/** The share of the advertised discount that must be real for it to be genuine. */
const MIN_GENUINE_SHARE_PCT = 80;

export interface Discount {
  previousPrice: Money | null;
  referencePrice: Money | null;
  discountPct: number;
  realDiscountPct: number;
  discountStatus: DiscountStatus | null;
  dealStartedOn: MarketDate | null;
  lastDropOn: MarketDate | null;
}

interface DiscountInput {
  history: PriceHistory;
  currentPrice: Money;
  /** The old price that the store advertises. */
  advertisedPrice: Money | null;
  today: MarketDate;
}

interface PriceChange {
  date: MarketDate;
  direction: 'drop' | 'rise';
}

/** Returns the fall from `oldPrice` to `newPrice` as a whole percentage from 0 to 99. */
export function calculateDiscountPct(oldPrice: Money | null, newPrice: Money): number {
  if (oldPrice === null || oldPrice <= newPrice) return 0;
  return Math.min(calculateChangePct(oldPrice, newPrice), MAX_DISCOUNT_PCT);
}

function listPriceChanges(history: PriceHistory): PriceChange[] {
  return history.flatMap(({ startDate, price }, index): PriceChange[] => {
    const earlierPrice = history[index - 1]?.price ?? price;
    if (Math.abs(price - earlierPrice) * 100 < earlierPrice * MIN_CHANGE_PCT) return [];
    return [{ date: startDate, direction: price < earlierPrice ? 'drop' : 'rise' }];
  });
}

/** Returns the date of the earliest drop in the last 30 days that no rise follows. */
function findDealStart(changes: PriceChange[], today: MarketDate): MarketDate | null {
  const { startDate } = getTrailingRange(today, DEAL_WINDOW_DAYS);
  const lastRiseIndex = changes.findLastIndex(({ direction }) => direction === 'rise');
  const standingDrops = changes.slice(lastRiseIndex + 1);
  return standingDrops.find(({ date }) => date >= startDate)?.date ?? null;
}

function judgeDiscount(
  discount: Pick<Discount, 'discountPct' | 'realDiscountPct' | 'dealStartedOn'>,
  pointCount: number,
  referencePointCount: number,
): DiscountStatus | null {
  const { discountPct, realDiscountPct, dealStartedOn } = discount;
  if (discountPct < MIN_JUDGED_DISCOUNT_PCT) return null;
  if (dealStartedOn === null && pointCount >= FULL_HISTORY_POINT_COUNT) return 'no_reduction';
  if (referencePointCount < MIN_REFERENCE_POINT_COUNT) return 'unverified';
  if (realDiscountPct === 0) return 'no_reduction';
  return realDiscountPct * 100 >= discountPct * MIN_GENUINE_SHARE_PCT ? 'genuine' : 'overstated';
}

/** Compares the advertised discount with the lowest price of the 30 days before the deal. */
export function assessDiscount(input: DiscountInput): Discount {
  const { history, currentPrice, advertisedPrice, today } = input;
  const changes = listPriceChanges(history);
  const dealStartedOn = findDealStart(changes, today);
  const referenceHistory = dealStartedOn
    ? clipHistory(history, getTrailingRange(addDays(dealStartedOn, -1), DEAL_WINDOW_DAYS))
    : [];
  const referencePrice = findLowestPoint(referenceHistory)?.price ?? null;
  const realDiscountPct = calculateDiscountPct(referencePrice, currentPrice);

  const isAdvertised = advertisedPrice !== null && advertisedPrice > currentPrice;
  const observedOldPrice = realDiscountPct >= MIN_JUDGED_DISCOUNT_PCT ? referencePrice : null;
  const previousPrice = isAdvertised ? advertisedPrice : observedOldPrice;
  const discountPct = calculateDiscountPct(previousPrice, currentPrice);

  return {
    previousPrice,
    referencePrice,
    discountPct,
    realDiscountPct,
    discountStatus: judgeDiscount(
      { discountPct, realDiscountPct, dealStartedOn },
      countPoints(history),
      countPoints(referenceHistory),
    ),
    dealStartedOn,
    lastDropOn: changes.findLast(({ direction }) => direction === 'drop')?.date ?? null,
  };
}
