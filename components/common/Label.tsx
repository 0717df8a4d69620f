import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { BaseText } from './BaseText';
import { Icon, type IconName } from './Icon';

const LABEL_COLORS = {
  ...TONE_COLORS,
  positiveFill: { foreground: 'onFill', background: 'positiveFill' },
  negativeFill: { foreground: 'onFill', background: 'negativeFill' },
} as const;

interface LabelProps {
  text: string;
  tone: keyof typeof LABEL_COLORS;
  icon?: IconName;
}

export function Label({ text, tone, icon }: LabelProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = LABEL_COLORS[tone];

  return (
    <View style={[styles.label, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <BaseText size="caption" weight="semibold" color={foreground} style={styles.text}>
        {text}
      </BaseText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.label,
  },
  text: { flexShrink: 1 },
});
