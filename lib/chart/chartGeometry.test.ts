import fc from 'fast-check';

import { buildChart, buildHistory, PLOT_WIDTH } from '@/test/chartSupport';

import { computeChartGeometry } from './chartGeometry';
import { LABEL_HEIGHT, PLOT_HEIGHT, PLOT_INSET, READOUT_HEIGHT } from './plotLayout';

function computeGeometry(chart: ReturnType<typeof buildChart>, targetPrice: number | null = null) {
  return computeChartGeometry(chart, targetPrice, PLOT_WIDTH);
}

test('time runs from the left edge to the right edge', () => {
  const { points } = computeGeometry(buildChart(buildHistory([3, 100])));

  expect(points.map(({ x }) => x)).toEqual([PLOT_INSET, PLOT_WIDTH / 2, PLOT_WIDTH - PLOT_INSET]);
});

test('a history that ends before today stops short of the right edge', () => {
  const { points } = computeGeometry(buildChart(buildHistory([2, 100], [1, null])));

  expect(points.at(-1)!.x).toBe(PLOT_WIDTH / 2);
});

test('extremes inside the range are marked on the curve', () => {
  const { guides, points } = computeGeometry(buildChart(buildHistory([1, 90], [1, 120], [1, 100])));

  expect(guides).toMatchObject([
    { kind: 'lowest', marker: points[0] },
    { kind: 'highest', marker: points[1] },
  ]);
});

test('an extreme that still holds is marked on the newest point', () => {
  const { guides, points } = computeGeometry(buildChart(buildHistory([2, 120], [3, 90])));

  expect(guides[0]!.marker).toBe(points.at(-1));
});

test('an extreme outside the range has a guide and no marker', () => {
  const highestPoint = { date: '2026-06-01', price: 900 };
  const { guides } = computeGeometry(buildChart(buildHistory([2, 120], [3, 90]), { highestPoint }));

  expect(guides[1]).toMatchObject({ price: 900, isOffScale: true, marker: undefined });
});

test('a price that never changed has one guide', () => {
  const { guides } = computeGeometry(buildChart(buildHistory([5, 100])));

  expect(guides.map(({ kind }) => kind)).toEqual(['constant']);
});

test("the target's label moves to the half that the curve leaves free", () => {
  const { guides } = computeGeometry(buildChart(buildHistory([8, 200], [2, 100])), 150);

  expect(guides[2]!.label).toEqual({ side: 'left', top: guides[2]!.y - LABEL_HEIGHT / 2 });
});

test("the target's label goes under the curve, with a leader, when both halves are crossed", () => {
  const history = buildHistory([2, 200], [6, 100], [2, 200]);
  const [lowestGuide, , targetGuide] = computeGeometry(buildChart(history), 150).guides;

  expect(targetGuide).toMatchObject({
    label: { side: 'right', top: lowestGuide!.label.top },
    leaderX: expect.any(Number),
  });
});

describe('for any history, extremes and target', () => {
  const priceArbitrary = fc.integer({ min: 1, max: 60 });
  const geometryArbitrary = fc
    .record({
      periods: fc.array(fc.tuple(fc.integer({ min: 1, max: 9 }), priceArbitrary), { minLength: 2 }),
      earlierPrices: fc.array(priceArbitrary, { maxLength: 2 }),
      targetPrice: priceArbitrary,
    })
    .map(({ periods, earlierPrices, targetPrice }) => {
      const points = buildHistory(...periods);
      const earlierPoints = earlierPrices.map((price) => ({ date: '2020-01-01', price }));
      const { lowestPoint, highestPoint } = buildChart([...earlierPoints, ...points]);
      return computeGeometry(buildChart(points, { lowestPoint, highestPoint }), targetPrice);
    });

  function assertForAnyGeometry(check: (geometry: ReturnType<typeof computeGeometry>) => void) {
    fc.assert(fc.property(geometryArbitrary, check), { seed: 1, numRuns: 300 });
  }

  test('labels stay between the readout and the axis', () => {
    assertForAnyGeometry(({ guides }) => {
      const tops = guides.map(({ label }) => label.top);
      expect(Math.min(...tops)).toBeGreaterThanOrEqual(READOUT_HEIGHT);
      expect(Math.max(...tops) + LABEL_HEIGHT).toBeLessThanOrEqual(PLOT_HEIGHT);
    });
  });

  test('no label overlaps another', () => {
    assertForAnyGeometry(({ guides }) => {
      const labels = guides.map(({ label }) => label);
      for (const label of labels) {
        const overlappingLabels = labels.filter(
          ({ side, top }) => side === label.side && Math.abs(top - label.top) < LABEL_HEIGHT,
        );
        expect(overlappingLabels).toEqual([label]);
      }
    });
  });

  test('no label covers a point', () => {
    assertForAnyGeometry(({ guides, points }) => {
      for (const { label } of guides) {
        const coveredPoints = points
          .filter(({ x }) => (x < PLOT_WIDTH / 2 ? 'left' : 'right') === label.side)
          .filter(({ y }) => y >= label.top && y <= label.top + LABEL_HEIGHT);
        expect(coveredPoints).toEqual([]);
      }
    });
  });

  test('a higher price is never drawn lower', () => {
    assertForAnyGeometry(({ guides, points }) => {
      const yValues = [...guides, ...points].sort((a, b) => b.price - a.price).map(({ y }) => y);
      expect(yValues).toEqual([...yValues].sort((a, b) => a - b));
    });
  });
});
