import { buildPricePoints } from '@/test/factories';

import { createStepLine } from './stepLine';

/** Days are 10 apart and y is the price; 0 stands for a day without a point. */
function createLine(prices: number[]) {
  const points = buildPricePoints(prices)
    .map((point, index) => ({ ...point, x: index * 10, y: point.price }))
    .filter(({ price }) => price > 0);
  return createStepLine(points, (prices.length - 1) * 10);
}

test('steps halfway between two days, with no slope', () => {
  expect(createLine([70, 50]).linePath).toBe('M0,70L5,70L5,50L10,50');
});

test('breaks the line over days without a point', () => {
  expect(createLine([70, 70, 0, 50, 50]).linePath).toBe(
    'M0,70L5,70L5,70L10,70' + 'M30,50L35,50L35,50L40,50',
  );
});

test('connects the points on either side of a gap', () => {
  expect(createLine([70, 70, 0, 50, 50]).gapPath).toBe('M10,70L20,70L20,50L30,50');
});

test('has no connector when every day has a point', () => {
  expect(createLine([70, 60, 50]).gapPath).toBe('');
});

test('connects a history that ends early to the end of the axis', () => {
  expect(createLine([70, 50, 0, 0]).gapPath).toBe('M10,50L20,50L20,50L30,50');
});

test('lists a point without neighbours as isolated', () => {
  expect(createLine([70, 70, 0, 60, 0, 50, 50]).isolatedPoints).toMatchObject([{ x: 30, y: 60 }]);
});

test('draws five years at one price as a single stretch', () => {
  expect(createLine(Array(1825).fill(70)).linePath).toBe('M0,70L9120,70L9120,70L18240,70');
});
