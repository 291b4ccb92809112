import './dev/runner/environment';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 3,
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
