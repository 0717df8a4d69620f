import { type ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { BaseText } from '@/components/common/BaseText';
import { Icon } from '@/components/common/Icon';
import { SectionHeading } from '@/components/common/SectionHeading';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { SEARCH_STRINGS } from '@/constants/strings/search';
import { useRecentSearchesStore } from '@/hooks/useRecentSearchesStore';
import { createThemedStyles } from '@/hooks/useTheme';
import { applyRtlBase } from '@/lib/format/bidi';

/** Renders nothing before the first search. */
export function RecentSearches({
  onSelect,
}: {
  onSelect: (query: string) => void;
}): ReactElement | null {
  const styles = useStyles();
  const { queries, removeQuery, clearQueries } = useRecentSearchesStore();
  if (queries.length === 0) return null;

  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <SectionHeading title={SEARCH_STRINGS.recentTitle} />
        <AppPressable onPress={clearQueries} style={styles.clearButton}>
          <BaseText size="small" weight="semibold" color="accent">
            {SEARCH_STRINGS.clearRecent}
          </BaseText>
        </AppPressable>
      </View>
      <View style={styles.chips}>
        {queries.map((query) => (
          <View key={query} style={styles.chip}>
            <AppPressable aria-label={query} onPress={() => onSelect(query)} style={styles.query}>
              <Icon name="time-outline" size={16} color="textSecondary" />
              <BaseText size="small" weight="medium" numberOfLines={1} style={styles.queryText}>
                {applyRtlBase(query)}
              </BaseText>
            </AppPressable>
            <AppPressable
              aria-label={SEARCH_STRINGS.removeRecent(query)}
              onPress={() => removeQuery(query)}
              style={styles.removeButton}
            >
              <Icon name="close" size={16} color="textSecondary" />
            </AppPressable>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  clearButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  query: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingStart: SPACING.md,
  },
  queryText: { flexShrink: 1 },
  removeButton: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
