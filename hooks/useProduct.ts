import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasProblemCode } from '@/lib/api/errors';
import type { Product } from '@/lib/api/types';
import { fetchProduct } from '@/services/catalogApi';

import { findListedProduct } from './useProductPages';
import { useServices } from './useServices';

type ProductResult = UseQueryResult<Product> & {
  /** The store has removed the product. `data` can still hold its last known state. */
  isUnavailable: boolean;
};

/** Starts from the product's card or watch, when there is one, and always refetches. */
export function useProduct(productId: string): ProductResult {
  const { api, persister, queryClient, watchlist } = useServices();
  const query = useQuery({
    queryKey: ['product', productId],
    queryFn: () => fetchProduct(api, productId),
    initialData: () =>
      findListedProduct(queryClient, productId) ??
      watchlist.store.getState().watches[productId]?.product,
    // A copy left from an earlier visit would take precedence over a newer card.
    gcTime: 0,
    staleTime: 0,
    persister,
  });

  return { ...query, isUnavailable: hasProblemCode(query.error, 'product_not_found') };
}
