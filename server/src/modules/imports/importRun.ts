import { hash } from 'node:crypto';

import type { Context } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import type { MarketDate } from '../../lib/marketDate.js';
import type { FeedItem } from '../feeds/rowTypes.js';

/** What every step of one feed import shares. */
export interface ImportRun {
  context: Context;
  transaction: Transaction;
  storeId: string;
  date: MarketDate;
  observedAt: Date;
}

export interface FingerprintedItem extends FeedItem {
  fingerprint: string;
}

export function addFingerprint(item: FeedItem): FingerprintedItem {
  const { title, buyUrl, imageUrls, gtin, categoryId, price, advertisedPrice, inStock } = item;
  const fields = [title, buyUrl, imageUrls, gtin, categoryId, price, advertisedPrice, inStock];
  return { fingerprint: hash('md5', fields.join('\0'), 'base64url'), ...item };
}
