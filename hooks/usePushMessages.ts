import { useEffect } from 'react';

import { INBOX_STRINGS } from '@/constants/strings/inbox';
import type { InboxItem } from '@/lib/api/types';
import { localizeDigits } from '@/lib/format/digits';
import { showToast } from '@/services/toast';

import { useInboxActions } from './useInboxActions';
import { useRefreshProduct } from './useRefreshProduct';
import { useServices } from './useServices';
import { WATCH_SYNC_QUERY_KEY } from './useSync';

/** Handles pushes that reach the open app, and tapped notifications. Call once, in a navigator. */
export function usePushMessages(): void {
  const { push, queryClient } = useServices();
  const { addItem, openItem } = useInboxActions();
  const refreshProduct = useRefreshProduct();

  useEffect(() => push.onOpen(openItem), [push, openItem]);

  useEffect(() => {
    function handleMessage(item: InboxItem): void {
      void addItem(item);
      // The price behind the alert has changed.
      void queryClient.invalidateQueries({ queryKey: WATCH_SYNC_QUERY_KEY });
      if (item.productId) void refreshProduct(item.productId);
      showToast({
        message: localizeDigits(item.title),
        tone: 'info',
        action: { label: INBOX_STRINGS.open, onPress: () => openItem(item) },
      });
    }

    return push.onMessage(handleMessage);
  }, [push, queryClient, addItem, openItem, refreshProduct]);
}
