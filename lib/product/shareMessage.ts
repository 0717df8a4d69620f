import { SHARE_STRINGS } from '@/constants/strings/share';
import { type Product } from '@/lib/api/types';
import { applyRtlBase } from '@/lib/format/bidi';

import { describePrice } from './productDescription';

export function createShareMessage(product: Product): string {
  const lines = [
    product.title,
    SHARE_STRINGS.priceAtStore(describePrice(product), product.store.name),
    SHARE_STRINGS.invitation,
  ];
  // The link has no direction mark, which a chat app could take for a part of it.
  return [...lines.map(applyRtlBase), product.shareUrl].join('\n');
}
