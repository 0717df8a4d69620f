import type { ApiClient } from '@/lib/api/client';
import type { Coupon, ResponseOf } from '@/lib/api/types';

export async function fetchCoupons(api: ApiClient): Promise<Coupon[]> {
  return (await api.getPublic<ResponseOf<'listCoupons'>>('/coupons')).items;
}
