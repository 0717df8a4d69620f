import { type BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect } from 'react';

import { ErrorState } from '@/components/common/ErrorState';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StateView } from '@/components/common/StateView';
import { CouponList } from '@/components/coupons/CouponList';
import { CouponListSkeleton } from '@/components/coupons/CouponListSkeleton';
import { MissingCouponBanner } from '@/components/coupons/MissingCouponBanner';
import { SCREEN_TITLES } from '@/constants/strings/common';
import { COUPON_COUNT_FORMS, COUPON_STRINGS } from '@/constants/strings/coupons';
import { useCoupons } from '@/hooks/useCoupons';
import { formatCount } from '@/lib/format/numbers';
import { type TabParamList } from '@/lib/navigation';

type CouponsScreenProps = BottomTabScreenProps<TabParamList, 'Coupons'>;

export function CouponsScreen({ route, navigation }: CouponsScreenProps): ReactElement {
  const { coupons, now, isLoading, refetch } = useCoupons();
  const couponId = route.params?.couponId;

  // A tab keeps its params, so the highlight would otherwise return with every visit.
  useEffect(
    () => navigation.addListener('blur', () => navigation.setParams({ couponId: undefined })),
    [navigation],
  );

  function renderContent(): ReactElement {
    if (isLoading) return <CouponListSkeleton />;
    if (!coupons) return <ErrorState onRetry={() => void refetch()} />;
    if (coupons.length === 0) {
      return (
        <StateView
          icon="ticket-outline"
          title={COUPON_STRINGS.emptyTitle}
          message={COUPON_STRINGS.emptyMessage}
          action={{ label: COUPON_STRINGS.refresh, onPress: () => void refetch() }}
        />
      );
    }
    return <CouponList coupons={coupons} now={now} highlightedId={couponId} onRefresh={refetch} />;
  }

  return (
    <Screen>
      <ScreenHeader
        title={SCREEN_TITLES.coupons}
        subtitle={
          coupons?.length ? formatCount(coupons.length, COUPON_COUNT_FORMS) : COUPON_STRINGS.tagline
        }
      />
      {coupons && <OfflineBanner />}
      {coupons && couponId !== undefined && (
        <MissingCouponBanner couponId={couponId} listedCoupons={coupons} />
      )}
      {renderContent()}
    </Screen>
  );
}
