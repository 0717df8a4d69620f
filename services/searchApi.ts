import type { ApiClient } from '@/lib/api/client';
import type { ProductPage, QueryOf } from '@/lib/api/types';

/** The API refuses a query outside these lengths. */
export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

export function searchProducts(
  api: ApiClient,
  params: QueryOf<'searchProducts'>,
): Promise<ProductPage> {
  return api.getPublic('/search', { params });
}
