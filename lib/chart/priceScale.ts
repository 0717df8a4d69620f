import { scaleLinear } from 'd3-scale';

import { LANE_HEIGHT, SCALE_BOTTOM, SCALE_TOP } from './plotLayout';

/** How far from the curve a guide may stretch the scale, as a fraction of the curve's price span. */
const MAX_GUIDE_DISTANCE_RATIO = 0.5;

interface GuidePrices {
  lowest: number;
  highest: number;
  target: number | null;
}

export interface PriceScale {
  getY: (price: number) => number;
  isOffScale: (price: number) => boolean;
}

/**
 * Linear over `curvePrices` and the guides near them. A guide that would flatten the curve is off
 * scale: it gets a lane at the top or bottom edge, in price order.
 */
export function createPriceScale(curvePrices: number[], guides: GuidePrices): PriceScale {
  const { lowest, highest, target } = guides;
  const curveMin = Math.min(...curvePrices);
  const curveMax = Math.max(...curvePrices);
  const maxDistance = (curveMax - curveMin) * MAX_GUIDE_DISTANCE_RATIO;
  // A target beyond an extreme is always off scale, or its line could cross that extreme's label.
  const lowerLimit = Math.max(curveMin - maxDistance, lowest);
  const upperLimit = Math.min(curveMax + maxDistance, highest);
  const isOffScale = (price: number): boolean => price < lowerLimit || price > upperLimit;

  const guidePrices = [...new Set([lowest, highest, target ?? lowest])].sort((a, b) => a - b);
  const bottomLanePrices = guidePrices.filter((price) => price < lowerLimit);
  const topLanePrices = guidePrices.filter((price) => price > upperLimit).reverse();
  const scaledPrices = [curveMin, curveMax, ...guidePrices.filter((price) => !isOffScale(price))];
  const scale = scaleLinear(
    [Math.min(...scaledPrices), Math.max(...scaledPrices)],
    [
      SCALE_BOTTOM - bottomLanePrices.length * LANE_HEIGHT,
      SCALE_TOP + topLanePrices.length * LANE_HEIGHT,
    ],
  );

  function getY(price: number): number {
    if (price < lowerLimit) return SCALE_BOTTOM - bottomLanePrices.indexOf(price) * LANE_HEIGHT;
    if (price > upperLimit) return SCALE_TOP + topLanePrices.indexOf(price) * LANE_HEIGHT;
    return scale(price);
  }

  return { getY, isOffScale };
}
