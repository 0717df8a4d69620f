import { type ReactElement } from 'react';
import { type PressableProps } from 'react-native';

import { type ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppPressable } from './AppPressable';
import { BaseText } from './BaseText';
import { Icon, type IconName } from './Icon';

const CHIP_HEIGHT = 38;
const HIT_SLOP = (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2;

const LABEL_COLORS = {
  outlined: 'text',
  header: 'onHeader',
  selected: 'onAccentFill',
} as const satisfies Record<string, ColorName>;

interface ChipProps extends Omit<PressableProps, 'style' | 'children'> {
  label: string;
  icon?: IconName;
  /** `header` is for the navy header. */
  variant?: 'outlined' | 'header';
  /** Announced as checked, so pass it with the role `radio` or `checkbox`. */
  isSelected?: boolean;
}

export function Chip({
  label,
  icon,
  variant = 'outlined',
  isSelected,
  ...pressableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const appearance = isSelected ? 'selected' : variant;
  const color = LABEL_COLORS[appearance];

  return (
    <AppPressable
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={HIT_SLOP}
      {...pressableProps}
      style={[styles.chip, styles[appearance]]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <BaseText
        size="small"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </BaseText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  outlined: { backgroundColor: colors.card, borderColor: colors.border },
  header: { backgroundColor: colors.headerControl },
  selected: { backgroundColor: colors.accentFill },
  label: { flexShrink: 1 },
}));
