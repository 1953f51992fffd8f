import { defineConfig, devices } from '@playwright/test';

import { getChromiumOptions } from './dev/stack/getChromiumOptions';
import { stack } from './test/e2e/support/stack';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  // An overlapping request makes the Functions emulator start a process, which takes seconds under load.
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...devices['Pixel 7'],
    baseURL: stack.appUrl,
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    // A request that a service worker answers cannot be intercepted.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
  webServer: stack.isAlreadyRunning
    ? undefined
    : {
        command: 'node --import tsx dev/start.ts --export',
        // The tests rely on the sample catalogue.
        env: { DEV_PORT_OFFSET: String(stack.portOffset), DEV_CATALOGUE_FILE: '' },
        wait: { stdout: /Mitacho is ready/ },
        stdout: 'pipe',
        timeout: 900_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 120_000 },
      },
});
