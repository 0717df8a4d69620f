import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StateView } from '@/components/common/StateView';
import { SyncedList } from '@/components/common/SyncedList';
import { AlertsOffBanner } from '@/components/watchlist/AlertsOffBanner';
import { WatchListSkeleton } from '@/components/watchlist/WatchListSkeleton';
import { WatchRow } from '@/components/watchlist/WatchRow';
import { SCREEN_TITLES } from '@/constants/strings/common';
import { PRODUCT_STRINGS } from '@/constants/strings/product';
import { RADAR_STRINGS, WATCHED_PRODUCT_FORMS } from '@/constants/strings/watchlist';
import { useWatchSync } from '@/hooks/useSync';
import { useWatches } from '@/hooks/useWatches';
import { formatCount, formatInteger } from '@/lib/format/numbers';
import { MAX_WATCH_COUNT } from '@/services/watchActions';

export function RadarScreen(): ReactElement {
  const navigation = useNavigation();
  const watches = useWatches();
  const sync = useWatchSync();

  return (
    <Screen>
      <ScreenHeader title={SCREEN_TITLES.radar} subtitle={formatSubtitle(watches.length)} />
      <SyncedList
        items={watches}
        sync={sync}
        keyExtractor={(watch) => watch.productId}
        renderItem={({ item }) => <WatchRow watch={item} />}
        ListHeaderComponent={AlertsOffBanner}
        skeleton={<WatchListSkeleton />}
        emptyState={
          <StateView
            icon="radar"
            title={RADAR_STRINGS.emptyTitle}
            message={RADAR_STRINGS.emptyMessage}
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

function formatSubtitle(watchCount: number): string {
  if (watchCount === 0) return RADAR_STRINGS.emptySubtitle;
  return RADAR_STRINGS.subtitle(
    formatCount(watchCount, WATCHED_PRODUCT_FORMS),
    formatInteger(MAX_WATCH_COUNT),
  );
}
