import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

/** A calendar date in the market's time zone, as `YYYY-MM-DD`. Such strings sort by date. */
export type MarketDate = string;

export const MILLISECONDS_PER_DAY = 86_400_000;

// Building an Intl.DateTimeFormat costs more than a whole request, so each zone's is kept.
const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

export function toMarketDate(instant: Date, timeZone: string): MarketDate {
  let dateFormat = dateFormatsByTimeZone.get(timeZone);
  if (!dateFormat) {
    // The Swedish locale writes dates in ISO 8601 order.
    dateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });
    dateFormatsByTimeZone.set(timeZone, dateFormat);
  }
  return dateFormat.format(instant);
}

/** Returns the instant at which clocks in `timeZone` show `time` (`HH:mm[:ss[.SSS]]`) on `date`. */
export function toInstant(date: MarketDate, time: string, timeZone: string): Date {
  return dayjs.tz(`${date}T${time}`, timeZone).toDate();
}

/** Returns the instant that stands for an observation of which only the date is known. */
export function toNoonInstant(date: MarketDate, timeZone: string): Date {
  return toInstant(date, '12:00', timeZone);
}

// A year's chart would spend most of its time formatting the same few hundred dates.
const datesByEpochDay = new Map<number, MarketDate>();

function formatEpochDay(epochDay: number): MarketDate {
  let date = datesByEpochDay.get(epochDay);
  if (!date) {
    date = new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
    datesByEpochDay.set(epochDay, date);
  }
  return date;
}

function toEpochDay(date: MarketDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function addDays(date: MarketDate, dayCount: number): MarketDate {
  return formatEpochDay(toEpochDay(date) + dayCount);
}

/** Returns every date from `startDate` to `endDate`, both included. */
export function listDates(startDate: MarketDate, endDate: MarketDate): MarketDate[] {
  const dates: MarketDate[] = [];
  const lastDay = toEpochDay(endDate);
  for (let day = toEpochDay(startDate); day <= lastDay; day += 1) dates.push(formatEpochDay(day));
  return dates;
}

/** Returns `endDate` minus `startDate` in days: 0 for equal dates. */
export function countDaysBetween(startDate: MarketDate, endDate: MarketDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}
