import { expect } from '@playwright/test';

import type { ProductPage } from '@/lib/api/types';

import { runQuery } from '../../server/dev/database';

/** Set by servers.ts. */
export const API_URL = process.env.E2E_API_URL!;

export async function queryDatabase(text: string, values?: string[]) {
  return (await runQuery(process.env.E2E_DATABASE_NAME, text, values)).rows;
}

export async function clearDatabase() {
  // Repeats when PostgreSQL picks it as the loser of a deadlock with one of the worker's jobs.
  await expect(() => queryDatabase('truncate stores, devices, events cascade')).toPass();
}

/** Has the worker run the job that it otherwise runs every five minutes, and waits for it. */
export async function announceCoupons() {
  await queryDatabase(`select graphile_worker.add_job('create_broadcasts')`);
  await expect.poll(() => queryDatabase('select from coupons where not is_announced')).toEqual([]);
}

export async function findDevice(deviceId: string) {
  const [device] = await queryDatabase('select * from devices where id = $1', [deviceId]);
  return device;
}

export function listWatches() {
  return queryDatabase('select * from watches');
}

export async function fetchDeals(query = '') {
  const response = await fetch(`${API_URL}/products?${query}`);
  return ((await response.json()) as ProductPage).items;
}

/** Returns the market's date `dayOffset` days from today, as YYYY-MM-DD. */
export function getMarketDate(dayOffset = 0) {
  // The Swedish locale writes dates in ISO 8601 order.
  return new Date(Date.now() + dayOffset * 86_400_000).toLocaleDateString('sv-SE', {
    timeZone: process.env.MARKET_TIME_ZONE,
  });
}
