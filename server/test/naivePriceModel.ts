import { addDays } from '../src/lib/marketDate.js';

// An independent statement of the price rules on a plain list of daily points, with no intervals.
// Prices are whole numbers, for which this floating-point arithmetic is exact.

interface NaivePoint {
  date: string;
  price: number;
}

function calculatePercent(oldPrice: number | null, price: number) {
  if (oldPrice === null) return 0;
  return Math.max(0, Math.min(99, Math.round(((oldPrice - price) * 100) / oldPrice)));
}

function listChangeDates(points: NaivePoint[], sign: 1 | -1) {
  return points
    .filter((point, index) => {
      const earlierPrice = points[index - 1]?.price;
      return earlierPrice && sign * (point.price - earlierPrice) * 100 >= earlierPrice;
    })
    .map(({ date }) => date);
}

export function summarizeNaively(
  points: NaivePoint[],
  advertisedPrice: number | null,
  today: string,
) {
  const prices = points.map(({ price }) => price);
  const currentPrice = prices.at(-1)!;
  const dropDates = listChangeDates(points, -1);
  const riseDates = listChangeDates(points, 1);
  const dealStartedAt =
    dropDates.find(
      (date) => date > addDays(today, -30) && riseDates.every((riseDate) => riseDate < date),
    ) ?? null;
  const referencePrices = points
    .filter(
      ({ date }) => dealStartedAt && date < dealStartedAt && date >= addDays(dealStartedAt, -30),
    )
    .map(({ price }) => price);
  const referencePrice = referencePrices.length > 0 ? Math.min(...referencePrices) : null;
  const realDiscountPct = calculatePercent(referencePrice, currentPrice);

  let previousPrice = null;
  if (advertisedPrice !== null && advertisedPrice > currentPrice) previousPrice = advertisedPrice;
  else if (realDiscountPct >= 5) previousPrice = referencePrice;
  const discountPct = calculatePercent(previousPrice, currentPrice);

  let discountStatus: string | null = 'overstated';
  if (discountPct < 5) discountStatus = null;
  else if (!dealStartedAt && points.length >= 30) discountStatus = 'no_reduction';
  else if (!dealStartedAt || referencePrices.length < 7) discountStatus = 'unverified';
  else if (realDiscountPct === 0) discountStatus = 'no_reduction';
  else if (realDiscountPct * 5 >= discountPct * 4) discountStatus = 'genuine';

  return {
    currentPrice,
    previousPrice,
    referencePrice,
    discountPct,
    realDiscountPct,
    discountStatus,
    dealStartedAt,
    lastDropAt: dropDates.at(-1) ?? null,
    lowestPrice: Math.min(...prices),
    highestPrice: Math.max(...prices),
    isLowest: points.length >= 7 && prices.every((price) => currentPrice <= price),
  };
}
