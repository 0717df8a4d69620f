import { type ReactElement } from 'react';
import { View } from 'react-native';

import { BaseText } from '@/components/common/BaseText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { COUPON_STRINGS } from '@/constants/strings/coupons';
import { createThemedStyles } from '@/hooks/useTheme';
import { type Coupon } from '@/lib/api/types';
import { describeExpiry } from '@/lib/couponValidity';
import { isolateLtr } from '@/lib/format/bidi';
import { copyCouponCode } from '@/services/copyCouponCode';

interface CouponCodeProps {
  coupon: Coupon;
  now: Date;
}

/** A coupon's code, its copy button and its expiry. */
export function CouponCode({ coupon, now }: CouponCodeProps): ReactElement {
  const styles = useStyles();
  const expiry = describeExpiry(coupon, now);
  const expiryColor = expiry.isUrgent ? 'negative' : 'textSecondary';

  return (
    <View style={styles.container}>
      <View style={styles.codeRow}>
        <View style={styles.codeBox}>
          <BaseText size="subtitle" weight="bold" color="accent" isCentered style={styles.code}>
            {isolateLtr(coupon.code)}
          </BaseText>
        </View>
        <Button
          label={COUPON_STRINGS.copy}
          accessibilityLabel={COUPON_STRINGS.copyCode(coupon.code)}
          icon="copy-outline"
          variant="inverse"
          onPress={() => void copyCouponCode(coupon.code)}
        />
      </View>
      <View style={styles.expiryRow}>
        <Icon
          name={expiry.isUrgent ? 'alarm-outline' : 'time-outline'}
          size={14}
          color={expiryColor}
        />
        <BaseText
          size="caption"
          weight={expiry.isUrgent ? 'semibold' : 'regular'}
          color={expiryColor}
        >
          {expiry.text}
        </BaseText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.sm },
  codeRow: { flexDirection: 'row', gap: SPACING.sm },
  codeBox: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accentFill,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentTint,
  },
  code: { letterSpacing: 1.5 },
  expiryRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
