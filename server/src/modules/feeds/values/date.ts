import { toInstant, toMarketDate, type MarketDate } from '../../../lib/marketDate.js';
import { InvalidValueError } from './invalidValue.js';
import { normalizeSymbols, toLookupKey } from './text.js';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

interface DateFormat {
  timeZone: string;
  /** How to read 01/02/2027. Without it, such a date is rejected. */
  dateOrder?: DateOrder;
}

/** Both ends are included. A time is one instant; a date alone is its whole day in the market. */
interface Period {
  start: Date;
  end: Date;
}

const MONTH_NAMES = [
  ['january', 'jan', 'يناير', 'كانون الثاني'],
  ['february', 'feb', 'فبراير', 'شباط'],
  ['march', 'mar', 'مارس', 'آذار'],
  ['april', 'apr', 'أبريل', 'نيسان'],
  ['may', 'مايو', 'أيار'],
  ['june', 'jun', 'يونيو', 'حزيران'],
  ['july', 'jul', 'يوليو', 'تموز'],
  ['august', 'aug', 'أغسطس', 'آب'],
  ['september', 'sep', 'sept', 'سبتمبر', 'أيلول'],
  ['october', 'oct', 'أكتوبر', 'تشرين الأول'],
  ['november', 'nov', 'نوفمبر', 'تشرين الثاني'],
  ['december', 'dec', 'ديسمبر', 'كانون الأول'],
].map((names) => names.map(toLookupKey));

const MAX_DATE_LENGTH = 80;
// Excludes Hijri years.
const MIN_YEAR = 1970;

const DATE_AND_TIME =
  /^(.+?)(?:T|,? +)(\d\d?):(\d\d)(?::(\d\d)(?:\.(\d+))?)? *(am|pm|ص|م)? *(?:(?:UTC|GMT)(?=[+-]))?(Z|UTC|GMT|[+-]\d\d(?::?\d\d)?)?$/i;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)\2(\d{4})$/;
// The number of days since 1900 or since 1904, depending on the workbook.
const SPREADSHEET_SERIAL = /^\d{5}(?:[.,]\d+)?$/;
const DAY_THEN_MONTH_NAME = /^(?<day>\d\d?)[ -](?<month>\D+?)[ ,-]+(?<year>\d{4})$/;
const MONTH_NAME_THEN_DAY = /^(?<month>\D+) (?<day>\d\d?),? (?<year>\d{4})$/;

function createInvalidDateError(): InvalidValueError {
  return new InvalidValueError('invalid_date', 'is not a Gregorian date such as 2027-01-31');
}

function padNumber(value: number | string): string {
  return String(value).padStart(2, '0');
}

function buildDate(year: number, month: number, day: number): MarketDate {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  if (!exists || year < MIN_YEAR) throw createInvalidDateError();
  return `${year}-${padNumber(month)}-${padNumber(day)}`;
}

function inferDateOrder(first: number, separator: string, second: number): DateOrder {
  // No locale writes the month first with dots.
  if (first > 12 || first === second || separator === '.') return 'day-first';
  if (second > 12) return 'month-first';
  throw new InvalidValueError(
    'ambiguous_date',
    'can be day-first or month-first; write YYYY-MM-DD or pass --date-order',
  );
}

function parseCalendarDate(text: string, dateOrder: DateOrder | undefined): MarketDate {
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return buildDate(Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3]));

  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    const [first, second, year] = [Number(yearLast[1]), Number(yearLast[3]), Number(yearLast[4])];
    const order = dateOrder ?? inferDateOrder(first, yearLast[2] ?? '', second);
    return order === 'day-first' ? buildDate(year, second, first) : buildDate(year, first, second);
  }

  if (SPREADSHEET_SERIAL.test(text)) {
    throw new InvalidValueError(
      'invalid_date',
      "is a spreadsheet's day number; format the column as YYYY-MM-DD",
    );
  }

  const named = (DAY_THEN_MONTH_NAME.exec(text) ?? MONTH_NAME_THEN_DAY.exec(text))?.groups;
  if (!named) throw createInvalidDateError();
  const monthKey = toLookupKey(named.month ?? '');
  const month = MONTH_NAMES.findIndex((names) => names.includes(monthKey)) + 1;
  return buildDate(Number(named.year), month, Number(named.day));
}

function toHourOfDay(hour: number, dayPeriod: string | undefined): number {
  if (dayPeriod === undefined || hour > 12) return hour;
  return (hour % 12) + (/pm|م/i.test(dayPeriod) ? 12 : 0);
}

function toIsoOffset(zone: string): string {
  const [, hours, minutes = '00'] = /^([+-]\d\d):?(\d\d)?$/.exec(zone) ?? [];
  return hours === undefined ? 'Z' : `${hours}:${minutes}`;
}

/** Parses a date with an optional time. A time without an offset is in `format.timeZone`. */
export function parsePeriod(text: string, { timeZone, dateOrder }: DateFormat): Period {
  if (text.length > MAX_DATE_LENGTH) throw createInvalidDateError();
  const normalizedText = normalizeSymbols(text).replaceAll('،', ',');
  const [, dateText = normalizedText, hour, minute, second = '00', fraction = '', dayPeriod, zone] =
    DATE_AND_TIME.exec(normalizedText) ?? [];
  const date = parseCalendarDate(dateText, dateOrder);
  if (hour === undefined) {
    return {
      start: toInstant(date, '00:00', timeZone),
      end: toInstant(date, '23:59:59.999', timeZone),
    };
  }

  const hourOfDay = padNumber(toHourOfDay(Number(hour), dayPeriod));
  const time = `${hourOfDay}:${minute}:${second}.${fraction.padEnd(3, '0').slice(0, 3)}`;
  const instantAtOffset = new Date(`${date}T${time}${toIsoOffset(zone ?? 'Z')}`);
  if (Number.isNaN(instantAtOffset.getTime())) throw createInvalidDateError();
  const instant = zone === undefined ? toInstant(date, time, timeZone) : instantAtOffset;
  return { start: instant, end: instant };
}

/** Parses a date, or a date and time, into its calendar date in the market. */
export function parseMarketDate(text: string, format: DateFormat): MarketDate {
  return toMarketDate(parsePeriod(text, format).end, format.timeZone);
}

/** Parses Google Merchant's `<start>/<end>`. */
export function parseDateRange(text: string, format: DateFormat): Period {
  // Each end may hold slashes of its own, as in 2027/01/05/2027/01/31.
  const parts = text.split('/');
  if (parts.length !== 2 && parts.length !== 6) {
    throw new InvalidValueError('invalid_date', 'is not a range such as 2027-01-05/2027-01-31');
  }
  const startText = parts.slice(0, parts.length / 2).join('/');
  const endText = parts.slice(parts.length / 2).join('/');
  return {
    start: parsePeriod(startText.trim(), format).start,
    end: parsePeriod(endText.trim(), format).end,
  };
}
