import { type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName } from '@/constants/colors';
import {
  FONT_FAMILIES,
  type FontWeight,
  MAX_FONT_SCALE,
  TEXT_SIZES,
  type TextSize,
} from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

interface BaseTextProps extends TextProps {
  size?: TextSize;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
}

export function BaseText({
  size = 'body',
  weight = 'regular',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: BaseTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        TEXT_SIZES[size],
        { fontFamily: FONT_FAMILIES[weight], color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { writingDirection: 'rtl', includeFontPadding: false },
  centered: { textAlign: 'center' },
});
