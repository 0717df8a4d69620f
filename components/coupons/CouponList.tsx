import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PullToRefresh } from '@/components/common/PullToRefresh';
import { SPACING } from '@/constants/layout';
import { type Coupon } from '@/lib/api/types';

import { CouponCard } from './CouponCard';

interface CouponListProps {
  coupons: Coupon[];
  now: Date;
  /** The list scrolls to this coupon. */
  highlightedId: string | undefined;
  onRefresh: () => Promise<unknown>;
}

export function CouponList({
  coupons,
  now,
  highlightedId,
  onRefresh,
}: CouponListProps): ReactElement {
  const listRef = useRef<FlashListRef<Coupon>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const highlightedIndex = coupons.findIndex(({ id }) => id === highlightedId);

  useScrollToTop(listRef);
  useEffect(() => {
    if (!isLaidOut || highlightedIndex === -1) return;
    void listRef.current?.scrollToIndex({
      index: highlightedIndex,
      viewPosition: 0.3,
      animated: true,
    });
  }, [isLaidOut, highlightedIndex]);

  return (
    <FlashList
      ref={listRef}
      data={coupons}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <CouponCard coupon={item} now={now} isHighlighted={item.id === highlightedId} />
        </View>
      )}
      onLoad={() => setIsLaidOut(true)}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      // Otherwise a refresh adds new coupons above the top edge, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
