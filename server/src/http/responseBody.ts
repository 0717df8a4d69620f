import { hash } from 'node:crypto';
import { constants, gzipSync } from 'node:zlib';

import type { Request, Response } from 'express';

/** A smaller body fits one packet anyway. */
const MIN_COMPRESSED_LENGTH = 1400;

/**
 * A body with its ETag and gzip form, each computed once, so that a cached one costs nothing to
 * send again. Compression middleware would compress it anew for every request.
 */
export class ResponseBody {
  private readonly etag: string;
  private gzippedText: Buffer | undefined;

  constructor(
    private readonly text: string,
    private readonly mediaType: 'application/json' | 'text/html',
  ) {
    this.etag = `W/"${hash('sha1', text, 'base64url')}"`;
  }

  /** Express answers 304 instead when the request holds the ETag. */
  send(request: Request, response: Response): void {
    response.setHeader('Content-Type', `${this.mediaType}; charset=utf-8`);
    response.setHeader('ETag', this.etag);
    response.vary('Accept-Encoding');
    if (this.text.length < MIN_COMPRESSED_LENGTH || !request.acceptsEncodings('gzip')) {
      response.send(this.text);
      return;
    }
    this.gzippedText ??= gzipSync(this.text, { level: constants.Z_BEST_SPEED });
    response.setHeader('Content-Encoding', 'gzip');
    response.send(this.gzippedText);
  }
}
