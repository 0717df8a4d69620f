import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Watch } from '@/lib/api/types';

import { useServices } from './useServices';

/** Newest first. */
export function useWatches(): Watch[] {
  const watchesById = useStore(useServices().watchlist.store, (state) => state.watches);
  return useMemo(
    () =>
      Object.values(watchesById).sort(
        (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
      ),
    [watchesById],
  );
}
