import type { CategoryId, DealSort, QueryOf } from '@/lib/api/types';
import { fetchDeals } from '@/services/catalogApi';

import { type ProductPagesResult, useProductPages } from './useProductPages';
import { useServices } from './useServices';

interface DealFilters {
  /** Absent or null for all categories. */
  category?: CategoryId | null;
  sort: DealSort;
  isGenuineOnly: boolean;
}

export function useDeals({ category, sort, isGenuineOnly }: DealFilters): ProductPagesResult {
  const { api, persister } = useServices();
  const params: QueryOf<'listDeals'> = {
    category: category ?? undefined,
    sort,
    discountStatus: isGenuineOnly ? 'genuine' : undefined,
  };

  return useProductPages({
    listKey: ['deals', params],
    fetchPage: (paging) => fetchDeals(api, { ...params, ...paging }),
    persister,
  });
}
