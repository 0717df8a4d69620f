import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { startApiServer, stopApiServer } from '../src/http/apiServer.js';
import { startPushRelay } from './pushRelay.js';

function createMessage(token: string, item: string) {
  return { id: item, token, platform: null, title: '', body: '', data: { item } };
}

it('relays to an app only the items pushed to its token', async () => {
  const server = await startApiServer(() => {}, { PORT: 0, HOST: '127.0.0.1' });
  const relay = startPushRelay(server);
  onTestFinished(async () => {
    relay.close();
    await stopApiServer(server);
  });
  const { port } = server.address() as AddressInfo;
  const socket = new WebSocket(`ws://127.0.0.1:${port}/dev/push?token=token-b`);
  await once(socket, 'open');

  await relay.sendBatch([
    createMessage('token-a', '{"id":"a"}'),
    createMessage('token-b', '{"id":"b"}'),
  ]);

  const [firstMessage] = await once(socket, 'message');
  expect(String(firstMessage)).toBe('{"id":"b"}');
});
