import { eq } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../db/client.js';
import { nextStoreRevision, stores, type Store } from '../../db/schema/stores.js';
import { OperatorError } from '../../lib/errors.js';
import { quoteValue } from '../../lib/quoteValue.js';

function requireStore(store: Store | undefined, storeId: string): Store {
  if (store) return store;
  throw new OperatorError(`Unknown store ${quoteValue(storeId)}; register it with "stores add"`);
}

export async function getStore(database: Queryable, storeId: string): Promise<Store> {
  const [store] = await database.select().from(stores).where(eq(stores.id, storeId));
  return requireStore(store, storeId);
}

/**
 * Waits for the store's row lock, which serializes every write to its products and prices, and
 * gives the store a new revision.
 */
export async function lockStore(transaction: Transaction, storeId: string): Promise<Store> {
  const [store] = await transaction
    .update(stores)
    .set({ revision: nextStoreRevision })
    .where(eq(stores.id, storeId))
    .returning();
  return requireStore(store, storeId);
}
