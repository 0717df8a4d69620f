import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Coupon } from '@/lib/api/types';
import { findNextValidityChange, isCouponValid } from '@/lib/couponValidity';
import { fetchCoupons } from '@/services/couponApi';

import { useServices } from './useServices';

export const COUPONS_QUERY_KEY = ['coupons'];

// Keeps the expiry texts true, and the delay under the 24.8 days at which setTimeout overflows.
const MAX_UPDATE_DELAY_MS = 60_000;

interface CouponsResult {
  /** Those valid at `now`; undefined until a fetched or saved list exists. */
  coupons: Coupon[] | undefined;
  now: Date;
  isLoading: boolean;
  refetch: () => Promise<unknown>;
}

export function useCoupons(): CouponsResult {
  const { api, persister } = useServices();
  const { data, isLoading, refetch } = useQuery({
    queryKey: COUPONS_QUERY_KEY,
    queryFn: () => fetchCoupons(api),
    persister,
  });
  const now = useValidityClock(data);

  return { coupons: data?.filter((coupon) => isCouponValid(coupon, now)), now, isLoading, refetch };
}

/** The current time, updated at the moment when one of `coupons` starts or expires. */
function useValidityClock(coupons: Coupon[] = []): Date {
  const [now, setNow] = useState(() => new Date());
  const nextChangeTime = findNextValidityChange(coupons, now);

  useEffect(() => {
    const updateNow = (): void => setNow(new Date());
    const delayMs = Math.min(nextChangeTime - Date.now(), MAX_UPDATE_DELAY_MS);
    const timeoutId = setTimeout(updateNow, Math.max(delayMs, 0));
    // Timers do not run in the background.
    const subscription = AppState.addEventListener('change', updateNow);

    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [now, nextChangeTime]);

  return now;
}
