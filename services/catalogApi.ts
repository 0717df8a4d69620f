import type { ApiClient } from '@/lib/api/client';
import type {
  CategoryList,
  ChartRange,
  PriceChart,
  Product,
  ProductPage,
  QueryOf,
} from '@/lib/api/types';

export function fetchDeals(api: ApiClient, params: QueryOf<'listDeals'>): Promise<ProductPage> {
  return api.getPublic('/products', { params });
}

export function fetchCategories(api: ApiClient): Promise<CategoryList> {
  return api.getPublic('/categories');
}

export function fetchProduct(api: ApiClient, productId: string): Promise<Product> {
  return api.getPublic(`/products/${encodeURIComponent(productId)}`);
}

export function fetchPriceChart(
  api: ApiClient,
  productId: string,
  range: ChartRange,
): Promise<PriceChart> {
  return api.getPublic(`/products/${encodeURIComponent(productId)}/prices`, { params: { range } });
}
