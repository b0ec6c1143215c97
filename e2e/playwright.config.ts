import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './support/chromium';

export default defineConfig({
  outputDir: 'test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    {
      name: 'screenshots',
      testDir: 'captures',
      testMatch: '*.ts',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
