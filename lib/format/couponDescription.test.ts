import { formatCouponDescription } from './couponDescription';

test.each([
  ['خصم 15% فوق 1,500 ر.س', 'خصم ١٥٪ فوق ١٥٠٠ ر.س'],
  ['خصم ٧٫٥٪', 'خصم ٧٫٥٪'],
  ['خصم 50 على iPhone 16 وجوالات 5G', 'خصم ٥٠ على iPhone 16 وجوالات 5G'],
  ['مقاسات 38,40', 'مقاسات ٣٨,٤٠'],
])('"%s" is shown as "%s"', (description, expected) => {
  expect(formatCouponDescription(description)).toBe(`\u200F${expected}`);
});
