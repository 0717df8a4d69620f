import { type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PriceHistoryCard } from '@/components/chart/PriceHistoryCard';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { StoreCouponsCard } from '@/components/coupons/StoreCouponsCard';
import { OtherStoresCard } from '@/components/offers/OtherStoresCard';
import { WatchSettingsCard } from '@/components/watchlist/WatchSettingsCard';
import { SPACING } from '@/constants/layout';
import { usePriceChart } from '@/hooks/usePriceChart';
import { useRefreshProduct } from '@/hooks/useRefreshProduct';
import { type Product } from '@/lib/api/types';

import { BuyBar } from './BuyBar';
import { LowestPriceCard } from './LowestPriceCard';
import { GALLERY_OVERLAP, ProductGallery } from './ProductGallery';
import { ProductSummaryCard } from './ProductSummaryCard';

export function ProductDetail({ product }: { product: Product }): ReactElement {
  // Every range carries the all-time points; this one shares the chart's first request.
  const chart = usePriceChart(product.id, '30d').data;
  const refreshProduct = useRefreshProduct();

  return (
    <>
      <OfflineBanner />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={<PullToRefresh onRefresh={() => refreshProduct(product.id)} />}
      >
        <ProductGallery product={product} />
        <View style={styles.sections}>
          <ProductSummaryCard product={product} latestPoint={chart?.latestPoint} />
          <PriceHistoryCard product={product} />
          <LowestPriceCard product={product} chart={chart} />
          <WatchSettingsCard product={product} />
          <OtherStoresCard product={product} />
          <StoreCouponsCard storeId={product.storeId} />
        </View>
      </ScrollView>
      <BuyBar product={product} />
    </>
  );
}

const styles = StyleSheet.create({
  sections: {
    gap: SPACING.md,
    marginTop: -GALLERY_OVERLAP,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
