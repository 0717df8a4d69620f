import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { CHART_STRINGS } from '@/constants/strings/chart';
import { useWatch } from '@/hooks/useWatch';
import { type PriceChart, type Product } from '@/lib/api/types';
import { hasEnoughHistory, hasEnoughPointsInRange } from '@/lib/chart/chartGeometry';
import { formatReadout } from '@/lib/chart/chartText';
import { countDays, getTimeAxis } from '@/lib/chart/timeAxis';

import { GapLegend, SavedCopyNote } from './ChartFootnotes';
import { ChartMessage } from './ChartMessage';
import { ChartPlot } from './ChartPlot';
import { DateAxis } from './DateAxis';
import { PriceTiles } from './PriceTiles';

interface PriceHistoryProps {
  product: Product;
  chart: PriceChart;
  isSavedCopy: boolean;
  onShowAll: () => void;
}

export function PriceHistory({
  product,
  chart,
  isSavedCopy,
  onShowAll,
}: PriceHistoryProps): ReactElement {
  const { currency } = product;
  const targetPrice = useWatch(product.id)?.targetPrice ?? null;

  if (!hasEnoughHistory(chart)) {
    return (
      <ChartMessage
        icon="hourglass-outline"
        title={CHART_STRINGS.shortHistoryTitle}
        message={CHART_STRINGS.shortHistoryMessage}
      />
    );
  }

  // Judged on the whole history, so that the card keeps its height from range to range.
  const hasGaps = chart.totalPointCount < countDays(product.firstSeenDate, chart.endDate);
  return (
    <View style={styles.content}>
      {hasEnoughPointsInRange(chart) ? (
        <View>
          <ChartPlot chart={chart} currency={currency} targetPrice={targetPrice} />
          <DateAxis axis={getTimeAxis(chart)} endsToday={!isSavedCopy} />
        </View>
      ) : (
        <ChartMessage
          icon="calendar-clear-outline"
          title={CHART_STRINGS.shortRangeTitle}
          message={CHART_STRINGS.lastRecorded(
            formatReadout(chart.latestPoint, currency, chart.endDate),
          )}
          action={{ label: CHART_STRINGS.showAll, onPress: onShowAll }}
        />
      )}
      <PriceTiles chart={chart} currency={currency} />
      {hasGaps && hasEnoughPointsInRange(chart) && <GapLegend />}
      {isSavedCopy && <SavedCopyNote date={chart.endDate} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
