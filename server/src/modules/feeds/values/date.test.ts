import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseMarketDate, parsePeriod } from './date.js';

const RIYADH = { timeZone: 'Asia/Riyadh' };
const PROPERTY_OPTIONS = { seed: 20_270_301, numRuns: 500 };
const instants = fc.date({
  min: new Date('2000-01-01'),
  max: new Date('2099-12-31'),
  noInvalidDate: true,
});

describe('parseMarketDate', () => {
  it.each([
    '2027-01-31',
    '2027/1/31',
    '20270131',
    '31/01/2027',
    '1/31/2027',
    '31.01.2027',
    '31-Jan-2027',
    'January 31, 2027',
    '٣١ يناير ٢٠٢٧',
    '31 كانون الثاني 2027',
    '2027-01-31 23:59:59',
    '2027-01-30T21:30:00Z',
    '2027-01-30 21:30 UTC',
    '2027-01-30T13:00-0800',
  ])('reads %j as 2027-01-31 in Riyadh', (text) => {
    expect(parseMarketDate(text, RIYADH)).toBe('2027-01-31');
  });

  it.each(['2027-02-30', '1448-07-15', '31/01/27', '2027-01-31 25:00', 'tomorrow'])(
    'rejects %j',
    (text) => {
      expect(() => parseMarketDate(text, RIYADH)).toThrow('is not a Gregorian date');
    },
  );

  it("rejects a spreadsheet's day number and names the fix", () => {
    expect(() => parseMarketDate('46418', RIYADH)).toThrow('format the column');
  });

  it('rejects 01/02/2027 as ambiguous and names the option', () => {
    expect(() => parseMarketDate('01/02/2027', RIYADH)).toThrow('--date-order');
  });

  it.each([
    ['en-GB', 'day-first'],
    ['ar-EG', 'day-first'],
    ['en-US', 'month-first'],
  ] as const)('reads any date as %s writes it, given the order %s', (locale, dateOrder) => {
    const format = new Intl.DateTimeFormat(locale, { timeZone: 'UTC' });
    fc.assert(
      fc.property(instants, (instant) => {
        const date = parseMarketDate(format.format(instant), { ...RIYADH, dateOrder });
        expect(date).toBe(instant.toISOString().slice(0, 10));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never guesses wrong when the order is not given', () => {
    fc.assert(
      fc.property(instants, fc.constantFrom('en-GB', 'en-US'), (instant, locale) => {
        const parse = () =>
          parseMarketDate(instant.toLocaleDateString(locale, { timeZone: 'UTC' }), RIYADH);
        const day = instant.getUTCDate();
        if (day <= 12 && day !== instant.getUTCMonth() + 1) expect(parse).toThrow('day-first');
        else expect(parse()).toBe(instant.toISOString().slice(0, 10));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parsePeriod', () => {
  it('reads any ISO 8601 instant exactly', () => {
    fc.assert(
      fc.property(instants, (instant) => {
        expect(parsePeriod(instant.toISOString(), RIYADH)).toEqual({
          start: instant,
          end: instant,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['2027-01-31 9:30 PM', '2027-01-31T18:30:00Z'],
    ['2027-01-31 12:15 ص', '2027-01-30T21:15:00Z'],
  ])("reads %j on the market's clock", (text, expected) => {
    expect(parsePeriod(text, RIYADH).start).toEqual(new Date(expected));
  });
});
