import './dev/runner/environment';
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  // The emulators can stall on a shared CI machine. A test that needs the retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 150_000,
  expect: { timeout: 20_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'app', testMatch: '*.spec.ts', teardown: 'indexes' },
    { name: 'screenshots', testDir: 'test/screenshots' },
    { name: 'indexes', testMatch: 'indexes.teardown.ts' },
  ],
});
