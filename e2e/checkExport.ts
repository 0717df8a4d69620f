// Checks the production export for both phones: npm run check:export
import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exportApp } from './support/exportApp';
import { ROOT_DIRECTORY } from './support/paths';

const PLATFORMS = ['android', 'ios'] as const;
const ANDROID_BYTECODE_LIMIT_MB = 5;
// Source maps name files from the project root, with a leading slash.
const DEVELOPMENT_FILE = /^\/(dev|test|e2e)\//;

async function readJson(...pathSegments: string[]) {
  return JSON.parse(await readFile(path.join(...pathSegments), 'utf8'));
}

async function checkBundle(outputDirectory: string, platform: (typeof PLATFORMS)[number]) {
  const { fileMetadata } = await readJson(outputDirectory, 'metadata.json');
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const sizeMb = (await stat(bundlePath)).size / 1_000_000;
  const sources: string[] = (await readJson(`${bundlePath}.map`)).sources;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode, ${sources.length} files`);

  // With paths in another form, the next check would pass without seeing anything.
  assert(sources.includes('/app/Root.tsx'), `The ${platform} source map lacks /app/Root.tsx`);
  const developmentFiles = sources.filter((source) => DEVELOPMENT_FILE.test(source));
  assert(
    developmentFiles.length === 0,
    `The ${platform} bundle holds ${developmentFiles.join(', ')}`,
  );
  assert(
    platform !== 'android' || sizeMb < ANDROID_BYTECODE_LIMIT_MB,
    `Android's bytecode is ${sizeMb} MB; expected under ${ANDROID_BYTECODE_LIMIT_MB} MB`,
  );
}

async function printFonts(outputDirectory: string) {
  const assets: { name: string; type: string }[] = Object.values(
    await readJson(outputDirectory, 'assetmap.json'),
  );
  const fontNames = assets.filter(({ type }) => /^[ot]tf$/.test(type)).map(({ name }) => name);
  console.log(`Fonts: ${fontNames.sort().join(', ')}`);
}

async function checkExport() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'laqta-export-'));
  try {
    await exportApp(ROOT_DIRECTORY, [
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...['--source-maps', '--dump-assetmap', '--output-dir', outputDirectory],
    ]);
    for (const platform of PLATFORMS) await checkBundle(outputDirectory, platform);
    await printFonts(outputDirectory);
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

checkExport().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
