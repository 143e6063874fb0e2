import type { Page } from '@playwright/test';

import {
  clearVoices,
  dragTouch,
  expect,
  getButton,
  getCellPoint,
  getPoint,
  longPress,
  openApp,
  openSequencer,
  readVoices,
  recordCommits,
  reloadApp,
  selectRow,
  startNewBeat,
  switchTab,
  takeCommits,
  tapButton,
  tapTargets,
  test,
  touchDown,
  touchMove,
  touchUp,
  waitForSheetToClose,
} from './support';

/** Inside a sharp, and left of the sharp that covers the center of a natural. */
const NOTE_KEY_POSITION = { x: 12, y: 80 };
const SCROLL_SETTLE_MS = 300;

async function openEmptySequencer(page: Page): Promise<void> {
  await openApp(page);
  await openSequencer(page);
}

/** Counts the fingers that touch the page from now on. */
async function countTouches(page: Page): Promise<() => Promise<number>> {
  await page.evaluate(`
    window.touchCount = 0;
    addEventListener('pointerdown', () => { window.touchCount += 1; }, true);
  `);
  return () => page.evaluate<number>('window.touchCount');
}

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

test('builds a two-bar beat with bass and chords without stopping the loop', async ({
  page,
}) => {
  async function addNotes(rowName: string, index: number, midiNotes: number[]) {
    await tapButton(page, 'Add row');
    await page.getByRole('dialog').getByRole('button', { name: rowName }).tap();
    await waitForSheetToClose(page);
    const stepButton = getButton(page, `${rowName}, step ${index + 1}, off`);
    await longPress(page, stepButton, page.getByRole('dialog'));
    for (const midiNote of midiNotes) {
      const key = page.getByTestId(`note-key-${midiNote}`);
      await key.tap({ position: NOTE_KEY_POSITION });
    }
    await tapButton(page, 'Done');
    await waitForSheetToClose(page);
  }
  async function listPlayedFiles() {
    const voices = await readVoices(page);
    return voices.map(({ sampleFile }) => sampleFile).join();
  }

  await openApp(page, 'pro');
  await startNewBeat(page);
  await tapButton(page, 'Play');
  await switchTab(page, 'Sequencer');
  await tapButton(page, 'Kick, step 1, off');
  await addNotes('Bass', 2, [39]);
  await tapButton(page, 'Increase length');
  await page.getByRole('tab', { name: 'Bar 2' }).tap();
  await addNotes('E-Piano', 20, [60, 63, 70]);

  await switchTab(page, 'Mixer');
  await clearVoices(page);
  await expect.poll(listPlayedFiles).toMatch(/kick.*finger.*(tine.*){3}/);
  await switchTab(page, 'Sequencer');
  await expect(getButton(page, 'E-Piano, step 21, on')).toHaveAttribute(
    'aria-valuetext',
    /^C4, E flat 4, B flat 4/,
  );
  await selectRow(page, 'bass');
  await expect(getButton(page, 'Bass, step 19, on')).toHaveAttribute(
    'aria-valuetext',
    /^E flat 2/,
  );
  await expect(getButton(page, 'Stop')).toBeVisible();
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

test('a double tap on the folded drums edits no cell that appears under it', async ({
  page,
}) => {
  await openApp(page, 'save-limit');
  await openSequencer(page, 'Night Bus');
  await selectRow(page, 'bass');
  const point = await getPoint(page.getByTestId('row-label-drums'));
  await tapTargets(page, point);
  await expect(page.getByTestId('drum-grid')).toBeVisible();
  await tapTargets(page, point);
  await selectRow(page, 'snare');
  await expect(getButton(page, 'Undo')).toBeDisabled();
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

for (const [width, height] of [
  [390, 844],
  [360, 640],
  [844, 390],
] as const) {
  test.describe(`at ${width}×${height}`, () => {
    test.use({ viewport: { width, height } });

    test('sixteen hats take one touch on the grid', async ({ page }) => {
      await openEmptySequencer(page);
      const start = await getCellPoint(page, 'hatClosed', 0);
      const end = await getCellPoint(page, 'hatClosed', 15);
      const readTouchCount = await countTouches(page);
      await dragTouch(page, start, end);
      await expect(
        page.getByRole('button', { name: /^Hat, step \d+, on$/ }),
      ).toHaveCount(16);
      expect(await readTouchCount()).toBe(1);
    });

    test('a transposition takes three touches', async ({ page }) => {
      await openApp(page, 'save-limit');
      await openSequencer(page, 'Night Bus');
      const readTouchCount = await countTouches(page);
      await selectRow(page, 'bass');
      await tapButton(page, 'Row tools');

      await tapButton(page, 'Increase transpose');
      expect(await readTouchCount()).toBe(3);

      await tapButton(page, 'Done');
      await waitForSheetToClose(page);
      // A short screen shows the row's steps only outside the piano roll.
      if (height < 844) {
        await tapButton(page, 'All rows');
      }
      await expect(page.getByTestId('step-button-0')).toHaveAttribute(
        'aria-valuetext',
        /^C sharp 2/,
      );
    });

    test('dragging a note causes no React commit until it is dropped, and is one undo entry', async ({
      page,
    }) => {
      await recordCommits(page);
      await openEmptySequencer(page);
      await tapButton(page, 'Add row');
      await tapButton(page.getByRole('dialog'), /^Bass/);
      await waitForSheetToClose(page);
      const roll = page.getByTestId('piano-roll');
      const start = await getPoint(roll, 0.3, 0.55);
      await tapTargets(page, start);
      await expect(getButton(page, 'Delete note')).toBeEnabled();
      await tapButton(page, 'Lengthen note');
      await tapButton(page, 'Lengthen note');
      const startImage = await roll.screenshot();
      await clearVoices(page);
      await takeCommits(page);

      await touchDown(page, start);
      for (let offset = 5; offset <= 80; offset += 5) {
        await touchMove(page, { x: start.x + offset, y: start.y - offset });
      }
      await expect.poll(() => roll.screenshot()).not.toEqual(startImage);
      expect((await readVoices(page)).length).toBeGreaterThan(2);
      expect(await takeCommits(page)).toEqual([]);
      await touchUp(page);

      await tapButton(page, 'Undo');
      await tapTargets(page, start);
      await expect.poll(() => roll.screenshot()).toEqual(startImage);
    });
  });
}

test('playback causes no React commit', async ({ page }) => {
  async function waitForVoices() {
    await clearVoices(page);
    await expect
      .poll(async () => (await readVoices(page)).length, { timeout: 30_000 })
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
