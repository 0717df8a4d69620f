import { sql } from 'drizzle-orm';

import { getToday, type Context } from '../../context.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { stores } from '../../db/schema/stores.js';
import { isStoreCurrent } from './productFilters.js';

const getVersionQuery = definePreparedQuery((database, name) =>
  database
    .select({
      // Revisions only grow, so the sum changes with each one, in whatever order they commit.
      revisionSum: sql<string | null>`sum(${stores.revision})`,
      currentStoreCount: sql<string>`count(*) filter (where ${isStoreCurrent(sql.placeholder('now'))})`,
    })
    .from(stores)
    .prepare(name),
);

/** Changes whenever a list of products can: with a write to a store, a stale store or a new day. */
export async function getCatalogVersion(context: Context): Promise<string> {
  const [version] = await getVersionQuery(context.database).execute({
    now: context.clock.getNow(),
  });
  return `${getToday(context)}:${version?.revisionSum}:${version?.currentStoreCount}`;
}
