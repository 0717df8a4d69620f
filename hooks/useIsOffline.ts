import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** True from a lost network, a timeout or a server failure until the server answers again. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => !onlineManager.isOnline());
}

function subscribeToOnlineState(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}
