import { area, curveStep, line } from 'd3-shape';

import type { PricePoint } from '@/lib/api/types';

import { PLOT_HEIGHT } from './plotLayout';
import { countDays } from './timeAxis';

export interface Position {
  x: number;
  y: number;
}

export type PlotPoint = PricePoint & Position;

export interface StepLine {
  linePath: string;
  fillPath: string;
  /** Connectors over the days without a point. */
  gapPath: string;
  gapFillPath: string;
  /** Points with no neighbour on either day, which the line cannot show. */
  isolatedPoints: PlotPoint[];
}

const getX = ({ x }: Position): number => x;
const getY = ({ y }: Position): number => y;

// curveStep changes price halfway between two days, so every point lies on a level stretch.
const createLinePath = line(getX, getY).curve(curveStep);
const createFillPath = area(getX, PLOT_HEIGHT, getY).curve(curveStep);

/** Each run holds consecutive days. */
function splitIntoRuns(points: PlotPoint[]): PlotPoint[][] {
  const runs: PlotPoint[][] = [];
  points.forEach((point, index) => {
    const previousPoint = points[index - 1];
    if (previousPoint && countDays(previousPoint.date, point.date) === 2) runs.at(-1)?.push(point);
    else runs.push([point]);
  });
  return runs;
}

/** Keeps a path of several years short: only the ends of a level stretch affect its shape. */
function removeRedundantPoints(run: PlotPoint[]): PlotPoint[] {
  return run.filter(({ y }, index) => run[index - 1]?.y !== y || run[index + 1]?.y !== y);
}

/** A history that stops before `endX` gets a level connector up to it. */
function findGaps(runs: PlotPoint[][], endX: number): Position[][] {
  return runs.flatMap((run, index) => {
    const gapStart = run.at(-1);
    if (!gapStart || gapStart.x === endX) return [];
    return [[gapStart, runs[index + 1]?.[0] ?? { x: endX, y: gapStart.y }]];
  });
}

export function createStepLine(points: PlotPoint[], endX: number): StepLine {
  const runs = splitIntoRuns(points);
  const segments = runs.filter((run) => run.length > 1).map(removeRedundantPoints);
  const gaps = findGaps(runs, endX);

  return {
    linePath: segments.map((segment) => createLinePath(segment)).join(''),
    fillPath: segments.map((segment) => createFillPath(segment)).join(''),
    gapPath: gaps.map((gap) => createLinePath(gap)).join(''),
    gapFillPath: gaps.map((gap) => createFillPath(gap)).join(''),
    isolatedPoints: runs.filter((run) => run.length === 1).flat(),
  };
}
