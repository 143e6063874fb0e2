import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'capture.ts',
  use: {
    ...baseConfig.use,
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE),
  },
});
