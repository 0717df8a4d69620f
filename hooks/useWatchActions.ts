import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Keyboard } from 'react-native';

import type { Product, Watch } from '@/lib/api/types';
import {
  addWatch,
  countWatches,
  removeWatch,
  removeWatchWithUndo,
  saveWatch,
} from '@/services/watchActions';

import { requestNotificationPermission } from './useNotificationPermission';
import { useServices } from './useServices';

interface WatchActions {
  toggleWatch: (product: Product) => void;
  updateWatch: (watch: Watch, options: Partial<Pick<Watch, 'notifyRise' | 'targetPrice'>>) => void;
  removeWithUndo: (watch: Watch) => Promise<void>;
}

export function useWatchActions(): WatchActions {
  const services = useServices();
  const { watchlist } = services;

  async function watchProduct(product: Product): Promise<void> {
    const isFirstWatch = countWatches(watchlist) === 0;
    await addWatch(watchlist, product);
    if (isFirstWatch) await requestNotificationPermission(services);
  }

  return {
    toggleWatch(product) {
      // On Android the search keyboard would cover the toast.
      Keyboard.dismiss();
      void impactAsync(ImpactFeedbackStyle.Light);
      // Read at the time of the tap: a rapid second tap can come before the next render.
      const isWatched = product.id in watchlist.store.getState().watches;
      void (isWatched ? removeWatch(watchlist, product.id) : watchProduct(product));
    },
    updateWatch: (watch, options) => void saveWatch(watchlist, { ...watch, ...options }),
    removeWithUndo: (watch) => removeWatchWithUndo(watchlist, watch),
  };
}
