import { type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import { type ToastOptions } from '@/services/toast';

import { AppPressable } from './AppPressable';
import { BaseText } from './BaseText';
import { Icon } from './Icon';

// Clears the buy bar, which is taller than the tab bar.
const BOTTOM_OFFSET = 104;

const TONE_ICONS = {
  success: { name: 'checkmark-circle', color: 'toastPositive' },
  error: { name: 'alert-circle', color: 'toastNegative' },
  info: { name: 'information-circle', color: 'onToast' },
} as const;

const TOAST_CONFIG: ToastConfig = {
  message: (params: ToastConfigParams<ToastOptions>) => <ToastMessage {...params} />,
  // The library mounts an empty toast of this type until the first message.
  success: () => null,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );
}

function ToastMessage({ props, isVisible, hide }: ToastConfigParams<ToastOptions>): ReactElement {
  const styles = useStyles();
  const { message, tone, action } = props;

  function handleActionPress(): void {
    hide();
    action?.onPress();
  }

  // A dismissed toast stays mounted off screen.
  return (
    <View role="alert" aria-hidden={!isVisible} style={styles.toast}>
      <Icon {...TONE_ICONS[tone]} />
      <BaseText weight="medium" color="onToast" style={styles.message}>
        {message}
      </BaseText>
      {action && (
        <AppPressable onPress={handleActionPress} style={styles.action}>
          <BaseText weight="bold" color="toastAction">
            {action.label}
          </BaseText>
        </AppPressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '92%',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.toast,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingStart: SPACING.sm,
  },
}));
