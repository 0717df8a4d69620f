import type { CategoryId, QueryOf, SearchSort } from '@/lib/api/types';
import { searchProducts } from '@/services/searchApi';

import { useIsOffline } from './useIsOffline';
import { type ProductPagesResult, useProductPages } from './useProductPages';
import { useServices } from './useServices';

export interface SearchFilters {
  /** Null for all categories. */
  category: CategoryId | null;
  sort: SearchSort;
  isGenuineOnly: boolean;
}

/** Each query has its own cache entry, so a slow earlier response cannot replace a later one. */
export function useSearchResults(query: string, filters: SearchFilters): ProductPagesResult {
  const { api } = useServices();
  const isOffline = useIsOffline();
  const params: QueryOf<'searchProducts'> = {
    q: query,
    category: filters.category ?? undefined,
    sort: filters.sort,
    discountStatus: filters.isGenuineOnly ? 'genuine' : undefined,
  };

  return useProductPages({
    listKey: ['search', params],
    fetchPage: (paging) => searchProducts(api, { ...params, ...paging }),
    enabled: !isOffline,
  });
}
