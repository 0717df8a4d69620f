import type { PricePoint } from '@/lib/api/types';

/** `xValues` is ascending. d3's bisector is no worklet, so it cannot run on the UI thread. */
export function findNearestIndex(xValues: number[], x: number): number {
  'worklet';
  const nextIndex = xValues.findIndex((value) => value >= x);
  if (nextIndex === -1) return xValues.length - 1;

  const previousDistance = x - (xValues[nextIndex - 1] ?? -Infinity);
  const nextDistance = (xValues[nextIndex] ?? Infinity) - x;
  return previousDistance < nextDistance ? nextIndex - 1 : nextIndex;
}

/** The first day of the next price after `index`, or the last point. */
export function findNextChangeIndex(points: PricePoint[], index: number): number {
  const changeIndex = points.findIndex(
    (_, candidate) => candidate > index && isPriceChange(points, candidate),
  );
  return changeIndex === -1 ? points.length - 1 : changeIndex;
}

/** The last day before `index` on which the price changed, or the first point. */
export function findPreviousChangeIndex(points: PricePoint[], index: number): number {
  const changeIndex = points.findLastIndex(
    (_, candidate) => candidate < index && isPriceChange(points, candidate),
  );
  return Math.max(changeIndex, 0);
}

function isPriceChange(points: PricePoint[], index: number): boolean {
  return points[index]?.price !== points[index - 1]?.price;
}
