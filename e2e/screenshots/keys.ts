import type { Page } from '@playwright/test';

import {
  expect,
  getPoint,
  type ScreenshotState,
  startNewBeat,
  switchTab,
  tapButton,
  touchDown,
} from '../support';

async function openKeys(page: Page): Promise<void> {
  await startNewBeat(page);
  await switchTab(page, 'Keys');
}

async function selectScale(page: Page): Promise<void> {
  await openKeys(page);
  await tapButton(page, /^Scale lock/);
  await page.getByRole('radio', { name: 'pentatonic' }).tap();
  await page.getByRole('radio', { name: 'F sharp' }).tap();
}

export const SCREENSHOTS: ScreenshotState[] = [
  { name: 'free', setUp: openKeys },
  {
    name: 'chord',
    scenario: 'pro',
    async setUp(page) {
      await openKeys(page);
      await page.getByTestId('instrument-epiano').tap();
      const points = [48, 51, 55].map(midiNote =>
        getPoint(page.getByTestId(`key-${midiNote}`), 0.5, 0.8),
      );
      await touchDown(page, ...(await Promise.all(points)));
    },
  },
  {
    name: 'chord-pads',
    scenario: 'pro',
    async setUp(page) {
      await openKeys(page);
      await page.getByTestId('instrument-epiano').tap();
      await page.getByTestId('mode-chords').tap();
      await expect(page.getByTestId('editor-status')).not.toHaveText('Loading');
      await touchDown(page, page.getByTestId('chord-3'));
    },
  },
  {
    name: 'chord-roots',
    async setUp(page) {
      await openKeys(page);
      await page.getByTestId('mode-chords').tap();
    },
  },
  {
    name: 'ninths',
    scenario: 'pro',
    async setUp(page) {
      await selectScale(page);
      await tapButton(page, 'Done');
      await page.getByTestId('instrument-synth').tap();
      await page.getByTestId('mode-chords').tap();
      await page.getByRole('radio', { name: 'Ninth' }).tap();
    },
  },
  { name: 'scale-sheet', setUp: selectScale },
  {
    name: 'scale-locked',
    async setUp(page) {
      await selectScale(page);
      await tapButton(page, 'Done');
      await expect(page.getByRole('dialog')).toBeHidden();
    },
  },
];
