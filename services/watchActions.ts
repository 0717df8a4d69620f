import { onlineManager } from '@tanstack/react-query';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { WATCH_STRINGS } from '@/constants/strings/watchlist';
import { hasProblemCode } from '@/lib/api/errors';
import type { Product, Watch } from '@/lib/api/types';

import { getOutageStrings, reportIfUnreachable } from './connectivity';
import { ACTION_VISIBILITY_MS, showToast } from './toast';
import type { Watchlist } from './watchlist';

export const MAX_WATCH_COUNT = 200;

export async function addWatch(watchlist: Watchlist, product: Product): Promise<void> {
  if (countWatches(watchlist) >= MAX_WATCH_COUNT) {
    showToast({ message: WATCH_STRINGS.full, tone: 'error' });
    return;
  }

  showToast({ message: getOutageStrings()?.watched ?? WATCH_STRINGS.watched, tone: 'success' });
  await saveWatch(watchlist, {
    productId: product.id,
    product,
    isAvailable: true,
    priceAtWatch: product.currentPrice,
    lastNotifiedPrice: product.currentPrice,
    notifyRise: false,
    targetPrice: null,
    createdAt: new Date().toISOString(),
  });
}

export async function saveWatch(watchlist: Watchlist, watch: Watch): Promise<void> {
  await watchlist.enqueue({ productId: watch.productId, watch });
  sendQueueIfOnline(watchlist);
}

export async function removeWatch(watchlist: Watchlist, productId: string): Promise<void> {
  showToast({ message: WATCH_STRINGS.removed, tone: 'info' });
  await watchlist.enqueue({ productId, watch: null });
  sendQueueIfOnline(watchlist);
}

/**
 * Sends the removal when the undo expires. A watch that the server deleted and created again would
 * forget the price of its last alert, and an unavailable product could not be watched again.
 */
export async function removeWatchWithUndo(watchlist: Watchlist, watch: Watch): Promise<void> {
  await watchlist.enqueue({ productId: watch.productId, watch: null });
  showToast({
    message: WATCH_STRINGS.removed,
    tone: 'info',
    action: { label: COMMON_STRINGS.undo, onPress: () => void saveWatch(watchlist, watch) },
  });
  setTimeout(() => sendQueueIfOnline(watchlist), ACTION_VISIBILITY_MS);
}

export function countWatches(watchlist: Watchlist): number {
  return Object.keys(watchlist.store.getState().watches).length;
}

export function showRevertToast(error: unknown): void {
  showToast({ message: getRevertMessage(error), tone: 'error' });
}

function getRevertMessage(error: unknown): string {
  if (hasProblemCode(error, 'watchlist_full')) return WATCH_STRINGS.full;
  if (hasProblemCode(error, 'product_not_found')) return WATCH_STRINGS.productGone;
  return WATCH_STRINGS.saveFailed;
}

/** While offline the queue waits for the sync that follows reconnection. */
function sendQueueIfOnline(watchlist: Watchlist): void {
  if (onlineManager.isOnline()) watchlist.sendQueue().catch(reportIfUnreachable);
}
