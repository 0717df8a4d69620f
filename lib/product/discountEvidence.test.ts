import { type Product } from '@/lib/api/types';
import { buildProduct } from '@/test/factories';

import { describeDiscountEvidence } from './discountEvidence';

function getEvidence(overrides: Partial<Product>) {
  return describeDiscountEvidence(buildProduct(overrides))?.replaceAll('\u00A0', ' ');
}

test('a product without a status has no evidence', () => {
  expect(describeDiscountEvidence(buildProduct({ discountStatus: null }))).toBeNull();
});

test('a genuine discount states the saving from the reference price', () => {
  expect(getEvidence({ discountStatus: 'genuine', currentPrice: 400, referencePrice: 500 })).toBe(
    'أقل بـ ١٠٠ ر.س من أدنى سعر في الثلاثين يومًا التي سبقت الخصم، وكان ٥٠٠ ر.س.',
  );
});

test('an overstated discount compares the real and advertised percentages', () => {
  const evidence = getEvidence({
    discountStatus: 'overstated',
    referencePrice: 99,
    realDiscountPct: 10,
    discountPct: 50,
  });

  expect(evidence).toContain('كان ٩٩ ر.س، فالخصم الفعلي ١٠٪ لا ٥٠٪');
});

test('an old price that was never recorded is compared with the highest price', () => {
  const evidence = getEvidence({
    discountStatus: 'no_reduction',
    previousPrice: 900,
    highestPrice: 200,
  });

  expect(evidence).toBe('السعر السابق المعلن ٩٠٠ ر.س، وأعلى سعر سجّلناه لهذا المنتج ٢٠٠ ر.س.');
});

test('an old price recorded long ago is explained by the lack of a recent drop', () => {
  const evidence = getEvidence({
    discountStatus: 'no_reduction',
    previousPrice: 900,
    highestPrice: 900,
  });

  expect(evidence).toContain('لم نسجّل في آخر ثلاثين يومًا انخفاضًا');
});

test('a drop back to the reference price states that price', () => {
  expect(getEvidence({ discountStatus: 'no_reduction', referencePrice: 500 })).toContain(
    'كان ٥٠٠ ر.س، فلا توفير يُذكر',
  );
});

test('an unverified discount without a drop says that the history is short', () => {
  expect(getEvidence({ discountStatus: 'unverified', dealStartedAt: null })).toContain(
    'لا يكفي بعد لتأكيد سعره السابق',
  );
});

test('an unverified discount with a drop gives the date of the drop', () => {
  expect(getEvidence({ discountStatus: 'unverified', dealStartedAt: '2027-01-08' })).toContain(
    'انخفض السعر في ٨ يناير',
  );
});
