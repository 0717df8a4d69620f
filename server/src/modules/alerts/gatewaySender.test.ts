import { createHmac } from 'node:crypto';
import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { inspect } from 'node:util';

import { expect, test } from 'vitest';

import { startLoopbackServer } from '../../../test/loopbackServer.js';
import { createGatewaySender } from './gatewaySender.js';
import type { PushMessage } from './pushSender.js';

const SECRET = 'signing-secret';
const MESSAGES: PushMessage[] = [
  { id: '1', token: 'token', platform: 'ios', title: 'عنوان', body: 'نص', data: { item: '{}' } },
];

async function startGateway(respond: (response: ServerResponse) => void, timeoutMs?: number) {
  const requests: { headers: IncomingHttpHeaders; body: string }[] = [];
  const origin = await startLoopbackServer(
    (request, response) =>
      void text(request).then((body) => {
        requests.push({ headers: request.headers, body });
        respond(response);
      }),
  );
  const url = `${origin}/push?key=url-secret`;
  const clock = { getNow: () => new Date(1_800_000_000_000) };
  return { requests, sender: createGatewaySender(clock, { url, secret: SECRET, timeoutMs }) };
}

test('the messages are posted as JSON', async () => {
  const { sender, requests } = await startGateway((response) => response.end());

  await sender.sendBatch(MESSAGES);

  expect(requests.map(({ body }) => JSON.parse(body))).toEqual([{ messages: MESSAGES }]);
});

test('the signature covers the timestamp and the body', async () => {
  const { sender, requests } = await startGateway((response) => response.end());

  await sender.sendBatch(MESSAGES);

  const { headers, body } = requests[0]!;
  const digest = createHmac('sha256', SECRET).update(`1800000000.${body}`).digest('hex');
  expect(headers).toMatchObject({
    'x-laqta-timestamp': '1800000000',
    'x-laqta-signature': `sha256=${digest}`,
  });
});

test("the receipt lists the gateway's invalid tokens", async () => {
  const { sender } = await startGateway((response) =>
    response.setHeader('content-type', 'application/json').end('{"invalidTokens":["token"]}'),
  );

  expect(await sender.sendBatch(MESSAGES)).toEqual({ invalidTokens: ['token'] });
});

test('a malformed receipt rejects the batch without quoting its tokens', async () => {
  const { sender } = await startGateway((response) =>
    response.setHeader('content-type', 'application/json').end('[abc123]'),
  );

  await expect(sender.sendBatch(MESSAGES)).rejects.toSatisfy(
    (error) => !String(error).includes('abc123'),
  );
});

test('a 2xx answer without JSON accepts every message', async () => {
  const { sender } = await startGateway((response) => response.end('OK'));

  expect(await sender.sendBatch(MESSAGES)).toEqual({ invalidTokens: [] });
});

test.each([307, 401, 503])('status %i rejects the batch', async (status) => {
  const { sender } = await startGateway((response) =>
    response.writeHead(status, { location: '/other' }).end(),
  );

  await expect(sender.sendBatch(MESSAGES)).rejects.toThrow(`status ${status}`);
});

test('a gateway that does not answer times out', async () => {
  const { sender } = await startGateway(() => {}, 50);

  await expect(sender.sendBatch(MESSAGES)).rejects.toThrow('ETIMEDOUT');
});

test("a failure does not reveal the gateway's address", async () => {
  const { sender } = await startGateway((response) => response.destroy());

  const failure = await sender.sendBatch(MESSAGES).catch((error: unknown) => error);

  expect(failure).toBeInstanceOf(Error);
  expect(inspect(failure, { depth: null, showHidden: true })).not.toMatch(
    /url-secret|127\.0\.0\.1/,
  );
});
