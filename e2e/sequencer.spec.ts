import type { Page } from '@playwright/test';

import {
  clearVoices,
  countTouches,
  dragTouch,
  expect,
  getButton,
  getCellPoint,
  longPress,
  openApp,
  openEmptySequencer,
  openSequencer,
  readVoices,
  recordCommits,
  reloadApp,
  selectRow,
  switchTab,
  takeCommits,
  tapButton,
  tapTargets,
  test,
  touchDown,
  touchMove,
  touchUp,
} from './support';

const SCROLL_SETTLE_MS = 300;

/** The gray level on screen at `point`, from 0 to 255. */
async function readBrightness(page: Page, point: { x: number; y: number }) {
  const png = await page.screenshot({
    clip: { ...point, width: 1, height: 1 },
  });
  return page.evaluate(
    async bytes => {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context?.drawImage(bitmap, 0, 0);
      return context?.getImageData(0, 0, 1, 1).data[0];
    },
    [...png],
  );
}

test('acceptance check 5: a ghost step is dimmed, and stays ghost after saving, restarting and reopening', async ({
  page,
}) => {
  await openApp(page, 'save-limit');
  await openSequencer(page, 'Kitchen Disco');
  const cell = await getCellPoint(page, 'kick', 2);
  await tapTargets(page, cell);
  await expect.poll(() => readBrightness(page, cell)).toBe(0);
  await tapTargets(page, cell);
  await expect(getButton(page, 'Kick, step 3, ghost')).toBeVisible();
  await expect.poll(() => readBrightness(page, cell)).toBe(0xa6);

  await tapButton(page, 'Save');
  await tapButton(page.getByRole('dialog'), 'Save');
  await expect(page.getByText('Beat saved')).toBeVisible();
  await reloadApp(page);
  await expect(page.getByTestId('beat-row')).toHaveCount(3);
  await expect(page.getByTestId('draft-card')).toBeHidden();
  await openSequencer(page, 'Kitchen Disco');
  await expect(getButton(page, 'Kick, step 3, ghost')).toBeVisible();
});

test('acceptance check 6: bar 2 equals bar 1, and the playhead reaches it', async ({
  page,
}) => {
  await openEmptySequencer(page);
  await page.getByTestId('step-button-4').tap();
  await tapButton(page, 'Increase length');
  await page.getByRole('tab', { name: 'Bar 2' }).tap();
  await expect(getButton(page, 'Kick, step 21, on')).toBeVisible();

  await tapButton(page, 'Play');
  for (const testId of ['playing-bar-marker', 'playhead']) {
    await expect(page.getByTestId(testId)).toHaveCSS('opacity', '1');
  }
});

test('the selected row is back in view after a visit to another tab', async ({
  page,
}) => {
  await openEmptySequencer(page);
  await page.getByTestId('row-label-cowbell').tap();
  await switchTab(page, 'Pads');
  await switchTab(page, 'Sequencer');
  await expect(page.getByTestId('row-label-cowbell')).toBeInViewport();
});

test('scrolling changes no step', async ({ page }) => {
  await openEmptySequencer(page);
  const start = await getCellPoint(page, 'clap', 4);
  await dragTouch(page, start, { x: start.x, y: start.y - 150 });
  await expect(page.getByTestId('row-label-kick')).not.toBeInViewport();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a long-press on an empty cell of the scrolled grid makes a roll', async ({
  page,
}) => {
  await openEmptySequencer(page);
  const cell = await getCellPoint(page, 'shaker', 12);
  // A touch during a scroll only stops it.
  await page.waitForTimeout(SCROLL_SETTLE_MS);
  await longPress(page, cell, page.getByText('Shaker · step 13'));
  await clearVoices(page);
  await page.getByRole('radio', { name: '3 hits' }).tap();
  await expect.poll(() => readVoices(page)).toHaveLength(3);
  await tapButton(page, 'Done');
  await expect(getButton(page, 'Shaker, step 13, on')).toContainText('×3');
});

test('a groove is heard and then used, in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openEmptySequencer(page);
  await tapButton(page, 'Starter grooves');
  await page.getByRole('radio', { name: 'House' }).tap();
  await expect.poll(() => readVoices(page)).not.toEqual([]);
  await tapButton(page, 'Use House');
  await expect(page.getByTestId('bpm-value')).toContainText('124');
  await expect(page.getByTestId('row-label-bass')).toBeInViewport();
});

test('two overlapping thumb taps both register', async ({ page }) => {
  await openEmptySequencer(page);
  await tapTargets(
    page,
    await getCellPoint(page, 'snare', 4),
    await getCellPoint(page, 'snare', 12),
  );
  await expect(getButton(page, 'Snare, step 5, on')).toBeVisible();
  await expect(getButton(page, 'Snare, step 13, on')).toBeVisible();
});

test('sixteen hats take two touches on the large buttons, and one undo', async ({
  page,
}) => {
  await openEmptySequencer(page);
  await tapButton(page, 'Increase length');
  await tapButton(page, 'Increase length');
  const readTouchCount = await countTouches(page);
  await selectRow(page, 'hatClosed');
  await touchDown(page, page.getByTestId('step-button-0'));
  for (const index of [3, 7, 15, 8]) {
    await touchMove(page, page.getByTestId(`step-button-${index}`));
  }
  await touchUp(page);
  const hats = page.getByRole('button', { name: /^Hat, step \d+, on$/ });
  await expect(hats).toHaveCount(16);
  expect(await readTouchCount()).toBe(2);
  await tapButton(page, 'Undo');
  await expect(hats).toHaveCount(0);
});

test('playback causes no React commit', async ({ page }) => {
  async function waitForVoices() {
    await clearVoices(page);
    await expect
      .poll(async () => (await readVoices(page)).length)
      .toBeGreaterThan(20);
  }

  await recordCommits(page);
  await openApp(page, 'save-limit');
  await openSequencer(page, 'Stairwell');
  await tapButton(page, 'Play');
  await waitForVoices();
  expect(await takeCommits(page)).not.toEqual([]);
  await waitForVoices();
  expect(await takeCommits(page)).toEqual([]);
});
