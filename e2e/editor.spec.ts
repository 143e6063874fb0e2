import type { Page } from '@playwright/test';

import {
  clearVoices,
  dragTouch,
  expect,
  getButton,
  getPoint,
  openApp,
  readLoopIntervals,
  readVoices,
  startNewBeat,
  tapButton,
  tapTargets,
  test,
  touchDown,
  touchUp,
} from './support';

async function readSampleFiles(page: Page) {
  return (await readVoices(page)).map(voice => voice.sampleFile);
}

async function readBpm(page: Page): Promise<number> {
  return Number(await page.getByTestId('bpm-value').textContent());
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await startNewBeat(page);
  await expect(page.getByTestId('editor-status')).toHaveText('New');
});

test('three pads played at once are recorded and loop', async ({ page }) => {
  await getButton(page, 'Record').tap();
  await expect(page.getByTestId('editor-status')).toHaveText('Recording');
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

test('dragging the tempo is one undo entry', async ({ page }) => {
  const start = await getPoint(page.getByTestId('bpm-value'));
  await dragTouch(page, start, { x: start.x, y: start.y + 160 });
  await expect.poll(() => readBpm(page)).toBeLessThan(100);
  await getButton(page, 'Undo').tap();
  await expect(page.getByTestId('bpm-value')).toHaveText('120');
});

test('holding + is one undo entry', async ({ page }) => {
  await touchDown(page, getButton(page, 'Increase tempo'));
  await expect.poll(() => readBpm(page)).toBeGreaterThan(124);
  await touchUp(page);
  await getButton(page, 'Undo').tap();
  await expect(page.getByTestId('bpm-value')).toHaveText('120');
});

test('a sheet closes by its backdrop', async ({ page }) => {
  await tapTargets(page, page.getByTestId('bpm-value'));
  await page.getByTestId('sheet-backdrop').tap({ position: { x: 20, y: 20 } });
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a sheet closes by a downward drag', async ({ page }) => {
  const sheet = page.getByRole('dialog');
  await tapTargets(page, page.getByTestId('bpm-value'));
  const title = sheet.getByRole('heading');
  await title.tap({ trial: true });
  const start = await getPoint(title);
  await dragTouch(page, start, { x: start.x, y: start.y + 180 });
  await expect(sheet).toBeHidden();
});

test('leaves the editor on Back right after a pad tap', async ({ page }) => {
  await tapTargets(page, page.getByTestId('pad-kick'));
  await tapButton(page, 'Back');
  await expect(page.getByTestId('pad-kick')).toBeHidden();
});

test('a typed tempo replaces the old one', async ({ page }) => {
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
