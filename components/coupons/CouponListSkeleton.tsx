import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Skeleton, SkeletonBlock } from '@/components/common/Skeleton';
import { RADIUS, SPACING } from '@/constants/layout';

import { Perforation } from './Perforation';

const CARD_COUNT = 4;

export function CouponListSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.row}>
            <SkeletonBlock width={46} height={46} radius={RADIUS.control} />
            <View style={styles.column}>
              <SkeletonBlock width="30%" height={10} />
              <SkeletonBlock width="80%" />
            </View>
          </View>
          <Perforation />
          <View style={styles.row}>
            <View style={styles.column}>
              <SkeletonBlock height={48} radius={RADIUS.control} />
            </View>
            <SkeletonBlock width={88} height={48} radius={RADIUS.control} />
          </View>
          <View style={styles.expiry}>
            <SkeletonBlock width="30%" height={10} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    gap: SPACING.md,
    overflow: 'hidden',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  card: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { flex: 1, gap: SPACING.sm },
  expiry: { marginTop: SPACING.sm },
});
