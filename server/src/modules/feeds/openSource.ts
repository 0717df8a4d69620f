import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';

import { OperatorError } from '../../lib/errors.js';
import { assertFileSize } from './file/decodeText.js';
import { redactUrl } from './redactUrl.js';
import { toHttpUrl } from './values/link.js';

/** `totalBytes` is undefined for a download of unknown length. */
export type ProgressListener = (readBytes: number, totalBytes: number | undefined) => void;

export interface SourceOptions {
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

export function isUrl(location: string): boolean {
  return /^[a-z][a-z\d+.-]+:\/\//i.test(location);
}

/** Streams the bytes of a file path or an http(s) URL. Nothing is opened before iteration. */
export async function* openSource(
  location: string,
  { signal, onProgress }: SourceOptions = {},
): AsyncGenerator<Uint8Array> {
  let totalBytes: number | undefined;
  let chunks: AsyncIterable<Uint8Array>;
  if (isUrl(location)) {
    if (!toHttpUrl(location)) {
      throw new OperatorError(`Cannot download ${redactUrl(location)}: expected an http(s) URL`);
    }
    // Loaded on demand, to keep the HTTP client out of every other command's start-up.
    const { downloadFile } = await import('./download.js');
    chunks = downloadFile(location, { signal, onSize: (byteCount) => (totalBytes = byteCount) });
  } else {
    const stats = await stat(location);
    if (stats.isDirectory()) throw new OperatorError(`${location} is a directory, not a file`);
    totalBytes = stats.size;
    chunks = createReadStream(location, { signal });
  }

  let readBytes = 0;
  for await (const chunk of chunks) {
    assertFileSize(totalBytes ?? 0);
    readBytes += chunk.length;
    onProgress?.(readBytes, totalBytes);
    yield chunk;
  }
}
