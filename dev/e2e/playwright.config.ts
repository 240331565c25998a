import { join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { chromiumOptions, PHONE } from '../harness/chromium';
import { LOCAL } from '../harness/paths';

// Workers load this file again and must agree with the runner on the folder.
process.env.TEST_RUN ??= String(process.pid);

export default defineConfig({
  globalSetup: '../harness/buildOnce.ts',
  metadata: { build: 'production' },
  outputDir: join(LOCAL, 'test-results', process.env.TEST_RUN),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
