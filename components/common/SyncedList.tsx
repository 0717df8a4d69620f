import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { ErrorState } from './ErrorState';
import { OfflineBanner } from './OfflineBanner';
import { PullToRefresh } from './PullToRefresh';

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'ListHeaderComponent'
>;

interface SyncedListProps<Item> extends ListProps<Item> {
  items: Item[];
  sync: UseQueryResult;
  skeleton: ReactElement;
  emptyState: ReactElement;
}

/** A tab's list of items stored on the phone. Runs `sync` when the tab opens and on a pull. */
export function SyncedList<Item>({
  items,
  sync,
  skeleton,
  emptyState,
  ...listProps
}: SyncedListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const { refetch } = sync;

  useScrollToTop(listRef);
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const refreshControl = <PullToRefresh onRefresh={refetch} />;

  function renderPlaceholder(): ReactElement {
    if (sync.isPending) return skeleton;
    if (!sync.isLoadingError) return emptyState;
    return <ErrorState onRetry={() => void refetch()} />;
  }

  if (items.length === 0) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.placeholder}>
        {renderPlaceholder()}
      </ScrollView>
    );
  }

  return (
    <>
      <OfflineBanner />
      <FlashList
        {...listProps}
        ref={listRef}
        data={items}
        refreshControl={refreshControl}
        // Otherwise a new first item is inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, paddingTop: SPACING.md },
  content: { paddingTop: SPACING.md },
});
