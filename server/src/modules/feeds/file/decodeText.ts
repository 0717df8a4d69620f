import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { OperatorError } from '../../../lib/errors.js';
import { MAX_FILE_BYTES } from '../limits.js';

export type ByteSource = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Large enough for the first chunk to hold a table's title and header. */
const MIN_CHUNK_BYTES = 65_536;

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new OperatorError(`The file is larger than the limit of ${MAX_FILE_BYTES} bytes`);
  }
}

/** Merges small chunks and enforces the size limit. */
async function* mergeChunks(chunks: ByteSource): AsyncGenerator<Buffer> {
  let pendingChunks: Uint8Array[] = [];
  let byteCount = 0;
  let yieldedByteCount = 0;
  for await (const chunk of chunks) {
    pendingChunks.push(chunk);
    byteCount += chunk.length;
    assertFileSize(byteCount);
    if (byteCount - yieldedByteCount >= MIN_CHUNK_BYTES) {
      yield Buffer.concat(pendingChunks);
      pendingChunks = [];
      yieldedByteCount = byteCount;
    }
  }
  if (pendingChunks.length > 0) yield Buffer.concat(pendingChunks);
}

async function* gunzip(chunks: ByteSource): AsyncGenerator<Buffer> {
  try {
    // The callback has nothing to do, because iteration rethrows the pipeline's error.
    yield* mergeChunks(pipeline(chunks, createGunzip({ chunkSize: MIN_CHUNK_BYTES }), () => {}));
  } catch (error) {
    const isZlibError = error instanceof Error && 'code' in error && /^Z_/.test(String(error.code));
    if (!isZlibError) throw error;
    throw new OperatorError(`The gzip file is truncated or corrupt: ${error.message}`);
  }
}

async function* decompress(chunks: AsyncGenerator<Buffer>): AsyncGenerator<Buffer> {
  const first = await chunks.next();
  if (first.done) return;
  const firstChunk = first.value;
  async function* replayChunks(): AsyncGenerator<Buffer> {
    yield firstChunk;
    yield* chunks;
  }
  const isGzip = firstChunk[0] === 0x1f && firstChunk[1] === 0x8b;
  yield* isGzip ? gunzip(replayChunks()) : replayChunks();
}

/** Yields the text of a plain or gzipped file. Undecodable bytes become U+FFFD. */
export async function* decodeText(bytes: ByteSource, encoding: string): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding);
  const stream = Readable.from(bytes, { objectMode: false });
  try {
    // Twice, for a .gz file that a server sends with `Content-Encoding: gzip`.
    for await (const chunk of decompress(decompress(mergeChunks(stream)))) {
      yield decoder.decode(chunk, { stream: true });
    }
  } finally {
    stream.destroy();
  }
  if (decoder.decode() !== '') {
    throw new OperatorError(
      `The file ends inside a ${decoder.encoding} character: it is truncated, or needs another --encoding`,
    );
  }
}
