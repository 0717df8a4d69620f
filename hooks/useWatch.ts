import { useStore } from 'zustand';

import type { Watch } from '@/lib/api/types';

import { useServices } from './useServices';

/** undefined unless the product is watched. A change to another watch causes no render. */
export function useWatch(productId: string): Watch | undefined {
  return useStore(useServices().watchlist.store, (state) => state.watches[productId]);
}

/** Whether the server has yet to confirm a change to this product's watch. */
export function useIsWatchQueued(productId: string): boolean {
  return useStore(useServices().watchlist.store, ({ queue }) =>
    queue.some((change) => change.productId === productId),
  );
}
