import { type ComponentProps, type ReactElement } from 'react';

import { BaseText } from '@/components/common/BaseText';
import { MAX_LABEL_FONT_SCALE } from '@/lib/chart/plotLayout';

/** One line of text over the plot. SVG text would break Arabic shaping on phones. */
export function PlotText(textProps: ComponentProps<typeof BaseText>): ReactElement {
  return (
    <BaseText
      size="caption"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      {...textProps}
    />
  );
}
