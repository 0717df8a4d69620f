import { addDays, type MarketDate } from '../../src/lib/marketDate.js';
import type { Money } from '../../src/lib/money.js';
import { assessDiscount, type DiscountStatus } from '../../src/modules/pricing/discount.js';
import { addPoints } from '../../src/modules/pricing/priceHistory.js';
import { buildFeedRows, generateHistoryRows } from './feeds.js';
import type { Listing } from './listings.js';

/** Returns the advertised saving of a listing that drops today with `status`, and otherwise 0. */
function calculateSaving(listing: Listing, today: MarketDate, status: DiscountStatus): Money {
  const item = buildFeedRows([listing], today)[0]?.item;
  const yesterdaysItem = buildFeedRows([listing], addDays(today, -1))[0]?.item;
  if (!item?.inStock || !yesterdaysItem || item.price >= yesterdaysItem.price) return 0;

  const { price, advertisedPrice } = item;
  const pastPoints = [...generateHistoryRows([listing], today, null)]
    .map((row) => row.item)
    .filter(({ inStock }) => inStock);
  const history = addPoints([], [...pastPoints, { date: today, price }]);
  const { discountStatus, previousPrice } = assessDiscount({
    history,
    currentPrice: price,
    advertisedPrice,
    today,
  });
  return discountStatus === status ? (previousPrice ?? price) - price : 0;
}

/**
 * Moves today's largest drop with `status`, if any, to the front. A store's first listing gets its
 * lowest id, and so is among the first cards of Deals.
 */
export function moveLeadListingFirst(
  listings: Listing[],
  today: MarketDate,
  status: DiscountStatus,
): Listing[] {
  const savings = listings.map((listing) => calculateSaving(listing, today, status));
  const leadIndex = savings.indexOf(Math.max(...savings));
  return [...listings.slice(leadIndex), ...listings.slice(0, leadIndex)];
}
