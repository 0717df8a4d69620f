import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/common/BaseText';
import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { type Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { LOWEST_PRICE_STRINGS } from '@/constants/strings/product';
import { type PriceChart, type Product } from '@/lib/api/types';
import { formatFullDate } from '@/lib/format/dates';
import {
  explainLowestPrice,
  getLowestPriceStatus,
  type LowestPriceStatus,
} from '@/lib/product/lowestPrice';

const STATUS_APPEARANCE: Record<LowestPriceStatus, { icon: IconName; tone: Tone }> = {
  lowest: { icon: 'flame', tone: 'positive' },
  unchanged: { icon: 'remove', tone: 'neutral' },
  too_early: { icon: 'hourglass-outline', tone: 'neutral' },
  above_lowest: { icon: 'arrow-up', tone: 'warning' },
};

interface LowestPriceCardProps {
  product: Product;
  chart: PriceChart | undefined;
}

/** Explains the lowest-price badge, or its absence. */
export function LowestPriceCard({ product, chart }: LowestPriceCardProps): ReactElement {
  const { title, message } = explainLowestPrice(product, chart);

  return (
    <Card accessible style={styles.card}>
      <IconTile {...STATUS_APPEARANCE[getLowestPriceStatus(product)]} />
      <View style={styles.texts}>
        <BaseText weight="bold">{title}</BaseText>
        <BaseText size="small">{message}</BaseText>
        <View style={styles.trackingRow}>
          <Icon name="calendar-outline" size={13} color="textSecondary" />
          <BaseText size="caption" color="textSecondary" style={styles.texts}>
            {LOWEST_PRICE_STRINGS.trackedSince(formatFullDate(product.firstSeenDate))}
          </BaseText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
  trackingRow: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: SPACING.sm },
});
