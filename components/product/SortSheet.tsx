import { type ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { BaseText } from '@/components/common/BaseText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Icon, type IconName } from '@/components/common/Icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { FILTER_STRINGS, SORT_LABELS } from '@/constants/strings/deals';
import { createThemedStyles } from '@/hooks/useTheme';
import { type SearchSort } from '@/lib/api/types';

const SORT_ICONS: Record<SearchSort, IconName> = {
  relevance: 'sparkles-outline',
  newest: 'time-outline',
  discount: 'pricetag-outline',
  price_asc: 'arrow-down-outline',
  price_desc: 'arrow-up-outline',
};

interface SortSheetProps<Sort> {
  isVisible: boolean;
  options: readonly Sort[];
  value: Sort;
  onSelect: (sort: Sort) => void;
  onClose: () => void;
}

export function SortSheet<Sort extends SearchSort>({
  isVisible,
  options,
  value,
  onSelect,
  onClose,
}: SortSheetProps<Sort>): ReactElement {
  const styles = useStyles();

  return (
    <BottomSheet isVisible={isVisible} title={FILTER_STRINGS.sortTitle} onClose={onClose}>
      <View role="radiogroup" aria-label={FILTER_STRINGS.sortTitle}>
        {options.map((sort) => {
          const isSelected = sort === value;
          const iconColor = isSelected ? 'accent' : 'textSecondary';
          return (
            <AppPressable
              key={sort}
              role="radio"
              aria-label={SORT_LABELS[sort]}
              aria-checked={isSelected}
              onPress={() => onSelect(sort)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Icon name={SORT_ICONS[sort]} color={iconColor} />
              <BaseText
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'accent' : 'text'}
                style={styles.optionLabel}
              >
                {SORT_LABELS[sort]}
              </BaseText>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                color={iconColor}
              />
            </AppPressable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  selectedOption: { backgroundColor: colors.accentTint },
  optionLabel: { flex: 1 },
}));
