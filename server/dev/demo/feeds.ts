import { addDays, countDaysBetween, toInstant, type MarketDate } from '../../src/lib/marketDate.js';
import type {
  AcceptedRow,
  CouponItem,
  FeedItem,
  HistoryItem,
} from '../../src/modules/feeds/rowTypes.js';
import { DEMO_COUPONS } from './content/coupons.js';
import type { Listing } from './listings.js';
import { listOffers } from './offers.js';
import { createRandom } from './random.js';

const EPOCH_DATE = '1970-01-01';
const MAX_HISTORY_DAY_COUNT = 365;
const FULL_YEAR_PROBABILITY = 0.15;

// A seasonal listing leaves the feed at the end of each season and returns under a new id. So on
// any date the catalog holds histories of every length from 1 day to a season.
const SEASON_DAY_COUNT = 90;
const SEASONAL_PROBABILITY = 0.18;

interface Tracking {
  externalId: string;
  /** The length of the history to backfill, including the current day. */
  dayCount: number;
}

function getTracking({ sku }: Listing, day: number): Tracking {
  const random = createRandom(`tracking:${sku}`);
  if (random.drawBoolean(SEASONAL_PROBABILITY)) {
    const seasonDay = day + random.drawInteger(0, SEASON_DAY_COUNT - 1);
    return {
      externalId: `${sku}-${Math.floor(seasonDay / SEASON_DAY_COUNT)}`,
      dayCount: (seasonDay % SEASON_DAY_COUNT) + 1,
    };
  }
  const isFullYear = random.drawBoolean(FULL_YEAR_PROBABILITY);
  return {
    externalId: sku,
    dayCount: isFullYear ? MAX_HISTORY_DAY_COUNT : random.drawInteger(70, 170),
  };
}

/** Returns the feed that a store with `listings` publishes on `date`. */
export function buildFeedRows(listings: Listing[], date: MarketDate): AcceptedRow<FeedItem>[] {
  const day = countDaysBetween(EPOCH_DATE, date);
  return listings.flatMap((listing, index) => {
    const { title, gtin, categoryId, imageUrls, storeId } = listing;
    const { externalId } = getTracking(listing, day);
    const buyUrl = `https://${storeId}.example/products/${externalId}`;
    return listOffers(listing, day, day).map((offer) => ({
      rowNumber: index + 1,
      item: { externalId, title, buyUrl, imageUrls, gtin, categoryId, ...offer },
    }));
  });
}

/**
 * Yields the days before `today` of the products in today's feed: those after `lastLoadedDate`, or
 * each product's whole history when that is null.
 */
export function* generateHistoryRows(
  listings: Listing[],
  today: MarketDate,
  lastLoadedDate: MarketDate | null,
): Generator<AcceptedRow<HistoryItem>> {
  const day = countDaysBetween(EPOCH_DATE, today);
  const maxDayCount = lastLoadedDate ? countDaysBetween(lastLoadedDate, today) : Infinity;
  // Formatting a date for each of several hundred thousand rows would take seconds.
  const datesByDaysAgo: MarketDate[] = [];
  let rowNumber = 0;
  for (const listing of listings) {
    const { externalId, dayCount } = getTracking(listing, day);
    const pastDayCount = Math.min(dayCount, maxDayCount) - 1;
    const offers = listOffers(listing, day - pastDayCount, day - 1);
    for (const [index, { price, inStock }] of offers.entries()) {
      const daysAgo = pastDayCount - index;
      const date = (datesByDaysAgo[daysAgo] ??= addDays(today, -daysAgo));
      yield { rowNumber: ++rowNumber, item: { externalId, date, price, inStock } };
    }
  }
}

export function buildCouponRows(today: MarketDate, timeZone: string): AcceptedRow<CouponItem>[] {
  return DEMO_COUPONS.map(([storeId, code, firstDay, lastDay, descriptionAr], index) => {
    const startsAt = toInstant(addDays(today, firstDay), '00:00', timeZone);
    const expiresAt =
      lastDay === null ? null : toInstant(addDays(today, lastDay), '23:59:59.999', timeZone);
    return { rowNumber: index + 1, item: { storeId, code, descriptionAr, startsAt, expiresAt } };
  });
}
