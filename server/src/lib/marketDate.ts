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

export function addDays(date: MarketDate, dayCount: number): MarketDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns `endDate` minus `startDate` in days: 0 for equal dates. */
export function countDaysBetween(startDate: MarketDate, endDate: MarketDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}
