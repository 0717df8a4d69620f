import { buildCoupon } from '@/test/factories';

import { describeExpiry, findNextValidityChange, isCouponValid } from './couponValidity';

// Times without an offset are in the phone's zone.
const NOW = new Date('2027-01-11T09:00:00');

test.each([
  ['valid without an expiry', { expiresAt: null }, true],
  ['valid from the moment of its start', { startsAt: '2027-01-11T09:00:00' }, true],
  ['invalid before its start', { startsAt: '2027-01-11T09:00:01' }, false],
  ['invalid from the moment of its expiry', { expiresAt: '2027-01-11T09:00:00' }, false],
])('a coupon is %s', (_title, times, expected) => {
  expect(isCouponValid(buildCoupon(times), NOW)).toBe(expected);
});

test('the next change is the earliest future start or expiry', () => {
  const coupons = [
    buildCoupon({ expiresAt: '2027-01-10T00:00:00' }),
    buildCoupon({ expiresAt: '2027-01-13T00:00:00' }),
    buildCoupon({ startsAt: '2027-01-12T00:00:00' }),
  ];

  expect(findNextValidityChange(coupons, NOW)).toBe(Date.parse('2027-01-12T00:00:00'));
});

test.each([
  [null, 'بلا تاريخ انتهاء', false],
  ['2027-01-11T09:00:20', 'ينتهي خلال دقيقة', true],
  ['2027-01-11T09:07:00', 'ينتهي خلال ٧ دقائق', true],
  ['2027-01-11T23:59:59', 'ينتهي اليوم', true],
  ['2027-01-12T00:00:00', 'ينتهي اليوم', true],
  ['2027-01-12T01:00:00', 'ينتهي غدًا', true],
  ['2027-01-13T12:00:00', 'ينتهي بعد يومين', false],
  ['2027-01-31T23:59:59', 'ينتهي في ٣١ يناير', false],
  ['2028-02-01T12:00:00', 'ينتهي في ١ فبراير ٢٠٢٨', false],
])('an expiry at %s reads "%s"', (expiresAt, text, isUrgent) => {
  expect(describeExpiry(buildCoupon({ expiresAt }), NOW)).toEqual({ text, isUrgent });
});
