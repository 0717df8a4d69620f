import { randomBytes } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';

import { buildDatabaseUrl, createDatabaseIfMissing, dropDatabase } from '../dev/database.js';
import type { Context } from '../src/context.js';
import { connectDatabase } from '../src/db/client.js';
import { createLogger } from '../src/lib/logger.js';
import { createMarket } from '../src/lib/market.js';
import { MILLISECONDS_PER_DAY } from '../src/lib/marketDate.js';

/** Noon of 2027-03-01 in Riyadh. */
const START_TIME = '2027-03-01T09:00:00Z';

export interface TestContext extends Context {
  databaseUrl: string;
  logLines: string[];
  setNow(instant: string | Date): void;
  advanceDays(dayCount: number): void;
  /** Empties every table and the log, and rewinds the clock. */
  reset(): Promise<void>;
}

/** Gives the test file a database of its own, emptied before each test, and a settable clock. */
export function setUpTestContext(): TestContext {
  const databaseName = `laqta_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = buildDatabaseUrl(databaseName);
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const database = connectDatabase(databaseUrl, logger);
  let now = new Date(START_TIME);

  async function reset() {
    const { rows } = await database.execute<{ names: string }>(sql`
      select string_agg(quote_ident(tablename), ', ') as names
      from pg_tables where schemaname = 'public'`);
    await database.execute(sql.raw(`truncate ${rows[0]!.names}, graphile_worker._private_jobs`));
    logLines.length = 0;
    now = new Date(START_TIME);
  }

  beforeAll(() => createDatabaseIfMissing(databaseName, inject('templateDatabaseName')));
  beforeEach(reset);
  afterAll(async () => {
    await database.$client.end();
    await dropDatabase(databaseName);
  });

  return {
    database,
    databaseUrl,
    logger,
    logLines,
    market: createMarket('SAR', 'Asia/Riyadh'),
    clock: { getNow: () => now },
    setNow: (instant) => (now = new Date(instant)),
    advanceDays: (dayCount) => (now = new Date(now.getTime() + dayCount * MILLISECONDS_PER_DAY)),
    reset,
  };
}
