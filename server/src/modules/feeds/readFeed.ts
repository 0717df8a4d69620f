import type { Money } from '../../lib/money.js';
import { quoteValue } from '../../lib/quoteValue.js';
import type { CategoryId } from '../catalog/categories.js';
import { FEED_COLUMN_NAMES } from './columnNames.js';
import type { ByteSource } from './file/decodeText.js';
import {
  getTexts,
  parseField,
  parseRequiredField,
  type FileFormat,
  type RawRow,
} from './file/rawRow.js';
import { readRows, type ReadOptions } from './file/readRows.js';
import type { FeedItem, ParsedRow } from './rowTypes.js';
import { parseAvailability } from './values/availability.js';
import { findCategoryByWords, findTaxonomyCategory } from './values/category.js';
import { assertCurrency } from './values/currency.js';
import { parseDateRange } from './values/date.js';
import { InvalidValueError } from './values/invalidValue.js';
import { parseImageUrls, parseLink } from './values/link.js';
import { memoizeParser } from './values/memoize.js';
import { parseOptionalPrice, parsePrice } from './values/price.js';
import { parseDisplayText, parseGtin, parseId } from './values/text.js';

type FeedField = keyof typeof FEED_COLUMN_NAMES;
type FeedRow = RawRow<FeedField>;
type Prices = Pick<FeedItem, 'price' | 'advertisedPrice'>;

const FEED_FORMAT: FileFormat<FeedField> = {
  columnNames: FEED_COLUMN_NAMES,
  requiredFields: ['id', 'title', 'link', 'price'],
  idField: 'id',
};

export interface FeedOptions extends ReadOptions {
  defaultCategoryId: CategoryId | null;
  /** The instant at which a sale's effective dates are judged. */
  observedAt: Date;
}

function createPricesParser({
  market,
  dateOrder,
  observedAt,
}: FeedOptions): (row: FeedRow) => Prices {
  const parseOptional = (text: string): Money | null => parseOptionalPrice(text, market);
  const isSaleInEffect = memoizeParser((text) => {
    const { start, end } = parseDateRange(text, { timeZone: market.timeZone, dateOrder });
    return start <= observedAt && observedAt <= end;
  });

  return (row) => {
    parseField(row, 'currency', (text) => assertCurrency(text, market));
    const regularPrice = parseRequiredField(row, 'price', (text) => parsePrice(text, market));
    const salePrice = parseField(row, 'sale_price', parseOptional);
    const isOnSale =
      salePrice !== null && (parseField(row, 'sale_price_effective_date', isSaleInEffect) ?? true);
    const price = isOnSale ? salePrice : regularPrice;
    const oldPrice = parseField(row, 'old_price', parseOptional) ?? 0;
    const advertisedPrice = [regularPrice, oldPrice].find((candidate) => candidate > price) ?? null;
    return { price, advertisedPrice };
  };
}

function parseCategory(row: FeedRow, defaultCategoryId: CategoryId | null): CategoryId {
  const categoryId =
    parseField(row, 'google_product_category', findTaxonomyCategory) ??
    parseField(row, 'product_type', findCategoryByWords) ??
    parseField(row, 'google_product_category', findCategoryByWords) ??
    defaultCategoryId;
  if (categoryId !== null) return categoryId;

  const [text] = [...getTexts(row, 'google_product_category'), ...getTexts(row, 'product_type')];
  const cause = text === undefined ? 'is missing' : `${quoteValue(text)} matches no category`;
  throw new InvalidValueError(
    'no_category',
    `category ${cause}, and the store has no --default-category`,
  );
}

/** Streams the products of a store's feed: RSS, Atom, CSV or TSV, plain or gzipped. */
export function readFeed(
  bytes: ByteSource,
  options: FeedOptions,
): AsyncIterable<ParsedRow<FeedItem>> {
  const parsePrices = createPricesParser(options);
  return readRows(bytes, FEED_FORMAT, options, (row) => {
    const externalId = parseRequiredField(row, 'id', parseId);
    const title = parseRequiredField(row, 'title', parseDisplayText);
    const buyUrl = parseRequiredField(row, 'link', parseLink);
    const { price, advertisedPrice } = parsePrices(row);
    return {
      externalId,
      title,
      buyUrl,
      imageUrls: parseImageUrls(getTexts(row, 'image_link')),
      gtin: parseField(row, 'gtin', parseGtin),
      categoryId: parseCategory(row, options.defaultCategoryId),
      price,
      advertisedPrice,
      inStock: parseField(row, 'availability', parseAvailability) ?? true,
    };
  });
}
