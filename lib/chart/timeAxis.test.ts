import { buildChart, buildHistory } from '@/test/chartSupport';

import { getTimeAxis } from './timeAxis';

test('starts at the first point when the history is shorter than the range', () => {
  const chart = buildChart(buildHistory([3, 100]), { startDate: '2026-12-13' });

  expect(getTimeAxis(chart)).toMatchObject({ startDate: '2027-01-09', dayCount: 3 });
});

test('spans the range when it starts inside a gap of a longer history', () => {
  const chart = buildChart(buildHistory([3, 100]), { startDate: '2026-12-13', totalPointCount: 9 });

  expect(getTimeAxis(chart)).toMatchObject({ startDate: '2026-12-13', dayCount: 30 });
});

test.each([
  [2, null],
  [4, null],
  [7, '2027-01-08'],
  [30, '2026-12-28'],
])('an axis of %i days has the middle date %s', (dayCount, expectedDate) => {
  expect(getTimeAxis(buildChart(buildHistory([dayCount, 100]))).middleDate).toBe(expectedDate);
});
