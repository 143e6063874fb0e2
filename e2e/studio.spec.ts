import type { Page } from '@playwright/test';

import {
  clearVoices,
  dragTouch,
  expect,
  getButton,
  getPoint,
  openApp,
  readVoices,
  reloadApp,
  startNewBeat,
  switchTab,
  tapButton,
  tapTargets,
  test,
  touchDown,
  touchUp,
} from './support';

const LOOP_SECONDS = 2;

async function readSampleFiles(page: Page) {
  return (await readVoices(page)).map(voice => voice.sampleFile);
}

/** The intervals between the starts of one sample, in loops. */
async function readLoopIntervals(page: Page, filePattern: RegExp) {
  const startTimes = (await readVoices(page))
    .filter(({ sampleFile }) => filePattern.test(sampleFile ?? ''))
    .map(voice => voice.startTimeSeconds);
  return startTimes
    .slice(1)
    .map((time, index) => (time - startTimes[index]) / LOOP_SECONDS)
    .map(loopCount => Number(loopCount.toFixed(3)));
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await startNewBeat(page);
  await expect(page.getByTestId('editor-status')).toHaveText('New');
});

test('three pads played at once are recorded and loop', async ({ page }) => {
  await getButton(page, 'Record').tap();
  await expect(page.getByLabel('Counting in')).toBeVisible();
  await expect(page.getByLabel('Counting in')).toBeHidden();

  await tapTargets(
    page,
    page.getByTestId('pad-kick'),
    page.getByTestId('pad-snare'),
    page.getByTestId('pad-cowbell'),
  );
  await expect(getButton(page, 'Undo')).toBeEnabled();
  await getButton(page, 'Record').tap();
  await clearVoices(page);

  for (const filePattern of [/kick/, /snare/, /cowbell/]) {
    await expect
      .poll(() => readLoopIntervals(page, filePattern), { timeout: 20_000 })
      .toContain(1);
  }
});

test('a jam is kept, overdubbed with bass, saved, and plays again after a restart', async ({
  page,
}) => {
  await getButton(page, 'Play').tap();
  await expect(getButton(page, 'Stop')).toBeVisible();
  await tapTargets(
    page,
    page.getByTestId('pad-kick'),
    page.getByTestId('pad-clap'),
  );
  await getButton(page, 'Keep what I played').tap();

  await switchTab(page, 'Keys');
  await getButton(page, 'Record').tap();
  await expect(page.getByTestId('editor-status')).toHaveText('Recording');
  await tapTargets(page, page.getByTestId('key-39'));
  await getButton(page, 'Stop').tap();

  await getButton(page, 'Save').tap();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox', { name: 'Name' }).fill('First jam');
  await sheet.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByTestId('editor-status')).toHaveText('Saved');

  await reloadApp(page);
  await page.getByTestId('beat-row').filter({ hasText: 'First jam' }).tap();
  await expect(page.getByTestId('editor-status')).toHaveText('Saved');
  await getButton(page, 'Play').tap();
  for (const filePattern of [/kick/, /clap/, /finger/]) {
    await expect.poll(() => readLoopIntervals(page, filePattern)).toContain(1);
  }
});

test('Record responds while another finger holds a pad', async ({ page }) => {
  const pad = page.getByTestId('pad-kick');
  await getButton(page, 'Play').tap();
  await touchDown(page, pad);
  await touchDown(page, pad, getButton(page, 'Record'));
  await touchUp(page);
  await expect(page.getByTestId('editor-status')).toHaveText('Recording');
});

test('a pad plays its hard layer at the top and its soft layer at the bottom', async ({
  page,
}) => {
  const pad = page.getByTestId('pad-snare');
  await tapTargets(page, await getPoint(pad, 0.5, 0.05));
  await tapTargets(page, await getPoint(pad, 0.5, 0.95));

  await expect
    .poll(() => readSampleFiles(page))
    .toEqual(['core/snare.wav', 'core/snare_soft.wav']);
  expect(await page.evaluate(() => window.preview.haptics.impactCount)).toBe(2);
});

test('dragging the tempo and holding + are one undo entry each', async ({
  page,
}) => {
  const tempo = page.getByTestId('bpm-value');
  const readBpm = async () => Number(await tempo.textContent());
  const start = await getPoint(tempo);
  await dragTouch(page, start, { x: start.x, y: start.y + 160 });
  await expect.poll(readBpm).toBeLessThan(100);
  await getButton(page, 'Undo').tap();
  await expect(tempo).toHaveText('120');

  await touchDown(page, getButton(page, 'Increase tempo'));
  await expect.poll(readBpm).toBeGreaterThan(124);
  await touchUp(page);
  await getButton(page, 'Undo').tap();
  await expect(tempo).toHaveText('120');
});

test('a sheet closes by its backdrop and by a downward drag', async ({
  page,
}) => {
  const sheet = page.getByRole('dialog');
  await tapTargets(page, page.getByTestId('bpm-value'));
  await page.getByTestId('sheet-backdrop').tap({ position: { x: 20, y: 20 } });
  await expect(sheet).toBeHidden();

  await tapTargets(page, page.getByTestId('bpm-value'));
  const title = sheet.getByRole('heading');
  await title.tap({ trial: true });
  const start = await getPoint(title);
  await dragTouch(page, start, { x: start.x, y: start.y + 180 });
  await expect(sheet).toBeHidden();
});

test('leaves the editor on Back right after a pad tap', async ({ page }) => {
  await openApp(page);
  await startNewBeat(page);
  await tapTargets(page, page.getByTestId('pad-kick'));
  await tapButton(page, 'Back');
  await expect(page.getByTestId('pad-kick')).toBeHidden();
});

test('a typed tempo replaces the old one', async ({ page }) => {
  await openApp(page);
  await startNewBeat(page);
  await tapTargets(page, page.getByTestId('bpm-value'));
  const field = page.getByRole('textbox', { name: 'Tempo in BPM' });
  await expect(field).toBeFocused();
  await expect(field).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type('92,4\n');
  await expect(page.getByTestId('bpm-value')).toHaveText('92');
});

test('+ in the landscape tempo sheet steps from the typed tempo', async ({
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(getButton(page, 'Tap tempo')).toHaveText('Tap tempo');
  await tapTargets(page, page.getByTestId('bpm-value'));
  const field = page.getByRole('textbox', { name: 'Tempo in BPM' });
  await field.fill('90');
  await tapButton(page, 'Increase tempo');
  await expect(field).toHaveValue('91');
});

test('in landscape, Keep what I played opens a sheet and returns to the editor', async ({
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(getButton(page, 'Tap tempo')).toHaveText('Tap tempo');
  await tapButton(page, 'Play');
  await expect(getButton(page, 'Stop')).toBeVisible();
  await tapTargets(
    page,
    page.getByTestId('pad-kick'),
    page.getByTestId('pad-clap'),
  );
  await tapButton(page, 'Keep what I played');
  await tapButton(page, 'Keep it');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Undo')).toBeEnabled();
});
