import { RADAR_STRINGS, TARGET_PRICE_STRINGS } from '@/constants/strings/watchlist';

import type { Product, Watch } from './api/types';
import { formatPercent, formatSignedPercent } from './format/numbers';
import { formatPrice, parsePrice } from './format/prices';

const SUGGESTED_REDUCTION_PERCENTS = [5, 10, 20];
const MAX_SUGGESTION_COUNT = 3;

interface PriceChange {
  direction: 'down' | 'up' | 'none';
  text: string;
  /** For screen readers. */
  description: string;
}

interface TargetSuggestion {
  label: string;
  price: number;
}

export function getPriceChange({ priceAtWatch, product }: Watch): PriceChange {
  const percent = ((product.currentPrice - priceAtWatch) / priceAtWatch) * 100;
  if (percent === 0) {
    const text = RADAR_STRINGS.unchanged;
    return { direction: 'none', text, description: text };
  }

  const roundsToZero = Math.abs(percent) < 0.5;
  const magnitude = roundsToZero
    ? RADAR_STRINGS.under(formatPercent(1))
    : formatPercent(Math.abs(percent));
  return {
    direction: percent < 0 ? 'down' : 'up',
    text: roundsToZero ? magnitude : formatSignedPercent(percent),
    description: percent < 0 ? RADAR_STRINGS.fell(magnitude) : RADAR_STRINGS.rose(magnitude),
  };
}

/** Prices that the product has had come first; round reductions fill the rest. Highest first. */
export function suggestTargetPrices(product: Product): TargetSuggestion[] {
  const { currentPrice, lowestPrice, sparkline } = product;
  const candidates = [
    { label: TARGET_PRICE_STRINGS.lowestEver, price: lowestPrice },
    {
      label: TARGET_PRICE_STRINGS.lowestRecent,
      price: Math.min(...sparkline.map((step) => step.price)),
    },
    ...SUGGESTED_REDUCTION_PERCENTS.map((percent) => ({
      label: TARGET_PRICE_STRINGS.lowerBy(formatPercent(percent)),
      price: roundDownPrice((currentPrice * (100 - percent)) / 100),
    })),
  ];

  return candidates
    .filter(({ price }) => price > 0 && price < currentPrice)
    .filter(({ price }, index, all) => all.findIndex((other) => other.price === price) === index)
    .slice(0, MAX_SUGGESTION_COUNT)
    .sort((first, second) => second.price - first.price);
}

export function parseTargetPrice(
  text: string,
  { currency, currentPrice }: Product,
): { price: number } | { error: string } {
  const price = parsePrice(text, currency);
  if (price === null) return { error: TARGET_PRICE_STRINGS.invalid };
  if (price < currentPrice) return { price };
  return { error: TARGET_PRICE_STRINGS.notBelowCurrent(formatPrice(currentPrice, currency)) };
}

/** A whole unit would be too large a share of a small price. */
function roundDownPrice(price: number): number {
  return price >= 100 ? Math.floor(price) : Math.floor(price * 10) / 10;
}
