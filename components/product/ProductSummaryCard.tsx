import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/common/BaseText';
import { Card } from '@/components/common/Card';
import { StoreLogo } from '@/components/common/StoreLogo';
import { SPACING } from '@/constants/layout';
import { PRODUCT_STRINGS } from '@/constants/strings/product';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { type PricePoint, type Product } from '@/lib/api/types';
import { applyRtlBase } from '@/lib/format/bidi';
import { formatDate, formatRelativeTime } from '@/lib/format/dates';

import { DiscountEvidence } from './DiscountEvidence';
import { ExpandableTitle } from './ExpandableTitle';
import { DiscountLabel, LowestPriceBadge, OutOfStockLabel } from './ProductLabels';
import { ProductPrice } from './ProductPrice';

interface ProductSummaryCardProps {
  product: Product;
  /** Dates the price of an out-of-stock product. */
  latestPoint: PricePoint | null | undefined;
}

export function ProductSummaryCard({
  product,
  latestPoint,
}: ProductSummaryCardProps): ReactElement {
  const now = useCurrentTime();

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <StoreLogo store={product.store} size={36} />
        <View style={styles.store}>
          <BaseText size="small" weight="semibold" numberOfLines={1}>
            {applyRtlBase(product.store.name)}
          </BaseText>
          <BaseText size="caption" color="textSecondary">
            {PRODUCT_STRINGS.updated(formatRelativeTime(product.lastImportedAt, now))}
          </BaseText>
        </View>
        <LowestPriceBadge product={product} />
      </View>
      <ExpandableTitle title={product.title} />
      <View style={styles.row}>
        <ProductPrice product={product} variant="detail" />
        <DiscountLabel product={product} />
        <OutOfStockLabel product={product} />
      </View>
      {!product.inStock && (
        <BaseText size="small" color="textSecondary">
          {latestPoint
            ? PRODUCT_STRINGS.outOfStockPrice(formatDate(latestPoint.date))
            : PRODUCT_STRINGS.outOfStockUndatedPrice}
        </BaseText>
      )}
      <DiscountEvidence product={product} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  store: { flex: 1 },
});
