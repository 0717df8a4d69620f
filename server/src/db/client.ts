import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

import { isConnectionError } from './errors.js';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

const CONNECTION_TIMEOUT_MS = 5000;

/** In milliseconds. Imports run without these, because their statements are long. */
export const API_TIMEOUTS = {
  // Shorter than the wait for a connection, so that requests blocked by an import free theirs.
  lock_timeout: 2000,
  statement_timeout: 4000,
  // The driver enforces this one, so it also holds when PostgreSQL does not answer.
  query_timeout: 5000,
  idle_in_transaction_session_timeout: 30_000,
} satisfies pg.PoolConfig;

export type DatabaseTimeouts = typeof API_TIMEOUTS;

/**
 * Drizzle's own pooled transaction never releases a client whose BEGIN fails, and returns one with
 * an unanswered query to the pool (drizzle-team/drizzle-orm#6114).
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  return async (operation, config) => {
    const client = await pool.connect();
    try {
      const result = await drizzle(client).transaction(operation, config);
      client.release();
      return result;
    } catch (error) {
      const shouldDiscard = isConnectionError(error);
      client.release(shouldDiscard);
      throw error;
    }
  };
}

export function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool(config);
  // An `error` event without a listener ends the process. The pool emits it for idle clients, and
  // a client emits it for itself while a transaction has it checked out.
  const logConnectionError = (error: Error): void => {
    logger.warn({ error }, 'Database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  timeouts?: DatabaseTimeouts,
): Database {
  const pool = createPool(
    { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, ...timeouts },
    logger,
  );
  return Object.assign(drizzle(pool), { transaction: createTransactionRunner(pool) });
}
