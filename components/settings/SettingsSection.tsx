import { type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { SectionHeading } from '@/components/common/SectionHeading';
import { SPACING } from '@/constants/layout';

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  card: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
