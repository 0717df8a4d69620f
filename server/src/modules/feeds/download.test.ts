import { getEventListeners } from 'node:events';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { buildCsvFeed } from '../../../test/feedFiles.js';
import { startLoopbackServer } from '../../../test/loopbackServer.js';
import { downloadFile } from './download.js';
import { decodeText } from './file/decodeText.js';
import { MAX_FILE_BYTES } from './limits.js';
import { openSource } from './openSource.js';

const FEED = buildCsvFeed(3);

function downloadText(url: string) {
  return text(decodeText(openSource(url), 'utf-8'));
}

describe('download', () => {
  it.each([
    ['a gzipped response', gzipSync(FEED)],
    ['a .gz file that is gzipped again', gzipSync(gzipSync(FEED))],
  ])('decompresses %s', async (_, body) => {
    const origin = await startLoopbackServer((_, response) =>
      response.setHeader('content-encoding', 'gzip').end(body),
    );
    expect(await downloadText(origin)).toBe(FEED);
  });

  it('follows a redirect', async () => {
    const origin = await startLoopbackServer((request, response) => {
      if (request.url === '/feed') response.end(FEED);
      else response.writeHead(302, { location: '/feed' }).end();
    });
    expect(await downloadText(origin)).toBe(FEED);
  });

  it('stops after five redirects', async () => {
    const origin = await startLoopbackServer((_, response) =>
      response.writeHead(302, { location: '/' }).end(),
    );
    await expect(downloadText(origin)).rejects.toThrow('Redirected 5 times');
  });

  it('sends userinfo as basic authentication', async () => {
    const origin = await startLoopbackServer((request, response) =>
      response.end(request.headers.authorization),
    );
    expect(await downloadText(origin.replace('//', '//user:key@'))).toBe(
      `Basic ${btoa('user:key')}`,
    );
  });

  it('names only the origin in an error', async () => {
    const origin = await startLoopbackServer((_, response) => response.writeHead(403).end());
    const url = `${origin.replace('//', '//user:secret@')}/apikey/secret?token=secret`;
    await expect(downloadText(url)).rejects.toMatchObject({
      message: `Cannot download ${origin}/…: the server answered HTTP 403`,
    });
  });

  it('fails when the body is shorter than its length', async () => {
    const origin = await startLoopbackServer((_, response) => {
      response.setHeader('content-length', 10_000).write(FEED, () => response.destroy());
    });
    await expect(downloadText(origin)).rejects.toThrow('truncated');
  });

  it('fails when a chunked body ends without its last chunk', async () => {
    const origin = await startLoopbackServer((_, response) =>
      response.write(FEED, () => response.destroy()),
    );
    await expect(downloadText(origin)).rejects.toThrow('truncated');
  });

  it('times out when the server stops sending', async () => {
    const origin = await startLoopbackServer((_, response) => response.write(FEED));
    await expect(text(downloadFile(origin, { idleTimeoutMs: 50 }))).rejects.toThrow('Timeout');
  });

  it('stops listening to the signal once the body ends', async () => {
    const origin = await startLoopbackServer((_, response) => response.end(FEED));
    const { signal } = new AbortController();
    await text(downloadFile(origin, { signal }));
    expect(getEventListeners(signal, 'abort')).toEqual([]);
  });

  it('refuses an announced length above the limit', async () => {
    const origin = await startLoopbackServer((_, response) => {
      response.setHeader('content-length', MAX_FILE_BYTES + 1).write(FEED);
    });
    await expect(downloadText(origin)).rejects.toThrow('larger than the limit');
  });

  it('refuses another protocol without quoting the key', async () => {
    await expect(downloadText('ftp://user:secret@feeds.invalid/feed')).rejects.toMatchObject({
      message: 'Cannot download ftp://feeds.invalid/…: expected an http(s) URL',
    });
  });
});
