import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { ROOT_DIRECTORY } from './paths';

export interface SuiteOptions {
  bundleMode: 'development' | 'production';
  hasDemoCatalog: boolean;
}

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser'];

function findChromium() {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  return directories
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
    .find((file) => existsSync(file));
}

/** Returns the configuration of the suite in `e2e/<suiteName>/`. */
export function createConfig(suiteName: string, options: SuiteOptions): PlaywrightTestConfig {
  const executablePath = process.env.CHROMIUM_PATH || findChromium();

  return {
    testDir: path.join(ROOT_DIRECTORY, 'e2e', suiteName),
    outputDir: path.join(ROOT_DIRECTORY, 'test-results', suiteName),
    globalSetup: path.join(__dirname, 'globalSetup.ts'),
    globalTeardown: path.join(__dirname, 'globalTeardown.ts'),
    metadata: options,
    // The tests share one database.
    workers: 1,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 180_000,
    expect: { timeout: 30_000 },
    use: {
      // Without a Chromium, Playwright looks for an installed Google Chrome.
      channel: executablePath ? undefined : 'chrome',
      launchOptions: {
        executablePath,
        // Also covers the browser's own requests, which no route can block.
        args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
      },
      viewport: { width: 390, height: 844 },
      hasTouch: true,
      locale: 'ar-SA',
      timezoneId: 'Asia/Riyadh',
      actionTimeout: 30_000,
      screenshot: 'only-on-failure',
    },
  };
}
