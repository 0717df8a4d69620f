import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { type ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap | 'radar' | 'radar-outline';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. Glyphs are not mirrored in RTL. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactElement {
  const colorValue = useTheme().colors[color];

  if (name === 'radar' || name === 'radar-outline') {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
        <Path
          d="M16.2 3.5A9.5 9.5 0 1 0 21 9M13.6 7.05A5.2 5.2 0 1 0 17.2 11.6M12 12l7.2-7.2"
          fill="none"
          stroke={colorValue}
          strokeWidth={name === 'radar' ? 2.2 : 1.6}
          strokeLinecap="round"
        />
        <Circle cx={12} cy={12} r={1.9} fill={colorValue} />
      </Svg>
    );
  }
  return <Ionicons aria-hidden name={name} size={size} color={colorValue} />;
}
