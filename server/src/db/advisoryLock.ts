import { sql } from 'drizzle-orm';

import type { Transaction } from './client.js';

// PostgreSQL releases these locks when their transaction ends, also when its process is killed.

export async function acquireAdvisoryLock(transaction: Transaction, name: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

/** Returns false, without waiting, when another transaction holds the lock. */
export async function tryAcquireAdvisoryLock(
  transaction: Transaction,
  name: string,
): Promise<boolean> {
  const { rows } = await transaction.execute<{ is_acquired: boolean }>(
    sql`select pg_try_advisory_xact_lock(hashtextextended(${name}, 0)) as is_acquired`,
  );
  return rows[0]?.is_acquired ?? false;
}
