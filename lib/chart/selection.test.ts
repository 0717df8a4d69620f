import { buildPricePoints } from '@/test/factories';

import { findNearestIndex, findNextChangeIndex, findPreviousChangeIndex } from './selection';

test.each([
  [-50, 0],
  [14, 0],
  [16, 1],
  [20, 1],
  [54, 1],
  [56, 2],
  [500, 2],
])('a touch at %i selects point %i', (x, expectedIndex) => {
  expect(findNearestIndex([10, 20, 90], x)).toBe(expectedIndex);
});

describe('in the prices 9, 9, 7, 7, 5, 5', () => {
  const points = buildPricePoints([9, 9, 7, 7, 5, 5]);

  test('stepping forward visits each change, then the last point', () => {
    expect([0, 2, 4, 5].map((index) => findNextChangeIndex(points, index))).toEqual([2, 4, 5, 5]);
  });

  test('stepping back visits each change, then the first point', () => {
    expect([5, 4, 2, 0].map((index) => findPreviousChangeIndex(points, index))).toEqual([
      4, 2, 0, 0,
    ]);
  });
});
