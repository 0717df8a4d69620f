import { desc, eq } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { imports, stores } from '../../db/schema/stores.js';

export type ImportRecord = typeof imports.$inferSelect;

/** Returns the last `limit` imports of each store, or of `storeId` alone, newest first. */
export async function listRecentImports(
  { database }: Context,
  { storeId, limit }: { storeId?: string; limit: number },
): Promise<ImportRecord[]> {
  const recentImports = database
    .select()
    .from(imports)
    .where(eq(imports.storeId, stores.id))
    .orderBy(desc(imports.id))
    .limit(limit)
    .as('recent_imports');
  const rows = await database
    .select()
    .from(stores)
    .crossJoinLateral(recentImports)
    .where(storeId === undefined ? undefined : eq(stores.id, storeId))
    .orderBy(stores.id, desc(recentImports.id));
  return rows.map((row) => row.recent_imports);
}
