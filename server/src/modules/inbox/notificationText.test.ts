import { expect, test } from 'vitest';

import { createMarket } from '../../lib/market.js';
import type { Notification } from './notification.js';
import { renderNotificationText } from './notificationText.js';

function renderText(fields: Partial<Notification>, currency = 'SAR') {
  const notification = {
    kind: 'drop',
    productTitle: 'إبريق شاي',
    oldPrice: 500_000,
    newPrice: 450_000,
    ...fields,
  } as Notification;
  return renderNotificationText(notification, createMarket(currency, 'Asia/Riyadh'));
}

test.each([
  ['SAR', 12_345_000, '١٢٣٤٥ ر.س'],
  ['SAR', 9_900, '٩٫٩٠ ر.س'],
  ['OMR', 1_005, '١٫٠٠٥ ر.ع'],
  ['EGP', 75_000, '٧٥ ج.م'],
  ['EUR', 75_000, '٧٥ €'],
])('a price in %s of %i thousandths reads %s', (currency, newPrice, price) => {
  expect(renderText({ kind: 'lowest', newPrice }, currency).body).toBe(`إبريق شاي بـ ${price}`);
});

test('a rise is a percentage of the old price, and can pass 100', () => {
  expect(renderText({ kind: 'rise', newPrice: 1_250_000 }).title).toBe('ارتفع السعر ١٥٠٪');
});

test('a reached target says when it is also the lowest price', () => {
  expect(renderText({ kind: 'target', isLowest: true }).title).toContain('أقل سعر مسجّل');
});

test.each([
  [0, ''],
  [1, '، وخصم حقيقي آخر'],
  [2, '، وخصمان حقيقيان آخران'],
  [7, '، و٧ خصومات حقيقية أخرى'],
  [86, '، و٨٦ خصمًا حقيقيًا آخر'],
  [1000, '، و١٠٠٠ خصم حقيقي آخر'],
])('a count of %i other deals takes its plural form', (otherDealCount, phrase) => {
  expect(renderText({ kind: 'deal', otherDealCount }).body).toBe(`إبريق شاي بـ ٤٥٠ ر.س${phrase}`);
});

test('a long title is cut at a word, and the prices survive', () => {
  const productTitle = 'سماعات رأس لاسلكية بعزل نشط للضوضاء، وبطارية تدوم ٤٠ ساعة';

  expect(renderText({ productTitle }).body).toBe(
    'سماعات رأس لاسلكية بعزل نشط للضوضاء…: من ٥٠٠ إلى ٤٥٠ ر.س',
  );
});

test('a long title without spaces is cut between characters', () => {
  expect(renderText({ productTitle: `ع${'🎧'.repeat(60)}` }).body).toMatch(/^ع🎧{39}…:/u);
});

test.each(['Tefal مقلاة هوائية', '5G جوال'])('%s keeps a right-to-left base', (productTitle) => {
  expect(renderText({ productTitle }).body).toBe(`\u200f${productTitle}: من ٥٠٠ إلى ٤٥٠ ر.س`);
});

test('a direction override in a title does not reach the prices', () => {
  expect(renderText({ productTitle: 'إبريق\u202e' }).body).toBe('إبريق: من ٥٠٠ إلى ٤٥٠ ر.س');
});
