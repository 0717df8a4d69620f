import { type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { type IconName } from '@/components/common/Icon';
import { SPACING } from '@/constants/layout';
import { CATEGORY_NAMES, FILTER_STRINGS } from '@/constants/strings/deals';
import { type CategoryId } from '@/lib/api/types';

const CATEGORY_ICONS: Record<CategoryId, IconName> = {
  electronics: 'laptop-outline',
  mobile_phones: 'phone-portrait-outline',
  fashion: 'shirt-outline',
  kitchen: 'restaurant-outline',
  beauty: 'sparkles-outline',
  kids: 'balloon-outline',
  sports: 'barbell-outline',
  home: 'bed-outline',
};

const CATEGORY_IDS = Object.keys(CATEGORY_NAMES) as CategoryId[];

interface CategoryChipsProps {
  /** Null selects all categories. */
  value: CategoryId | null;
  onChange: (category: CategoryId | null) => void;
}

/** For the children of a ScreenHeader. */
export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={FILTER_STRINGS.categories}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="radio"
        variant="header"
        label={FILTER_STRINGS.allCategories}
        icon="apps"
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {CATEGORY_IDS.map((id) => (
        <Chip
          key={id}
          role="radio"
          variant="header"
          label={CATEGORY_NAMES[id]}
          icon={CATEGORY_ICONS[id]}
          isSelected={value === id}
          onPress={() => onChange(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A hit slop does not reach past its parent, so the row is padded and the margin cancels that.
  scrollView: { flexGrow: 0, marginVertical: -SPACING.xs },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
