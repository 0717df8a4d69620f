import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import type { ApiClient } from '@/lib/api/client';
import { hasProblemCode, RefusalError } from '@/lib/api/errors';
import type { Watch } from '@/lib/api/types';

import type { Device } from './device';
import { deleteWatch, fetchWatches, putWatch } from './watchApi';
import type { StoredWatches, WatchChange, WatchRepository } from './watchRepository';

interface WatchlistState extends StoredWatches {
  /** What the shopper sees, by product id: the mirror with the queue applied. */
  watches: Record<string, Watch>;
}

export interface Watchlist {
  store: StoreApi<WatchlistState>;
  /** Shows the change at once and stores it in the queue. Sends nothing. */
  enqueue(change: WatchChange): Promise<void>;
  /** Sends the queue in order. Rejects, keeping the unsent changes, if the API is unreachable. */
  sendQueue(): Promise<void>;
  /** Sends the queue, then replaces the mirror with the server's list. */
  sync(): Promise<void>;
  clear(): Promise<void>;
}

interface WatchlistDependencies {
  api: ApiClient;
  device: Device;
  repository: WatchRepository;
  /** Called after the server has rejected a change and the store has reverted it. */
  onRevert: (error: unknown) => void;
}

const NO_WATCHES: StoredWatches = { mirror: [], queue: [] };

export function createWatchlist(dependencies: WatchlistDependencies): Watchlist {
  const { api, device, repository, onRevert } = dependencies;
  const store = createStore<WatchlistState>(() => ({ ...NO_WATCHES, watches: {} }));

  function updateStore(update: Partial<StoredWatches>): void {
    store.setState((state) => {
      const { mirror, queue } = { ...state, ...update };
      const entries = queue.reduce(applyChange, mirror).map((watch) => [watch.productId, watch]);
      // An unchanged watch keeps its identity, so its components do not render again.
      const watches = replaceEqualDeep(
        state.watches,
        Object.fromEntries(entries) as typeof state.watches,
      );
      return { mirror, queue, watches };
    });
  }

  const loading = repository.load().then(updateStore, () => updateStore(NO_WATCHES));

  async function saveMirror(mirror: Watch[]): Promise<void> {
    updateStore({ mirror });
    await repository.saveMirror(mirror).catch(ignoreStorageError);
  }

  /** Does nothing, and returns false, when a newer change has replaced `change` in the queue. */
  async function dequeue(change: WatchChange): Promise<boolean> {
    const { queue } = store.getState();
    if (!queue.includes(change)) return false;
    updateStore({ queue: queue.filter((queued) => queued !== change) });
    await repository.deleteChange(change.productId).catch(ignoreStorageError);
    return true;
  }

  async function sendChange(deviceId: string, change: WatchChange): Promise<void> {
    const { productId, watch } = change;
    try {
      if (!watch) await deleteWatch(api, deviceId, productId);
      const savedWatch = watch && (await putWatch(api, deviceId, watch));
      await saveMirror(applyChange(store.getState().mirror, { productId, watch: savedWatch }));
      await dequeue(change);
    } catch (error) {
      // A request that the API itself failed on could fail forever and block the queue.
      const isRejected = error instanceof RefusalError || hasProblemCode(error, 'internal_error');
      if (!isRejected) throw error;
      if (await dequeue(change)) onRevert(error);
    }
  }

  async function sendChanges(deviceId: string): Promise<void> {
    await loading;
    const [change] = store.getState().queue;
    if (!change) return;
    await sendChange(deviceId, change);
    await sendChanges(deviceId);
  }

  return {
    store,
    async enqueue(change) {
      await loading;
      updateStore({ queue: [...omitProduct(store.getState().queue, change.productId), change] });
      await repository.saveChange(change).catch(ignoreStorageError);
    },
    sendQueue: () => device.runWithId(sendChanges),
    sync: () =>
      device.runWithId(async (deviceId) => {
        await sendChanges(deviceId);
        await saveMirror(await fetchWatches(api, deviceId));
      }),
    async clear() {
      await loading;
      await repository.clear();
      updateStore(NO_WATCHES);
    },
  };
}

function applyChange(watches: Watch[], { productId, watch }: WatchChange): Watch[] {
  const otherWatches = omitProduct(watches, productId);
  return watch ? [...otherWatches, watch] : otherWatches;
}

function omitProduct<Item extends { productId: string }>(items: Item[], productId: string): Item[] {
  return items.filter((item) => item.productId !== productId);
}

/** On a full disk the store still holds every change, and still sends it. */
function ignoreStorageError(): void {}
