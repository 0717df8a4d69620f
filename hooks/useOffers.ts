import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Product } from '@/lib/api/types';
import { fetchOffers } from '@/services/offerApi';

import { useServices } from './useServices';

/** The same product at other stores. */
export function useOffers(productId: string): UseQueryResult<Product[]> {
  const { api, persister } = useServices();
  return useQuery({
    queryKey: ['offers', productId],
    queryFn: () => fetchOffers(api, productId),
    // As fresh as the product that they are compared with.
    staleTime: 0,
    persister,
  });
}
