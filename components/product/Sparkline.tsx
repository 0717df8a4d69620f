import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { TONE_COLORS } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';
import { type Product } from '@/lib/api/types';
import { computeSparkline } from '@/lib/product/sparkline';

import { DISCOUNT_STATUS_APPEARANCE } from './discountStatusAppearance';

const FRAME = { width: 56, height: 26, inset: 3 };

/** The last 30 days of the price, in the colour of the discount status. */
export function Sparkline({ product }: { product: Product }): ReactElement | null {
  const { colors } = useTheme();
  const geometry = computeSparkline(product.sparkline, FRAME);
  if (!geometry) return null;

  const { discountStatus } = product;
  const tone = discountStatus ? DISCOUNT_STATUS_APPEARANCE[discountStatus].tone : 'neutral';
  const color = colors[TONE_COLORS[tone].foreground];

  return (
    <Svg aria-hidden width={FRAME.width} height={FRAME.height} style={styles.sparkline}>
      <Path
        d={geometry.path}
        fill="none"
        stroke={color}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={geometry.endPoint.x} cy={geometry.endPoint.y} r={2.6} fill={color} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  sparkline: { flexShrink: 0 },
});
