import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Skeleton, SkeletonBlock } from '@/components/common/Skeleton';
import { RADIUS, SPACING } from '@/constants/layout';

import { GALLERY_OVERLAP } from './ProductGallery';

export function ProductDetailSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={188} radius={0} />
      <View style={styles.sections}>
        <Card style={styles.card}>
          <SkeletonBlock width="40%" height={32} />
          <SkeletonBlock height={16} />
          <SkeletonBlock width="65%" height={16} />
          <SkeletonBlock width="45%" height={32} />
          <SkeletonBlock height={84} radius={RADIUS.control} />
        </Card>
        <Card style={styles.card}>
          <SkeletonBlock width="35%" height={20} />
          <SkeletonBlock height={180} radius={RADIUS.control} />
        </Card>
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden' },
  sections: { gap: SPACING.md, marginTop: -GALLERY_OVERLAP, paddingHorizontal: SPACING.lg },
  card: { gap: SPACING.md },
});
