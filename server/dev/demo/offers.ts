import { toMoney, type Money } from '../../src/lib/money.js';
import type { FeedItem } from '../../src/modules/feeds/rowTypes.js';
import type { Listing } from './listings.js';
import { buildFlatPrice, CHANGING_PATTERNS } from './pricePatterns.js';
import { createRandom, type Random } from './random.js';

// A listing's calendar is a sequence of cycles. Each draws its own price pattern, so the offer of
// any day can be computed without the days before it.
const CYCLE_DAY_COUNT = 76;
const MIN_DISCOUNT = 0.14;
const FLAT_PRICE_PROBABILITY = 0.05;
const STOCKOUT_PROBABILITY = 0.3;

export type Offer = Pick<FeedItem, 'price' | 'advertisedPrice' | 'inStock'>;

/** Rounds to a price that a shop would print: 12.95, 47, 185, 1249. */
function roundToRetailPrice(riyals: number): Money {
  if (riyals < 20) return toMoney(Math.round(riyals) - 0.05);
  if (riyals < 100) return toMoney(Math.round(riyals));
  if (riyals < 300) {
    const roundedPrice = Math.round(riyals / 5) * 5;
    return toMoney(roundedPrice % 10 === 0 ? roundedPrice - 1 : roundedPrice);
  }
  const step = riyals < 2000 ? 10 : 50;
  return toMoney(Math.round(riyals / step) * step - 1);
}

/** Deep discounts are rare, and rarer on expensive products. */
function drawDiscount(random: Random, basePrice: number): number {
  const maxDiscount = basePrice < 400 ? 0.68 : basePrice < 1500 ? 0.42 : 0.26;
  return (
    MIN_DISCOUNT +
    (maxDiscount - MIN_DISCOUNT) * random.drawNumber(0, 1) * random.drawNumber(0.4, 1)
  );
}

function listCycleOffers({ sku, basePrice }: Listing, cycleIndex: number): Offer[] {
  const isFlat = createRandom(`flat:${sku}`).drawBoolean(FLAT_PRICE_PROBABILITY);
  const random = createRandom(`prices:${sku}:${isFlat ? 'flat' : cycleIndex}`);
  const buildPhases = isFlat ? buildFlatPrice : random.drawItem(CHANGING_PATTERNS);
  const regularPrice = basePrice * random.drawNumber(0.97, 1.03);
  const prices = buildPhases(random, drawDiscount(random, basePrice)).flatMap((phase) => {
    const price = roundToRetailPrice(regularPrice * phase.ratio);
    const oldPrice = roundToRetailPrice(regularPrice * (phase.advertisedRatio ?? phase.ratio));
    const advertisedPrice = oldPrice > price ? oldPrice : null;
    return Array.from({ length: phase.dayCount ?? CYCLE_DAY_COUNT }, () => ({
      price,
      advertisedPrice,
    }));
  });

  const stockRandom = createRandom(`stock:${sku}:${cycleIndex}`);
  const stockoutStart = stockRandom.drawInteger(0, CYCLE_DAY_COUNT - 1);
  const stockoutDayCount = stockRandom.drawBoolean(STOCKOUT_PROBABILITY)
    ? stockRandom.drawInteger(3, 8)
    : 0;
  return prices.slice(0, CYCLE_DAY_COUNT).map(({ price, advertisedPrice }, dayIndex) => ({
    price,
    advertisedPrice,
    inStock: dayIndex < stockoutStart || dayIndex >= stockoutStart + stockoutDayCount,
  }));
}

/** Returns one offer for each day from `firstDay` to `lastDay`, which count days since 1970. */
export function listOffers(listing: Listing, firstDay: number, lastDay: number): Offer[] {
  const dayOffset = createRandom(`cycle:${listing.sku}`).drawInteger(0, CYCLE_DAY_COUNT - 1);
  const firstCycle = Math.floor((firstDay + dayOffset) / CYCLE_DAY_COUNT);
  const lastCycle = Math.floor((lastDay + dayOffset) / CYCLE_DAY_COUNT);
  const offers: Offer[] = [];
  for (let cycleIndex = firstCycle; cycleIndex <= lastCycle; cycleIndex++) {
    offers.push(...listCycleOffers(listing, cycleIndex));
  }
  const startIndex = (firstDay + dayOffset) % CYCLE_DAY_COUNT;
  return offers.slice(startIndex, startIndex + lastDay - firstDay + 1);
}
