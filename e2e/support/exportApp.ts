import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from './paths';

export const PLACEHOLDER_API_URL = 'https://api.placeholder.example';

// Metro caches inlined EXPO_PUBLIC_ values in the temporary directory. With a directory of its own,
// an export neither reads another build's API address nor leaves the placeholder for a release.
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/laqta-export');

/** Runs `expo export` for the project in `projectDirectory`, with the placeholder API address. */
export async function exportApp(projectDirectory: string, exportArguments: string[]) {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', ...exportArguments],
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_API_URL: PLACEHOLDER_API_URL,
        TMPDIR: CACHE_DIRECTORY,
        TEMP: CACHE_DIRECTORY,
      },
    },
  );
}
