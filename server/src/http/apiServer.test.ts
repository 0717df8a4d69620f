import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect, it, onTestFinished } from 'vitest';

import { startApiServer, stopApiServer } from './apiServer.js';

it('answers a request in progress before it stops', async () => {
  const server = await startApiServer(() => {}, { PORT: 0, HOST: '127.0.0.1' });
  const pendingResponse = fetch(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  const [, response] = (await once(server, 'request')) as [unknown, ServerResponse];

  const stopped = stopApiServer(server);
  response.end('answered');
  await stopped;

  expect(await (await pendingResponse).text()).toBe('answered');
});

it("answers a URL over Node's header limit with a 400 problem", async () => {
  const server = await startApiServer(() => {}, { PORT: 0, HOST: '127.0.0.1' });
  onTestFinished(() => stopApiServer(server));
  const { port } = server.address() as AddressInfo;

  const response = await fetch(`http://127.0.0.1:${port}/search?q=${'س'.repeat(3000)}`);

  expect(await response.json()).toMatchObject({ status: 400, code: 'invalid_request' });
});
