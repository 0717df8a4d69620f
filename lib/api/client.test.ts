import { startStubServer } from '@/test/stubServer';

import { createApiClient } from './client';
import { RefusalError, UnreachableError } from './errors';

const DEVICE_ID = '3b241101-e2bb-4255-8caf-4136c566a962';

test('a public request asks the HTTP cache to revalidate, and carries no device id', async () => {
  const server = await startStubServer();

  await createApiClient(server.url).getPublic('/products');

  expect(server.requests[0]?.headers['cache-control']).toBe('max-age=0');
  expect(server.requests[0]?.headers).not.toHaveProperty('x-device-id');
});

test('a device request carries the id in its header', async () => {
  const server = await startStubServer();

  await createApiClient(server.url).requestAsDevice(DEVICE_ID, '/watches');

  expect(server.requests[0]?.headers['x-device-id']).toBe(DEVICE_ID);
});

test('a 4xx problem is a refusal with its code', async () => {
  const server = await startStubServer();

  const request = createApiClient(server.url).getPublic('/products/unknown');

  await expect(request).rejects.toBeInstanceOf(RefusalError);
  await expect(request).rejects.toMatchObject({ code: 'product_not_found' });
});

test.each(['no_network', 'rate_limited', 'internal_error', 'database_unavailable'] as const)(
  '%s means that the API is unreachable',
  async (failure) => {
    const server = await startStubServer();
    server.fail('all', failure);

    const request = createApiClient(server.url).getPublic('/products');

    await expect(request).rejects.toBeInstanceOf(UnreachableError);
  },
);

test('a timeout means that the API is unreachable', async () => {
  const server = await startStubServer();
  server.delay('all');

  const request = createApiClient(server.url, 20).getPublic('/products');

  await expect(request).rejects.toBeInstanceOf(UnreachableError);
});

test("a Wi-Fi portal's page means that the API is unreachable", async () => {
  const server = await startStubServer();
  server.fail('all', 'captive_portal');

  const request = createApiClient(server.url).getPublic('/products');

  await expect(request).rejects.toBeInstanceOf(UnreachableError);
});

test('an error does not hold the device id', async () => {
  const server = await startStubServer();
  server.fail('all', 'internal_error');

  const error = await createApiClient(server.url)
    .requestAsDevice(DEVICE_ID, `/devices/${DEVICE_ID}/watches`, { method: 'DELETE' })
    .catch((reason) => reason);

  expect(error).toBeInstanceOf(UnreachableError);
  expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain(DEVICE_ID);
});
