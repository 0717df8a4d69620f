import { onlineManager } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/client';
import type { UsageEvent } from '@/lib/api/types';

/** The API's limit for one batch. Beyond it the oldest events are dropped. */
const MAX_PENDING_COUNT = 100;

export type ScreenName = Extract<UsageEvent, { type: 'screen_view' }>['screen'];

/** Anonymous counts. They wait in memory only, and a batch that fails is dropped. */
export interface UsageEvents {
  recordScreenView(screen: ScreenName): void;
  recordBuyTap(productId: string): void;
  /** Never rejects. Keeps the events while the app is offline. */
  flush(): Promise<void>;
}

export function createUsageEvents(api: ApiClient): UsageEvents {
  const pendingEvents: UsageEvent[] = [];

  function addEvent(event: UsageEvent): void {
    pendingEvents.push(event);
    if (pendingEvents.length > MAX_PENDING_COUNT) pendingEvents.shift();
  }

  return {
    recordScreenView: (screen) =>
      addEvent({ type: 'screen_view', screen, occurredAt: new Date().toISOString() }),
    recordBuyTap: (productId) =>
      addEvent({ type: 'buy_tap', productId, occurredAt: new Date().toISOString() }),

    async flush() {
      if (pendingEvents.length === 0 || !onlineManager.isOnline()) return;
      await api
        .postAnonymous('/events', { events: pendingEvents.splice(0) })
        .catch(() => undefined);
    },
  };
}
