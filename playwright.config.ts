import { defineConfig } from '@playwright/test';

import { createConfig } from './e2e/support/config';

// The development bundle, because React and React Native log their warnings only there.
export default defineConfig(
  createConfig('tests', { bundleMode: 'development', hasDemoCatalog: false }),
);
