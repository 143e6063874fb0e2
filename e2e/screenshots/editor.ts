import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  reloadApp,
  type ScreenshotState,
  startNewBeat,
  tapButton,
  tapTargets,
  touchDown,
} from '../support';

async function openPads(page: Page): Promise<void> {
  await startNewBeat(page);
  await expect(page.getByTestId('editor-status')).not.toHaveText('Loading');
}

async function openTempoSheet(page: Page): Promise<void> {
  await openPads(page);
  await tapTargets(page, page.getByTestId('bpm-value'));
  await expect(page.getByLabel('Tempo in BPM')).toBeVisible();
}

async function playAlong(page: Page): Promise<void> {
  await tapButton(page, 'Play');
  await expect(page.getByTestId('editor-status')).not.toHaveText('Loading');
  await tapTargets(
    page,
    page.getByTestId('pad-snare'),
    page.getByTestId('pad-kick'),
  );
  await expect(getButton(page, /^Keep what I played/)).toBeVisible();
}

async function waitForFailure(page: Page): Promise<void> {
  await startNewBeat(page);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
}

async function openWhileLoading(page: Page): Promise<void> {
  // The requests are never answered.
  await page.route('**/sounds/**', () => {});
  await reloadApp(page);
  await startNewBeat(page);
  await expect(page.getByTestId('editor-status')).toHaveText('Loading');
}

export const SCREENSHOTS: ScreenshotState[] = [
  { name: 'first-use', setUp: startNewBeat },
  {
    name: 'count-in',
    async setUp(page) {
      await openTempoSheet(page);
      await page.getByLabel('Tempo in BPM').fill('40');
      await tapButton(page, 'Set tempo');
      await tapButton(page, /^Count-in/);
      await tapButton(page, 'Record');
      await expect(page.getByLabel('Counting in')).toBeVisible();
    },
  },
  {
    name: 'recording',
    scenario: 'pro',
    async setUp(page) {
      await openPads(page);
      await tapButton(page, 'Play');
      await tapButton(page, 'Record');
      await touchDown(
        page,
        page.getByTestId('pad-kick'),
        page.getByTestId('pad-hatClosed'),
      );
    },
  },
  {
    name: 'capture-offer',
    async setUp(page) {
      await openPads(page);
      await playAlong(page);
    },
  },
  {
    name: 'capture-discarded',
    async setUp(page) {
      await openPads(page);
      await playAlong(page);
      await tapButton(page, 'Discard what I played');
      await expect(getButton(page, 'Undo discard')).toBeVisible();
    },
  },
  {
    name: 'capture-sheet',
    async setUp(page) {
      await openPads(page);
      await playAlong(page);
      await tapButton(page, 'Back');
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'capture-locked',
    scenario: 'pro',
    async setUp(page) {
      await openPads(page);
      await page.getByTestId('kit-trap').tap();
      await page.evaluate(() => window.preview.billing.expireSubscription());
      await expect(getButton(page, 'Record, locked')).toBeVisible();
      await playAlong(page);
    },
  },
  {
    name: 'repeat',
    async setUp(page) {
      await openPads(page);
      await page.getByRole('checkbox', { name: 'Repeat' }).tap();
      await touchDown(page, page.getByTestId('pad-hatClosed'));
    },
  },
  {
    name: 'long-name',
    async setUp(page) {
      await openPads(page);
      await tapButton(page, 'Save');
      const sheet = page.getByRole('dialog');
      await sheet
        .getByRole('textbox')
        .fill('Sunday morning at the harbor, 2nd draft');
      await sheet.getByRole('button', { name: 'Save' }).tap();
      await expect(sheet).toBeHidden();
    },
  },
  { name: 'tempo', setUp: openTempoSheet },
  {
    name: 'tempo-error',
    async setUp(page) {
      await openTempoSheet(page);
      await page.getByLabel('Tempo in BPM').fill('fast');
      await tapButton(page, 'Set tempo');
    },
  },
  {
    name: 'tempo-prompt',
    async setUp(page) {
      await openTempoSheet(page);
      await expect(page.getByLabel('Tempo in BPM')).toBeFocused();
      await page.keyboard.type('97');
      await tapButton(page, 'Close');
    },
  },
  { name: 'audio-failure', scenario: 'audio-failure', setUp: waitForFailure },
  { name: 'sample-failure', scenario: 'sample-failure', setUp: waitForFailure },
  { name: 'loading', setUp: openWhileLoading },
  {
    name: 'loading-reduced-motion',
    async setUp(page) {
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await openWhileLoading(page);
    },
  },
  {
    name: 'draft-not-saved',
    scenario: 'storage-full',
    async setUp(page) {
      await openPads(page);
      await tapButton(page, 'Increase tempo');
      await expect(page.getByTestId('editor-status')).toHaveText('Not saved');
    },
  },
  {
    name: 'render-error',
    async setUp(page) {
      // Without this class, rendering the pads throws, and React logs the error.
      await page.evaluate(
        'CanvasKit.PictureRecorder = undefined; console.error = () => {}',
      );
      await tapButton(page, 'New Beat');
      await expect(page.getByText('Something went wrong')).toBeVisible();
    },
  },
];
