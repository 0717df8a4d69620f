import { type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BaseText } from '@/components/common/BaseText';
import { Button } from '@/components/common/Button';
import { WatchButton } from '@/components/watchlist/WatchButton';
import { SPACING } from '@/constants/layout';
import { PRODUCT_STRINGS } from '@/constants/strings/product';
import { useBuyProduct } from '@/hooks/useBuyProduct';
import { useOutage } from '@/hooks/useOutage';
import { createThemedStyles } from '@/hooks/useTheme';
import { type Product } from '@/lib/api/types';

export function BuyBar({ product }: { product: Product }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const outage = useOutage();
  const buyProduct = useBuyProduct(product);

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
      <BaseText size="caption" color={outage ? 'warning' : 'textSecondary'} isCentered>
        {outage?.buy ?? PRODUCT_STRINGS.affiliateNote}
      </BaseText>
      <View style={styles.actions}>
        <Button
          label={PRODUCT_STRINGS.buy(product.store.name)}
          icon="open-outline"
          isDisabled={outage !== null}
          onPress={buyProduct}
          style={styles.buyButton}
        />
        <WatchButton product={product} variant="bar" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: 6,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  buyButton: { flex: 1 },
}));
