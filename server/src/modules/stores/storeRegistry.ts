import { eq } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { stores, type Store } from '../../db/schema/stores.js';
import { OperatorError } from '../../lib/errors.js';
import { quoteValue } from '../../lib/quoteValue.js';
import { getStore } from './storeLookup.js';

/** What an operator can set. An undefined field keeps its value or takes its default. */
export type StoreFields = Partial<Omit<Store, 'id' | 'lastImportedAt' | 'revision'>>;

const STORE_ID = /^[a-z\d][\w.-]{0,63}$/i;

export async function addStore(
  { database }: Context,
  storeId: string,
  fields: StoreFields & Pick<Store, 'name'>,
): Promise<void> {
  if (!STORE_ID.test(storeId)) {
    throw new OperatorError(
      `Invalid store id ${quoteValue(storeId)}; expected up to 64 ASCII letters, digits, "-", "_" or "."`,
    );
  }
  const { rowCount } = await database
    .insert(stores)
    .values({ ...fields, id: storeId })
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw new OperatorError(`Store ${storeId} already exists; change it with "stores update"`);
  }
}

export async function updateStore(
  { database }: Context,
  storeId: string,
  fields: StoreFields,
): Promise<void> {
  await getStore(database, storeId);
  if (Object.values(fields).every((value) => value === undefined)) {
    throw new OperatorError('Nothing to update; pass at least one option');
  }
  await database.update(stores).set(fields).where(eq(stores.id, storeId));
}

export function listStores({ database }: Context): Promise<Store[]> {
  return database.select().from(stores).orderBy(stores.id);
}
