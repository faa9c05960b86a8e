import { defineConfig } from '@playwright/test';
import { getChromiumOptions, PHONE_CONTEXT } from './dev/chromium';

export default defineConfig({
  // The sweeps over all screens are too long for `npm test`; `.ci/run` adds them.
  projects: [
    { name: 'stories', testDir: 'test/browser' },
    { name: 'screens', testDir: 'test/screens' },
  ],
  globalSetup: './test/harness/test-databases.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_CONTEXT,
    launchOptions: getChromiumOptions(),
    actionTimeout: 15_000,
    // Precaching costs a second per test, so only the tests of offline use allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
