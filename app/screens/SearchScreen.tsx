import { type ReactElement, useRef, useState } from 'react';
import { type TextInput } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { CategoryChips } from '@/components/product/CategoryChips';
import { SearchField } from '@/components/search/SearchField';
import { SearchOffline } from '@/components/search/SearchOffline';
import { SearchResults } from '@/components/search/SearchResults';
import { SearchStart } from '@/components/search/SearchStart';
import { SCREEN_TITLES } from '@/constants/strings/common';
import { useOutage } from '@/hooks/useOutage';
import { useSearchInput } from '@/hooks/useSearchInput';
import { type SearchFilters } from '@/hooks/useSearchResults';

const DEFAULT_FILTERS: SearchFilters = { category: null, sort: 'relevance', isGenuineOnly: false };

export function SearchScreen(): ReactElement {
  const { text, query, changeText, submitText } = useSearchInput();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const outage = useOutage();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    changeText('');
    inputRef.current?.focus();
  }

  function renderContent(): ReactElement {
    if (query === null) {
      return outage ? <SearchOffline outage={outage} /> : <SearchStart onSelect={submitText} />;
    }
    return (
      <SearchResults
        query={query}
        filters={filters}
        onFiltersChange={setFilters}
        onSelectQuery={submitText}
        onClearQuery={clearText}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={SCREEN_TITLES.search}>
        <SearchField
          ref={inputRef}
          text={text}
          isDisabled={outage !== null}
          onChangeText={changeText}
          onSubmit={() => submitText(text)}
          onClear={clearText}
        />
        <CategoryChips
          value={filters.category}
          onChange={(category) => setFilters({ ...filters, category })}
        />
      </ScreenHeader>
      {renderContent()}
    </Screen>
  );
}
