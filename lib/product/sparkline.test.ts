import { computeSparkline } from './sparkline';

const FRAME = { width: 106, height: 20, inset: 0 };

test('a drop is a step down, with time running left to right', () => {
  const steps = [
    { daysAgo: 20, price: 500 },
    { daysAgo: 10, price: 400 },
  ];

  expect(computeSparkline(steps, FRAME)?.path).toBe('M0,0L50,0L50,20L106,20L106,20');
});

test('a price that changed today still has a visible step', () => {
  const steps = [
    { daysAgo: 20, price: 500 },
    { daysAgo: 0, price: 400 },
  ];

  expect(computeSparkline(steps, FRAME)?.path).toContain('L100,20L106,20');
});

test('an unchanged price is drawn at half height', () => {
  expect(computeSparkline([{ daysAgo: 29, price: 500 }], FRAME)?.endPoint.y).toBe(10);
});

test.each([[[]], [[{ daysAgo: 0, price: 500 }]]])('the steps %j have no line', (steps) => {
  expect(computeSparkline(steps, FRAME)).toBeNull();
});
