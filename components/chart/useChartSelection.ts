import * as Haptics from 'expo-haptics';
import { useCallback, useMemo, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findNearestIndex } from '@/lib/chart/selection';
import { type PlotPoint } from '@/lib/chart/stepLine';

/** Under the 8 to 10 points at which the page's scroll claims a touch. */
const DRAG_ACTIVATION_DISTANCE = 5;
const SCROLL_ACTIVATION_DISTANCE = 8;
const HOLD_DURATION_MS = 200;

interface ChartSelection {
  /** Follows the finger on the UI thread. */
  sharedIndex: SharedValue<number>;
  /** Follows `sharedIndex` on the JavaScript thread, for text. */
  selectedIndex: number;
  selectIndex: (index: number) => void;
  gesture: ComposedGesture;
}

/** Starts at the newest point. Remount the caller when the length of `points` changes. */
export function useChartSelection(points: PlotPoint[]): ChartSelection {
  const [selectedIndex, setSelectedIndex] = useState(points.length - 1);
  const sharedIndex = useSharedValue(selectedIndex);

  const showSelection = useCallback(
    (index: number, previousIndex: number) => {
      setSelectedIndex(index);
      if (points[index]?.price !== points[previousIndex]?.price) void Haptics.selectionAsync();
    },
    [points],
  );

  const gesture = useMemo(() => {
    const xValues = points.map(({ x }) => x);

    function selectNearestPoint({ x }: { x: number }): void {
      'worklet';
      const index = findNearestIndex(xValues, x);
      const previousIndex = sharedIndex.get();
      if (index === previousIndex) return;

      sharedIndex.set(index);
      scheduleOnRN(showSelection, index, previousIndex);
    }

    return Gesture.Race(
      Gesture.Pan()
        .withTestId('chart-drag')
        .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
        .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE])
        .onStart(selectNearestPoint)
        .onUpdate(selectNearestPoint),
      Gesture.Pan()
        .activateAfterLongPress(HOLD_DURATION_MS)
        .onStart(selectNearestPoint)
        .onUpdate(selectNearestPoint),
      Gesture.Tap()
        .withTestId('chart-tap')
        .maxDistance(SCROLL_ACTIVATION_DISTANCE)
        .onStart(selectNearestPoint),
    );
  }, [points, sharedIndex, showSelection]);

  function selectIndex(index: number): void {
    sharedIndex.set(index);
    setSelectedIndex(index);
  }

  return { sharedIndex, selectedIndex, selectIndex, gesture };
}
