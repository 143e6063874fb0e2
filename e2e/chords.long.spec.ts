import type { Page } from '@playwright/test';

import type { Beat } from '../src/core/beat';
import {
  countTouches,
  expect,
  getPoint,
  openApp,
  startNewBeat,
  switchTab,
  tapButton,
  test,
  touchDown,
  touchUp,
} from './support';

/** Short, so that a slow machine still plays all four within the section's 8 s. */
const CHORD_DURATION_MS = 400;

/** The pitches of each E-Piano chord in the draft, in time order. */
async function readChords(page: Page): Promise<number[][]> {
  const draft = await page.evaluate(() =>
    window.preview.storage.getItem('draft'),
  );
  const beat: Beat | null = JSON.parse(draft ?? 'null');
  const notes = beat?.sections[0].notes.epiano ?? [];
  const ticks = [...new Set(notes.map(note => note.tick))].sort(
    (a, b) => a - b,
  );
  return ticks.map(tick =>
    notes
      .filter(note => note.tick === tick)
      .map(note => note.midiNote)
      .sort(),
  );
}

test('a four-chord progression takes nine touches from an empty four-bar section', async ({
  page,
}) => {
  await openApp(page, 'pro');
  await startNewBeat(page);
  await switchTab(page, 'Sequencer');
  await tapButton(page, 'Increase length');
  await tapButton(page, 'Increase length');
  await switchTab(page, 'Pads');
  const readTouchCount = await countTouches(page);

  await switchTab(page, 'Keys');
  await page.getByTestId('instrument-epiano').tap();
  await page.getByTestId('mode-chords').tap();
  const points = await Promise.all(
    [0, 5, 2, 6].map(index => getPoint(page.getByTestId(`chord-${index}`))),
  );
  await tapButton(page, 'Record');
  await expect(page.getByTestId('editor-status')).toHaveText('Recording');
  for (const point of points) {
    await touchDown(page, point);
    await page.waitForTimeout(CHORD_DURATION_MS);
    await touchUp(page);
  }
  await tapButton(page, 'Stop');

  await expect
    .poll(() => readChords(page))
    .toEqual([
      [55, 58, 60, 63],
      [55, 56, 60, 63],
      [55, 58, 62, 63],
      [56, 58, 62, 65],
    ]);
  expect(await readTouchCount()).toBe(9);
});
