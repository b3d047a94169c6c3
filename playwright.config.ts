import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { launchOptions, PHONE } from './dev/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // All workers share one database.
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Generous, so that a busy machine fails nothing. Speed is the benchmark's business.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
});
