import { onlineManager } from '@tanstack/react-query';

import { startStubServer } from '@/test/stubServer';
import { createTestServices } from '@/test/testServices';

async function createRecorder() {
  const server = await startStubServer();
  return { server, usageEvents: createTestServices(server).usageEvents };
}

test('events are sent once, as one batch', async () => {
  const { server, usageEvents } = await createRecorder();
  usageEvents.recordScreenView('deals');
  usageEvents.recordBuyTap('7');

  await usageEvents.flush();
  await usageEvents.flush();

  expect(server.requests).toHaveLength(1);
  expect(server.data.events).toEqual([
    { type: 'screen_view', screen: 'deals', occurredAt: expect.any(String) },
    { type: 'buy_tap', productId: '7', occurredAt: expect.any(String) },
  ]);
});

test('a batch has no device id header', async () => {
  const { server, usageEvents } = await createRecorder();
  usageEvents.recordScreenView('deals');

  await usageEvents.flush();

  expect(server.requests[0]!.headers).not.toHaveProperty('x-device-id');
});

test('only the newest 100 events are kept', async () => {
  const { server, usageEvents } = await createRecorder();
  for (let id = 1; id <= 150; id += 1) usageEvents.recordBuyTap(String(id));

  await usageEvents.flush();

  expect(server.data.events).toHaveLength(100);
  expect(server.data.events[0]).toMatchObject({ productId: '51' });
});

test('a failed batch neither rejects nor starts the offline state', async () => {
  const { server, usageEvents } = await createRecorder();
  server.fail('recordEvents', 'no_network');
  usageEvents.recordScreenView('deals');

  await usageEvents.flush();

  expect(onlineManager.isOnline()).toBe(true);
});

test('events recorded offline are sent after reconnection', async () => {
  const { server, usageEvents } = await createRecorder();
  usageEvents.recordScreenView('deals');
  server.fail('all', 'no_network');
  onlineManager.setOnline(false);
  await usageEvents.flush();

  server.recover();
  onlineManager.setOnline(true);
  await usageEvents.flush();

  expect(server.data.events).toHaveLength(1);
});
