import type { PricePoint } from '@/lib/api/types';

import { LABEL_HEIGHT, RIGHT_LABEL_INSET } from './plotLayout';
import type { PriceScale } from './priceScale';
import type { PlotPoint, Position } from './stepLine';

/** Between a guide and a label above or below it; clears the dot of an extreme. */
const LABEL_GAP = 5;
/** From the right edge of the label that a leader joins. */
const LEADER_INSET = 16;

export type GuideKind = 'lowest' | 'highest' | 'constant' | 'target';

/** A label takes at most one half of the plot's width, so two on one row cannot overlap. */
interface LabelSlot {
  side: 'left' | 'right';
  top: number;
}

export interface Guide {
  kind: GuideKind;
  price: number;
  y: number;
  isOffScale: boolean;
  label: LabelSlot;
  /** Where the curve reaches an all-time extreme, if it does in this range. */
  marker?: Position;
  /** The x of a vertical line that joins the guide to a label that had to move away from it. */
  leaderX?: number;
}

const getTopAbove = (y: number): number => y - LABEL_GAP - LABEL_HEIGHT;
const getTopBelow = (y: number): number => y + LABEL_GAP;

/** The curve stays between the extremes, so their labels go on the outer side. */
export function createExtremeGuides(
  points: PlotPoint[],
  scale: PriceScale,
  lowestPoint: PricePoint,
  highestPoint: PricePoint,
): Guide[] {
  function createGuide(kind: GuideKind, { date, price }: PricePoint): Guide {
    const y = scale.getY(price);
    // An extreme that still holds is marked under the resting cursor, not right beside it.
    const newestPoint = points.at(-1);
    const marker =
      newestPoint?.price === price
        ? newestPoint
        : points.find((point) => point.price === price && point.date >= date);
    return {
      kind,
      price,
      y,
      isOffScale: scale.isOffScale(price),
      label: { side: 'left', top: kind === 'lowest' ? getTopBelow(y) : getTopAbove(y) },
      marker: kind === 'constant' ? undefined : marker,
    };
  }

  if (lowestPoint.price === highestPoint.price) return [createGuide('constant', lowestPoint)];
  return [createGuide('lowest', lowestPoint), createGuide('highest', highestPoint)];
}

function crossesCurve({ side, top }: LabelSlot, points: PlotPoint[], plotWidth: number): boolean {
  const [slotLeft, slotRight] = side === 'left' ? [0, plotWidth / 2] : [plotWidth / 2, plotWidth];
  return points.some((point, index) => {
    const nextPoint = points[index + 1] ?? { x: plotWidth, y: point.y };
    return (
      nextPoint.x >= slotLeft &&
      point.x <= slotRight &&
      Math.max(point.y, nextPoint.y) >= top &&
      Math.min(point.y, nextPoint.y) <= top + LABEL_HEIGHT
    );
  });
}

function overlapsLabel(slot: LabelSlot, { label }: Guide): boolean {
  return slot.side === label.side && Math.abs(slot.top - label.top) < LABEL_HEIGHT;
}

/** Puts the label on or beside its line where that is free, and otherwise under the curve. */
export function createTargetGuide(
  points: PlotPoint[],
  scale: PriceScale,
  price: number,
  extremeGuides: Guide[],
  plotWidth: number,
): Guide {
  const y = scale.getY(price);
  const freeSlot = [y - LABEL_HEIGHT / 2, getTopBelow(y), getTopAbove(y)]
    .flatMap((top): LabelSlot[] => [
      { side: 'right', top },
      { side: 'left', top },
    ])
    .find(
      (slot) =>
        !crossesCurve(slot, points, plotWidth) &&
        !extremeGuides.some((guide) => overlapsLabel(slot, guide)),
    );
  const guide = { kind: 'target', price, y, isOffScale: scale.isOffScale(price) } as const;
  if (freeSlot) return { ...guide, label: freeSlot };

  const curveBottom = Math.max(...points.map((point) => point.y));
  return {
    ...guide,
    label: { side: 'right', top: getTopBelow(curveBottom) },
    leaderX: plotWidth - RIGHT_LABEL_INSET - LEADER_INSET,
  };
}
