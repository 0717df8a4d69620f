import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useTheme } from '@/hooks/useTheme';

import { BaseText } from './BaseText';
import { HeaderButton } from './HeaderButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back button. */
  onBack?: () => void;
  leading?: ReactNode;
  action?: ReactNode;
  /** Rows under the title. They span the full width, so that chips can scroll to the edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  leading,
  action,
  children,
}: ScreenHeaderProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={[colors.headerGradientStart, colors.headerGradientEnd]}
      style={[styles.header, { paddingTop: insets.top + SPACING.md }]}
    >
      <View style={styles.titleRow}>
        {onBack && (
          <HeaderButton icon="arrow-forward" label={COMMON_STRINGS.back} onPress={onBack} />
        )}
        {leading}
        <View style={styles.titles}>
          <BaseText
            role="heading"
            size={onBack ? 'subtitle' : 'headline'}
            weight="bold"
            color="onHeader"
            numberOfLines={1}
          >
            {title}
          </BaseText>
          {subtitle !== undefined && (
            <BaseText size="caption" color="onHeaderSecondary" numberOfLines={2}>
              {subtitle}
            </BaseText>
          )}
        </View>
        {action}
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
  },
  titles: { flex: 1 },
});
