import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHART_STRINGS } from '@/constants/strings/chart';
import { formatAxisDate } from '@/lib/chart/chartText';
import { AXIS_HEIGHT } from '@/lib/chart/plotLayout';
import { type TimeAxis } from '@/lib/chart/timeAxis';

import { PlotText } from './PlotText';

interface DateAxisProps {
  axis: TimeAxis;
  /** False for a saved copy, which may be days old. */
  endsToday: boolean;
}

export function DateAxis({ axis, endsToday }: DateAxisProps): ReactElement {
  const { startDate, middleDate, endDate, dayCount } = axis;

  // An RTL row starts on the right, where the axis ends.
  return (
    <View aria-hidden style={styles.axis}>
      <View style={styles.endCell}>
        <PlotText color="textSecondary">
          {endsToday ? CHART_STRINGS.today : formatAxisDate(endDate, dayCount)}
        </PlotText>
      </View>
      {middleDate && (
        <PlotText color="textSecondary">{formatAxisDate(middleDate, dayCount)}</PlotText>
      )}
      <View style={styles.startCell}>
        <PlotText color="textSecondary">{formatAxisDate(startDate, dayCount)}</PlotText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', alignItems: 'center', height: AXIS_HEIGHT },
  endCell: { flex: 1, alignItems: 'flex-start' },
  startCell: { flex: 1, alignItems: 'flex-end' },
});
