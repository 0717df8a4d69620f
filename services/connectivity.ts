import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { ApiClient } from '@/lib/api/client';

const HEALTH_CHECK_INTERVAL_MS = 5000;

/**
 * Keeps react-query's online and focus states current until the returned function is called.
 * A lost network or a failed request starts the offline state, and only `/health` ends it.
 */
export function startConnectivityMonitor(api: ApiClient, apiUrl: string): () => void {
  function checkHealth(): void {
    if (onlineManager.isOnline() || !focusManager.isFocused()) return;
    api.getPublic('/health').then(
      () => onlineManager.setOnline(true),
      () => undefined,
    );
  }

  // NetInfo's default reachability URL belongs to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else checkHealth();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    checkHealth();
  });
  const healthCheckTimer = setInterval(checkHealth, HEALTH_CHECK_INTERVAL_MS);

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(healthCheckTimer);
  };
}
