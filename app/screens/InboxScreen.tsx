import { useNavigation } from '@react-navigation/native';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionHeading } from '@/components/common/SectionHeading';
import { StateView } from '@/components/common/StateView';
import { SyncedList } from '@/components/common/SyncedList';
import { InboxRow } from '@/components/inbox/InboxRow';
import { InboxSkeleton } from '@/components/inbox/InboxSkeleton';
import { SPACING } from '@/constants/layout';
import { SCREEN_TITLES } from '@/constants/strings/common';
import { INBOX_STRINGS, UNREAD_COUNT_FORMS } from '@/constants/strings/inbox';
import { PRODUCT_STRINGS } from '@/constants/strings/product';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useInbox, useUnreadCount } from '@/hooks/useInbox';
import { useInboxActions } from '@/hooks/useInboxActions';
import { useInboxSync } from '@/hooks/useSync';
import { formatCount } from '@/lib/format/numbers';
import { insertDayHeadings } from '@/lib/inboxDays';
import type { InboxEntry } from '@/services/inboxRepository';

export function InboxScreen(): ReactElement {
  const navigation = useNavigation();
  const entries = useInbox();
  const unreadCount = useUnreadCount();
  const sync = useInboxSync();
  const { markAllRead } = useInboxActions();
  const now = useCurrentTime();
  const rows = useMemo(() => insertDayHeadings(entries, now), [entries, now]);

  return (
    <Screen>
      <ScreenHeader
        title={SCREEN_TITLES.inbox}
        subtitle={
          rows.length > 0
            ? formatCount(unreadCount, UNREAD_COUNT_FORMS)
            : INBOX_STRINGS.emptySubtitle
        }
        action={
          unreadCount > 0 && (
            <Chip
              variant="header"
              icon="checkmark-done"
              label={INBOX_STRINGS.markAllRead}
              onPress={markAllRead}
            />
          )
        }
      />
      <SyncedList
        items={rows}
        sync={sync}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={renderRow}
        skeleton={<InboxSkeleton />}
        emptyState={
          <StateView
            icon="notifications-outline"
            title={INBOX_STRINGS.emptyTitle}
            message={INBOX_STRINGS.emptyMessage}
            action={{
              label: PRODUCT_STRINGS.browseDeals,
              onPress: () => navigation.navigate('Tabs', { screen: 'Deals' }),
            }}
          />
        }
      />
    </Screen>
  );
}

function renderRow({ item }: ListRenderItemInfo<InboxEntry | string>): ReactElement {
  if (typeof item !== 'string') return <InboxRow entry={item} />;
  return (
    <View style={styles.dayHeading}>
      <SectionHeading title={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
