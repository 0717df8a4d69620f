import { describe, expect, it } from 'vitest';

import { createTestApi } from '../../test/testApi.js';
import { setUpTestContext } from '../../test/testContext.js';
import { OPERATIONS } from './openApi.js';
import type { Operation } from './operation.js';

type Endpoint = Pick<Operation, 'method' | 'path' | 'access' | 'query' | 'body'>;

interface BadRequest {
  pathValue?: string;
  query?: string;
  headers?: Record<string, string>;
  body?: string;
}

const DEVICE_ID = '7f1d2c3b-4a5e-4f60-8a7b-9c0d1e2f3a4b';
const SHARE_PAGE: Endpoint = { method: 'get', path: '/p/{id}', access: 'public' };
const BAD_BODIES = {
  'an array body': '[]',
  'a body nested 15,000 deep': '['.repeat(15_000) + ']'.repeat(15_000),
  'NUL in its body': '{"deviceId":"\\u0000","events":["\\u0000"],"notifyRise":"\\u0000"}',
  'an infinite number in its body': '{"deviceId":1e999,"events":1e999,"targetPrice":1e999}',
};

const context = setUpTestContext();
const api = createTestApi(context);

function listBadRequests({ path, access, query, body }: Endpoint) {
  const cases: [name: string, expectedStatus: number, BadRequest][] = [
    ['truncated JSON', 400, { body: '{"a":' }],
    ['a corrupt gzip body', 400, { body: '{}', headers: { 'Content-Encoding': 'gzip' } }],
    ['an unknown encoding', 400, { body: '{}', headers: { 'Content-Encoding': 'zip' } }],
    ['an oversized body', 413, { body: JSON.stringify({ padding: 'x'.repeat(40_000) }) }],
  ];
  if (path.includes('{')) cases.push(['a broken percent-encoding', 400, { pathValue: '%E0%A4%A' }]);
  if (access === 'device') {
    cases.push(['a malformed device id', 400, { headers: { 'X-Device-Id': "' or 1=1" } }]);
  }
  for (const name of Object.keys(query?.shape ?? {})) {
    cases.push(
      [`a repeated ${name}`, 400, { query: `${name}=ab&${name}=cd` }],
      [`an oversized ${name}`, 400, { query: `${name}=${'9'.repeat(8000)}` }],
      [`NUL as ${name}`, 400, { query: `${name}=%00` }],
    );
  }
  if (body) {
    cases.push(['a text body', 400, { body: '{}', headers: { 'Content-Type': 'text/plain' } }]);
    for (const [name, text] of Object.entries(BAD_BODIES)) cases.push([name, 400, { body: text }]);
  }
  return cases;
}

function sendRequest(client: typeof api, { method, path }: Endpoint, request: BadRequest = {}) {
  const { pathValue = DEVICE_ID, query = '', headers, body } = request;
  return client[method](`${path.replace(/\{\w+\}/, pathValue)}?${query}`)
    .set({ 'Content-Type': 'application/json', 'X-Device-Id': DEVICE_ID, ...headers })
    .send(body);
}

describe.each([...OPERATIONS, SHARE_PAGE])('$method $path', (endpoint) => {
  it('answers each malformed or oversized request with a 4xx problem', async () => {
    for (const [name, expectedStatus, request] of listBadRequests(endpoint)) {
      const { status, type } = await sendRequest(api, endpoint, request);

      expect
        .soft({ status, type }, name)
        .toEqual({ status: expectedStatus, type: 'application/problem+json' });
    }
  });

  it('answers a request past the rate limit with a 429 problem', async () => {
    const limitedApi = createTestApi(context, { RATE_LIMIT_PER_MINUTE: '1' });
    await limitedApi.get('/health');

    const { body } = await sendRequest(limitedApi, endpoint);

    expect(body).toMatchObject({ status: 429, code: 'rate_limited' });
  });

  if (!endpoint.path.includes('{')) return;
  it.each([
    ['NUL', '%00'],
    ['8,000 digits', '9'.repeat(8000)],
  ])('does not fail on an id of %s', async (_, pathValue) => {
    const { status } = await sendRequest(api, endpoint, { pathValue, body: '{}' });

    expect(status).toBeLessThan(500);
  });
});
