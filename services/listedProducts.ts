import { type InfiniteData, type QueryClient, replaceEqualDeep } from '@tanstack/react-query';

import type { Product, ProductPage } from '@/lib/api/types';

/** The first element of every product list's query key. */
export const PRODUCT_PAGES_KEY = 'productPages';

export type ProductPages = InfiniteData<ProductPage>;

/** The product as the most recently fetched list has it. */
export function findListedProduct(queryClient: QueryClient, id: string): Product | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [PRODUCT_PAGES_KEY] })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as ProductPages | undefined)?.pages ?? [])
    .flatMap((page) => page.items)
    .find((product) => product.id === id);
}

/**
 * Replaces the listed copies of `products`, which were just fetched. Refetching the lists instead
 * would request every loaded page, and move the cards that the shopper is reading.
 */
export function updateListedProducts(queryClient: QueryClient, products: Product[]): void {
  const productsById = new Map(products.map((product) => [product.id, product]));

  for (const query of queryClient.getQueryCache().findAll({ queryKey: [PRODUCT_PAGES_KEY] })) {
    const data = query.state.data as ProductPages | undefined;
    if (!data) continue;

    const pages = data.pages.map((page) => ({
      ...page,
      items: page.items.map((item) => productsById.get(item.id) ?? item),
    }));
    // Unlike setQueryData, this does not mark the rest of the list as fresh.
    query.setState({ data: replaceEqualDeep(data, { ...data, pages }) });
  }
}
