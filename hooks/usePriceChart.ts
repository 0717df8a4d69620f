import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ChartRange, PriceChart } from '@/lib/api/types';
import { fetchPriceChart } from '@/services/catalogApi';

import { useServices } from './useServices';

/** While a new range loads, `data` is the previous range and `isPlaceholderData` is true. */
export function usePriceChart(productId: string, range: ChartRange): UseQueryResult<PriceChart> {
  const { api, persister } = useServices();
  return useQuery({
    queryKey: ['priceChart', productId, range],
    queryFn: () => fetchPriceChart(api, productId, range),
    placeholderData: keepPreviousData,
    // The chart must end at the price that the detail screen has just fetched.
    staleTime: 0,
    persister,
  });
}
