import supertest from 'supertest';
import { expect } from 'vitest';

import { createApp } from '../src/http/createApp.js';
import { OPERATIONS } from '../src/http/openApi.js';
import { problemSchema } from '../src/http/problem.js';
import { readApiSettings } from '../src/settings.js';
import type { TestContext } from './testContext.js';

export const PUBLIC_BASE_URL = 'https://laqta.example';

function assertContract(request: supertest.Request, response: supertest.Response) {
  const { pathname } = new URL(request.url);
  const operation = OPERATIONS.find(
    ({ method, path }) =>
      method === request.method.toLowerCase() &&
      new RegExp(`^${path.replaceAll(/\{\w+\}/g, '[^/]+')}$`).test(pathname),
  );
  const schema = response.status >= 400 ? problemSchema : operation?.response;
  if (!operation || !schema || response.status === 304) return;
  expect(schema.parse(response.body)).toEqual(response.body);
}

/** Returns a client of the real app, which checks every response against the API contract. */
export function createTestApi(context: TestContext, environment: NodeJS.ProcessEnv = {}) {
  const settings = readApiSettings({
    DATABASE_URL: context.databaseUrl,
    PUBLIC_BASE_URL,
    ...environment,
  });
  return supertest.agent(createApp(context, settings)).use((request: supertest.Test) => {
    void request.expect((response) => assertContract(request, response));
  });
}
