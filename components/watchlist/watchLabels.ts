import type { ComponentProps } from 'react';

import type { Label } from '@/components/common/Label';
import { PRODUCT_STRINGS } from '@/constants/strings/product';
import { RADAR_STRINGS } from '@/constants/strings/watchlist';
import type { Watch } from '@/lib/api/types';
import { formatPrice } from '@/lib/format/prices';

type LabelProps = ComponentProps<typeof Label>;

/** `queuedText` is given while a change to `watch` waits for the offline state to end. */
export function getWatchLabels(watch: Watch, queuedText: string | undefined): LabelProps[] {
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
  if (queuedText) labels.push({ text: queuedText, tone: 'warning', icon: 'time-outline' });
  return labels;
}
