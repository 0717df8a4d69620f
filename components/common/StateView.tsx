import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { BaseText } from './BaseText';
import { Button } from './Button';
import { type IconName } from './Icon';
import { StateIllustration } from './StateIllustration';

interface StateViewProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Takes the place of content that is empty or missing, and says what to do next. */
export function StateView({ icon, title, message, action }: StateViewProps): ReactElement {
  return (
    <View style={styles.container}>
      <StateIllustration icon={icon} />
      <BaseText role="heading" size="subtitle" weight="bold" isCentered style={styles.title}>
        {title}
      </BaseText>
      <BaseText color="textSecondary" isCentered style={styles.message}>
        {message}
      </BaseText>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  title: { marginTop: SPACING.lg },
  message: { maxWidth: 280, marginTop: SPACING.xs },
  action: { minWidth: 160, marginTop: SPACING.lg },
});
