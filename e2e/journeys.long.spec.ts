import type { Download } from '@playwright/test';

import {
  clearVoices,
  expect,
  getButton,
  longPress,
  openApp,
  openSavedBeat,
  parseWav,
  readDownload,
  readLoopIntervals,
  readOutputPeak,
  readVoices,
  reloadApp,
  selectRow,
  startNewBeat,
  switchTab,
  tapButton,
  tapTargets,
  test,
  waitForSheetToClose,
  waitForText,
} from './support';
import { importLoop } from './support/samples';

/** Inside a sharp, and left of the sharp that covers the center of a natural. */
const NOTE_KEY_POSITION = { x: 12, y: 80 };

test('a jam is kept, overdubbed with bass, saved, and plays again after a restart', async ({
  page,
}) => {
  await openApp(page);
  await startNewBeat(page);
  await expect(page.getByTestId('editor-status')).toHaveText('New');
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

test('a chopped loop is heard after a save and a reload', async ({ page }) => {
  await importLoop(page);
  await tapButton(page, 'Chop to pads');
  await tapButton(page, 'Put on 8 pads');
  await waitForSheetToClose(page);
  await tapButton(page, 'Save');
  await tapButton(page.getByRole('dialog'), 'Save');
  await waitForSheetToClose(page);
  await reloadApp(page);
  await openSavedBeat(page, 'Beat 1');

  await expect(page.getByTestId('pad-ride')).toHaveAccessibleName('Loop 8');
  await expect(async () => {
    await tapTargets(page, page.getByTestId('pad-ride'));
    expect(await readOutputPeak(page)).toBeGreaterThan(0.05);
  }).toPass();
});

test('a free user buys Pro and exports the stems of a starter groove', async ({
  page,
}) => {
  const downloads: Download[] = [];
  page.on('download', download => downloads.push(download));
  await openApp(page);
  await startNewBeat(page);
  await switchTab(page, 'Sequencer');
  await tapButton(page, 'Starter grooves');
  await page.getByRole('radio', { name: 'House' }).tap();
  await tapButton(page, 'Use House');

  await tapButton(page, 'Export');
  await page.getByRole('radio', { name: 'Stems' }).tap();
  await page.getByRole('radio', { name: '1 loop' }).tap();
  await tapButton(page, 'Export with Pro');
  await tapButton(page, 'Buy');

  await expect
    .poll(() => downloads.map(file => file.suggestedFilename()).sort())
    .toEqual(['Beat 1 - Bass.wav', 'Beat 1 - Drums.wav']);
  for (const download of downloads) {
    const { frameCount, peak } = parseWav(await readDownload(download));
    // Four bars at 124 BPM.
    expect(frameCount).toBe(341419);
    expect(peak).toBeGreaterThan(1000);
  }
});

test('a backup restores the library in an empty installation', async ({
  page,
}) => {
  await openApp(page, 'pro,sample-library');
  await waitForText(page, '6 beats');
  const rows = await page.getByTestId('beat-row').allTextContents();
  await tapButton(page, 'Settings');
  const download = page.waitForEvent('download');
  await tapButton(page, /^Back up all/);
  const buffer = await readDownload(await download);

  await openApp(page, 'pro');
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Import beats');
  await (
    await chooser
  ).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
  await tapButton(page, 'Import 6 beats');
  await waitForSheetToClose(page);

  await expect(page.getByTestId('beat-row')).toHaveText(rows);
});
