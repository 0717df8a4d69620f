import { onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { UnreachableError } from '@/lib/api/errors';

import { reportIfUnreachable } from './connectivity';

const STALE_TIME_MS = 60_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: createQueryCache(),
    defaultOptions: {
      // Nothing pauses while offline: a query fails at once, and refetches on reconnection.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** A successful retry of a failed query ends the offline state before the next health check. */
function createQueryCache(): QueryCache {
  const unreachableQueries = new WeakSet<object>();
  return new QueryCache({
    onError(error, query) {
      if (error instanceof UnreachableError) unreachableQueries.add(query);
      reportIfUnreachable(error);
    },
    onSuccess(_data, query) {
      if (unreachableQueries.delete(query)) onlineManager.setOnline(true);
    },
  });
}
