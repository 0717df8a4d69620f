import { buildProduct, buildWatch } from '@/test/factories';

import { getPriceChange, parseTargetPrice, suggestTargetPrices } from './watchPrices';

test.each([
  [450, 'down', 'انخفض ١٠٪'],
  [525, 'up', 'ارتفع ٥٪'],
  [499, 'down', 'انخفض أقل من ١٪'],
  [500, 'none', 'بلا تغيير'],
])('a watch at 500 that now costs %d is %s', (currentPrice, direction, description) => {
  const watch = buildWatch({ priceAtWatch: 500, product: buildProduct({ currentPrice }) });

  expect(getPriceChange(watch)).toMatchObject({ direction, description });
});

describe('target suggestions', () => {
  function getSuggestedPrices(overrides: Parameters<typeof buildProduct>[0]) {
    return suggestTargetPrices(buildProduct(overrides)).map(({ price }) => price);
  }

  test('include the lowest price ever and the lowest of the month', () => {
    const sparkline = [{ daysAgo: 9, price: 430 }];

    expect(getSuggestedPrices({ currentPrice: 500, lowestPrice: 399, sparkline })).toEqual([
      475, 430, 399,
    ]);
  });

  test('are round reductions for a product at its lowest price', () => {
    expect(getSuggestedPrices({ currentPrice: 449, lowestPrice: 449 })).toEqual([426, 404, 359]);
  });

  test('keep a decimal for a small price', () => {
    expect(getSuggestedPrices({ currentPrice: 3.5, lowestPrice: 3.5 })).toEqual([3.3, 3.1, 2.8]);
  });

  test('repeat no price', () => {
    expect(getSuggestedPrices({ currentPrice: 500, lowestPrice: 450 })).toEqual([475, 450, 400]);
  });
});

describe('a typed target', () => {
  const product = buildProduct({ currentPrice: 500 });

  test.each(['399.5', '٣٩٩٫٥'])('%s is accepted', (text) => {
    expect(parseTargetPrice(text, product)).toEqual({ price: 399.5 });
  });

  test.each(['', '0', 'abc', '500', '501'])('"%s" is refused', (text) => {
    expect(parseTargetPrice(text, product)).toHaveProperty('error');
  });
});
