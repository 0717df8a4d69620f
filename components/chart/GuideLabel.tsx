import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { type Guide } from '@/lib/chart/guides';
import { LABEL_HEIGHT, RIGHT_LABEL_INSET } from '@/lib/chart/plotLayout';
import { formatAmount } from '@/lib/format/prices';

import { GUIDE_APPEARANCE } from './guideAppearance';
import { PlotText } from './PlotText';

interface GuideLabelProps {
  guide: Guide;
  currency: string;
}

export function GuideLabel({ guide, currency }: GuideLabelProps): ReactElement {
  const { colors } = useTheme();
  const { kind, price, isOffScale, label } = guide;
  const { color, tint, formatLabel, offScaleIcon } = GUIDE_APPEARANCE[kind];

  return (
    <View style={[styles.slot, styles[label.side], { top: label.top }]}>
      <View style={[styles.label, { backgroundColor: colors[tint] }]}>
        <PlotText weight="semibold" color={color} style={styles.text}>
          {formatLabel(formatAmount(price, currency))}
        </PlotText>
        {isOffScale && offScaleIcon && <Icon name={offScaleIcon} size={12} color={color} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', width: '50%' },
  // The layout is RTL, where a phone swaps `left` and `right`; `end` is the left edge everywhere.
  left: { end: 0, alignItems: 'flex-end' },
  right: { start: 0, alignItems: 'flex-start', paddingStart: RIGHT_LABEL_INSET },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    maxWidth: '100%',
    height: LABEL_HEIGHT,
    paddingHorizontal: 6,
    borderRadius: RADIUS.label,
  },
  text: { flexShrink: 1 },
});
