import { type IconName } from '@/components/common/Icon';
import { type ColorName } from '@/constants/colors';
import { CHART_STRINGS } from '@/constants/strings/chart';
import { type GuideKind } from '@/lib/chart/guides';

interface GuideAppearance {
  color: ColorName;
  formatLabel: (amount: string) => string;
  /** Says that the price lies further out than its line. */
  offScaleIcon?: IconName;
}

export const GUIDE_APPEARANCE: Record<GuideKind, GuideAppearance> = {
  lowest: { color: 'positive', formatLabel: CHART_STRINGS.lowestGuide, offScaleIcon: 'arrow-down' },
  highest: { color: 'negative', formatLabel: CHART_STRINGS.highestGuide, offScaleIcon: 'arrow-up' },
  constant: { color: 'textSecondary', formatLabel: CHART_STRINGS.constantGuide },
  target: { color: 'primary', formatLabel: CHART_STRINGS.targetGuide },
};
