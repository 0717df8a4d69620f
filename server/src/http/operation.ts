import type { z } from 'zod';

import type { ProblemCode } from './problem.js';

/** One endpoint's contract: the source of its validation, handler types and OpenAPI entry. */
export interface Operation {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'delete';
  /** An OpenAPI path template, such as `/products/{id}`. */
  path: string;
  /** `public` responses are cacheable. `device` requires `X-Device-Id`; `anonymous` does not. */
  access: 'public' | 'anonymous' | 'device';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Absent for an operation that answers 204. */
  response?: z.ZodType;
  /** The problems that the handler raises, beside those common to all operations. */
  problems?: ProblemCode[];
}

export function defineOperation<const Definition extends Operation>(
  definition: Definition,
): Definition {
  return definition;
}
