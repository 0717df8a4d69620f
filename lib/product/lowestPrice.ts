import { DURATION_FORMS } from '@/constants/strings/dates';
import {
  LOWEST_PRICE_STRINGS as STRINGS,
  PRODUCT_STRINGS,
  RECORDED_DAY_FORMS,
} from '@/constants/strings/product';
import { type PriceChart, type Product } from '@/lib/api/types';
import { formatDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import { formatPrice } from '@/lib/format/prices';

/** For the explanation only; the server decides `isLowest`. */
const BADGE_MIN_DAY_COUNT = 7;

export type LowestPriceStatus = 'lowest' | 'unchanged' | 'too_early' | 'above_lowest';

export function getLowestPriceStatus(product: Product): LowestPriceStatus {
  if (product.isLowest)
    return product.highestPrice === product.lowestPrice ? 'unchanged' : 'lowest';

  // At the lowest price, only a short history withholds the badge.
  return product.currentPrice > product.lowestPrice ? 'above_lowest' : 'too_early';
}

/** Null for a product without the badge. */
export function getLowestPriceBadgeText(product: Product): string | null {
  if (!product.isLowest) return null;

  return getLowestPriceStatus(product) === 'unchanged'
    ? PRODUCT_STRINGS.unchangedLowestPrice
    : PRODUCT_STRINGS.lowestPrice;
}

/** Why the product has the badge or lacks it. `chart` adds a date or a day count once loaded. */
export function explainLowestPrice(
  product: Product,
  chart: PriceChart | undefined,
): { title: string; message: string } {
  const { currency, currentPrice, lowestPrice, highestPrice } = product;

  switch (getLowestPriceStatus(product)) {
    case 'lowest':
      return {
        title: STRINGS.lowestTitle,
        message: STRINGS.lowestMessage(formatPrice(highestPrice, currency)),
      };
    case 'unchanged':
      return { title: STRINGS.unchangedTitle, message: STRINGS.unchangedMessage };
    case 'too_early':
      return { title: STRINGS.tooEarlyTitle, message: describeShortHistory(chart) };
    case 'above_lowest': {
      const lowestText = formatPrice(lowestPrice, currency);
      return {
        title: STRINGS.aboveTitle(formatPrice(currentPrice - lowestPrice, currency)),
        message: chart?.lowestPoint
          ? STRINGS.aboveDatedMessage(lowestText, formatDate(chart.lowestPoint.date))
          : STRINGS.aboveMessage(lowestText),
      };
    }
  }
}

function describeShortHistory(chart: PriceChart | undefined): string {
  const rule = STRINGS.tooEarlyMessage(formatCount(BADGE_MIN_DAY_COUNT, DURATION_FORMS.day));
  if (!chart || chart.totalPointCount === 0) return rule;

  return `${rule} ${STRINGS.recordedDays(formatCount(chart.totalPointCount, RECORDED_DAY_FORMS))}`;
}
