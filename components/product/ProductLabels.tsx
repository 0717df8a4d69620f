import { type ReactElement } from 'react';

import { Label } from '@/components/common/Label';
import { DISCOUNT_STATUS_LABELS, PRODUCT_STRINGS } from '@/constants/strings/product';
import { type Product } from '@/lib/api/types';
import { getLowestPriceBadgeText, getLowestPriceStatus } from '@/lib/product/lowestPrice';
import { getDiscountText } from '@/lib/product/productDescription';

import { DISCOUNT_STATUS_APPEARANCE } from './discountStatusAppearance';

// Each label renders nothing when it does not apply to the product.

interface ProductLabelProps {
  product: Product;
}

export function DiscountLabel({ product }: ProductLabelProps): ReactElement | null {
  const text = getDiscountText(product);
  return text === null ? null : <Label text={text} tone="negativeFill" />;
}

export function LowestPriceBadge({ product }: ProductLabelProps): ReactElement | null {
  const text = getLowestPriceBadgeText(product);
  if (text === null) return null;

  return getLowestPriceStatus(product) === 'unchanged' ? (
    <Label text={text} tone="neutral" />
  ) : (
    <Label text={text} tone="positiveFill" icon="flame" />
  );
}

export function DiscountStatusLabel({ product }: ProductLabelProps): ReactElement | null {
  const status = product.discountStatus;
  if (status === null) return null;
  return <Label text={DISCOUNT_STATUS_LABELS[status]} {...DISCOUNT_STATUS_APPEARANCE[status]} />;
}

export function OutOfStockLabel({ product }: ProductLabelProps): ReactElement | null {
  return product.inStock ? null : <Label text={PRODUCT_STRINGS.outOfStock} tone="neutral" />;
}
