import { defineConfig } from '@playwright/test';
import { viewports } from './e2e/support/environment';
import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.scenes.ts',
  timeout: 180_000,
  projects: [
    { name: 'phone', use: { viewport: viewports.phone, deviceScaleFactor: 2 } },
    {
      name: 'tablet',
      use: { viewport: viewports.tabletLandscape, deviceScaleFactor: 1.5 },
    },
  ],
});
