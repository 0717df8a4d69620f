import { EVIDENCE_STRINGS } from '@/constants/strings/product';
import { type Product } from '@/lib/api/types';
import { formatDate } from '@/lib/format/dates';
import { formatPercent } from '@/lib/format/numbers';
import { formatPrice } from '@/lib/format/prices';

/** One sentence with the numbers behind the server's `discountStatus`; null without a status. */
export function describeDiscountEvidence(product: Product): string | null {
  const { discountStatus, currency, currentPrice, previousPrice, referencePrice } = product;
  if (discountStatus === null || previousPrice === null) return null;

  const previousText = formatPrice(previousPrice, currency);
  if (discountStatus === 'unverified') {
    return product.dealStartedAt === null
      ? EVIDENCE_STRINGS.shortHistory(previousText)
      : EVIDENCE_STRINGS.shortHistoryBeforeDrop(formatDate(product.dealStartedAt));
  }

  // Of the remaining statuses, only no_reduction can lack a reference price: no deal has started.
  if (referencePrice === null) {
    return product.highestPrice < previousPrice
      ? EVIDENCE_STRINGS.neverRecorded(previousText, formatPrice(product.highestPrice, currency))
      : EVIDENCE_STRINGS.noRecentDrop(previousText);
  }

  const referenceText = formatPrice(referencePrice, currency);
  switch (discountStatus) {
    case 'genuine':
      return EVIDENCE_STRINGS.genuine(
        formatPrice(referencePrice - currentPrice, currency),
        referenceText,
      );
    case 'overstated':
      return EVIDENCE_STRINGS.overstated(
        referenceText,
        formatPercent(product.realDiscountPct),
        formatPercent(product.discountPct),
      );
    case 'no_reduction':
      return EVIDENCE_STRINGS.noSaving(referenceText);
  }
}
