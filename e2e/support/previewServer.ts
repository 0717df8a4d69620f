import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { SuiteOptions } from './config';
import { exportApp, PLACEHOLDER_API_URL } from './exportApp';
import { ROOT_DIRECTORY } from './paths';

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
};

/** Listens on a free loopback port. */
export async function startHttpServer(listener?: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { server, port, url: `http://127.0.0.1:${port}` };
}

/** Returns the dev entry's web export, as file contents by URL path. */
async function exportPreview(bundleMode: SuiteOptions['bundleMode'], apiUrl: string) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'laqta-preview-'));
  try {
    await exportApp(path.join(ROOT_DIRECTORY, 'dev'), [
      ...['--platform', 'web', '--output-dir', outputDirectory],
      ...(bundleMode === 'development' ? ['--dev', '--no-minify'] : []),
    ]);
    const files = new Map<string, Buffer | string>();
    for (const name of await readdir(outputDirectory, { recursive: true })) {
      if (!path.extname(name)) continue;
      const content = await readFile(path.join(outputDirectory, name));
      files.set(
        `/${name.replaceAll(path.sep, '/')}`,
        name.endsWith('.js') ? String(content).replaceAll(PLACEHOLDER_API_URL, apiUrl) : content,
      );
    }
    return files;
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

/** Serves the browser preview, built to call `apiUrl`. Any unknown path is a link into the app. */
export async function startPreviewServer(bundleMode: SuiteOptions['bundleMode'], apiUrl: string) {
  const files = await exportPreview(bundleMode, apiUrl);
  return startHttpServer((request, response) => {
    const { pathname } = new URL(request.url!, 'http://localhost');
    const filePath = files.has(pathname) ? pathname : '/index.html';
    response.setHeader(
      'Content-Type',
      CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
    );
    response.end(files.get(filePath));
  });
}
