import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastOptions {
  message: string;
  tone: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

const VISIBILITY_MS = 3000;
// Long enough for a screen reader user to hear the message and move to the action.
export const ACTION_VISIBILITY_MS = 8000;

export function showToast(options: ToastOptions): void {
  const { message, action } = options;
  Toast.show({
    type: 'message',
    props: options,
    visibilityTime: action ? ACTION_VISIBILITY_MS : VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(action ? `${message}، ${action.label}` : message);
}
