import {
  type AsyncStorage,
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import type { InfiniteData } from '@tanstack/react-query';

import type { Database } from '@/lib/database/database';

/** Increase when a saved response no longer fits the app's types: older copies are dropped. */
const FORMAT_VERSION = '1';
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
export const MAX_SAVED_QUERY_COUNT = 300;
export const MAX_SAVED_PAGE_COUNT = 3;

export type QueryPersister = ReturnType<typeof experimental_createQueryPersister>['persisterFn'];

export function createQueryPersister(database: Database): QueryPersister {
  return experimental_createQueryPersister({
    storage: createQueryStorage(database),
    buster: FORMAT_VERSION,
    maxAge: MAX_AGE_MS,
    refetchOnRestore: 'always',
    serialize: serializeQuery,
  }).persisterFn;
}

export function takeFirstPages<Page>(data: InfiniteData<Page>, count: number): InfiniteData<Page> {
  return { pages: data.pages.slice(0, count), pageParams: data.pageParams.slice(0, count) };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function serializeQuery({ state, ...query }: PersistedQuery): string {
  const data = isInfiniteData(state.data)
    ? takeFirstPages(state.data, MAX_SAVED_PAGE_COUNT)
    : state.data;
  return JSON.stringify({ ...query, state: { ...state, data } });
}

function createQueryStorage(database: Database): AsyncStorage {
  return {
    async getItem(key) {
      const [row] = await database.execute<{ value: string }>(
        'SELECT value FROM saved_queries WHERE key = ?',
        key,
      );
      return row?.value;
    },
    async setItem(key, value) {
      // REPLACE assigns a new rowid, so rowid order is the order of saving.
      await database.execute('REPLACE INTO saved_queries (key, value) VALUES (?, ?)', key, value);
      await database.execute(
        `DELETE FROM saved_queries
         WHERE rowid IN (SELECT rowid FROM saved_queries ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
        MAX_SAVED_QUERY_COUNT,
      );
    },
    async removeItem(key) {
      await database.execute('DELETE FROM saved_queries WHERE key = ?', key);
    },
  };
}
