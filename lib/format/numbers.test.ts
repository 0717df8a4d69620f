import { DEAL_COUNT_FORMS } from '@/constants/strings/deals';

import { formatCount, formatPercent, formatSignedPercent } from './numbers';

test('formatPercent uses the Arabic percent sign with Arabic-Indic digits', () => {
  expect(formatPercent(25)).toBe('٢٥٪');
});

describe('formatSignedPercent', () => {
  test.each([
    [-10, '\u2066−١٠٪\u2069'],
    [5, '\u2066+٥٪\u2069'],
  ])('isolates %d as left-to-right', (percent, expected) => {
    expect(formatSignedPercent(percent)).toBe(expected);
  });

  test('has no sign when the value rounds to zero', () => {
    expect(formatSignedPercent(-0.2)).toBe('٠٪');
  });
});

test.each([
  [0, 'لا عروض'],
  [1, 'عرض واحد'],
  [2, 'عرضان'],
  [7, '٧ عروض'],
  [15, '١٥ عرضًا'],
  [100, '١٠٠ عرض'],
  [3248, '٣٢٤٨ عرضًا'],
])('formatCount selects the plural form of %d', (count, expected) => {
  expect(formatCount(count, DEAL_COUNT_FORMS)).toBe(expected);
});
