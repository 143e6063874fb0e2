import type { Page } from '@playwright/test';

import {
  expect,
  readVoices,
  type ScreenshotState,
  tapButton,
  tapTargets,
} from '../support';

async function openCalibration(page: Page): Promise<void> {
  await tapButton(page, 'Settings');
  await tapButton(page, /^Calibrate latency/);
  await expect(page.getByTestId('tap-pad')).toBeVisible();
}

async function tapAlong(page: Page, tapCount: number): Promise<void> {
  await openCalibration(page);
  await tapButton(page, 'Start');
  await expect.poll(() => readVoices(page)).not.toEqual([]);
  for (let index = 0; index < tapCount; index += 1) {
    await tapTargets(page, page.getByTestId('tap-pad'));
  }
}

export const SCREENSHOTS: ScreenshotState[] = [
  { name: 'estimated', setUp: openCalibration },
  { name: 'measuring', setUp: page => tapAlong(page, 5) },
  { name: 'refused', setUp: page => tapAlong(page, 12) },
  {
    name: 'adjusted',
    async setUp(page) {
      await openCalibration(page);
      await page.evaluate(() =>
        window.preview.audioSession.setRoute('wireless'),
      );
      await tapButton(page, 'Increase delay');
    },
  },
  {
    name: 'audio-failure',
    scenario: 'audio-failure',
    async setUp(page) {
      await openCalibration(page);
      await tapButton(page, 'Start');
      await expect(page.getByText('Can’t play the click')).toBeVisible();
    },
  },
];
