import { type ReactElement, useState } from 'react';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Screen } from '@/components/common/Screen';
import { StateView } from '@/components/common/StateView';
import { DealsHeader } from '@/components/product/DealsHeader';
import { FilterBar } from '@/components/product/FilterBar';
import { ProductList } from '@/components/product/ProductList';
import { DEALS_STRINGS } from '@/constants/strings/deals';
import { useCategories } from '@/hooks/useCategories';
import { useDeals } from '@/hooks/useDeals';
import { type CategoryId, type DealSort } from '@/lib/api/types';
import { DEAL_SORTS } from '@/lib/product/sorts';

export function DealsScreen(): ReactElement {
  const [category, setCategory] = useState<CategoryId | null>(null);
  const [sort, setSort] = useState<DealSort>('newest');
  const [isGenuineOnly, setIsGenuineOnly] = useState(false);
  const deals = useDeals({ category, sort, isGenuineOnly });
  const categories = useCategories();

  async function refreshDeals(): Promise<void> {
    await Promise.all([deals.refetch(), categories.refetch()]);
  }

  function clearFilters(): void {
    setCategory(null);
    setIsGenuineOnly(false);
  }

  const emptyState =
    category !== null || isGenuineOnly ? (
      <StateView
        icon="funnel-outline"
        title={DEALS_STRINGS.noMatchTitle}
        message={DEALS_STRINGS.noMatchMessage}
        action={{ label: DEALS_STRINGS.clearFilters, onPress: clearFilters }}
      />
    ) : (
      <StateView
        icon="pricetags-outline"
        title={DEALS_STRINGS.emptyTitle}
        message={DEALS_STRINGS.emptyMessage}
        action={{ label: DEALS_STRINGS.refresh, onPress: () => void refreshDeals() }}
      />
    );

  return (
    <Screen>
      <DealsHeader category={category} onCategoryChange={setCategory} />
      {deals.data && <OfflineBanner />}
      <ProductList
        query={deals}
        filterKey={[category, sort, isGenuineOnly].join()}
        header={
          <FilterBar
            isGenuineOnly={isGenuineOnly}
            onGenuineOnlyChange={setIsGenuineOnly}
            sort={sort}
            sortOptions={DEAL_SORTS}
            onSortChange={setSort}
          />
        }
        emptyState={emptyState}
        onRefresh={refreshDeals}
      />
    </Screen>
  );
}
