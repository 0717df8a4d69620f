import type { Database } from './client.js';

/**
 * Builds a prepared query once per database. Building and planning a query cost several times as
 * much as running it, so the most frequent reads use this.
 */
export function definePreparedQuery<Query>(
  prepare: (database: Database) => Query,
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (database) => {
    const query = queries.get(database) ?? prepare(database);
    queries.set(database, query);
    return query;
  };
}
