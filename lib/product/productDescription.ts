import { DISCOUNT_STATUS_LABELS, PRODUCT_STRINGS } from '@/constants/strings/product';
import { type Product } from '@/lib/api/types';
import { formatPercent } from '@/lib/format/numbers';
import { formatPrice } from '@/lib/format/prices';

import { getLowestPriceBadgeText } from './lowestPrice';

/** Null when the product has no discount to show. */
export function getDiscountText({ discountPct, previousPrice }: Product): string | null {
  if (previousPrice === null || discountPct < 1) return null;
  return PRODUCT_STRINGS.discount(formatPercent(discountPct));
}

/** Screen readers do not announce a strike-through, so this says which price is the old one. */
export function describePrice({ currentPrice, previousPrice, currency }: Product): string {
  const currentText = formatPrice(currentPrice, currency);
  if (previousPrice === null) return currentText;
  return `${currentText} ${PRODUCT_STRINGS.previousPrice(formatPrice(previousPrice, currency))}`;
}

/** Everything that a card shows, as one label for screen readers. */
export function describeProduct(product: Product): string {
  return [
    product.title,
    describePrice(product),
    getDiscountText(product),
    getLowestPriceBadgeText(product),
    product.discountStatus && DISCOUNT_STATUS_LABELS[product.discountStatus],
    !product.inStock && PRODUCT_STRINGS.outOfStock,
    product.store.name,
  ]
    .filter(Boolean)
    .join('، ');
}
