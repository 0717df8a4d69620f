import { buildProduct } from '@/test/factories';

import { compareOffer, summarizeOffers } from './offerComparison';

const PRODUCT = buildProduct({ currentPrice: 100.3 });

test.each([
  [{ currentPrice: 90.1 }, 'أرخص بـ\u00A0١٠٫٢٠\u00A0ر.س'],
  [{ currentPrice: 120.3 }, 'أغلى بـ\u00A0٢٠\u00A0ر.س'],
  [{ currentPrice: 100.3 }, 'السعر نفسه'],
  [{ currentPrice: 50, inStock: false }, 'نفدت الكمية'],
])('an offer of %o reads "%s"', (offer, expected) => {
  expect(compareOffer(PRODUCT, buildProduct(offer)).text).toBe(expected);
});

test('an out-of-stock offer is not recommended, however cheap', () => {
  expect(summarizeOffers(PRODUCT, [buildProduct({ currentPrice: 50, inStock: false })])).toBeNull();
});

test('an offer at the same price is not a saving', () => {
  expect(summarizeOffers(PRODUCT, [buildProduct({ currentPrice: 100.3 })])?.text).toBe(
    'لم نجده بسعر أقل في متجر آخر',
  );
});

test('an out-of-stock product points to a store that has it', () => {
  const summary = summarizeOffers({ ...PRODUCT, inStock: false }, [
    buildProduct({ currentPrice: 200 }),
  ]);

  expect(summary?.text).toBe('متوفر الآن في متجر المدار');
});
