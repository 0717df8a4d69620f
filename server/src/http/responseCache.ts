import { LRUCache } from 'lru-cache';

import type { ResponseBody } from './responseBody.js';

const MAX_ENTRY_COUNT = 2000;

type LoadBody = () => Promise<ResponseBody>;
export type ResponseCache = (url: string, loadBody: LoadBody) => Promise<ResponseBody>;

/**
 * Keeps bodies by URL and by the version of the data behind them. Every request reads the version,
 * so no process ever answers from data that another has replaced. Concurrent misses load once.
 */
export function createResponseCache(getDataVersion: () => Promise<string>): ResponseCache {
  const bodies = new LRUCache<string, ResponseBody, LoadBody>({
    max: MAX_ENTRY_COUNT,
    // An eviction must not fail the requests that wait for the entry.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleBody, { context: loadBody }) => loadBody(),
  });
  return async (url, loadBody) =>
    bodies.forceFetch(`${await getDataVersion()} ${url}`, { context: loadBody });
}
