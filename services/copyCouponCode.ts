import { setStringAsync } from 'expo-clipboard';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { COUPON_STRINGS } from '@/constants/strings/coupons';

import { showToast } from './toast';

export async function copyCouponCode(code: string): Promise<void> {
  const isCopied = await setStringAsync(code).catch(() => false);
  if (!isCopied) return showToast({ message: COUPON_STRINGS.copyFailed, tone: 'error' });

  showToast({ message: COUPON_STRINGS.copied, tone: 'success' });
  await notificationAsync(NotificationFeedbackType.Success);
}
