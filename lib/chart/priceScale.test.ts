import { LANE_HEIGHT, SCALE_BOTTOM, SCALE_TOP } from './plotLayout';
import { createPriceScale } from './priceScale';

test('spans the plot when the curve holds both extremes', () => {
  const { getY } = createPriceScale([400, 500], { lowest: 400, highest: 500, target: null });

  expect([getY(500), getY(400)]).toEqual([SCALE_TOP, SCALE_BOTTOM]);
});

test('draws an extreme near the curve to scale', () => {
  const { getY } = createPriceScale([400, 500], { lowest: 350, highest: 500, target: null });

  expect(getY(350) - getY(400)).toBeCloseTo((getY(400) - getY(500)) / 2);
});

test('gives a distant extreme one lane and leaves the rest to the curve', () => {
  const { getY } = createPriceScale([400, 410], { lowest: 400, highest: 9000, target: null });

  expect([9000, 410, 400].map(getY)).toEqual([SCALE_TOP, SCALE_TOP + LANE_HEIGHT, SCALE_BOTTOM]);
});

test('orders the lanes of a distant target and a distant lowest price by price', () => {
  const { getY } = createPriceScale([400, 410], { lowest: 100, highest: 410, target: 200 });

  expect([100, 200].map(getY)).toEqual([SCALE_BOTTOM, SCALE_BOTTOM - LANE_HEIGHT]);
});

test('keeps a lane between the lowest price and a target just under it', () => {
  const { getY } = createPriceScale([400, 500], { lowest: 400, highest: 500, target: 399 });

  expect(getY(399) - getY(400)).toBe(LANE_HEIGHT);
});

test('centres a flat history', () => {
  const { getY } = createPriceScale([400, 400], { lowest: 400, highest: 400, target: null });

  expect(getY(400)).toBe((SCALE_TOP + SCALE_BOTTOM) / 2);
});
