import { CURRENCY_SYMBOLS, THREE_DECIMAL_CURRENCIES } from '@/constants/currencies';

import { convertToLatinDigits, localizeNumeral } from './digits';

const AMOUNT_FORMATS = {
  2: new Intl.NumberFormat('en-US', { minimumFractionDigits: 2, maximumFractionDigits: 2 }),
  3: new Intl.NumberFormat('en-US', { minimumFractionDigits: 3, maximumFractionDigits: 3 }),
};

function getDecimalCount(currency: string): 2 | 3 {
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

export function getCurrencySymbol(currency: string): string {
  return CURRENCY_SYMBOLS[currency] ?? currency;
}

/** The price without its symbol; decimals appear only when they are not zero. */
export function formatAmount(amount: number, currency: string): string {
  const numeral = AMOUNT_FORMATS[getDecimalCount(currency)].format(amount);
  return localizeNumeral(numeral.replace(/\.0+$/, ''));
}

export function formatPrice(amount: number, currency: string): string {
  return `${formatAmount(amount, currency)}\u00A0${getCurrencySymbol(currency)}`;
}

/**
 * Reads a typed price in either digit script. A comma is a decimal separator, as on the decimal
 * keypad of some regions. Returns null unless `text` is a positive amount within the decimals of
 * `currency`.
 */
export function parsePrice(text: string, currency: string): number | null {
  const numeral = convertToLatinDigits(text.replaceAll('٬', '')).trim().replace(',', '.');
  const pattern = new RegExp(`^\\d*(\\.\\d{0,${getDecimalCount(currency)}})?$`);
  const amount = Number(numeral);
  return pattern.test(numeral) && amount > 0 ? amount : null;
}
