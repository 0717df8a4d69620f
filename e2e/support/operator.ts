import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { test } from '@playwright/test';

import { getMarketDate } from './backend';
import { SERVER_DIRECTORY } from './paths';

const STORE_ID = 'madar';
export const STORE_NAME = 'متجر المدار';

export interface FeedProduct {
  id: string;
  title: string;
  price: number;
  /** The advertised old price. The default, twice the price, lists the product in Deals. */
  oldPrice?: number;
  category?: string;
}

export const HEADPHONES: FeedProduct = { id: 'headphones', title: 'سماعات لاسلكية', price: 500 };
export const KETTLE: FeedProduct = { id: 'kettle', title: 'غلاية كهربائية', price: 120 };

async function runCli(...cliArguments: string[]) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli.ts', ...cliArguments],
    { cwd: SERVER_DIRECTORY },
  );
  return stdout;
}

/** Writes `rows` as a tab-separated table with a header, and returns the file's path. */
async function writeTable(fileName: string, rows: Record<string, string | number>[]) {
  const filePath = test.info().outputPath(fileName);
  const lines = [Object.keys(rows[0]!), ...rows.map((row) => Object.values(row))];
  await writeFile(filePath, lines.map((cells) => `${cells.join('\t')}\n`).join(''));
  return filePath;
}

export async function addStore() {
  await runCli('stores', 'add', STORE_ID, '--name', STORE_NAME);
}

/** Imports the store's whole feed for today. */
export async function importFeed(products: FeedProduct[]): Promise<{ alertCount: number }> {
  const rows = products.map(({ id, title, price, oldPrice, category }) => ({
    id,
    title,
    link: `https://store.example/${id}`,
    price: oldPrice ?? price * 2,
    sale_price: price,
    product_type: category ?? 'إلكترونيات',
  }));
  const filePath = await writeTable('feed.tsv', rows);
  return JSON.parse(await runCli('feeds', 'import', STORE_ID, filePath, '--json'));
}

/** Backfills one price a day for each product id, oldest first and ending yesterday. */
export async function importHistory(pricesById: Record<string, number[]>) {
  const rows = Object.entries(pricesById).flatMap(([id, prices]) =>
    prices.map((price, index) => ({ id, date: getMarketDate(index - prices.length), price })),
  );
  await runCli('history', 'import', STORE_ID, await writeTable('history.tsv', rows));
}

export async function importCoupons(coupons: { code: string; expiryDate?: string }[]) {
  const rows = coupons.map(({ code, expiryDate }) => ({
    store_id: STORE_ID,
    code,
    description_ar: 'خصم على السماعات',
    starts_at: getMarketDate(-10),
    expires_at: expiryDate ?? '',
  }));
  await runCli('coupons', 'import', await writeTable('coupons.tsv', rows));
}

export function repeatPrice(price: number, dayCount: number) {
  return Array<number>(dayCount).fill(price);
}
