import { SingleBar } from 'cli-progress';

import type { ProgressListener } from '../modules/feeds/openSource.js';

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(1)} MB`;
}

/** Shows how much of a file has been read. cli-progress draws only when stderr is a terminal. */
export async function withProgressBar<Result>(
  operation: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar({
    stream: process.stderr,
    format: '[{bar}] {status} | {duration_formatted}',
    clearOnComplete: true,
    // Otherwise the library turns wrapping off, and Ctrl-C would leave the terminal that way.
    linewrap: true,
  });
  bar.start(1, 0, { status: 'waiting' });
  try {
    return await operation((readBytes, totalBytes) => {
      const totalText = totalBytes ? ` of ${formatMegabytes(totalBytes)}` : '';
      const status = readBytes === totalBytes ? 'saving' : formatMegabytes(readBytes) + totalText;
      bar.update(totalBytes ? readBytes / totalBytes : 0, { status });
    });
  } finally {
    bar.stop();
  }
}
