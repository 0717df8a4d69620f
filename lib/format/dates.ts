import dayjs from 'dayjs';

import { DATE_STRINGS, DURATION_FORMS, MONTH_NAMES } from '@/constants/strings/dates';

import { localizeNumeral } from './digits';
import { formatCount } from './numbers';

// The date functions take a market date (YYYY-MM-DD) or an ISO 8601 time. dayjs reads the first as
// local midnight, so it keeps its day in every time zone; the second is shown in the phone's zone.

const UNITS_LARGEST_FIRST = ['year', 'month', 'day', 'hour', 'minute'] as const;

/** "٨ يناير" */
export function formatDayMonth(date: string): string {
  const day = dayjs(date);
  return `${localizeNumeral(day.format('D'))} ${MONTH_NAMES[day.month()]}`;
}

/** "يناير ٢٠٢٧" */
export function formatMonthYear(date: string): string {
  const day = dayjs(date);
  return `${MONTH_NAMES[day.month()]} ${localizeNumeral(day.format('YYYY'))}`;
}

/** "٨ يناير ٢٠٢٧" */
export function formatFullDate(date: string): string {
  return `${localizeNumeral(dayjs(date).format('D'))} ${formatMonthYear(date)}`;
}

/** Includes the year only when it differs from that of `today`. */
export function formatDate(date: string, today: string | Date = new Date()): string {
  return dayjs(date).isSame(today, 'year') ? formatDayMonth(date) : formatFullDate(date);
}

/** "٩:١٠ ص" */
export function formatClockTime(time: string): string {
  const moment = dayjs(time);
  const period = moment.hour() < 12 ? DATE_STRINGS.beforeNoon : DATE_STRINGS.afterNoon;
  return `${localizeNumeral(moment.format('h:mm'))} ${period}`;
}

/** "قبل ساعتين". A `time` after `now`, from a phone whose clock is late, reads as just now. */
export function formatRelativeTime(time: string, now: Date = new Date()): string {
  for (const unit of UNITS_LARGEST_FIRST) {
    const count = dayjs(now).diff(time, unit);
    if (count >= 1) return DATE_STRINGS.ago(formatCount(count, DURATION_FORMS[unit]));
  }
  return DATE_STRINGS.now;
}
