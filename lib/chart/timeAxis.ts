import type { PriceChart } from '@/lib/api/types';

const MS_PER_DAY = 86_400_000;
/** From this length on, half a day off centre is too small to see. */
const MIN_DAY_COUNT_FOR_ROUNDED_MIDDLE = 20;

export interface TimeAxis {
  startDate: string;
  /** Null when no day lies at the centre of the axis. */
  middleDate: string | null;
  endDate: string;
  dayCount: number;
}

/** Date.parse reads YYYY-MM-DD as UTC, so the phone's zone and its clock changes have no effect. */
export function toEpochDay(date: string): number {
  return Date.parse(date) / MS_PER_DAY;
}

function fromEpochDay(epochDay: number): string {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Includes both dates. */
export function countDays(startDate: string, endDate: string): number {
  return toEpochDay(endDate) - toEpochDay(startDate) + 1;
}

export function coversWholeHistory(chart: PriceChart): boolean {
  return chart.points.length === chart.totalPointCount;
}

/** Omits the days before the first point ever recorded, so that a short history fills the plot. */
export function getTimeAxis(chart: PriceChart): TimeAxis {
  const [firstPoint] = chart.points;
  const startDate = firstPoint && coversWholeHistory(chart) ? firstPoint.date : chart.startDate;
  const dayCount = countDays(startDate, chart.endDate);
  const hasMiddle = dayCount % 2 === 1 || dayCount >= MIN_DAY_COUNT_FOR_ROUNDED_MIDDLE;
  const middleDay = toEpochDay(startDate) + Math.floor(dayCount / 2);

  return {
    startDate,
    middleDate: hasMiddle ? fromEpochDay(middleDay) : null,
    endDate: chart.endDate,
    dayCount,
  };
}
