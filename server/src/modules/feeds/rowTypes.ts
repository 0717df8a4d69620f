import type { MarketDate } from '../../lib/marketDate.js';
import type { Money } from '../../lib/money.js';
import type { CategoryId } from '../catalog/categories.js';

/** One product of a store's feed, validated and in the market's currency. */
export interface FeedItem {
  externalId: string;
  title: string;
  buyUrl: string;
  imageUrls: string[];
  /** Padded to 14 digits. */
  gtin: string | null;
  categoryId: CategoryId;
  /** What a shopper pays. */
  price: Money;
  /** The old price that the store advertises, when above `price`. */
  advertisedPrice: Money | null;
  inStock: boolean;
}

/** One row of a history file. */
export interface HistoryItem {
  externalId: string;
  date: MarketDate;
  price: Money;
  inStock: boolean;
}

/** One row of a coupon file. */
export interface CouponItem {
  storeId: string;
  code: string;
  descriptionAr: string;
  startsAt: Date | null;
  expiresAt: Date | null;
}

export interface AcceptedRow<Item> {
  rowNumber: number;
  item: Item;
}

export interface Rejection {
  rowNumber: number;
  id: string | null;
  /** A stable snake_case name of the cause, by which summaries group rejections. */
  code: string;
  /** The cause, naming the field and its value. */
  reason: string;
}

export type ParsedRow<Item> = AcceptedRow<Item> | Rejection;

/** The rows of one file. Iteration throws when the file as a whole is unreadable or truncated. */
export type RowSource<Item> = AsyncIterable<ParsedRow<Item>> | Iterable<ParsedRow<Item>>;
