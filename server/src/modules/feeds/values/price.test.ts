import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createMarket } from '../../../lib/market.js';
import { InvalidValueError } from './invalidValue.js';
import { parseOptionalPrice, parsePrice } from './price.js';

const SAR = createMarket('SAR', 'Asia/Riyadh');
const OMR = createMarket('OMR', 'Asia/Muscat');
const PROPERTY_OPTIONS = { seed: 20_270_301, numRuns: 2000 };

describe('parsePrice', () => {
  it.each([
    ['2,349.50', 2_349_500],
    ['2.349,50 SAR', 2_349_500],
    ['\u200F٢٬٣٤٩٫٥٠ ر.س', 2_349_500],
    ['8,799', 8_799_000],
    ['462.00800000000004', 462_010],
    ['2\u00A0349,5', 2_349_500],
    ['1.234.567', 1_234_567_000],
    ['SR 99', 99_000],
    ['ر.س.99', 99_000],
    ['99 ريال سعودي', 99_000],
    ['﷼ 99', 99_000],
    ['９９', 99_000],
    ['2.3495E+03', 2_349_500],
    ['1.0050', 1010],
  ])('reads %j in SAR as %i thousandths', (text, expected) => {
    expect(parsePrice(text, SAR)).toBe(expected);
  });

  it('keeps three decimals in an OMR market', () => {
    expect(parsePrice('1.005 OMR', OMR)).toBe(1005);
  });

  it.each([
    ['765.00 - 1,170.00', 'price_range'],
    ['من 100 إلى 200', 'price_range'],
    ['0.00', 'non_positive_price'],
    ['0.004', 'non_positive_price'],
    ['-5', 'non_positive_price'],
    ['(5.00)', 'non_positive_price'],
    ['1.234', 'ambiguous_price'],
    ['99 USD', 'other_currency'],
    ['$99', 'other_currency'],
    ['99 ريال قطري', 'other_currency'],
    ['from 99', 'invalid_price'],
    ['15%', 'invalid_price'],
    ['.50', 'invalid_price'],
    ['12,34,56', 'invalid_price'],
    ['100 200.5.1', 'invalid_price'],
    ['1e400', 'invalid_price'],
    ['99999999999', 'invalid_price'],
    ['#DIV/0!', 'invalid_price'],
    ['NaN', 'invalid_price'],
  ])('rejects %j in SAR as %s', (text, code) => {
    expect(() => parsePrice(text, SAR)).toThrow(expect.objectContaining({ code }));
  });

  it('rejects a comma before three digits as ambiguous in a three-decimal market', () => {
    expect(() => parsePrice('1,250', OMR)).toThrow('is ambiguous in OMR');
  });

  it('reads any amount as each locale formats it', () => {
    const formats = ['en-US', 'de-DE', 'fr-FR', 'ar-SA', 'ar-EG', 'ar-MA'].map(
      (locale) => new Intl.NumberFormat(locale, { style: 'currency', currency: 'SAR' }),
    );
    fc.assert(
      fc.property(fc.integer({ min: 1 }), fc.constantFrom(...formats), (halalas, format) => {
        expect(parsePrice(format.format(halalas / 100), SAR)).toBe(halalas * 10);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('rounds half up exactly', () => {
    fc.assert(
      fc.property(fc.bigInt({ min: 10n ** 6n, max: 10n ** 15n }), (millionths) => {
        const text = String(millionths).replace(/\d{6}$/, '.$&');
        expect(parsePrice(text, SAR)).toBe(Number((millionths + 5000n) / 10_000n) * 10);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns a positive integer or a rejection for any text', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0019.,٫٬ -eE٣\0'), maxLength: 12 });
    fc.assert(
      fc.property(texts, (text) => {
        try {
          const amount = parsePrice(text, SAR);
          return Number.isSafeInteger(amount) && amount > 0;
        } catch (error) {
          return error instanceof InvalidValueError;
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseOptionalPrice', () => {
  it.each(['0', '0.00 SAR', '-', 'N/A'])('reads %j as no price', (text) => {
    expect(parseOptionalPrice(text, SAR)).toBeNull();
  });
});
