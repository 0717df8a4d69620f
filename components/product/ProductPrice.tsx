import { type ReactElement } from 'react';
import { View } from 'react-native';

import { BaseText } from '@/components/common/BaseText';
import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import { type Product } from '@/lib/api/types';
import { formatAmount, getCurrencySymbol } from '@/lib/format/prices';
import { describePrice } from '@/lib/product/productDescription';

const TEXT_SIZES_BY_VARIANT = {
  card: { amount: 'title', details: 'small' },
  detail: { amount: 'display', details: 'body' },
} as const;

interface ProductPriceProps {
  product: Product;
  variant: keyof typeof TEXT_SIZES_BY_VARIANT;
}

/** The current price, followed by the previous one struck through. */
export function ProductPrice({ product, variant }: ProductPriceProps): ReactElement {
  const styles = useStyles();
  const { currentPrice, previousPrice, currency, inStock } = product;
  const sizes = TEXT_SIZES_BY_VARIANT[variant];
  const color = inStock ? 'primary' : 'textSecondary';

  return (
    // A card's own label has the price, and TalkBack would stop at a nested element too.
    <View
      accessible={variant === 'detail'}
      role="group"
      aria-label={describePrice(product)}
      style={styles.prices}
    >
      <View style={styles.currentPrice}>
        <BaseText size={sizes.amount} weight="bold" color={color}>
          {formatAmount(currentPrice, currency)}
        </BaseText>
        <BaseText size={sizes.details} weight="medium" color={color}>
          {getCurrencySymbol(currency)}
        </BaseText>
      </View>
      {previousPrice !== null && (
        <View>
          <BaseText size={sizes.details} weight="medium" color="textSecondary">
            {formatAmount(previousPrice, currency)}
          </BaseText>
          <View style={styles.strikeThrough} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  prices: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  currentPrice: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  // Slanted, because a level line hides the digit ٠.
  strikeThrough: {
    position: 'absolute',
    top: '42%',
    start: -1,
    end: -1,
    height: 1,
    backgroundColor: colors.negative,
    opacity: 0.6,
    transform: [{ rotate: '-14deg' }],
  },
}));
