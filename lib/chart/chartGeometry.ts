import { scaleLinear } from 'd3-scale';

import type { PriceChart, PricePoint } from '@/lib/api/types';

import { createExtremeGuides, createTargetGuide, type Guide } from './guides';
import { PLOT_INSET } from './plotLayout';
import { createPriceScale } from './priceScale';
import { createStepLine, type PlotPoint, type StepLine } from './stepLine';
import { getTimeAxis, toEpochDay } from './timeAxis';

const MIN_POINT_COUNT = 2;

/** A chart whose product has enough history to draw, though perhaps not in this range. */
export interface ChartWithHistory extends PriceChart {
  lowestPoint: PricePoint;
  highestPoint: PricePoint;
  latestPoint: PricePoint;
}

export interface ChartGeometry {
  width: number;
  points: PlotPoint[];
  stepLine: StepLine;
  guides: Guide[];
}

export function hasEnoughHistory(chart: PriceChart): chart is ChartWithHistory {
  return chart.totalPointCount >= MIN_POINT_COUNT;
}

export function hasEnoughPointsInRange(chart: PriceChart): boolean {
  return chart.points.length >= MIN_POINT_COUNT;
}

export function computeChartGeometry(
  chart: ChartWithHistory,
  targetPrice: number | null,
  width: number,
): ChartGeometry {
  const { startDate, endDate } = getTimeAxis(chart);
  const timeScale = scaleLinear(
    [toEpochDay(startDate), toEpochDay(endDate)],
    [PLOT_INSET, width - PLOT_INSET],
  );
  const priceScale = createPriceScale(
    chart.points.map(({ price }) => price),
    { lowest: chart.lowestPoint.price, highest: chart.highestPoint.price, target: targetPrice },
  );
  const points = chart.points.map((point) => ({
    ...point,
    x: timeScale(toEpochDay(point.date)),
    y: priceScale.getY(point.price),
  }));

  const guides = createExtremeGuides(points, priceScale, chart.lowestPoint, chart.highestPoint);
  if (targetPrice !== null) {
    guides.push(createTargetGuide(points, priceScale, targetPrice, guides, width));
  }

  return { width, points, stepLine: createStepLine(points, width - PLOT_INSET), guides };
}
