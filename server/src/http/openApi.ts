import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { catalogOperations } from '../modules/catalog/catalogContract.js';
import { couponOperations } from '../modules/coupons/couponContract.js';
import { deviceOperations } from '../modules/devices/deviceContract.js';
import { eventOperations } from '../modules/events/eventContract.js';
import { healthOperations } from '../modules/health/healthContract.js';
import { inboxOperations } from '../modules/inbox/inboxContract.js';
import { searchOperations } from '../modules/search/searchContract.js';
import { watchOperations } from '../modules/watches/watchContract.js';
import type { Operation } from './operation.js';
import { PROBLEM_MEDIA_TYPE, PROBLEM_STATUSES, problemSchema } from './problem.js';
import { deviceIdSchema } from './route.js';

export const OPERATIONS: Operation[] = Object.values({
  ...catalogOperations,
  ...searchOperations,
  ...couponOperations,
  ...deviceOperations,
  ...watchOperations,
  ...inboxOperations,
  ...eventOperations,
  ...healthOperations,
});

const PROBLEM_CONTENT = { [PROBLEM_MEDIA_TYPE]: { schema: problemSchema } };

function describeResponses({ response, problems = [] }: Operation): RouteConfig['responses'] {
  const responses: RouteConfig['responses'] = response
    ? { 200: { description: 'OK', content: { 'application/json': { schema: response } } } }
    : { 204: { description: 'No content' } };
  for (const code of problems) {
    responses[PROBLEM_STATUSES[code]] = { description: code, content: PROBLEM_CONTENT };
  }
  responses.default = { description: 'Any other problem', content: PROBLEM_CONTENT };
  return responses;
}

function describeOperation(operation: Operation): RouteConfig {
  const { operationId, summary, method, path, access, params, query, body } = operation;
  return {
    operationId,
    summary,
    method,
    path,
    request: {
      params,
      query,
      headers: access === 'device' ? z.object({ 'X-Device-Id': deviceIdSchema }) : undefined,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: describeResponses(operation),
  };
}

export function buildOpenApiDocument(): object {
  const generator = new OpenApiGeneratorV31(
    OPERATIONS.map((operation) => ({ type: 'route', route: describeOperation(operation) })),
  );
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Laqta API', version: '1.0.0' },
  });
}
