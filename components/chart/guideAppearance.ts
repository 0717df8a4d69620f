import { type IconName } from '@/components/common/Icon';
import { type ColorName } from '@/constants/colors';
import { CHART_STRINGS } from '@/constants/strings/chart';
import { type GuideKind } from '@/lib/chart/guides';

interface GuideAppearance {
  color: ColorName;
  /** Behind the label, whose contrast would be too low on the curve's fill. */
  tint: ColorName;
  formatLabel: (amount: string) => string;
  /** Says that the price lies further out than its line. */
  offScaleIcon?: IconName;
  dashPattern: string;
}

export const GUIDE_APPEARANCE: Record<GuideKind, GuideAppearance> = {
  lowest: {
    color: 'positive',
    tint: 'positiveTint',
    formatLabel: CHART_STRINGS.lowestGuide,
    offScaleIcon: 'arrow-down',
    dashPattern: '3 4',
  },
  highest: {
    color: 'negative',
    tint: 'negativeTint',
    formatLabel: CHART_STRINGS.highestGuide,
    offScaleIcon: 'arrow-up',
    dashPattern: '3 4',
  },
  constant: {
    color: 'textSecondary',
    tint: 'surface',
    formatLabel: CHART_STRINGS.constantGuide,
    dashPattern: '3 4',
  },
  target: {
    color: 'primary',
    tint: 'surface',
    formatLabel: CHART_STRINGS.targetGuide,
    dashPattern: '8 4',
  },
};
