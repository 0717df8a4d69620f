import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { BaseText } from '@/components/common/BaseText';
import { Icon } from '@/components/common/Icon';
import { StoreLogo } from '@/components/common/StoreLogo';
import { TONE_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { type Product } from '@/lib/api/types';
import { applyRtlBase } from '@/lib/format/bidi';
import { formatPrice } from '@/lib/format/prices';
import { compareOffer } from '@/lib/product/offerComparison';

interface OfferRowProps {
  /** The product on screen, which `offer` is compared with. */
  product: Product;
  offer: Product;
}

export function OfferRow({ product, offer }: OfferRowProps): ReactElement {
  const navigation = useNavigation();
  const { text, tone } = compareOffer(product, offer);
  const price = formatPrice(offer.currentPrice, offer.currency);

  return (
    <AppPressable
      aria-label={[offer.store.name, price, text].join('، ')}
      // Offers list each other, so `pop` returns to one that is already open.
      onPress={() => navigation.navigate('Product', { productId: offer.id }, { pop: true })}
      style={styles.row}
    >
      <StoreLogo store={offer.store} />
      <View style={styles.texts}>
        <BaseText weight="semibold" numberOfLines={1}>
          {applyRtlBase(offer.store.name)}
        </BaseText>
        <BaseText size="caption" weight="medium" color={TONE_COLORS[tone].foreground}>
          {text}
        </BaseText>
      </View>
      <BaseText weight="bold" color={offer.inStock ? 'primary' : 'textSecondary'}>
        {price}
      </BaseText>
      <Icon name="chevron-back" size={18} color="textSecondary" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  texts: { flex: 1, marginStart: SPACING.xs },
});
