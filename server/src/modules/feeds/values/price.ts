import type { Market } from '../../../lib/market.js';
import { MAX_PRICE_IN_MAJOR_UNITS, MONEY_SCALE, type Money } from '../../../lib/money.js';
import { assertCurrency } from './currency.js';
import { InvalidValueError } from './invalidValue.js';
import { normalizeSymbols } from './text.js';

const MAX_PRICE_LENGTH = 80;
const PRICE = /^([^\d#]*)(\d(?:[\d.,٬' ]*\d)?(?:e[+-]?\d+)?)(\D*)$/i;
const PRICE_RANGE = /\d\D*(?:[-–—~/]|to|إلى|الى)\D*\d/i;
const NEGATIVE_SIGN = /[-−–(]/;
const SIMPLE_NUMBER = /^(\d+)(?:\.(\d\d?))?$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,٬' ])\d{3}(?:\1\d{3})*$/;
// Either 1234 or 1.234.
const THREE_DIGITS_AFTER_SEPARATOR = /^[1-9]\d{0,2}([.,])\d{3}$/;
const EMPTY_PRICE = /^(?:[-–—]+|n\/?a|nan|null|none|لا يوجد)$/i;

type Digits = [integerDigits: string, fractionDigits: string];

function createNotANumberError(): InvalidValueError {
  return new InvalidValueError('invalid_price', 'is not a number');
}

function splitAtDecimalSeparator(numberText: string): Digits {
  if (GROUPED_INTEGER.test(numberText)) return [numberText.replace(/\D/g, ''), ''];
  const [, integerText = '', separator = '', fractionDigits = ''] =
    /^(.+)([.,])(\d+)$/.exec(numberText) ?? [];
  const isGrouped = GROUPED_INTEGER.test(integerText) && !integerText.includes(separator);
  if (!isGrouped && !/^\d+$/.test(integerText)) throw createNotANumberError();
  return [integerText.replace(/\D/g, ''), fractionDigits];
}

function splitDigits(numberText: string, market: Market): Digits {
  const simpleMatch = SIMPLE_NUMBER.exec(numberText);
  if (simpleMatch) return [simpleMatch[1] ?? '', simpleMatch[2] ?? ''];

  if (/^\d+(?:\.\d+)?e/i.test(numberText)) {
    // The shortest text of a double repeats the digits that it was read from.
    const [integerDigits = '', fractionDigits = ''] = String(Number(numberText)).split('.');
    if (!/^\d+$/.test(integerDigits + fractionDigits)) throw createNotANumberError();
    return [integerDigits, fractionDigits];
  }

  const separator = THREE_DIGITS_AFTER_SEPARATOR.exec(numberText)?.[1];
  if (separator === undefined) return splitAtDecimalSeparator(numberText);
  const [leadingDigits = '', trailingDigits = ''] = numberText.split(separator);
  const hasThreeDecimals = market.fractionDigits === 3;
  if (separator === '.' && hasThreeDecimals) return [leadingDigits, trailingDigits];
  if (separator === ',' && !hasThreeDecimals) return [leadingDigits + trailingDigits, ''];
  throw new InvalidValueError(
    'ambiguous_price',
    `is ambiguous in ${market.currency}: "${separator}" can separate thousands or decimals; ` +
      `write it without a thousands separator and with ${market.fractionDigits} decimals`,
  );
}

/** Rounds half up to the market's decimals, in integer arithmetic. */
function toRoundedMoney([integerDigits, fractionDigits]: Digits, market: Market): Money {
  const decimalCount = market.fractionDigits;
  const keptDigits = fractionDigits.slice(0, decimalCount).padEnd(decimalCount, '0');
  const carry = fractionDigits.charAt(decimalCount) >= '5' ? 1 : 0;
  return (Number(integerDigits + keptDigits) + carry) * (MONEY_SCALE / 10 ** decimalCount);
}

function parseAmount(text: string, market: Market): Money {
  if (text.length > MAX_PRICE_LENGTH) throw createNotANumberError();
  const priceText = normalizeSymbols(text).replaceAll('٫', '.').replaceAll('،', ',');
  const match = PRICE.exec(priceText);
  if (!match) {
    if (PRICE_RANGE.test(priceText)) throw new InvalidValueError('price_range', 'is a range');
    throw createNotANumberError();
  }

  const [, prefix = '', numberText = '', suffix = ''] = match;
  if (NEGATIVE_SIGN.test(prefix)) throw new InvalidValueError('non_positive_price', 'is negative');
  // In "SAR .50" the point starts the number; in "ر.س.50" it ends the currency.
  if (/(?:^| )[.,]$/.test(prefix)) throw createNotANumberError();
  for (const currencyText of [prefix.trim(), suffix.trim()]) {
    if (currencyText !== '') assertCurrency(currencyText, market);
  }

  const amount = toRoundedMoney(splitDigits(numberText, market), market);
  if (amount > MAX_PRICE_IN_MAJOR_UNITS * MONEY_SCALE) {
    throw new InvalidValueError('invalid_price', `is above ${MAX_PRICE_IN_MAJOR_UNITS}`);
  }
  return amount;
}

/** Parses a positive price, with or without the market's currency. */
export function parsePrice(text: string, market: Market): Money {
  const amount = parseAmount(text, market);
  if (amount === 0) throw new InvalidValueError('non_positive_price', 'is zero');
  return amount;
}

/** Parses a sale price or an old price, where stores write 0 or a dash for "none". */
export function parseOptionalPrice(text: string, market: Market): Money | null {
  if (EMPTY_PRICE.test(text)) return null;
  const amount = parseAmount(text, market);
  return amount === 0 ? null : amount;
}
