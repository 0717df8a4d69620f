import { type ReactElement, type ReactNode, useMemo } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { type ChartGeometry } from '@/lib/chart/chartGeometry';
import { formatReadout } from '@/lib/chart/chartText';
import { PLOT_HEIGHT, PLOT_INSET, READOUT_HEIGHT } from '@/lib/chart/plotLayout';
import { findNextChangeIndex, findPreviousChangeIndex } from '@/lib/chart/selection';

import { GUIDE_APPEARANCE } from './guideAppearance';
import { PlotText } from './PlotText';
import { useChartSelection } from './useChartSelection';

const HALO_SIZE = PLOT_INSET * 2;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartCursorProps {
  geometry: ChartGeometry;
  currency: string;
  today: string;
  summary: string;
  /** The drawing under the cursor. As a prop, it does not render again during a drag. */
  children: ReactNode;
}

export function ChartCursor({
  geometry,
  currency,
  today,
  summary,
  children,
}: ChartCursorProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, points, guides } = geometry;
  const { sharedIndex, selectedIndex, selectIndex, gesture } = useChartSelection(points);
  const readoutWidth = useSharedValue(0);

  // Each part is centred and then translated, since RTL mirrors neither centring nor transforms.
  const xOffsets = useMemo(() => points.map(({ x }) => x - width / 2), [points, width]);
  const yValues = useMemo(() => points.map(({ y }) => y), [points]);
  const ruleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: xOffsets[sharedIndex.get()] ?? 0 }],
  }));
  const dotStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: xOffsets[sharedIndex.get()] ?? 0 },
      { translateY: yValues[sharedIndex.get()] ?? 0 },
    ],
  }));
  const readoutStyle = useAnimatedStyle(() => {
    const maxOffset = (width - readoutWidth.get()) / 2;
    return {
      opacity: readoutWidth.get() > 0 ? 1 : 0,
      transform: [{ translateX: clamp(xOffsets[sharedIndex.get()] ?? 0, -maxOffset, maxOffset) }],
    };
  });

  const point = points[selectedIndex];
  const readout = point && formatReadout(point, currency, today);
  const extreme = guides.find((guide) => guide.marker && guide.price === point?.price);
  const dotColor = colors[extreme ? GUIDE_APPEARANCE[extreme.kind].color : 'accentFill'];

  function stepToPriceChange({ nativeEvent }: AccessibilityActionEvent): void {
    const isForward = nativeEvent.actionName === 'increment';
    const findIndex = isForward ? findNextChangeIndex : findPreviousChangeIndex;
    selectIndex(findIndex(points, selectedIndex));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuetext={readout}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepToPriceChange}
        style={styles.plot}
      >
        <Animated.View style={[styles.rule, ruleStyle]} />
        {children}
        <Animated.View style={[styles.cursor, dotStyle]}>
          <View style={[styles.halo, { backgroundColor: dotColor }]} />
          <View style={[styles.dot, { backgroundColor: dotColor }]} />
        </Animated.View>
        <Animated.View
          onLayout={({ nativeEvent }) => readoutWidth.set(nativeEvent.layout.width)}
          style={[styles.readout, readoutStyle]}
        >
          <PlotText weight="semibold" color="onInverse">
            {readout}
          </PlotText>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plot: { height: PLOT_HEIGHT, alignItems: 'center' },
  rule: {
    position: 'absolute',
    top: READOUT_HEIGHT,
    bottom: 0,
    width: 1,
    opacity: 0.4,
    backgroundColor: colors.textSecondary,
  },
  cursor: {
    position: 'absolute',
    top: -HALO_SIZE / 2,
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.pill, opacity: 0.22 },
  dot: {
    width: 13,
    height: 13,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
  readout: {
    height: READOUT_HEIGHT,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.label,
    backgroundColor: colors.inverse,
  },
}));
