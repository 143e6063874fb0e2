import type { Page } from '@playwright/test';

import {
  expect,
  getPoint,
  openApp,
  readVoices,
  startNewBeat,
  test,
  touchCancel,
  touchDown,
  touchMove,
  touchUp,
} from './support';

/** Longer than the scheduler looks ahead. */
const SETTLE_MS = 800;

/** The voices that have not been cancelled. */
async function readHits(page: Page) {
  return (await readVoices(page)).filter(
    ({ startTimeSeconds, stopTimeSeconds = Infinity }) =>
      stopTimeSeconds > startTimeSeconds,
  );
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await startNewBeat(page);
  await expect(page.getByTestId('editor-status')).toHaveText('New');
  await page.getByRole('checkbox', { name: 'Repeat' }).tap();
  await page.getByRole('radio', { name: 'Thirty-seconds' }).tap();
  await touchDown(
    page,
    await getPoint(page.getByTestId('pad-snare'), 0.5, 0.1),
  );
  await expect
    .poll(async () => (await readHits(page)).length)
    .toBeGreaterThan(12);
});

const ENDINGS: [string, (page: Page) => Promise<unknown>][] = [
  ['a release', touchUp],
  ['a canceled touch', touchCancel],
  [
    'an interruption',
    page =>
      page.evaluate(() => window.preview.audioSession.emit('interrupted')),
  ],
  [
    'a change of tab',
    page => page.getByRole('tab', { name: 'Mixer' }).press('Enter'),
  ],
];

for (const [name, endRepeat] of ENDINGS) {
  test(`a held pad stops repeating on ${name}`, async ({ page }) => {
    await endRepeat(page);
    await page.waitForTimeout(SETTLE_MS / 4);
    const endTimeSeconds = await page.evaluate(() =>
      window.preview.audio.getCurrentTimeSeconds(),
    );
    await page.waitForTimeout(SETTLE_MS);
    expect((await readHits(page)).at(-1)?.startTimeSeconds).toBeLessThan(
      endTimeSeconds,
    );
  });
}

test('a finger that slides down makes the repeats softer', async ({ page }) => {
  await touchMove(
    page,
    await getPoint(page.getByTestId('pad-snare'), 0.5, 0.95),
  );
  await expect
    .poll(async () => (await readHits(page)).at(-1)?.sampleFile)
    .toBe('core/snare_soft.wav');
});
