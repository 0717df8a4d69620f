import { CHART_STRINGS, CHART_SUMMARY_STRINGS } from '@/constants/strings/chart';
import { DURATION_FORMS } from '@/constants/strings/dates';
import type { PriceChart, PricePoint } from '@/lib/api/types';
import { formatDate, formatDayMonth, formatMonthYear } from '@/lib/format/dates';
import { formatCount, formatInteger } from '@/lib/format/numbers';
import { formatPrice } from '@/lib/format/prices';

import type { ChartWithHistory } from './chartGeometry';
import { coversWholeHistory, getTimeAxis } from './timeAxis';

/** On a longer axis, a day and month alone could belong to either of two years. */
const MAX_DAY_COUNT_WITHOUT_YEAR = 300;

export function formatDayCount(dayCount: number): string {
  return formatCount(dayCount, DURATION_FORMS.day);
}

/** "٥٩٩ ر.س، ٣ يناير" */
export function formatReadout(point: PricePoint, currency: string, today: string): string {
  return CHART_STRINGS.readout(formatPrice(point.price, currency), formatDate(point.date, today));
}

export function formatAxisDate(date: string, axisDayCount: number): string {
  return axisDayCount > MAX_DAY_COUNT_WITHOUT_YEAR ? formatMonthYear(date) : formatDayMonth(date);
}

/** The period of `averagePrice`. */
export function formatPeriod(chart: PriceChart): string {
  if (coversWholeHistory(chart)) return CHART_STRINGS.wholeHistory;
  return CHART_STRINGS.lastDays(formatDayCount(getTimeAxis(chart).dayCount));
}

/** What a screen reader says for the plot. The tiles under it give the extremes and the average. */
export function formatChartSummary(
  chart: ChartWithHistory,
  currency: string,
  targetPrice: number | null,
): string {
  const { startDate, endDate } = getTimeAxis(chart);
  const { points, latestPoint } = chart;
  const firstPrice = formatPrice((points[0] ?? latestPoint).price, currency);
  const isUnchanged = points.every(({ price }) => price === latestPoint.price);

  const sentences = [
    CHART_SUMMARY_STRINGS.period(formatDate(startDate, endDate), formatDayMonth(endDate)),
    CHART_SUMMARY_STRINGS.recordedDays(formatInteger(points.length)),
    isUnchanged
      ? CHART_SUMMARY_STRINGS.unchanged(firstPrice)
      : CHART_SUMMARY_STRINGS.change(firstPrice, formatPrice(latestPoint.price, currency)),
  ];
  if (targetPrice !== null) {
    sentences.push(CHART_SUMMARY_STRINGS.target(formatPrice(targetPrice, currency)));
  }
  return sentences.join(' ');
}
