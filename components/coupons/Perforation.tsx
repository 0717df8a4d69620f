import { type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

const NOTCH_SIZE = 20;

/** The tear line of a ticket. It reaches through the padding of its Card, to both edges. */
export function Perforation(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.notch} />
      {/* SVG, because iOS cannot dash the border of a single side. */}
      <View style={styles.line}>
        <Svg width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.border}
            strokeWidth={1.5}
            strokeDasharray="5 5"
          />
        </Svg>
      </View>
      <View style={styles.notch} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg - NOTCH_SIZE / 2,
    marginHorizontal: -SPACING.lg - NOTCH_SIZE / 2,
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  line: { flex: 1 },
}));
