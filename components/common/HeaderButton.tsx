import { type ReactElement } from 'react';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppPressable } from './AppPressable';
import { Icon, type IconName } from './Icon';

interface HeaderButtonProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress: () => void;
}

export function HeaderButton({ icon, label, onPress }: HeaderButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={22} color="onHeader" />
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.headerControl,
  },
}));
