import { useQuery } from '@tanstack/react-query';

import type { Coupon } from '@/lib/api/types';
import { isCouponValid } from '@/lib/couponValidity';
import { fetchCoupons } from '@/services/couponApi';

import { COUPONS_QUERY_KEY } from './useCoupons';
import { useServices } from './useServices';

interface MissingCouponResult {
  /** null while the coupon is listed, or the server has not answered. */
  reason: 'expired' | 'fetch_failed' | null;
  retry: () => void;
}

/**
 * Finds out why `couponId` is not among `listedCoupons`. It asks the server, because a saved list
 * can be older than the coupon.
 */
export function useMissingCoupon(couponId: string, listedCoupons: Coupon[]): MissingCouponResult {
  const { api } = useServices();
  const isMissing = !listedCoupons.some(({ id }) => id === couponId);

  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['couponValidity', couponId],
    async queryFn({ client }) {
      const coupon = (await fetchCoupons(api)).find(({ id }) => id === couponId);
      if (coupon) await client.invalidateQueries({ queryKey: COUPONS_QUERY_KEY });
      return { isValid: coupon !== undefined && isCouponValid(coupon, new Date()) };
    },
    enabled: isMissing,
    staleTime: 0,
  });
  const retry = (): void => void refetch();

  if (!isMissing || isFetching) return { reason: null, retry };
  if (data?.isValid === false) return { reason: 'expired', retry };
  return { reason: isError ? 'fetch_failed' : null, retry };
}
