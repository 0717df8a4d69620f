import { DEAL_COUNT_FORMS, DEALS_STRINGS } from '@/constants/strings/deals';
import { type CategoryId, type CategoryList } from '@/lib/api/types';
import { formatRelativeTime } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';

/** The deal count of `category` (all, when null) and the last update; the tagline until known. */
export function summarizeDeals(
  categoryList: CategoryList | undefined,
  category: CategoryId | null,
  now: Date,
): string {
  if (!categoryList?.lastImportedAt) return DEALS_STRINGS.tagline;

  const dealCount = categoryList.items
    .filter(({ id }) => category === null || id === category)
    .reduce((sum, item) => sum + item.dealCount, 0);

  return DEALS_STRINGS.summary(
    formatCount(dealCount, DEAL_COUNT_FORMS),
    formatRelativeTime(categoryList.lastImportedAt, now),
  );
}
