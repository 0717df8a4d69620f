import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/common/BaseText';
import { Card } from '@/components/common/Card';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SPACING } from '@/constants/layout';
import { CHART_STRINGS } from '@/constants/strings/chart';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useOutage } from '@/hooks/useOutage';
import { usePriceChart } from '@/hooks/usePriceChart';
import { type ChartRange, type Product } from '@/lib/api/types';
import { formatDayCount } from '@/lib/chart/chartText';
import { AXIS_HEIGHT, PLOT_HEIGHT } from '@/lib/chart/plotLayout';

import { ChartMessage } from './ChartMessage';
import { ChartSkeleton } from './ChartSkeleton';
import { PriceHistory } from './PriceHistory';
import { TILE_HEIGHT } from './PriceTiles';

const RANGE_OPTIONS = [
  { value: '7d', label: formatDayCount(7) },
  { value: '30d', label: formatDayCount(30) },
  { value: 'all', label: CHART_STRINGS.allRange },
] as const;

export function PriceHistoryCard({ product }: { product: Product }): ReactElement {
  const [range, setRange] = useState<ChartRange>('30d');
  const { data, isLoading, isError, isPlaceholderData, refetch } = usePriceChart(product.id, range);
  const outage = useOutage();

  function renderContent(): ReactElement {
    if (data) {
      return (
        <View aria-busy={isPlaceholderData} style={isPlaceholderData && styles.previousRange}>
          <PriceHistory
            product={product}
            chart={data}
            isSavedCopy={outage !== null || isError}
            onShowAll={() => setRange('all')}
          />
        </View>
      );
    }
    if (isLoading) return <ChartSkeleton />;
    return (
      <View style={styles.failure}>
        <ChartMessage
          icon={outage ? 'cloud-offline-outline' : 'alert-circle-outline'}
          title={CHART_STRINGS.errorTitle}
          message={outage?.chartMessage ?? COMMON_STRINGS.errorMessage}
          action={{ label: COMMON_STRINGS.retry, onPress: () => void refetch() }}
        />
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <BaseText role="heading" size="subtitle" weight="bold">
          {CHART_STRINGS.title}
        </BaseText>
        <SegmentedControl
          label={CHART_STRINGS.rangeLabel}
          options={RANGE_OPTIONS}
          value={range}
          onChange={setRange}
          style={styles.ranges}
        />
      </View>
      {renderContent()}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xl,
    rowGap: SPACING.sm,
  },
  ranges: { flexGrow: 1 },
  previousRange: { opacity: 0.6 },
  failure: { minHeight: PLOT_HEIGHT + AXIS_HEIGHT + SPACING.sm + TILE_HEIGHT },
});
