import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { SPACING } from '@/constants/layout';
import { FILTER_STRINGS, SORT_LABELS } from '@/constants/strings/deals';
import { type SearchSort } from '@/lib/api/types';

import { SortSheet } from './SortSheet';

interface FilterBarProps<Sort> {
  isGenuineOnly: boolean;
  onGenuineOnlyChange: (isGenuineOnly: boolean) => void;
  sort: Sort;
  sortOptions: readonly Sort[];
  onSortChange: (sort: Sort) => void;
}

/** For the header of a ProductList. */
export function FilterBar<Sort extends SearchSort>({
  isGenuineOnly,
  onGenuineOnlyChange,
  sort,
  sortOptions,
  onSortChange,
}: FilterBarProps<Sort>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectSort(selectedSort: Sort): void {
    setIsSheetVisible(false);
    onSortChange(selectedSort);
  }

  return (
    <View style={styles.bar}>
      <Chip
        role="checkbox"
        label={FILTER_STRINGS.genuineOnly}
        icon={isGenuineOnly ? 'shield-checkmark' : 'shield-checkmark-outline'}
        isSelected={isGenuineOnly}
        onPress={() => onGenuineOnlyChange(!isGenuineOnly)}
      />
      <Chip
        label={SORT_LABELS[sort]}
        aria-label={FILTER_STRINGS.sortButton(SORT_LABELS[sort])}
        icon="swap-vertical"
        onPress={() => setIsSheetVisible(true)}
      />
      <SortSheet
        isVisible={isSheetVisible}
        options={sortOptions}
        value={sort}
        onSelect={selectSort}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
