import { type ReactElement } from 'react';

import { Banner } from '@/components/common/Banner';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { COUPON_STRINGS } from '@/constants/strings/coupons';
import { useMissingCoupon } from '@/hooks/useMissingCoupon';
import { type Coupon } from '@/lib/api/types';

interface MissingCouponBannerProps {
  couponId: string;
  listedCoupons: Coupon[];
}

/** Says why the coupon of an opened notification is not listed. Renders nothing when it is. */
export function MissingCouponBanner({
  couponId,
  listedCoupons,
}: MissingCouponBannerProps): ReactElement | null {
  const { reason, retry } = useMissingCoupon(couponId, listedCoupons);

  switch (reason) {
    case null:
      return null;
    case 'expired':
      return <Banner icon="time-outline" message={COUPON_STRINGS.requestedExpired} isFullWidth />;
    case 'fetch_failed':
      return (
        <Banner
          icon="alert-circle-outline"
          message={COUPON_STRINGS.requestedFailed}
          action={{ label: COMMON_STRINGS.retry, onPress: retry }}
          isFullWidth
        />
      );
  }
}
