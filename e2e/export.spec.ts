import type { Page } from '@playwright/test';

import {
  expect,
  getPoint,
  openApp,
  parseWav,
  readDownload,
  tapButton,
  test,
} from './support';

/** Taps `buttonName` in the sheet, and returns the file that the app shares. */
async function receiveFile(page: Page, buttonName = 'Export') {
  const downloadPromise = page.waitForEvent('download');
  await tapButton(page, buttonName);
  const download = await downloadPromise;
  const bytes = await readDownload(download);
  return { name: download.suggestedFilename(), bytes };
}

test('acceptance check 12: exporting 2 loops shares a WAV twice as long as the beat', async ({
  page,
}) => {
  await openApp(page, 'pro,sample-library');
  await tapButton(page, /^Night Bus,/);
  await tapButton(page, 'Export');
  await page.getByRole('radio', { name: '2 loops' }).tap();
  const { name, bytes } = await receiveFile(page);

  const { format, frameCount, peak } = parseWav(bytes);
  expect(name).toBe('Night Bus.wav');
  expect(format).toMatchObject({
    numChannels: 2,
    sampleRate: 44100,
    bitsPerSample: 16,
  });
  // Two bars at 92 BPM are 230,087 frames.
  expect(frameCount).toBe(460174);
  expect(peak).toBeGreaterThan(5000);
  expect(peak).toBeLessThanOrEqual(29203);
});

test('Share again shares the same file', async ({ page }) => {
  await openApp(page, 'pro,sample-library');
  await tapButton(page, /^Stairwell,/);
  await tapButton(page, 'Export');
  const { bytes } = await receiveFile(page);

  const sharedAgain = await receiveFile(page, 'Share again');
  expect(sharedAgain.bytes.equals(bytes)).toBe(true);
});

test('a free user meets the Paywall, and buying continues to the export', async ({
  page,
}) => {
  await openApp(page, 'save-limit');
  await page.getByRole('button', { name: 'Actions for Stairwell' }).tap();
  await tapButton(page, 'Export, locked');
  await tapButton(page, 'Buy');
  await page.getByRole('radio', { name: 'MIDI' }).tap();
  const { name, bytes } = await receiveFile(page);

  expect(name).toBe('Stairwell.mid');
  expect(bytes.toString('latin1', 0, 4)).toBe('MThd');
});

test('the preview shares a real M4A file', async ({ page }) => {
  await openApp(page, 'pro,sample-library');
  await tapButton(page, /^Stairwell,/);
  await tapButton(page, 'Export');
  await page.getByRole('radio', { name: 'M4A' }).tap();
  const { name, bytes } = await receiveFile(page);

  expect(name).toBe('Stairwell.m4a');
  expect(bytes.toString('latin1', 4, 8)).toBe('ftyp');
  expect(bytes.length).toBeGreaterThan(20000);
});

for (const [viewport, fontScale] of [
  [{ width: 360, height: 640 }, 1.3],
  [{ width: 844, height: 390 }, 1],
] as const) {
  test(`the outcome and the button are in view at ${viewport.width}×${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openApp(page, `pro,sample-library&fontScale=${fontScale}`);
    await tapButton(page, /^Night Bus,/);
    await tapButton(page, 'Export');
    await page.evaluate(() => window.preview.fileSystem.setCapacity(0));
    await page.getByRole('radio', { name: 'Stems' }).tap();
    await tapButton(page, 'Export');

    await expect(page.getByText('Free some space')).toBeInViewport({
      ratio: 1,
    });
    await expect(
      page.getByRole('button', { name: 'Try again' }),
    ).toBeInViewport({ ratio: 1 });
  });
}

for (const [viewport, fontScale] of [
  [{ width: 390, height: 844 }, 1],
  [{ width: 430, height: 932 }, 1.3],
] as const) {
  test(`no option moves the Format row at ${viewport.width}×${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openApp(page, `pro,sample-library&fontScale=${fontScale}`);
    await tapButton(page, /^Sunday Tape,/);
    await tapButton(page, 'Export');
    const getOption = (name: string) =>
      page.getByRole('radio', { name, exact: true });
    const { y } = await getPoint(getOption('WAV'));

    for (const name of [
      'M4A',
      'Stems',
      'A file for each drum',
      'MIDI',
      'Section A',
      'WAV',
    ]) {
      await getOption(name).tap();
      await expect(getOption(name)).toBeChecked();
      expect((await getPoint(getOption('WAV'))).y, name).toBe(y);
    }
  });
}

test('an option that replaces a finished export moves no row on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, 'pro,sample-library');
  await tapButton(page, /^Stairwell,/);
  await tapButton(page, 'Export');
  await receiveFile(page);
  const option = page.getByRole('radio', { name: 'MIDI' });
  const point = await getPoint(option);

  await option.tap();

  await expect(option).toBeChecked();
  expect(await getPoint(option)).toEqual(point);
});
