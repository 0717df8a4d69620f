import dayjs from 'dayjs';

import { formatClockTime, formatDate, formatRelativeTime } from './dates';

describe('formatRelativeTime', () => {
  const now = new Date('2027-03-10T12:00:00Z');

  test.each([
    [30, 'second', 'قبل لحظات'],
    [1, 'minute', 'قبل دقيقة'],
    [2, 'hour', 'قبل ساعتين'],
    [7, 'hour', 'قبل ٧ ساعات'],
    [15, 'hour', 'قبل ١٥ ساعة'],
    [12, 'day', 'قبل ١٢ يومًا'],
    [3, 'month', 'قبل ٣ أشهر'],
  ] as const)('%d %s(s) ago reads "%s"', (count, unit, expected) => {
    const time = dayjs(now).subtract(count, unit).toISOString();

    expect(formatRelativeTime(time, now)).toBe(expected);
  });

  test('a time in the future reads as just now', () => {
    expect(formatRelativeTime('2027-03-10T15:00:00Z', now)).toBe('قبل لحظات');
  });
});

describe('formatDate', () => {
  test('omits the current year', () => {
    expect(formatDate('2027-03-10', '2027-06-01')).toBe('١٠ مارس');
  });

  test('includes another year', () => {
    expect(formatDate('2026-12-31', '2027-01-01')).toBe('٣١ ديسمبر ٢٠٢٦');
  });
});

test.each([
  ['2027-03-10T00:05:00', '١٢:٠٥ ص'],
  ['2027-03-10T12:00:00', '١٢:٠٠ م'],
  ['2027-03-10T19:45:00', '٧:٤٥ م'],
])('formatClockTime shows the local time %s on a 12-hour clock', (time, expected) => {
  expect(formatClockTime(time)).toBe(expected);
});
