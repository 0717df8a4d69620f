import { type ReactElement } from 'react';

import { HeaderButton } from '@/components/common/HeaderButton';
import { SHARE_STRINGS } from '@/constants/strings/share';
import { useServices } from '@/hooks/useServices';
import { type Product } from '@/lib/api/types';
import { createShareMessage } from '@/lib/product/shareMessage';
import { showToast } from '@/services/toast';

export function ShareButton({ product }: { product: Product }): ReactElement {
  const { shareText } = useServices();

  function shareProduct(): void {
    shareText(createShareMessage(product)).catch(() =>
      showToast({ message: SHARE_STRINGS.failed, tone: 'error' }),
    );
  }

  return (
    <HeaderButton icon="share-social-outline" label={SHARE_STRINGS.share} onPress={shareProduct} />
  );
}
