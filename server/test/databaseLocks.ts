import { vi } from 'vitest';

import type { TestContext } from './testContext.js';

/** Runs `statement` in an open transaction, and returns the function that commits it. */
export async function holdTransaction({ database }: TestContext, statement: string) {
  const client = await database.$client.connect();
  await client.query(`begin; ${statement}`);
  return async () => {
    await client.query('commit');
    client.release();
  };
}

export async function waitForBlockedQueries({ database }: TestContext, queryCount: number) {
  await vi.waitUntil(
    async () => {
      const { rows } = await database.execute(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      return rows.length >= queryCount;
    },
    { timeout: 30_000 },
  );
}
