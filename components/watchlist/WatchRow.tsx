import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/common/BaseText';
import { Label } from '@/components/common/Label';
import { ProductImage } from '@/components/common/ProductImage';
import { SwipeableCard } from '@/components/common/SwipeableCard';
import { ProductPrice } from '@/components/product/ProductPrice';
import { SPACING } from '@/constants/layout';
import { RADAR_STRINGS } from '@/constants/strings/watchlist';
import { useOutage } from '@/hooks/useOutage';
import { useIsWatchQueued } from '@/hooks/useWatch';
import { useWatchActions } from '@/hooks/useWatchActions';
import type { Watch } from '@/lib/api/types';
import { applyRtlBase } from '@/lib/format/bidi';
import { formatPrice } from '@/lib/format/prices';
import { getPriceChange } from '@/lib/watchPrices';

import { getWatchLabels } from './watchLabels';
import { WatchRowFooter } from './WatchRowFooter';

export const WATCH_IMAGE_SIZE = 76;

const CHANGE_APPEARANCES = {
  down: { tone: 'positive', icon: 'arrow-down' },
  up: { tone: 'negative', icon: 'arrow-up' },
  none: { tone: 'neutral' },
} as const;

export const WatchRow = memo(function WatchRow({ watch }: { watch: Watch }): ReactElement {
  const { product, productId, isAvailable } = watch;
  const navigation = useNavigation();
  const { removeWithUndo } = useWatchActions();
  const outage = useOutage();
  const isQueued = useIsWatchQueued(productId);

  const change = getPriceChange(watch);
  const labels = getWatchLabels(watch, isQueued ? outage?.queuedWatch : undefined);
  const priceAtWatch = RADAR_STRINGS.priceAtWatch(
    formatPrice(watch.priceAtWatch, product.currency),
  );
  const description = [
    product.title,
    ...(isAvailable
      ? [formatPrice(product.currentPrice, product.currency), change.description]
      : []),
    priceAtWatch,
    ...labels.map((label) => label.text),
  ].join('، ');

  return (
    <SwipeableCard
      label={description}
      onPress={() => navigation.navigate('Product', { productId })}
      removeLabel={RADAR_STRINGS.remove}
      onRemove={() => removeWithUndo(watch)}
      footer={<WatchRowFooter watch={watch} />}
    >
      <ProductImage
        url={product.imageUrls[0]}
        categoryId={product.categoryId}
        size={WATCH_IMAGE_SIZE}
        style={!isAvailable && styles.dimmedImage}
      />
      <View style={styles.details}>
        <BaseText
          weight="semibold"
          color={isAvailable ? 'text' : 'textSecondary'}
          numberOfLines={2}
        >
          {applyRtlBase(product.title)}
        </BaseText>
        {isAvailable && (
          <View style={styles.wrappingRow}>
            {/* The row compares with the price at watching, not with the store's old price. */}
            <ProductPrice product={{ ...product, previousPrice: null }} variant="card" />
            <Label text={change.text} {...CHANGE_APPEARANCES[change.direction]} />
          </View>
        )}
        <BaseText size="caption" color="textSecondary">
          {priceAtWatch}
        </BaseText>
        {labels.length > 0 && (
          <View style={[styles.wrappingRow, styles.labels]}>
            {labels.map((label) => (
              <Label key={label.text} {...label} />
            ))}
          </View>
        )}
      </View>
    </SwipeableCard>
  );
});

const styles = StyleSheet.create({
  dimmedImage: { opacity: 0.45 },
  details: { flex: 1 },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  labels: { marginTop: SPACING.sm },
});
