import { defineConfig } from '@playwright/test';

import browserTests from '../e2e/playwright.config';

export default defineConfig(browserTests, {
  testMatch: 'scenes/*.ts',
  metadata: { build: 'development' },
  timeout: 400_000,
  use: {
    contextOptions: {},
    deviceScaleFactor: Number(process.env.SCALE ?? 1),
  },
});
