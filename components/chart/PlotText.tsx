import { type ComponentProps, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { MAX_LABEL_FONT_SCALE } from '@/lib/chart/plotLayout';

/** One line of text over the plot. SVG text would break Arabic shaping on phones. */
export function PlotText(textProps: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText
      size="caption"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      {...textProps}
    />
  );
}
