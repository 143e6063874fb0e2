import type { Page } from '@playwright/test';

import {
  clearVoices,
  dragTouch,
  expect,
  getButton,
  getPoint,
  longPress,
  openApp,
  openSavedBeat,
  readVoices,
  reloadApp,
  startNewBeat,
  switchTab,
  tapButton,
  tapTargets,
  test,
  waitForSheetToClose,
} from './support';

/** Inside a sharp, and left of the sharp that covers the center of a natural. */
const NOTE_KEY_POSITION = { x: 12, y: 80 };

async function openSequencer(page: Page, name: string): Promise<void> {
  await openSavedBeat(page, name);
  await switchTab(page, 'Sequencer');
}

async function openEmptySequencer(page: Page): Promise<void> {
  await openApp(page);
  await startNewBeat(page);
  await switchTab(page, 'Sequencer');
}

/** The center of a drum cell of the grid. */
async function getCellPoint(page: Page, rowId: string, column: number) {
  const { y } = await getPoint(page.getByTestId(`row-label-${rowId}`));
  const box = await page.getByTestId('drum-grid').boundingBox();
  if (box === null) {
    throw new Error('drum-grid is not visible.');
  }
  return { x: box.x + (box.width * (column + 0.5)) / 16, y };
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
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).tap();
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
  await page.getByRole('radio', { name: '2 bars' }).tap();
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
  await page.getByRole('radio', { name: '2 bars' }).tap();
  await page.getByRole('tab', { name: 'Bar 2' }).tap();
  await addNotes('E-Piano', 20, [60, 63, 70]);

  await switchTab(page, 'Mixer');
  await clearVoices(page);
  await expect.poll(listPlayedFiles).toMatch(/kick.*bass.*(epiano.*){3}/);
  await switchTab(page, 'Sequencer');
  await expect(getButton(page, 'E-Piano, step 21, on')).toContainText('C+2');
  await page.getByTestId('row-label-bass').tap();
  await expect(getButton(page, 'Bass, step 19, on')).toContainText('Eb2');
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

test('scrolling and swiping change no step', async ({ page }) => {
  await openEmptySequencer(page);
  const start = await getCellPoint(page, 'clap', 4);
  await dragTouch(page, start, { x: start.x + 120, y: start.y });
  await dragTouch(page, start, { x: start.x, y: start.y - 150 });
  await expect(page.getByTestId('row-label-kick')).not.toBeInViewport();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a long-press on an empty cell of the scrolled grid makes a roll', async ({
  page,
}) => {
  await openEmptySequencer(page);
  const cell = await getCellPoint(page, 'shaker', 12);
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

test('playback causes no React commit', async ({ page }) => {
  // React reports every commit to this hook, in its production build too.
  await page.addInitScript(`
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => { window.commitCount += 1; },
    };
  `);
  async function readCommitCountAfter(voiceCount: number) {
    await expect
      .poll(async () => (await readVoices(page)).length, { timeout: 30_000 })
      .toBeGreaterThan(voiceCount);
    return page.evaluate<number>('window.commitCount');
  }

  await openApp(page, 'save-limit');
  await openSequencer(page, 'Stairwell');
  await tapButton(page, 'Play');
  const commitCount = await readCommitCountAfter(20);
  expect(commitCount).toBeGreaterThan(0);
  await clearVoices(page);
  expect(await readCommitCountAfter(20)).toBe(commitCount);
});
