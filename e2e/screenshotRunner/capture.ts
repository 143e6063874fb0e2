import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { openApp, test, type ScreenshotState } from '../support';
import { parseSizeNames, SIZES } from './sizes';

const STATES_DIRECTORY = path.join(__dirname, '../screenshots');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** Longer than the app's longest transition, 260 ms. */
const TRANSITION_MS = 300;
/** A resize takes a frame each to measure, to render and to draw. */
const LAYOUT_FRAME_COUNT = 4;

const sizeNames = parseSizeNames(process.env.SCREENSHOT_SIZES ?? 'phone');

async function waitForTransitions(page: Page): Promise<void> {
  await page.waitForTimeout(TRANSITION_MS);
  for (let index = 0; index < LAYOUT_FRAME_COUNT; index++) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** Resizes and recolors one loaded page, which is faster than reloading it. */
async function captureVariants(page: Page, pathPrefix: string): Promise<void> {
  for (const sizeName of sizeNames) {
    const { width, height, fontScale } = SIZES[sizeName];
    await page.setViewportSize({ width, height });
    await page.evaluate(scale => window.preview.setFontScale(scale), fontScale);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForTransitions(page);
      await page.screenshot({
        path: `${pathPrefix}.${sizeName}.${colorScheme}.png`,
      });
    }
  }
}

for (const fileName of readdirSync(STATES_DIRECTORY)) {
  const area = path.parse(fileName).name;
  const states: ScreenshotState[] = require(
    path.join(STATES_DIRECTORY, fileName),
  ).SCREENSHOTS;

  for (const { name, scenario, setUp } of states) {
    test(`${area}/${name}`, async ({ page }) => {
      await openApp(page, scenario);
      await setUp(page);
      await captureVariants(page, path.join(OUTPUT_DIRECTORY, area, name));
    });
  }
}
