import { type IconName } from '@/components/common/Icon';
import { type Tone } from '@/constants/colors';
import { type DiscountStatus } from '@/lib/api/types';

export const DISCOUNT_STATUS_APPEARANCE: Record<DiscountStatus, { tone: Tone; icon: IconName }> = {
  genuine: { tone: 'positive', icon: 'shield-checkmark' },
  overstated: { tone: 'warning', icon: 'alert-circle' },
  no_reduction: { tone: 'negative', icon: 'remove-circle' },
  unverified: { tone: 'neutral', icon: 'time' },
};
