import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/common/BaseText';
import { Icon } from '@/components/common/Icon';
import { TONE_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { DISCOUNT_STATUS_LABELS } from '@/constants/strings/product';
import { useTheme } from '@/hooks/useTheme';
import { type Product } from '@/lib/api/types';
import { describeDiscountEvidence } from '@/lib/product/discountEvidence';

import { DISCOUNT_STATUS_APPEARANCE } from './discountStatusAppearance';

export function DiscountEvidence({ product }: { product: Product }): ReactElement | null {
  const { colors } = useTheme();
  const status = product.discountStatus;
  if (status === null) return null;

  const { tone, icon } = DISCOUNT_STATUS_APPEARANCE[status];
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View accessible style={[styles.panel, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={24} color={foreground} />
      <View style={styles.texts}>
        <BaseText weight="bold" color={foreground}>
          {DISCOUNT_STATUS_LABELS[status]}
        </BaseText>
        <BaseText size="small">{describeDiscountEvidence(product)}</BaseText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  texts: { flex: 1 },
});
