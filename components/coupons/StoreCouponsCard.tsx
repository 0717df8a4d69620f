import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/common/BaseText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { SPACING } from '@/constants/layout';
import { COUPON_STRINGS } from '@/constants/strings/coupons';
import { useCoupons } from '@/hooks/useCoupons';
import { formatCouponDescription } from '@/lib/format/couponDescription';

import { CouponCode } from './CouponCode';
import { Perforation } from './Perforation';

const MAX_COUPON_COUNT = 3;

/** Renders nothing unless the store has a valid coupon. */
export function StoreCouponsCard({ storeId }: { storeId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { coupons = [], now } = useCoupons();
  const storeCoupons = coupons.filter((coupon) => coupon.storeId === storeId);
  const store = storeCoupons[0]?.store;
  if (!store) return null;

  return (
    <Card style={styles.card}>
      <View>
        <BaseText role="heading" size="subtitle" weight="bold">
          {COUPON_STRINGS.storeCoupons(store.name)}
        </BaseText>
        <BaseText size="caption" color="textSecondary">
          {COUPON_STRINGS.storeCouponsNote}
        </BaseText>
      </View>
      {storeCoupons.slice(0, MAX_COUPON_COUNT).map((coupon) => (
        <Fragment key={coupon.id}>
          <Perforation />
          <BaseText weight="semibold" style={styles.description}>
            {formatCouponDescription(coupon.descriptionAr)}
          </BaseText>
          <CouponCode coupon={coupon} now={now} />
        </Fragment>
      ))}
      {storeCoupons.length > MAX_COUPON_COUNT && (
        <Button
          label={COUPON_STRINGS.showAll}
          variant="secondary"
          onPress={() => navigation.navigate('Tabs', { screen: 'Coupons' }, { pop: true })}
          style={styles.showAllButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  description: { marginBottom: SPACING.xs },
  showAllButton: { marginTop: SPACING.sm },
});
