import { randomUUID } from 'node:crypto';

import type { Database } from './client.js';

/**
 * Builds a prepared query once per database and `variant`, which must have few possible values.
 * Building a query costs more than running it, so the most frequent reads use this.
 */
export function definePreparedQuery<Query, Variant = void>(
  prepare: (database: Database, statementName: string, variant: Variant) => Query,
): (database: Database, variant: Variant) => Query {
  const queriesByDatabase = new WeakMap<Database, Map<string, Query>>();
  return (database, variant) => {
    const queries = queriesByDatabase.get(database) ?? new Map<string, Query>();
    const variantKey = JSON.stringify(variant);
    const query = queries.get(variantKey) ?? prepare(database, randomUUID(), variant);
    queriesByDatabase.set(database, queries.set(variantKey, query));
    return query;
  };
}
