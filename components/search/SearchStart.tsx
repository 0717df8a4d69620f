import { type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { BaseText } from '@/components/common/BaseText';
import { Card } from '@/components/common/Card';
import { type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { SectionHeading } from '@/components/common/SectionHeading';
import { StateView } from '@/components/common/StateView';
import { SPACING } from '@/constants/layout';
import { EXAMPLE_QUERIES, SEARCH_STRINGS } from '@/constants/strings/search';
import { useRecentSearchesStore } from '@/hooks/useRecentSearchesStore';

import { RecentSearches } from './RecentSearches';

const EXAMPLES: { query: string; icon: IconName }[] = [
  { query: EXAMPLE_QUERIES.phone, icon: 'phone-portrait-outline' },
  { query: EXAMPLE_QUERIES.headphones, icon: 'headset-outline' },
  { query: EXAMPLE_QUERIES.laptop, icon: 'laptop-outline' },
  { query: EXAMPLE_QUERIES.watch, icon: 'watch-outline' },
  { query: EXAMPLE_QUERIES.television, icon: 'tv-outline' },
  { query: EXAMPLE_QUERIES.coffee, icon: 'cafe-outline' },
  { query: EXAMPLE_QUERIES.shoes, icon: 'footsteps-outline' },
  { query: EXAMPLE_QUERIES.bag, icon: 'bag-outline' },
];

/** What the screen shows until there is a query. */
export function SearchStart({ onSelect }: { onSelect: (query: string) => void }): ReactElement {
  const hasRecentSearches = useRecentSearchesStore((state) => state.queries.length > 0);

  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      {hasRecentSearches ? (
        <RecentSearches onSelect={onSelect} />
      ) : (
        <StateView
          icon="search"
          title={SEARCH_STRINGS.startTitle}
          message={SEARCH_STRINGS.startMessage}
        />
      )}
      <View style={styles.section}>
        <SectionHeading title={SEARCH_STRINGS.examplesTitle} />
        <Card style={styles.grid}>
          {EXAMPLES.map(({ query, icon }) => (
            <AppPressable
              key={query}
              aria-label={query}
              onPress={() => onSelect(query)}
              style={styles.example}
            >
              <IconTile icon={icon} size={48} />
              <BaseText size="small" weight="medium" isCentered>
                {query}
              </BaseText>
            </AppPressable>
          ))}
        </Card>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, padding: SPACING.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm },
  example: { width: '25%', alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
});
