import type { ProblemCode } from './types';

/** Holds no URL and no header, because both can carry the device id. */
abstract class ApiError extends Error {
  constructor(
    message: string,
    readonly code?: ProblemCode,
  ) {
    super(message);
  }
}

/** No network, a timeout, a 429, a 5xx, or a reply from something else, such as a Wi-Fi portal. */
export class UnreachableError extends ApiError {
  override readonly name: string = 'UnreachableError';
}

/** A 429 or a 5xx: the phone's connection works. */
export class ServerError extends UnreachableError {
  override readonly name = 'ServerError';
}

/** A 4xx problem from the API: repeating the request gives the same answer. */
export class RefusalError extends ApiError {
  override readonly name = 'RefusalError';
}

export function hasProblemCode(error: unknown, code: ProblemCode): boolean {
  return error instanceof ApiError && error.code === code;
}
