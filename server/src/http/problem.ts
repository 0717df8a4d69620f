import { STATUS_CODES } from 'node:http';

import { z } from 'zod';

export const PROBLEM_STATUSES = {
  invalid_request: 400,
  invalid_device_id: 400,
  device_mismatch: 403,
  route_not_found: 404,
  product_not_found: 404,
  watchlist_full: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
} as const;

export const PROBLEM_MEDIA_TYPE = 'application/problem+json';

export type ProblemCode = keyof typeof PROBLEM_STATUSES;

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(PROBLEM_STATUSES) as ProblemCode[]),
    detail: z.string(),
  })
  .meta({ id: 'Problem' });

/** An error that the API answers as `application/problem+json` (RFC 9457). */
export class ProblemError extends Error {
  override readonly name = 'ProblemError';

  constructor(
    readonly code: ProblemCode,
    detail: string,
  ) {
    super(detail);
  }
}

export function toProblemBody({ code, message }: ProblemError): z.infer<typeof problemSchema> {
  const status = PROBLEM_STATUSES[code];
  return { title: STATUS_CODES[status] ?? code, status, code, detail: message };
}
