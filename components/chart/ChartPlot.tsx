import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { type ChartWithHistory, computeChartGeometry } from '@/lib/chart/chartGeometry';
import { formatChartSummary } from '@/lib/chart/chartText';
import { PLOT_HEIGHT } from '@/lib/chart/plotLayout';
import { getTimeAxis } from '@/lib/chart/timeAxis';

import { ChartCursor } from './ChartCursor';
import { ChartCurve } from './ChartCurve';
import { GuideLabel } from './GuideLabel';
import { RangeTransition } from './RangeTransition';

interface ChartPlotProps {
  chart: ChartWithHistory;
  currency: string;
  targetPrice: number | null;
}

export function ChartPlot({ chart, currency, targetPrice }: ChartPlotProps): ReactElement {
  const [width, setWidth] = useState(0);
  const { dayCount } = getTimeAxis(chart);
  const visibleDayCount = useSharedValue(dayCount);
  const geometry = useMemo(
    () => (width > 0 ? computeChartGeometry(chart, targetPrice, width) : null),
    [chart, targetPrice, width],
  );

  return (
    <View
      testID="chart-plot"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.plot}
    >
      {geometry && (
        <ChartCursor
          key={`${dayCount}/${chart.points.length}`}
          geometry={geometry}
          currency={currency}
          today={chart.endDate}
          summary={formatChartSummary(chart, currency, targetPrice)}
        >
          <RangeTransition dayCount={dayCount} visibleDayCount={visibleDayCount}>
            <ChartCurve geometry={geometry} />
          </RangeTransition>
          {geometry.guides.map((guide) => (
            <GuideLabel key={guide.kind} guide={guide} currency={currency} />
          ))}
        </ChartCursor>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT, overflow: 'hidden', userSelect: 'none' },
});
