import { and, eq, gte, isNotNull, max, sql } from 'drizzle-orm';

import { getToday, type Context } from '../../context.js';
import { imports, stores } from '../../db/schema/stores.js';
import { addDays, toInstant, toMarketDate } from '../../lib/marketDate.js';

// The schedule keeps no state of its own. It is derived from the `imports` table, so it holds
// across downtime, killed workers and any number of workers.

/** The wait after the first, second, … failure. A store is given up after one more. */
const RETRY_DELAYS_IN_MINUTES = [5, 10, 20, 40, 80];

interface ImportSchedule {
  /** Stores to import now. */
  dueStoreIds: string[];
  /** Whether today's import hour has passed, and every store has succeeded or been given up. */
  isDayComplete: boolean;
}

/** Returns the latest instant, up to now, at which the market's clock struck `importHour`. */
function getLastImportTime(context: Context, importHour: number): Date {
  const time = `${String(importHour).padStart(2, '0')}:00`;
  const today = getToday(context);
  const todaysTime = toInstant(today, time, context.market.timeZone);
  if (todaysTime <= context.clock.getNow()) return todaysTime;
  return toInstant(addDays(today, -1), time, context.market.timeZone);
}

export async function getImportSchedule(
  context: Context,
  importHour: number,
): Promise<ImportSchedule> {
  const { database, clock, market } = context;
  const importTime = getLastImportTime(context, importHour);
  const importDate = toMarketDate(importTime, market.timeZone);
  const storeStates = await database
    .select({
      storeId: stores.id,
      attemptCount: sql<number>`count(${imports.id})::int`,
      successCount: sql<number>`count(${imports.id}) filter (where ${imports.failureMessage} is null)::int`,
      lastFinishedAt: max(imports.finishedAt),
    })
    .from(stores)
    .leftJoin(
      imports,
      and(
        eq(imports.storeId, stores.id),
        gte(imports.startedAt, importTime),
        // An operator's import with an earlier --date says nothing about today's prices.
        gte(imports.date, importDate),
      ),
    )
    .where(and(eq(stores.isEnabled, true), isNotNull(stores.feedUrl)))
    .groupBy(stores.id)
    .orderBy(stores.id);

  const pendingStores = storeStates.filter(
    ({ attemptCount, successCount }) =>
      successCount === 0 && attemptCount <= RETRY_DELAYS_IN_MINUTES.length,
  );
  const dueStores = pendingStores.filter(({ attemptCount, lastFinishedAt }) => {
    if (lastFinishedAt === null) return true;
    const delayMs = (RETRY_DELAYS_IN_MINUTES[attemptCount - 1] ?? 0) * 60_000;
    return lastFinishedAt.getTime() + delayMs <= clock.getNow().getTime();
  });
  return {
    dueStoreIds: dueStores.map(({ storeId }) => storeId),
    isDayComplete: importDate === getToday(context) && pendingStores.length === 0,
  };
}
