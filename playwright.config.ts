import { defineConfig } from '@playwright/test';
import { PREVIEW_URL } from './dev/preview/previewAddress';
import { findChromium } from './e2e/support/findChromium';

// Playwright empties its output directory, so concurrent runs need one each.
// Workers load this file again and inherit the id.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: `${__dirname}/test-results/${process.env.PLAYWRIGHT_RUN_ID}`,
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // A test spends much of its time waiting, so a worker occupies about one core.
  workers: '100%',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      // The shell has no interface of its own to start and draw for each test.
      executablePath: findChromium(['chromium-headless-shell']),
      args: [
        '--enable-unsafe-swiftshader',
        // The shell would round each letter's width to a pixel.
        '--font-render-hinting=none',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  webServer: {
    command: 'npm run dev',
    cwd: __dirname,
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
