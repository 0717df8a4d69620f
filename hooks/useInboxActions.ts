import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { INBOX_STRINGS } from '@/constants/strings/inbox';
import type { InboxItem } from '@/lib/api/types';
import { showToast } from '@/services/toast';

import { INBOX_QUERY_KEY } from './useInbox';
import { useRefreshProduct } from './useRefreshProduct';
import { useServices } from './useServices';

interface InboxActions {
  addItem: (item: InboxItem) => Promise<void>;
  /** Marks the item read, and shows its coupon or product. */
  openItem: (item: InboxItem) => void;
  removeWithUndo: (item: InboxItem) => Promise<void>;
  markAllRead: () => void;
}

export function useInboxActions(): InboxActions {
  const { inbox, queryClient } = useServices();
  const navigation = useNavigation();
  const refreshProduct = useRefreshProduct();

  return useMemo(() => {
    async function applyWrite(write: Promise<unknown>): Promise<void> {
      await write.catch(() => showToast({ message: INBOX_STRINGS.saveFailed, tone: 'error' }));
      await queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY });
    }

    function navigateToSubject({ couponId, productId }: InboxItem): void {
      if (couponId) {
        navigation.navigate('Tabs', { screen: 'Coupons', params: { couponId } }, { pop: true });
      } else if (productId) {
        // The product's screen may be open already, with the price from before the alert.
        void refreshProduct(productId);
        navigation.navigate('Product', { productId });
      } else {
        navigation.navigate('Tabs', { screen: 'Deals' }, { pop: true });
      }
    }

    function offerUndo(item: InboxItem): void {
      showToast({
        message: INBOX_STRINGS.deleted,
        tone: 'info',
        action: { label: COMMON_STRINGS.undo, onPress: () => void applyWrite(inbox.restore(item)) },
      });
    }

    return {
      addItem: (item) => applyWrite(inbox.add([item])),
      openItem(item) {
        navigateToSubject(item);
        // A tapped notification can be newer than the last sync.
        void applyWrite(inbox.add([item]).then(() => inbox.markRead(item.id)));
      },
      removeWithUndo: (item) => applyWrite(inbox.remove(item.id).then(() => offerUndo(item))),
      markAllRead: () => void applyWrite(inbox.markAllRead()),
    };
  }, [inbox, navigation, queryClient, refreshProduct]);
}
