import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Skeleton, SkeletonBlock } from '@/components/common/Skeleton';
import { RADIUS, SPACING } from '@/constants/layout';

import { WATCH_IMAGE_SIZE } from './WatchRow';

const CARD_COUNT = 4;

export function WatchListSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.row}>
            <SkeletonBlock
              width={WATCH_IMAGE_SIZE}
              height={WATCH_IMAGE_SIZE}
              radius={RADIUS.image}
            />
            <View style={styles.details}>
              <SkeletonBlock width="85%" />
              <SkeletonBlock width="45%" height={20} />
              <SkeletonBlock width="55%" height={10} />
            </View>
          </View>
          <Divider />
          <View style={styles.row}>
            <SkeletonBlock width="35%" height={12} />
            <SkeletonBlock width={46} height={24} radius={RADIUS.pill} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  card: { gap: SPACING.md, padding: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  details: { flex: 1, gap: SPACING.md },
});
