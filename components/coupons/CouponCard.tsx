import { type ReactElement } from 'react';
import { View } from 'react-native';

import { BaseText } from '@/components/common/BaseText';
import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import { StoreLogo } from '@/components/common/StoreLogo';
import { RADIUS, SPACING } from '@/constants/layout';
import { COUPON_STRINGS } from '@/constants/strings/coupons';
import { createThemedStyles } from '@/hooks/useTheme';
import { type Coupon } from '@/lib/api/types';
import { applyRtlBase } from '@/lib/format/bidi';
import { formatCouponDescription } from '@/lib/format/couponDescription';

import { CouponCode } from './CouponCode';
import { Perforation } from './Perforation';

interface CouponCardProps {
  coupon: Coupon;
  now: Date;
  isHighlighted: boolean;
}

export function CouponCard({ coupon, now, isHighlighted }: CouponCardProps): ReactElement {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View accessible style={styles.offer}>
        <StoreLogo store={coupon.store} size={46} />
        <View style={styles.texts}>
          <View style={styles.storeRow}>
            <BaseText size="caption" color="textSecondary" numberOfLines={1} style={styles.texts}>
              {applyRtlBase(coupon.store.name)}
            </BaseText>
            {isHighlighted && (
              <Label text={COUPON_STRINGS.highlighted} tone="accent" icon="notifications" />
            )}
          </View>
          <BaseText weight="semibold">{formatCouponDescription(coupon.descriptionAr)}</BaseText>
        </View>
      </View>
      <Perforation />
      <CouponCode coupon={coupon} now={now} />
      {isHighlighted && <View style={styles.highlight} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xs, paddingBottom: SPACING.md },
  highlight: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderWidth: 2,
    borderColor: colors.accentFill,
    borderRadius: RADIUS.card,
  },
  offer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  storeRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
