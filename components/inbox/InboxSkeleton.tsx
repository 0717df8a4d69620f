import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Skeleton, SkeletonBlock } from '@/components/common/Skeleton';
import { RADIUS, SPACING } from '@/constants/layout';

import { INBOX_ICON_SIZE } from './InboxRow';

const CARD_COUNT = 6;

export function InboxSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.list}>
      <SkeletonBlock width={56} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock width={INBOX_ICON_SIZE} height={INBOX_ICON_SIZE} radius={RADIUS.image} />
          <View style={styles.texts}>
            <SkeletonBlock width="45%" />
            <SkeletonBlock width="85%" height={10} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1, gap: SPACING.md },
});
