import { COMMON_STRINGS } from '@/constants/strings/common';
import { showToast } from '@/services/toast';

/** The browser preview's stand-in for the system share sheet. */
export function showSharedText(message: string): Promise<void> {
  showToast({
    message,
    tone: 'info',
    action: { label: COMMON_STRINGS.close, onPress: () => undefined },
  });
  return Promise.resolve();
}
