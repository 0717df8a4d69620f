import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

const WIDTH = 200;
const HEIGHT = 140;

/** An icon on radar rings, crossed by a falling price line. */
export function StateIllustration({ icon }: { icon: IconName }): ReactElement {
  const { colors } = useTheme();
  const center = { cx: WIDTH / 2, cy: HEIGHT / 2 };

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Circle {...center} r={68} fill={colors.accentFill} opacity={0.08} />
        <Circle {...center} r={52} fill={colors.accentFill} opacity={0.14} />
        <Path
          d="M6 44h22v16h44M128 82h34v18h26"
          fill="none"
          stroke={colors.accentFill}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          opacity={0.55}
        />
        <Circle cx={190} cy={100} r={4.5} fill={colors.accentFill} />
        <Circle cx={152} cy={26} r={4} fill={colors.textSecondary} opacity={0.35} />
        <Circle cx={42} cy={108} r={3} fill={colors.textSecondary} opacity={0.35} />
        <Circle {...center} r={36} fill={colors.card} />
      </Svg>
      <View>
        <Icon name={icon} size={36} color="accent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
