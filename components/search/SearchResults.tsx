import { type ReactElement } from 'react';

import { Banner } from '@/components/common/Banner';
import { StateView } from '@/components/common/StateView';
import { FilterBar } from '@/components/product/FilterBar';
import { ProductList } from '@/components/product/ProductList';
import { DEALS_STRINGS } from '@/constants/strings/deals';
import { SEARCH_STRINGS } from '@/constants/strings/search';
import { useOutage } from '@/hooks/useOutage';
import { type SearchFilters, useSearchResults } from '@/hooks/useSearchResults';
import { type SearchSort } from '@/lib/api/types';
import { DEAL_SORTS } from '@/lib/product/sorts';

import { RecentSearches } from './RecentSearches';
import { SearchOffline } from './SearchOffline';

const SEARCH_SORTS: readonly SearchSort[] = ['relevance', ...DEAL_SORTS];

interface SearchResultsProps {
  query: string;
  filters: SearchFilters;
  onFiltersChange: (filters: SearchFilters) => void;
  onSelectQuery: (query: string) => void;
  onClearQuery: () => void;
}

export function SearchResults({
  query,
  filters,
  onFiltersChange,
  onSelectQuery,
  onClearQuery,
}: SearchResultsProps): ReactElement {
  const results = useSearchResults(query, filters);
  const outage = useOutage();
  const { category, sort, isGenuineOnly } = filters;
  const isEmpty = results.data?.length === 0;
  const isFiltered = category !== null || isGenuineOnly;

  // Results that have loaded stay readable without a connection.
  if (outage && !results.data?.length) return <SearchOffline outage={outage} />;

  function clearFilters(): void {
    onFiltersChange({ sort, category: null, isGenuineOnly: false });
  }

  const filterBar = (
    <FilterBar
      isGenuineOnly={isGenuineOnly}
      onGenuineOnlyChange={(value) => onFiltersChange({ ...filters, isGenuineOnly: value })}
      sort={sort}
      sortOptions={SEARCH_SORTS}
      onSortChange={(value) => onFiltersChange({ ...filters, sort: value })}
    />
  );

  const emptyState = (
    <>
      <StateView
        icon="search"
        title={SEARCH_STRINGS.noResultsTitle}
        message={
          isFiltered ? SEARCH_STRINGS.noFilteredResultsMessage : SEARCH_STRINGS.noResultsMessage
        }
        action={
          isFiltered
            ? { label: DEALS_STRINGS.clearFilters, onPress: clearFilters }
            : { label: SEARCH_STRINGS.newSearch, onPress: onClearQuery }
        }
      />
      <RecentSearches onSelect={onSelectQuery} />
    </>
  );

  return (
    <>
      {outage && <Banner icon="cloud-offline-outline" message={outage.searchTitle} isFullWidth />}
      <ProductList
        query={results}
        filterKey={[query, category, sort, isGenuineOnly].join()}
        header={isEmpty && !isGenuineOnly ? undefined : filterBar}
        emptyState={emptyState}
      />
    </>
  );
}
