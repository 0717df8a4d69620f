import { renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { syncInbox } from '@/services/inboxSync';
import { buildInboxItem } from '@/test/factories';
import { createWrapper } from '@/test/renderApp';
import { startStubServer } from '@/test/stubServer';
import { createTestServices } from '@/test/testServices';

import { useInboxSync } from './useSync';

test.each([
  ['background', 1],
  ['active', 0],
] as const)('a launch in the %s state raises %i notifications', async (appState, count) => {
  const server = await startStubServer();
  const services = createTestServices(server);
  await syncInbox(services);
  server.data.inboxItems.push(buildInboxItem());
  AppState.currentState = appState;

  const { result } = renderHook(useInboxSync, { wrapper: createWrapper(services) });

  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  expect(services.push.localNotifications).toHaveLength(count);
});
