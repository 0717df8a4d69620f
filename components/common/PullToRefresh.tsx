import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

/** For a scroll view's `refreshControl`. It spins only for a pull, not for a background refetch. */
export function PullToRefresh({ onRefresh, ...injectedProps }: PullToRefreshProps): ReactElement {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  // On Android the scroll view clones this element, and passes itself in as `children`.
  return (
    <RefreshControl
      {...injectedProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accentFill}
      colors={[colors.accentFill]}
      progressBackgroundColor={colors.card}
    />
  );
}
