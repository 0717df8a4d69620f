import { onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { UnreachableError } from '@/lib/api/errors';

const STALE_TIME_MS = 60_000;

/** Puts the app in its offline state, which ends when `/health` answers again. */
export function reportIfUnreachable(error: unknown): void {
  if (error instanceof UnreachableError) onlineManager.setOnline(false);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: reportIfUnreachable }),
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
