import type { Store } from '../../db/schema/stores.js';
import { OperatorError } from '../../lib/errors.js';
import { toMarketDate, type MarketDate } from '../../lib/marketDate.js';
import type { RejectionLog } from './rejectionLog.js';

const MIN_GUARDED_PRODUCT_COUNT = 20;

export function assertImportDate(
  date: MarketDate,
  today: MarketDate,
  store: Store,
  timeZone: string,
): void {
  if (date > today) throw new OperatorError(`The date ${date} is in the future; today is ${today}`);
  const lastDate = store.lastImportedAt && toMarketDate(store.lastImportedAt, timeZone);
  if (lastDate && date < lastDate) {
    throw new OperatorError(
      `The date ${date} is before the last import of ${store.id}, ${lastDate}; add older prices with "history import"`,
    );
  }
}

export function assertFewRejections(log: RejectionLog, rowCount: number): void {
  const [firstRejection] = log.rejections;
  if (!firstRejection || log.rejectedCount * 2 <= rowCount) return;
  throw new OperatorError(
    `${log.rejectedCount} of ${rowCount} rows were rejected, so nothing was imported ` +
      `(row ${firstRejection.rowNumber}: ${firstRejection.reason}). --force imports the other rows`,
  );
}

export function assertFewRemovals(removedCount: number, availableCount: number): void {
  if (availableCount < MIN_GUARDED_PRODUCT_COUNT || removedCount * 2 <= availableCount) return;
  throw new OperatorError(
    `The feed would remove ${removedCount} of the store's ${availableCount} products, ` +
      'so nothing was imported. --force imports it anyway',
  );
}
