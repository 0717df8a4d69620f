import type { ComponentProps } from 'react';

import type { Label } from '@/components/common/Label';
import { PRODUCT_STRINGS } from '@/constants/strings/product';
import { RADAR_STRINGS } from '@/constants/strings/watchlist';
import type { Watch } from '@/lib/api/types';
import { formatPrice } from '@/lib/format/prices';

type LabelProps = ComponentProps<typeof Label>;

export function getWatchLabels(watch: Watch, isAwaitingConnection: boolean): LabelProps[] {
  const { product, targetPrice, isAvailable } = watch;
  if (!isAvailable) return [{ text: RADAR_STRINGS.unavailable, tone: 'neutral', icon: 'ban' }];

  const labels: LabelProps[] = [];
  if (!product.inStock) labels.push({ text: PRODUCT_STRINGS.outOfStock, tone: 'neutral' });
  if (targetPrice !== null) {
    const price = formatPrice(targetPrice, product.currency);
    labels.push(
      product.currentPrice <= targetPrice
        ? { text: RADAR_STRINGS.targetReached(price), tone: 'positiveFill', icon: 'checkmark' }
        : { text: RADAR_STRINGS.target(price), tone: 'accent', icon: 'locate' },
    );
  }
  if (isAwaitingConnection) {
    labels.push({ text: RADAR_STRINGS.queued, tone: 'warning', icon: 'time-outline' });
  }
  return labels;
}
