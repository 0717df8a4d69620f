import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { notifyOfNewItems, syncInbox } from '@/services/inboxSync';
import { updateListedProducts } from '@/services/listedProducts';

import { INBOX_QUERY_KEY } from './useInbox';
import { useServices } from './useServices';

// Each sync is a query that is always stale, so it runs when a screen that uses it mounts, on each
// return to the foreground and on reconnection. Its result goes to SQLite, not to `data`.

export const WATCH_SYNC_QUERY_KEY = ['watchSync'];

export function useWatchSync(): UseQueryResult<null> {
  const { watchlist } = useServices();
  return useQuery({
    queryKey: WATCH_SYNC_QUERY_KEY,
    async queryFn({ client }) {
      await watchlist.sync();
      const products = watchlist.store.getState().mirror.map((watch) => watch.product);
      updateListedProducts(client, products);
      return null;
    },
    staleTime: 0,
  });
}

export function useInboxSync(): UseQueryResult<null> {
  const services = useServices();
  return useQuery({
    queryKey: ['inboxSync'],
    async queryFn({ client }) {
      // iOS also renders the app when it launches it for the background task, and this sync can
      // fetch the new items before the task does.
      const sync = AppState.currentState === 'background' ? notifyOfNewItems : syncInbox;
      // Also after a failure, because the background task may have stored items.
      await sync(services).finally(() => client.invalidateQueries({ queryKey: INBOX_QUERY_KEY }));
      return null;
    },
    staleTime: 0,
  });
}
