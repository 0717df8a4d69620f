import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/common/BaseText';
import { Button } from '@/components/common/Button';
import { type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { SPACING } from '@/constants/layout';
import { AXIS_HEIGHT, PLOT_HEIGHT } from '@/lib/chart/plotLayout';

interface ChartMessageProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Replaces the plot and its axis at their height. StateView is sized for a whole screen. */
export function ChartMessage({ icon, title, message, action }: ChartMessageProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.container}>
      <IconTile icon={icon} tone="accent" size={52} />
      <View style={styles.text}>
        <BaseText weight="bold" isCentered>
          {title}
        </BaseText>
        <BaseText size="small" color="textSecondary" isCentered>
          {message}
        </BaseText>
      </View>
      {action && <Button label={action.label} onPress={action.onPress} variant="secondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    minHeight: PLOT_HEIGHT + AXIS_HEIGHT,
  },
  text: { gap: SPACING.xxs, maxWidth: 280 },
});
