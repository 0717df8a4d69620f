import { HISTORY_COLUMN_NAMES } from './columnNames.js';
import type { ByteSource } from './file/decodeText.js';
import { parseField, parseRequiredField, type FileFormat } from './file/rawRow.js';
import { readRows, type ReadOptions } from './file/readRows.js';
import type { HistoryItem, ParsedRow } from './rowTypes.js';
import { parseAvailability } from './values/availability.js';
import { assertCurrency } from './values/currency.js';
import { parseMarketDate } from './values/date.js';
import { memoizeParser } from './values/memoize.js';
import { parsePrice } from './values/price.js';
import { parseId } from './values/text.js';

const HISTORY_FORMAT: FileFormat<keyof typeof HISTORY_COLUMN_NAMES> = {
  columnNames: HISTORY_COLUMN_NAMES,
  requiredFields: ['id', 'date', 'price'],
  idField: 'id',
};

/** Streams the past prices of an `id,date,price[,availability]` table. */
export function readHistory(
  bytes: ByteSource,
  options: ReadOptions,
): AsyncIterable<ParsedRow<HistoryItem>> {
  const { market, dateOrder } = options;
  const parseDate = memoizeParser((text) =>
    parseMarketDate(text, { timeZone: market.timeZone, dateOrder }),
  );
  return readRows(bytes, HISTORY_FORMAT, options, (row) => {
    parseField(row, 'currency', (text) => assertCurrency(text, market));
    return {
      externalId: parseRequiredField(row, 'id', parseId),
      date: parseRequiredField(row, 'date', parseDate),
      price: parseRequiredField(row, 'price', (text) => parsePrice(text, market)),
      inStock: parseField(row, 'availability', parseAvailability) ?? true,
    };
  });
}
