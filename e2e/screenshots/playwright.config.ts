import { defineConfig } from '@playwright/test';

import { createConfig } from '../support/config';

export default defineConfig(
  createConfig('screenshots', { bundleMode: 'production', hasDemoCatalog: true }),
  // No state changes another's data.
  { fullyParallel: true, workers: '50%', use: { deviceScaleFactor: 2 } },
);
