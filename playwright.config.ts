import { resolve } from 'node:path';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/node/chromium';

// Each run has a folder of its own, which its workers inherit, so runs can overlap.
process.env.E2E_FOLDER ??= resolve(`.local/e2e/${process.pid}`);

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build.ts',
  outputDir: `${process.env.E2E_FOLDER}/results`,
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 15_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: chromiumOptions(),
  },
});
