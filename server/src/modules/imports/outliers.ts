import type { ProductRow } from '../../db/schema/products.js';
import type { MarketDate } from '../../lib/marketDate.js';
import type { Money } from '../../lib/money.js';

const MAX_PRICE_RATIO = 5;

type DeferralState = Pick<ProductRow, 'currentPrice' | 'deferredPrice' | 'deferredOn'>;

/** A price under a fifth or over five times the current one counts once a later day repeats it. */
export function shouldDeferPrice(product: DeferralState, price: Money, date: MarketDate): boolean {
  const { currentPrice, deferredPrice, deferredOn } = product;
  const isOutlier =
    price * MAX_PRICE_RATIO < currentPrice || price > currentPrice * MAX_PRICE_RATIO;
  const isRepeated = price === deferredPrice && deferredOn !== null && deferredOn < date;
  return isOutlier && !isRepeated;
}
