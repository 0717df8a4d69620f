import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import { OUTAGE_STRINGS, type OutageCause, type OutageStrings } from '@/constants/strings/outage';
import type { ApiClient } from '@/lib/api/client';
import { ServerError, UnreachableError } from '@/lib/api/errors';

const MIN_CHECK_DELAY_MS = 5000;
const MAX_CHECK_DELAY_MS = 60_000;

/** The cause of the latest offline state. `onlineManager` says whether that state still holds. */
export const outageCauseStore = createStore<OutageCause>(() => 'network');

/** Null while online. */
export function getOutageStrings(): OutageStrings | null {
  return onlineManager.isOnline() ? null : OUTAGE_STRINGS[outageCauseStore.getState()];
}

/** Starts the offline state if `error` is an UnreachableError. */
export function reportIfUnreachable(error: unknown): void {
  if (!(error instanceof UnreachableError)) return;
  startOutage(error instanceof ServerError ? 'server' : 'network');
}

function startOutage(cause: OutageCause): void {
  outageCauseStore.setState(cause);
  onlineManager.setOnline(false);
}

/**
 * Keeps react-query's online and focus states current until the returned function is called.
 * While offline it requests `/health` with exponential backoff.
 */
export function startConnectivityMonitor(api: ApiClient): () => void {
  let checkDelayMs = MIN_CHECK_DELAY_MS;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function checkHealth(): void {
    if (onlineManager.isOnline() || !focusManager.isFocused()) return;
    api.getPublic('/health').then(
      () => onlineManager.setOnline(true),
      // A late failure must not undo a recovery.
      (error) => {
        if (!onlineManager.isOnline()) reportIfUnreachable(error);
      },
    );
  }

  function scheduleTimeout(): void {
    clearTimeout(timeoutId);
    // The delay is not reset on recovery, since another route can keep failing after `/health`.
    timeoutId = onlineManager.isOnline()
      ? setTimeout(() => (checkDelayMs = MIN_CHECK_DELAY_MS), MAX_CHECK_DELAY_MS)
      : setTimeout(checkAndBackOff, checkDelayMs);
  }

  function checkAndBackOff(): void {
    checkHealth();
    checkDelayMs = Math.min(checkDelayMs * 2, MAX_CHECK_DELAY_MS);
    scheduleTimeout();
  }

  function restartChecks(): void {
    checkHealth();
    checkDelayMs = MIN_CHECK_DELAY_MS;
    scheduleTimeout();
  }

  // By default NetInfo polls a third party's URL for `isInternetReachable`, which is not used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromOnlineState = onlineManager.subscribe(scheduleTimeout);
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) startOutage('network');
    else restartChecks();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    restartChecks();
  });
  scheduleTimeout();

  return () => {
    unsubscribeFromOnlineState();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearTimeout(timeoutId);
  };
}
