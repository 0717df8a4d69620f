import { scaleLinear } from 'd3-scale';
import { curveStepAfter, line } from 'd3-shape';

import { type Product } from '@/lib/api/types';

// Without a tail, a price that changed today would have no width.
const TAIL_WIDTH = 6;

interface SparklineFrame {
  width: number;
  height: number;
  /** Room for the stroke and the end dot. */
  inset: number;
}

interface SparklineGeometry {
  path: string;
  endPoint: { x: number; y: number };
}

/** A step line from the oldest step, on the left, to today. Null with under two days of prices. */
export function computeSparkline(
  steps: Product['sparkline'],
  { width, height, inset }: SparklineFrame,
): SparklineGeometry | null {
  const [firstStep] = steps;
  const lastStep = steps.at(-1);
  if (!firstStep || !lastStep || firstStep.daysAgo === 0) return null;

  const prices = steps.map((step) => step.price);
  const scaleX = scaleLinear([firstStep.daysAgo, 0], [inset, width - inset - TAIL_WIDTH]);
  const scaleY = scaleLinear([Math.min(...prices), Math.max(...prices)], [height - inset, inset]);
  const endPoint = { x: width - inset, y: scaleY(lastStep.price) };
  const path = line().curve(curveStepAfter)([
    ...steps.map((step): [number, number] => [scaleX(step.daysAgo), scaleY(step.price)]),
    [endPoint.x, endPoint.y],
  ]);

  return path === null ? null : { path, endPoint };
}
