import * as digitPreference from './digitPreference';
import { formatAmount, formatPrice, parsePrice } from './prices';

afterEach(() => jest.restoreAllMocks());

describe('formatPrice', () => {
  test.each([
    ['omits zero decimals', 449, 'SAR', '٤٤٩\u00A0ر.س'],
    ['pads a fraction to two decimals', 2349.5, 'SAR', '٢٣٤٩٫٥٠\u00A0ر.س'],
    ['shows three decimals in a three-decimal currency', 1.005, 'OMR', '١٫٠٠٥\u00A0ر.ع'],
    ['uses the ISO code of a currency without a symbol', 8499900, 'COP', '٨٤٩٩٩٠٠\u00A0COP'],
  ])('%s', (_title, amount, currency, expected) => {
    expect(formatPrice(amount, currency)).toBe(expected);
  });
});

describe('formatAmount', () => {
  test('groups thousands on a device that prefers Latin digits', () => {
    jest.spyOn(digitPreference, 'prefersArabicIndicDigits').mockReturnValue(false);

    expect(formatAmount(2349.5, 'SAR')).toBe('2,349.50');
  });

  test('hides the floating-point error of a difference', () => {
    expect(formatAmount(128.2 - 28.2, 'SAR')).toBe('١٠٠');
  });
});

describe('parsePrice', () => {
  test.each([
    ['450', 450],
    ['٤٥٠', 450],
    ['۴۵۰', 450],
    ['٢٬٣٤٩٫٥٠', 2349.5],
    [' 19,9 ', 19.9],
    ['.5', 0.5],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parsePrice(text, 'SAR')).toBe(expected);
  });

  test.each(['', '.', '0', '-5', '1e3', '1.2.3', '1,299', 'سعر'])('rejects "%s"', (text) => {
    expect(parsePrice(text, 'SAR')).toBeNull();
  });

  test('accepts a third decimal in a three-decimal currency', () => {
    expect(parsePrice('1.005', 'OMR')).toBe(1.005);
  });
});
