import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { showToast } from '@/services/toast';

import { ToastHost } from './ToastHost';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function showUndoToast(onPress = jest.fn()) {
  render(<ToastHost />);
  act(() => showToast({ message: 'تم الحذف', tone: 'info', action: { label: 'تراجع', onPress } }));
}

test('a screen reader hears the message and its action', () => {
  showUndoToast();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('تم الحذف، تراجع');
});

test('pressing the action runs it', () => {
  const onPress = jest.fn();
  showUndoToast(onPress);

  fireEvent.press(screen.getByRole('button', { name: 'تراجع' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the action of a dismissed toast cannot be reached', () => {
  showUndoToast();

  act(() => jest.runOnlyPendingTimers());

  expect(screen.queryByRole('button', { name: 'تراجع' })).toBeNull();
});
