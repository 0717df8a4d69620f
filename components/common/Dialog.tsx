import { type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';

import { BaseText } from './BaseText';
import { Button } from './Button';
import { Card } from './Card';
import { type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ModalOverlay } from './ModalOverlay';

interface DialogProps extends PropsWithChildren {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isConfirmDisabled: boolean;
  isLoading: boolean;
}

/**
 * Confirms a destructive action. `children` appear under the message, since a toast would be behind
 * the modal.
 */
export function Dialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  isConfirmDisabled,
  isLoading,
  children,
}: DialogProps): ReactElement {
  return (
    <ModalOverlay isVisible={isVisible} onClose={onCancel} justifyContent="center">
      <Card role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <View style={styles.description}>
            <IconTile icon={icon} tone="negative" size={56} />
            <BaseText role="heading" size="subtitle" weight="bold" isCentered>
              {title}
            </BaseText>
            <BaseText color="textSecondary" isCentered>
              {message}
            </BaseText>
          </View>
          {children}
          <Button
            label={confirmLabel}
            variant="destructive"
            isDisabled={isConfirmDisabled}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={COMMON_STRINGS.cancel} variant="secondary" onPress={onCancel} />
        </ScrollView>
      </Card>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '86%',
    maxWidth: 360,
    maxHeight: '86%',
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.sm },
  description: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
});
