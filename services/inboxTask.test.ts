import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { buildWatch } from '@/test/factories';
import { startStubServer } from '@/test/stubServer';
import { createTestServices, type TestServices } from '@/test/testServices';

import { registerInboxTask } from './inboxTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

async function runTask(services: TestServices) {
  await registerInboxTask(services);
  const [, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  return executeTask({} as never);
}

test('the task sends a watch that was queued offline', async () => {
  const watch = buildWatch();
  const server = await startStubServer({ products: [watch.product] });
  const services = createTestServices(server);
  await services.watchlist.enqueue({ productId: watch.productId, watch });

  expect(await runTask(services)).toBe(BackgroundTaskResult.Success);
  expect(server.data.watches).toHaveLength(1);
});

test('the task reports a failure when the server is unreachable', async () => {
  const server = await startStubServer();
  server.fail('all', 'no_network');

  expect(await runTask(createTestServices(server))).toBe(BackgroundTaskResult.Failed);
});
