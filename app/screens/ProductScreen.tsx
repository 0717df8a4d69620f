import { type NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ErrorState } from '@/components/common/ErrorState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StateView } from '@/components/common/StateView';
import { ProductDetail } from '@/components/product/ProductDetail';
import { ProductDetailSkeleton } from '@/components/product/ProductDetailSkeleton';
import { ShareButton } from '@/components/share/ShareButton';
import { SCREEN_TITLES } from '@/constants/strings/common';
import { PRODUCT_STRINGS } from '@/constants/strings/product';
import { useProduct } from '@/hooks/useProduct';
import { type RootStackParamList } from '@/lib/navigation';

type ProductScreenProps = NativeStackScreenProps<RootStackParamList, 'Product'>;

export function ProductScreen({ route, navigation }: ProductScreenProps): ReactElement {
  const { data: product, isUnavailable, isLoading, refetch } = useProduct(route.params.productId);

  function renderContent(): ReactElement {
    if (product && !isUnavailable) return <ProductDetail product={product} />;
    if (isLoading) return <ProductDetailSkeleton />;

    return (
      <ScrollView contentContainerStyle={styles.state}>
        {isUnavailable ? (
          <StateView
            icon="bag-remove-outline"
            title={PRODUCT_STRINGS.unavailableTitle}
            message={PRODUCT_STRINGS.unavailableMessage}
            action={{
              label: PRODUCT_STRINGS.browseDeals,
              onPress: () => navigation.popTo('Tabs', { screen: 'Deals' }),
            }}
          />
        ) : (
          <ErrorState onRetry={() => void refetch()} />
        )}
      </ScrollView>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={SCREEN_TITLES.product}
        onBack={() => navigation.goBack()}
        action={product && !isUnavailable && <ShareButton product={product} />}
      />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
});
