import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { StubServer } from './stubServer';

export async function openTab(title: string): Promise<void> {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${title}(، غير المقروءة.*)?$`)));
}

export function disconnectNetwork(server: StubServer): void {
  server.fail('all', 'no_network');
  emitNetworkState(false);
}

export function reconnectNetwork(server: StubServer): void {
  server.recover();
  emitNetworkState(true);
}

export function returnToForeground(): void {
  const listeners = jest
    .mocked(AppState)
    .addEventListener.mock.calls.filter(([type]) => type === 'change');
  for (const appState of ['background', 'active'] as const) {
    act(() => listeners.forEach(([, listener]) => listener(appState)));
  }
}

function emitNetworkState(isConnected: boolean): void {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  act(() => listener?.({ isConnected } as NetInfoState));
}
