import type { ApiClient } from '@/lib/api/client';
import type { Product, ResponseOf } from '@/lib/api/types';

export async function fetchOffers(api: ApiClient, productId: string): Promise<Product[]> {
  const path = `/products/${encodeURIComponent(productId)}/offers`;
  return (await api.getPublic<ResponseOf<'listOffers'>>(path)).items;
}
