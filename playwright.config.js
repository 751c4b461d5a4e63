import {defineConfig} from '@playwright/test';
import {createLaunchOptions} from './e2e/support/chromium';
import {
  PHONE_VIEWPORT,
  SCREENSHOT_VARIANTS,
} from './e2e/support/screenshotVariants.mjs';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    actionTimeout: 15_000,
    launchOptions: createLaunchOptions(),
    locale: 'en-US',
    viewport: PHONE_VIEWPORT,
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js'},
    {
      name: 'benchmark',
      testDir: 'dev/benchmark/app',
      testMatch: '*.bench.js',
      timeout: 600_000,
    },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, options]) => ({
      name,
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.js',
      use: {deviceScaleFactor: 2, ...options},
    })),
  ],
});
