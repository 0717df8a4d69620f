import {
  hashKey,
  type InfiniteData,
  type QueryClient,
  type QueryPersister as TanstackPersister,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Product, ProductPage } from '@/lib/api/types';
import {
  MAX_SAVED_PAGE_COUNT,
  type QueryPersister,
  takeFirstPages,
} from '@/services/queryPersister';

const PAGE_SIZE = 20;
const KEY_PREFIX = 'productPages';

type ProductPages = InfiniteData<ProductPage>;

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
  const queryKey = [KEY_PREFIX, ...listKey];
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
    fetchNextPage: async () => {
      // By default the next page would cancel a running refresh, and leave old prices above it.
      if (query.isRefetching) await query.refetch({ cancelRefetch: false });
      return query.fetchNextPage({ cancelRefetch: false });
    },
    refetch: (refetchOptions) => {
      keepFirstPage(queryClient, queryHash);
      return query.refetch(refetchOptions);
    },
  };
}

/** The product as the most recently fetched list has it. */
export function findListedProduct(queryClient: QueryClient, id: string): Product | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [KEY_PREFIX] })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as ProductPages | undefined)?.pages ?? [])
    .flatMap((page) => page.items)
    .find((product) => product.id === id);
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
