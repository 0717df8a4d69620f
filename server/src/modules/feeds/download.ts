import got, { HTTPError, RequestError, type PlainResponse } from 'got';

import { OperatorError } from '../../lib/errors.js';
import { redactUrl } from './redactUrl.js';

const MAX_REDIRECT_COUNT = 5;
const CONNECT_TIMEOUT_MS = 30_000;
// Some stores generate the whole feed before they send its first byte.
const IDLE_TIMEOUT_MS = 120_000;

interface DownloadOptions {
  signal?: AbortSignal;
  idleTimeoutMs?: number;
  /** Called when the server announces the length of the body. */
  onSize?: (byteCount: number) => void;
}

function describeRequestError(error: RequestError): string {
  // The message of an HTTPError quotes the URL.
  if (error instanceof HTTPError) return `the server answered HTTP ${error.response.statusCode}`;
  if (error.name === 'ReadError') return `the response is truncated (${error.message})`;
  return error.message || error.code;
}

/** Streams the body of an http(s) URL, still gzipped if it was sent so. */
export async function* downloadFile(
  url: string,
  { signal, idleTimeoutMs = IDLE_TIMEOUT_MS, onSize }: DownloadOptions = {},
): AsyncGenerator<Uint8Array> {
  const request = got.stream(url, {
    signal,
    maxRedirects: MAX_REDIRECT_COUNT,
    timeout: { connect: CONNECT_TIMEOUT_MS, socket: idleTimeoutMs },
    headers: { 'user-agent': 'Laqta feed importer', 'accept-encoding': 'gzip' },
    // The reader decompresses, so that one place detects a cut gzip and limits its size.
    decompress: false,
  });
  request.once('response', ({ headers }: PlainResponse) => {
    if (headers['content-length']) onSize?.(Number(headers['content-length']));
  });
  try {
    yield* request;
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    throw new OperatorError(`Cannot download ${redactUrl(url)}: ${describeRequestError(error)}`);
  } finally {
    // got keeps listening to `signal` after the body ends, and would then emit an unhandled error.
    request.destroy();
  }
}
