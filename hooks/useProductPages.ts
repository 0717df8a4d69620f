import {
  hashKey,
  type QueryClient,
  type QueryPersister as TanstackPersister,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Product, ProductPage } from '@/lib/api/types';
import { PRODUCT_PAGES_KEY, type ProductPages } from '@/services/listedProducts';
import {
  MAX_SAVED_PAGE_COUNT,
  type QueryPersister,
  takeFirstPages,
} from '@/services/queryPersister';

const PAGE_SIZE = 20;

export type ProductPagesResult = UseInfiniteQueryResult<Product[]>;

interface ProductPagesOptions {
  /** Identifies the list: its name and every filter. */
  listKey: readonly unknown[];
  fetchPage: (paging: { page: number; pageSize: number }) => Promise<ProductPage>;
  enabled?: boolean;
  persister?: QueryPersister;
}

/**
 * A paged product list. react-query refetches every loaded page in turn, so a long list does not
 * refetch by itself, and is cut to its first page by `refetch` and when the shopper leaves it.
 */
export function useProductPages(options: ProductPagesOptions): ProductPagesResult {
  const { listKey, fetchPage, enabled, persister } = options;
  const queryClient = useQueryClient();
  const queryKey = [PRODUCT_PAGES_KEY, ...listKey];
  const queryHash = hashKey(queryKey);

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ page: pageParam, pageSize: PAGE_SIZE }),
    initialPageParam: 1,
    getNextPageParam: ({ page, hasNextPage }) => (hasNextPage ? page + 1 : undefined),
    select: getUniqueProducts,
    refetchOnReconnect: isShortList,
    refetchOnWindowFocus: isShortList,
    enabled,
    // The library types its persister for plain queries only, though it handles infinite ones.
    persister: persister as TanstackPersister<ProductPage, unknown[], number> | undefined,
  });

  useEffect(() => () => keepFirstPage(queryClient, queryHash), [queryClient, queryHash]);

  return {
    ...query,
    refetch: (refetchOptions) => {
      keepFirstPage(queryClient, queryHash);
      return query.refetch(refetchOptions);
    },
  };
}

/** Pages shift during an import, so two of them can hold the same product. */
function getUniqueProducts({ pages }: ProductPages): Product[] {
  const products = pages.flatMap((page) => page.items);
  return [...new Map(products.map((product) => [product.id, product])).values()];
}

function isShortList({ state }: { state: { data?: { pages: unknown[] } } }): boolean {
  return (state.data?.pages.length ?? 0) <= MAX_SAVED_PAGE_COUNT;
}

function keepFirstPage(queryClient: QueryClient, queryHash: string): void {
  const query = queryClient.getQueryCache().get<ProductPages>(queryHash);
  const data = query?.state.data;
  if (data && data.pages.length > 1) query.setState({ data: takeFirstPages(data, 1) });
}
