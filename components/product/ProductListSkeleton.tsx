import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Skeleton, SkeletonBlock } from '@/components/common/Skeleton';
import { RADIUS, SPACING } from '@/constants/layout';

import { useCardImageSize } from './useCardImageSize';

export function ProductListSkeleton({ cardCount }: { cardCount: number }): ReactElement {
  const imageSize = useCardImageSize();

  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock width={imageSize} height={116} radius={RADIUS.image} />
          <View style={styles.details}>
            <SkeletonBlock width="30%" height={10} />
            <SkeletonBlock width="85%" />
            <SkeletonBlock width="60%" />
            <SkeletonBlock width="40%" height={20} />
            <SkeletonBlock width="55%" height={20} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  card: { flexDirection: 'row', gap: SPACING.md, padding: 10 },
  details: { flex: 1, justifyContent: 'space-between', paddingVertical: SPACING.xxs },
});
