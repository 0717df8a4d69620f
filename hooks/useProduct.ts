import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { hasProblemCode } from '@/lib/api/errors';
import type { Product } from '@/lib/api/types';
import { fetchProduct } from '@/services/catalogApi';
import { findListedProduct, updateListedProducts } from '@/services/listedProducts';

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
    async queryFn() {
      const product = await fetchProduct(api, productId);
      updateListedProducts(queryClient, [product]);
      return product;
    },
    initialData: () =>
      findListedProduct(queryClient, productId) ??
      watchlist.store.getState().watches[productId]?.product,
    initialDataUpdatedAt: 0,
    // A copy left from an earlier visit would take precedence over a newer card.
    gcTime: 0,
    staleTime: 0,
    persister,
  });
  const isWatchUnavailable = useStore(
    watchlist.store,
    ({ watches }) => watches[productId]?.isAvailable === false,
  );

  const isNotFound = hasProblemCode(query.error, 'product_not_found');
  const isInitialData = query.dataUpdatedAt === 0;
  return { ...query, isUnavailable: isNotFound || (isInitialData && isWatchUnavailable) };
}
