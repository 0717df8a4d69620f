import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  clamp,
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';

const TIMING = { duration: 380, easing: Easing.out(Easing.cubic) };
/** Beyond this factor the stretched line would be a smear. */
const MAX_ZOOM = 2;
const MIN_OPACITY = 0.25;

interface RangeTransitionProps {
  dayCount: number;
  /** Outlives this component, which mounts once per range, and so starts at the previous range. */
  visibleDayCount: SharedValue<number>;
  children: ReactNode;
}

/** Zooms the time axis about today. */
export function RangeTransition({
  dayCount,
  visibleDayCount,
  children,
}: RangeTransitionProps): ReactElement {
  // withTiming would skip the animation by itself, but only after one zoomed frame.
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const previousDayCount = visibleDayCount.get();
    visibleDayCount.set(clamp(previousDayCount, dayCount / MAX_ZOOM, dayCount * MAX_ZOOM));
    visibleDayCount.set(withTiming(dayCount, TIMING));
  }, [dayCount, visibleDayCount]);

  const zoomStyle = useAnimatedStyle(() => {
    const zoom = clamp(dayCount / visibleDayCount.get(), 1 / MAX_ZOOM, MAX_ZOOM);
    return {
      opacity: interpolate(zoom, [1 / MAX_ZOOM, 1, MAX_ZOOM], [MIN_OPACITY, 1, MIN_OPACITY]),
      transform: [{ scaleX: zoom }],
    };
  });

  return (
    <Animated.View style={[styles.layer, !isMotionReduced && zoomStyle]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, transformOrigin: 'right' },
});
