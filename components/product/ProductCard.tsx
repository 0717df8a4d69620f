import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { BaseText } from '@/components/common/BaseText';
import { Card } from '@/components/common/Card';
import { ProductImage } from '@/components/common/ProductImage';
import { WatchButton } from '@/components/watchlist/WatchButton';
import { SPACING } from '@/constants/layout';
import { type Product } from '@/lib/api/types';
import { applyRtlBase } from '@/lib/format/bidi';
import { describeProduct } from '@/lib/product/productDescription';

import {
  DiscountLabel,
  DiscountStatusLabel,
  LowestPriceBadge,
  OutOfStockLabel,
} from './ProductLabels';
import { ProductPrice } from './ProductPrice';
import { Sparkline } from './Sparkline';
import { useCardImageSize } from './useCardImageSize';

const CARD_PADDING = 10;
const WATCH_BUTTON_CLEARANCE = 40;

export const ProductCard = memo(function ProductCard({
  product,
}: {
  product: Product;
}): ReactElement {
  const navigation = useNavigation();
  const imageSize = useCardImageSize();

  return (
    <Card style={styles.card}>
      <AppPressable
        aria-label={describeProduct(product)}
        onPress={() => navigation.navigate('Product', { productId: product.id })}
        style={styles.content}
      >
        <View style={{ width: imageSize, minHeight: imageSize }}>
          <ProductImage
            url={product.imageUrls[0]}
            categoryId={product.categoryId}
            size={imageSize}
            style={[styles.image, product.discountPct > 0 && styles.imageUnderLabel]}
          />
          <View style={styles.discount}>
            <DiscountLabel product={product} />
          </View>
        </View>
        <View style={styles.details}>
          <View style={styles.names}>
            <BaseText size="caption" color="textSecondary" numberOfLines={1}>
              {applyRtlBase(product.store.name)}
            </BaseText>
            <BaseText weight="semibold" numberOfLines={2} style={styles.title}>
              {applyRtlBase(product.title)}
            </BaseText>
          </View>
          <View style={styles.priceRow}>
            <ProductPrice product={product} variant="card" />
            <Sparkline product={product} />
          </View>
          <View style={styles.labels}>
            <OutOfStockLabel product={product} />
            <LowestPriceBadge product={product} />
            <DiscountStatusLabel product={product} />
          </View>
        </View>
      </AppPressable>
      {/* A sibling, because screen readers cannot reach a button inside another button. */}
      <View style={styles.watchButton}>
        <WatchButton product={product} variant="card" />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { flexDirection: 'row', gap: SPACING.md, padding: CARD_PADDING },
  image: { position: 'absolute', height: '100%' },
  imageUnderLabel: { paddingTop: 28 },
  discount: { flexDirection: 'row', padding: SPACING.xs },
  details: { flex: 1, gap: SPACING.xxs },
  names: { flexGrow: 1, paddingEnd: WATCH_BUTTON_CLEARANCE },
  title: { fontSize: 14, lineHeight: 21 },
  priceRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  labels: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  watchButton: { position: 'absolute', top: 6, end: 6 },
});
