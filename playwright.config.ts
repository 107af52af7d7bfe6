import { defineConfig } from '@playwright/test';
import {
  findChromium,
  previewEnvironment,
  previewUrl,
  serverEnvironment,
  serverUrl,
  timeZone,
  viewports,
} from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: 'build/e2e/results',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: viewports.phone,
    timezoneId: timeZone,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      name: 'server',
      command:
        'go -C server build -o ../build/e2e/server ./dev && exec build/e2e/server',
      url: `${serverUrl}/readyz`,
      env: serverEnvironment,
      timeout: 600_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
    {
      name: 'preview',
      command: 'vite build --logLevel error && vite preview',
      url: previewUrl,
      env: previewEnvironment,
      timeout: 300_000,
    },
  ],
});
