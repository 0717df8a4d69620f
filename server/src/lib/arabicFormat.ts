import { LRUCache } from 'lru-cache';

import type { Market } from './market.js';
import type { MarketDate } from './marketDate.js';
import { toMajorUnits, type Money } from './money.js';

const LOCALE = 'ar-u-nu-arab';
const RIGHT_TO_LEFT_MARK = '\u200f';

const integerFormat = new Intl.NumberFormat(LOCALE, { useGrouping: false });

// Building a format costs far more than using it, and an inbox holds up to 1,000 prices.
const priceFormats = new LRUCache<string, Intl.NumberFormat>({
  max: 1,
  memoMethod: (currency) =>
    new Intl.NumberFormat(LOCALE, {
      style: 'currency',
      currency,
      useGrouping: false,
      trailingZeroDisplay: 'stripIfInteger',
    }),
});

// A `MarketDate` parses as midnight in UTC.
const dateFormat = new Intl.DateTimeFormat(LOCALE, {
  calendar: 'gregory',
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

export function formatDate(date: MarketDate): string {
  return dateFormat.format(new Date(date));
}

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

export function formatPercent(percent: number): string {
  return `${formatInteger(percent)}٪`;
}

function joinPriceParts(amount: Money, { currency }: Market, partTypes: string[]): string {
  return priceFormats
    .memo(currency)
    .formatToParts(toMajorUnits(amount))
    .flatMap(({ type, value }) => (partTypes.includes(type) ? value : []))
    .join('');
}

export function formatAmount(amount: Money, market: Market): string {
  return joinPriceParts(amount, market, ['integer', 'decimal', 'fraction']);
}

export function formatPrice(amount: Money, market: Market): string {
  // CLDR ends most Arabic symbols with a full stop, which shops omit.
  const symbol = joinPriceParts(amount, market, ['currency']).replace(/\.\u200f?$/, '');
  return `${formatAmount(amount, market)} ${symbol}`;
}

/** Cuts a store's text at a word, and removes the controls that would reorder what follows it. */
export function shortenText(text: string, maxLength: number): string {
  const characters = Array.from(text.replace(/\p{Bidi_Control}/gu, ''));
  if (characters.length <= maxLength) return characters.join('');
  const start = characters.slice(0, maxLength).join('');
  return `${start.replace(/[\s,،-]+\S*$/, '')}…`;
}

/** A system notification takes its base direction from the first letter of the text. */
export function ensureRightToLeft(text: string): string {
  const firstLetter = /\p{L}/u.exec(text)?.[0] ?? '';
  return /\p{Script=Arabic}/u.test(firstLetter) ? text : RIGHT_TO_LEFT_MARK + text;
}
