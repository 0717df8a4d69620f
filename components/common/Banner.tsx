import { type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Tone, TONE_COLORS } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { AppPressable } from './AppPressable';
import { BaseText } from './BaseText';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** Edge to edge, for the top of a screen's content. */
  isFullWidth?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  message,
  tone = 'warning',
  action,
  isFullWidth = false,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View
      aria-live="polite"
      style={[
        styles.banner,
        { backgroundColor: colors[background] },
        isFullWidth && styles.fullWidth,
        style,
      ]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <BaseText size="small" weight="semibold" color={foreground} style={styles.message}>
        {message}
      </BaseText>
      {action && (
        <AppPressable onPress={action.onPress} style={styles.action}>
          <BaseText size="small" weight="bold" color={foreground} style={styles.actionLabel}>
            {action.label}
          </BaseText>
        </AppPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  fullWidth: { paddingHorizontal: SPACING.lg, borderRadius: 0 },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
