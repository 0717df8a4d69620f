import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Returns the action that refetches the displayed queries of a product: itself, chart and offers. */
export function useRefreshProduct(): (productId: string) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    (productId) =>
      queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes(productId) }),
    [queryClient],
  );
}
