import { useIsFocused } from '@react-navigation/native';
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
  // A hidden list can measure as empty, and would then report its end after every page.
  const isFocused = useIsFocused();
  const shouldFetch =
    isFocused &&
    reachedProductId === lastProductId &&
    hasNextPage &&
    !isFetching &&
    !isFetchNextPageError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, fetchNextPage]);

  return () => setReachedProductId(lastProductId);
}
