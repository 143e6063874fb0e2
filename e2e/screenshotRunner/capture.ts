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

async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async frameCount => {
    for (let index = 0; index < frameCount; index++) {
      await new Promise(requestAnimationFrame);
    }
  }, LAYOUT_FRAME_COUNT);
}

/** Resizes and recolors one loaded page, which is faster than reloading it. */
async function captureVariants(page: Page, pathPrefix: string): Promise<void> {
  const colorSchemes: ('light' | 'dark')[] = ['light', 'dark'];
  for (const sizeName of sizeNames) {
    const { width, height, fontScale } = SIZES[sizeName];
    await page.setViewportSize({ width, height });
    await page.evaluate(scale => window.preview.setFontScale(scale), fontScale);
    await waitForLayout(page);
    await page.waitForTimeout(TRANSITION_MS);
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      await page.screenshot({
        path: `${pathPrefix}.${sizeName}.${colorScheme}.png`,
        caret: 'initial',
      });
    }
    // The next size starts in the current scheme, which saves one render.
    colorSchemes.reverse();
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
