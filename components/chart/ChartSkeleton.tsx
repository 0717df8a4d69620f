import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/common/Skeleton';
import { RADIUS, SPACING } from '@/constants/layout';
import { AXIS_HEIGHT, PLOT_HEIGHT } from '@/lib/chart/plotLayout';

import { TILE_HEIGHT } from './PriceTiles';

const STEP_HEIGHTS = [132, 108, 148, 116, 84, 56];
const COLUMN_INDEXES = [0, 1, 2];

export function ChartSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View style={styles.steps}>
        {STEP_HEIGHTS.map((height) => (
          <SkeletonBlock key={height} width="16%" height={height} />
        ))}
      </View>
      <View style={styles.axis}>
        {COLUMN_INDEXES.map((index) => (
          <SkeletonBlock key={index} width={48} height={10} />
        ))}
      </View>
      <View style={styles.tiles}>
        {COLUMN_INDEXES.map((index) => (
          <SkeletonBlock key={index} width="31.5%" height={TILE_HEIGHT} radius={RADIUS.image} />
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    height: PLOT_HEIGHT,
  },
  axis: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: AXIS_HEIGHT,
  },
  tiles: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.sm },
});
