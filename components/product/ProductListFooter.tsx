import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/common/BaseText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { LIST_STRINGS } from '@/constants/strings/deals';
import { useOutage } from '@/hooks/useOutage';
import { type ProductPagesResult } from '@/hooks/useProductPages';

import { ProductListSkeleton } from './ProductListSkeleton';

export function ProductListFooter({ query }: { query: ProductPagesResult }): ReactElement {
  const outage = useOutage();

  if (!query.hasNextPage) {
    return (
      <View style={styles.footer}>
        <Icon name="checkmark-done" color="textSecondary" />
        <BaseText size="small" color="textSecondary" isCentered>
          {LIST_STRINGS.end}
        </BaseText>
      </View>
    );
  }

  if (!query.isFetchingNextPage && (query.isFetchNextPageError || outage)) {
    return (
      <View style={styles.footer}>
        <BaseText color="textSecondary" isCentered>
          {outage?.nextPage ?? LIST_STRINGS.pageFailed}
        </BaseText>
        <Button
          label={COMMON_STRINGS.retry}
          icon="refresh"
          variant="inverse"
          onPress={() => void query.fetchNextPage({ cancelRefetch: false })}
        />
      </View>
    );
  }

  return <ProductListSkeleton cardCount={1} />;
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
});
