import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppPressable } from './AppPressable';
import { BaseText } from './BaseText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

interface ListRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

/** A settings-style row. It has no horizontal padding, since its card has. */
export function ListRow({
  icon,
  title,
  subtitle,
  trailing,
  onPress,
  isDisabled = false,
  isDestructive = false,
}: ListRowProps): ReactElement {
  const content = (
    <>
      <IconTile icon={icon} tone={isDestructive ? 'negative' : 'neutral'} />
      <View style={styles.texts}>
        <BaseText weight="semibold" color={isDestructive ? 'negative' : 'text'}>
          {title}
        </BaseText>
        {subtitle !== undefined && (
          <BaseText size="caption" color="textSecondary">
            {subtitle}
          </BaseText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <AppPressable disabled={isDisabled} onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-back" size={18} color="textSecondary" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 62,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
