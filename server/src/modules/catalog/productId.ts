import { ProblemError } from '../../http/problem.js';
import { quoteValue } from '../../lib/quoteValue.js';

const UNUSED_PRODUCT_ID = 0;

/** Converts the API's opaque id to the row id. A malformed id gives one that no row has. */
export function parseProductId(productId: string): number {
  return /^[1-9]\d{0,8}$/.test(productId) ? Number(productId) : UNUSED_PRODUCT_ID;
}

export function createProductNotFoundError(productId: string): ProblemError {
  return new ProblemError(
    'product_not_found',
    `No available product has the id ${quoteValue(productId)}`,
  );
}
