import { type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createThemedStyles } from '@/hooks/useTheme';

interface ModalOverlayProps extends PropsWithChildren {
  isVisible: boolean;
  /** Called for a press on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  justifyContent: 'center' | 'flex-end';
}

export function ModalOverlay({
  isVisible,
  onClose,
  justifyContent,
  children,
}: ModalOverlayProps): ReactElement {
  const styles = useStyles();

  return (
    <Modal
      visible={isVisible}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onClose}
          style={[styles.content, { justifyContent }]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1 },
}));
