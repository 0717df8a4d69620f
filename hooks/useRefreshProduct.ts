import { useQueryClient } from '@tanstack/react-query';

/** Returns the action that refetches every displayed query of a product: itself, chart and offers. */
export function useRefreshProduct(productId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.refetchQueries({
      type: 'active',
      predicate: ({ queryKey }) => queryKey.includes(productId),
    });
}
