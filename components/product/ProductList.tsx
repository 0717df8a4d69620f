import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/common/ErrorState';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { SPACING } from '@/constants/layout';
import { useNextPageRequest } from '@/hooks/useNextPageRequest';
import { type ProductPagesResult } from '@/hooks/useProductPages';
import { type Product } from '@/lib/api/types';

import { ProductCard } from './ProductCard';
import { ProductListFooter } from './ProductListFooter';
import { ProductListSkeleton } from './ProductListSkeleton';

const SKELETON_CARD_COUNT = 5;

interface ProductListProps {
  query: ProductPagesResult;
  /** Identifies the filters. The list returns to the top when it changes. */
  filterKey: string;
  /** Scrolls with the list, and is shown in every state. */
  header?: ReactElement;
  emptyState: ReactElement;
  /** Defaults to refetching `query`. */
  onRefresh?: () => Promise<unknown>;
}

/** A paged list of product cards, with its loading, error, empty and end states. */
export function ProductList({
  query,
  filterKey,
  header,
  emptyState,
  onRefresh = query.refetch,
}: ProductListProps): ReactElement {
  const listRef = useRef<FlashListRef<Product>>(null);
  const products = query.data ?? [];
  const requestNextPage = useNextPageRequest(query);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function renderPlaceholder(): ReactElement {
    if (query.isLoading) return <ProductListSkeleton cardCount={SKELETON_CARD_COUNT} />;
    return (
      <View style={styles.state}>
        {query.data ? emptyState : <ErrorState onRetry={() => void onRefresh()} />}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={products}
      keyExtractor={getProductId}
      renderItem={renderProduct}
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={products.length > 0 ? <ProductListFooter query={query} /> : null}
      onEndReached={requestNextPage}
      onEndReachedThreshold={1}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      // Otherwise the list follows its first visible card when a refresh or a new sort moves it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function getProductId(product: Product): string {
  return product.id;
}

function renderProduct({ item }: ListRenderItemInfo<Product>): ReactElement {
  return (
    <View style={styles.row}>
      <ProductCard product={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.md },
  state: { paddingTop: SPACING.xl },
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
