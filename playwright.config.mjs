import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/browser.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    // On a busy machine, a click can miss a sheet that is still sliding in.
    reducedMotion: 'reduce',
    trace: 'retain-on-failure',
    launchOptions: getLaunchOptions(),
  },
});
