import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  openSavedBeat,
  type ScreenshotState,
  startNewBeat,
  switchTab,
  tapButton,
} from '../support';

async function playGroove(page: Page, name: string): Promise<void> {
  const row = page.getByRole('radio', { name });
  await row.tap();
  await expect(row).not.toHaveAttribute('aria-busy', 'true');
}

async function openGrooves(page: Page): Promise<void> {
  await startNewBeat(page);
  await tapButton(page, 'Grooves');
}

async function openBassPresets(page: Page): Promise<void> {
  await startNewBeat(page);
  await switchTab(page, 'Keys');
  await tapButton(page, /^Bass sound/);
  await expect(page.getByRole('dialog')).toBeVisible();
}

export const SCREENSHOTS: ScreenshotState[] = [
  {
    name: 'grooves',
    scenario: 'pro',
    async setUp(page) {
      await openGrooves(page);
      await playGroove(page, 'Trap');
      await page.getByRole('heading').last().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'grooves-free',
    async setUp(page) {
      await openGrooves(page);
      await playGroove(page, 'Rock');
      await page.getByText('With Pro').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'grooves-replace',
    scenario: 'pro,sample-library',
    async setUp(page) {
      await openSavedBeat(page, 'Sunday Tape');
      await page.getByTestId('section-A').tap();
      await tapButton(page, 'Replace with a groove');
      await expect(getButton(page, 'Tap a groove to hear it')).toBeVisible();
    },
  },
  { name: 'presets-locked', setUp: openBassPresets },
  {
    name: 'presets-loading',
    scenario: 'pro',
    async setUp(page) {
      // The requests are never answered.
      await page.route('**/sounds/upright/**', () => {});
      await openBassPresets(page);
      await page.getByRole('radio', { name: 'Upright' }).tap();
    },
  },
  {
    name: 'presets-channel',
    scenario: 'pro,sample-library',
    async setUp(page) {
      await openSavedBeat(page, 'Sunday Tape');
      await switchTab(page, 'Mixer');
      await tapButton(page, 'Synth effects');
      await expect(page.getByRole('radio', { name: 'Pluck' })).toBeChecked();
    },
  },
];
