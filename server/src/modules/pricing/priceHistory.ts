import { addDays, countDaysBetween, listDates, type MarketDate } from '../../lib/marketDate.js';
import type { Money } from '../../lib/money.js';

export interface PricePoint {
  date: MarketDate;
  price: Money;
}

/** Both ends are included. */
interface DateRange {
  startDate: MarketDate;
  endDate: MarketDate;
}

/** Consecutive daily points of one price. */
interface PriceInterval extends DateRange {
  price: Money;
}

/** Intervals, oldest first. None overlap, and adjacent ones differ in price. */
export type PriceHistory = PriceInterval[];

/** Returns the `dayCount` days that end with `endDate`. */
export function getTrailingRange(endDate: MarketDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function countPoints(history: PriceHistory): number {
  return history.reduce(
    (count, { startDate, endDate }) => count + countDaysBetween(startDate, endDate) + 1,
    0,
  );
}

/** Returns the part of `history` inside `range`, including an interval in progress at its start. */
export function clipHistory(history: PriceHistory, range: DateRange): PriceHistory {
  return history
    .filter(({ startDate, endDate }) => endDate >= range.startDate && startDate <= range.endDate)
    .map(({ startDate, endDate, price }) => ({
      startDate: startDate < range.startDate ? range.startDate : startDate,
      endDate: endDate > range.endDate ? range.endDate : endDate,
      price,
    }));
}

export function expandToPoints(history: PriceHistory): PricePoint[] {
  const points: PricePoint[] = [];
  for (const { startDate, endDate, price } of history) {
    for (const date of listDates(startDate, endDate)) points.push({ date, price });
  }
  return points;
}

export function findPriceOn(history: PriceHistory, date: MarketDate): Money | undefined {
  return history.find(({ startDate, endDate }) => startDate <= date && date <= endDate)?.price;
}

export function removePoint(history: PriceHistory, date: MarketDate): PriceHistory {
  return history.flatMap((interval) => {
    if (date < interval.startDate || date > interval.endDate) return [interval];
    const earlierPart = { ...interval, endDate: addDays(date, -1) };
    const laterPart = { ...interval, startDate: addDays(date, 1) };
    return [earlierPart, laterPart].filter(({ startDate, endDate }) => startDate <= endDate);
  });
}

/** Adds `points`, each on a distinct date on which `history` has no point. */
export function addPoints(history: PriceHistory, points: PricePoint[]): PriceHistory {
  const intervals = [
    ...history,
    ...points.map(({ date, price }) => ({ startDate: date, endDate: date, price })),
  ].sort((left, right) => (left.startDate < right.startDate ? -1 : 1));

  const mergedHistory: PriceHistory = [];
  for (const interval of intervals) {
    const previous = mergedHistory.at(-1);
    if (
      previous?.price === interval.price &&
      countDaysBetween(previous.endDate, interval.startDate) === 1
    ) {
      previous.endDate = interval.endDate;
    } else {
      mergedHistory.push({ ...interval });
    }
  }
  return mergedHistory;
}

/** Adds `point`, replacing any point of the same date: a day keeps its last price. */
export function setPoint(history: PriceHistory, point: PricePoint): PriceHistory {
  return addPoints(removePoint(history, point.date), [point]);
}

/** Returns the first day of the latest interval at the lowest price, or null without points. */
export function findLowestPoint(history: PriceHistory): PricePoint | null {
  return findLatestStartAtPrice(history, Math.min(...history.map(({ price }) => price)));
}

/** Returns the first day of the latest interval at the highest price, or null without points. */
export function findHighestPoint(history: PriceHistory): PricePoint | null {
  return findLatestStartAtPrice(history, Math.max(...history.map(({ price }) => price)));
}

function findLatestStartAtPrice(history: PriceHistory, price: Money): PricePoint | null {
  const interval = history.findLast((candidate) => candidate.price === price);
  return interval ? { date: interval.startDate, price } : null;
}
