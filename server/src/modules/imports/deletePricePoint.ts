import { eq } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { products } from '../../db/schema/products.js';
import { OperatorError } from '../../lib/errors.js';
import type { MarketDate } from '../../lib/marketDate.js';
import { quoteValue } from '../../lib/quoteValue.js';
import { parseProductId } from '../catalog/productId.js';
import { findPriceOn, removePoint } from '../pricing/priceHistory.js';
import { loadTrackedProducts, saveRevisions } from '../pricing/trackedProducts.js';
import { lockStore } from '../stores/storeLookup.js';

/** Removes a wrong point. `productId` is the API's id, not the feed's. */
export async function deletePricePoint(
  context: Context,
  productId: string,
  date: MarketDate,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const hasId = eq(products.id, parseProductId(productId));
    const [product] = await transaction
      .select({ storeId: products.storeId })
      .from(products)
      .where(hasId);
    if (!product) throw new OperatorError(`Unknown product ${quoteValue(productId)}`);

    await lockStore(transaction, product.storeId);
    const [stored] = await loadTrackedProducts(transaction, hasId);
    if (!stored || findPriceOn(stored.history, date) === undefined) {
      throw new OperatorError(`Product ${productId} has no price point on ${date}`);
    }

    const history = removePoint(stored.history, date);
    // A point with a mistyped year must not leave the chart starting in that year.
    const [firstInterval] = history;
    const wasFirstDay = date === stored.product.firstSeenOn;
    const changes = wasFirstDay && firstInterval ? { firstSeenOn: firstInterval.startDate } : {};
    await saveRevisions(context, transaction, [{ stored, changes, history }]);
  });
}
