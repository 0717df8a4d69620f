import { COUPON_COLUMN_NAMES } from './columnNames.js';
import type { ByteSource } from './file/decodeText.js';
import { parseField, parseRequiredField, type FileFormat } from './file/rawRow.js';
import { readRows, type ReadOptions } from './file/readRows.js';
import type { CouponItem, ParsedRow } from './rowTypes.js';
import { parsePeriod } from './values/date.js';
import { InvalidValueError } from './values/invalidValue.js';
import { memoizeParser } from './values/memoize.js';
import { parseCode, parseDisplayText, parseId } from './values/text.js';

const COUPON_FORMAT: FileFormat<keyof typeof COUPON_COLUMN_NAMES> = {
  columnNames: COUPON_COLUMN_NAMES,
  requiredFields: ['store_id', 'code', 'description_ar'],
  idField: 'code',
};

/** Streams a coupon table. An expiry without a time lasts through that day in the market. */
export function readCoupons(
  bytes: ByteSource,
  options: ReadOptions,
): AsyncIterable<ParsedRow<CouponItem>> {
  const { market, dateOrder } = options;
  const parseDate = memoizeParser((text) =>
    parsePeriod(text, { timeZone: market.timeZone, dateOrder }),
  );
  return readRows(bytes, COUPON_FORMAT, options, (row) => {
    const storeId = parseRequiredField(row, 'store_id', parseId);
    const code = parseRequiredField(row, 'code', parseCode);
    const descriptionAr = parseRequiredField(row, 'description_ar', parseDisplayText);
    const startsAt = parseField(row, 'starts_at', parseDate)?.start ?? null;
    const expiresAt = parseField(row, 'expires_at', parseDate)?.end ?? null;
    if (startsAt && expiresAt && expiresAt < startsAt) {
      throw new InvalidValueError(
        'invalid_date',
        `expires_at ${expiresAt.toISOString()} is before starts_at ${startsAt.toISOString()}`,
      );
    }
    return { storeId, code, descriptionAr, startsAt, expiresAt };
  });
}
