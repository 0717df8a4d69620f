import { insertDayHeadings } from './inboxDays';

test('each day on the phone gets one heading', () => {
  const [morning, midnight, lastNight, lastYear] = [
    new Date(2027, 0, 11, 9),
    new Date(2027, 0, 11, 0),
    new Date(2027, 0, 10, 23, 59),
    new Date(2026, 11, 30, 12),
  ].map((time) => ({ receivedAt: time.toISOString() }));

  const rows = insertDayHeadings(
    [morning!, midnight!, lastNight!, lastYear!],
    new Date(2027, 0, 11, 10),
  );

  expect(rows).toEqual(['اليوم', morning, midnight, 'أمس', lastNight, '٣٠ ديسمبر ٢٠٢٦', lastYear]);
});
