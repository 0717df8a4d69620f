import type { Request, RequestHandler } from 'express';
import { z } from 'zod';

import { quoteValue } from '../lib/quoteValue.js';
import type { Operation } from './operation.js';
import { ProblemError } from './problem.js';
import { ResponseBody } from './responseBody.js';
import type { ResponseCache } from './responseCache.js';

export const PUBLIC_CACHE_CONTROL = 'public, max-age=60';

const MAX_REPORTED_ISSUE_COUNT = 5;

export const deviceIdSchema = z.uuidv4().toLowerCase();

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface RouteInput<Definition extends Operation> {
  params: Parsed<Definition['params']>;
  query: Parsed<Definition['query']>;
  body: Parsed<Definition['body']>;
  deviceId: Definition['access'] extends 'device' ? string : undefined;
}

type RouteResult<Definition extends Operation> = Definition['response'] extends z.ZodType
  ? z.output<Definition['response']>
  : void;

export interface Route {
  method: Operation['method'];
  /** An Express path, such as `/products/:id`. */
  path: string;
  handler: RequestHandler;
}

function parsePart(partName: string, schema: z.ZodType | undefined, value: unknown): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;
  const causes = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(
      ({ path, message, input }) =>
        `${[partName, ...path].join('.')}: ${message} (received ${quoteValue(input)})`,
    );
  throw new ProblemError('invalid_request', causes.join('; '));
}

function parseDeviceId(request: Request): string {
  const headerValue = request.get('X-Device-Id');
  const result = deviceIdSchema.safeParse(headerValue);
  if (result.success) return result.data;
  throw new ProblemError(
    'invalid_device_id',
    `X-Device-Id: expected a UUID v4 (received ${quoteValue(headerValue)})`,
  );
}

/** Binds `handle` to `operation`: it receives validated input and returns the response body. */
export function createRoute<Definition extends Operation>(
  operation: Definition,
  handle: (input: RouteInput<Definition>) => Promise<RouteResult<Definition>>,
  cache?: Definition['access'] extends 'public' ? ResponseCache : never,
): Route {
  return {
    method: operation.method,
    path: operation.path.replaceAll(/\{(\w+)\}/g, ':$1'),
    handler: async (request, response) => {
      const input = {
        deviceId: operation.access === 'device' ? parseDeviceId(request) : undefined,
        params: parsePart('path', operation.params, request.params),
        query: parsePart('query', operation.query, request.query),
        body: parsePart('body', operation.body, request.body),
      };
      const loadBody = async (): Promise<ResponseBody> => {
        const result = await handle(input as RouteInput<Definition>);
        return new ResponseBody(JSON.stringify(result) ?? '', 'application/json');
      };
      const body = await (cache ? cache(request.url, loadBody) : loadBody());
      response.setHeader(
        'Cache-Control',
        operation.access === 'public' ? PUBLIC_CACHE_CONTROL : 'no-store',
      );
      if (operation.response) body.send(request, response);
      else response.status(204).end();
    },
  };
}
