import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BaseText } from '@/components/common/BaseText';
import { Icon } from '@/components/common/Icon';
import { SPACING } from '@/constants/layout';
import { CHART_STRINGS } from '@/constants/strings/chart';
import { useTheme } from '@/hooks/useTheme';
import { formatDate } from '@/lib/format/dates';

import { GAP_STROKE } from './ChartCurve';

export function GapLegend(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.footnote}>
      <Svg aria-hidden width={21} height={4}>
        <Path d="M1,2H20" stroke={colors.accentFill} {...GAP_STROKE} />
      </Svg>
      <BaseText size="caption" color="textSecondary" style={styles.text}>
        {CHART_STRINGS.gapLegend}
      </BaseText>
    </View>
  );
}

export function SavedCopyNote({ date }: { date: string }): ReactElement {
  return (
    <View style={styles.footnote}>
      <Icon name="cloud-offline-outline" size={16} color="textSecondary" />
      <BaseText size="caption" color="textSecondary" style={styles.text}>
        {CHART_STRINGS.savedCopy(formatDate(date))}
      </BaseText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
