import { openBrowserAsync } from 'expo-web-browser';

import { PRODUCT_STRINGS } from '@/constants/strings/product';
import { type Product } from '@/lib/api/types';
import { showToast } from '@/services/toast';

import { useServices } from './useServices';
import { useTheme } from './useTheme';

/** Returns the action that opens the store's page in the in-app browser. */
export function useBuyProduct(product: Product): () => void {
  const { colors } = useTheme();
  const { usageEvents } = useServices();

  return function buyProduct() {
    usageEvents.recordBuyTap(product.id);
    openBrowserAsync(product.buyUrl, {
      toolbarColor: colors.card,
      controlsColor: colors.accent,
    }).catch(() => showToast({ message: PRODUCT_STRINGS.buyFailed, tone: 'error' }));
  };
}
