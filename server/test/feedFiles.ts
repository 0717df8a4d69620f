import { createMarket } from '../src/lib/market.js';
import { readFeed, type FeedOptions } from '../src/modules/feeds/readFeed.js';
import type { ParsedRow, RowSource } from '../src/modules/feeds/rowTypes.js';

export const READ_OPTIONS = { market: createMarket('SAR', 'Asia/Riyadh'), encoding: 'utf-8' };

/** Builds a CSV feed of the products `sku-1` to `sku-<productCount>`. */
export function buildCsvFeed(productCount: number, price = '100') {
  const rows = Array.from({ length: productCount }, (_, index) => {
    const id = `sku-${index + 1}`;
    return `${id},مقلاة هوائية,https://store.example/${id},${price},مطبخ\n`;
  });
  return `id,title,link,price,category\n${rows.join('')}`;
}

export function buildRssFeed(items: string[]) {
  return `<?xml version="1.0"?>
    <rss xmlns:g="http://base.google.com/ns/1.0"><channel><title>متجر</title>
    ${items.map((item) => `<item>${item}</item>`).join('\n')}
    </channel></rss>`;
}

export async function collectRows<Item>(source: RowSource<Item>) {
  const rows: ParsedRow<Item>[] = [];
  for await (const row of source) rows.push(row);
  return rows;
}

/** Replaces each accepted row with its item, so that a test can match items and rejections. */
export async function collectItems<Item>(source: RowSource<Item>) {
  return (await collectRows(source)).map((row) => ('item' in row ? row.item : row));
}

export function readFeedItems(content: string | Uint8Array, options: Partial<FeedOptions> = {}) {
  return collectItems(
    readFeed([Buffer.from(content)], {
      ...READ_OPTIONS,
      defaultCategoryId: 'home',
      observedAt: new Date('2027-03-01T09:00:00Z'),
      ...options,
    }),
  );
}
