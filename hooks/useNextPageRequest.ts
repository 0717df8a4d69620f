import { useEffect, useState } from 'react';

import { type ProductPagesResult } from './useProductPages';

/**
 * Returns a list's `onEndReached`. A list reports its end only once, so the request is kept until a
 * refresh in progress has finished. After a failed page it waits for a retry or a reconnection.
 */
export function useNextPageRequest(query: ProductPagesResult): () => void {
  const { data, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const lastProductId = data?.at(-1)?.id;
  const [reachedProductId, setReachedProductId] = useState<string>();
  const shouldFetch =
    reachedProductId === lastProductId && hasNextPage && !isFetching && !isFetchNextPageError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, fetchNextPage]);

  return () => setReachedProductId(lastProductId);
}
