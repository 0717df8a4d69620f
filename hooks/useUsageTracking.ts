import { type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { RootStackParamList } from '@/lib/navigation';
import type { ScreenName } from '@/services/usageEvents';

import { useServices } from './useServices';

const FLUSH_INTERVAL_MS = 30_000;

const SCREEN_NAMES_BY_ROUTE: Partial<Record<string, ScreenName>> = {
  Deals: 'deals',
  Search: 'search',
  Radar: 'radar',
  Coupons: 'coupons',
  Inbox: 'inbox',
  Product: 'product',
  Settings: 'settings',
};

/** Records screen views, and sends all events on a timer and when the app leaves the foreground. */
export function useUsageTracking(
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>,
): void {
  const { usageEvents } = useServices();

  useEffect(() => {
    let recordedRouteKey: string | undefined;

    function recordCurrentScreen(): void {
      const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
      const screen = route && SCREEN_NAMES_BY_ROUTE[route.name];
      // The state also changes when only a route's params do.
      if (!screen || route.key === recordedRouteKey) return;
      recordedRouteKey = route.key;
      usageEvents.recordScreenView(screen);
    }

    recordCurrentScreen();
    return navigationRef.addListener('state', recordCurrentScreen);
  }, [navigationRef, usageEvents]);

  useEffect(() => {
    const intervalId = setInterval(() => void usageEvents.flush(), FLUSH_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe((isFocused) => {
      if (!isFocused) void usageEvents.flush();
    });

    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [usageEvents]);
}
