import type { Context } from '../../context.js';
import type { Queryable, Transaction } from '../../db/client.js';
import { marketCurrency } from '../../db/schema/stores.js';
import { OperatorError } from '../../lib/errors.js';
import type { Market } from '../../lib/market.js';

/** Fails when the stored prices are in another currency than the market's. */
export async function assertMarketCurrency({
  database,
  market,
}: {
  database: Queryable;
  market: Market;
}): Promise<void> {
  const [stored] = await database.select().from(marketCurrency);
  if (stored && stored.currency !== market.currency) {
    throw new OperatorError(
      `MARKET_CURRENCY is ${market.currency}, but the stored prices are in ${stored.currency}`,
    );
  }
}

/** Records the market's currency with the first prices, and asserts it with all later ones. */
export async function claimMarketCurrency(
  { market }: Context,
  transaction: Transaction,
): Promise<void> {
  await transaction
    .insert(marketCurrency)
    .values({ currency: market.currency })
    .onConflictDoNothing();
  await assertMarketCurrency({ database: transaction, market });
}
