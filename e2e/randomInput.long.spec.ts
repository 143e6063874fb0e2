import type { FileChooser, Page } from '@playwright/test';

import { generateBeats } from '../dev/sampleBeats';
import {
  createArchive,
  listArchiveEntries,
} from '../dev/testing/testBeatFiles';
import {
  expect,
  openApp,
  openSavedBeat,
  test,
  waitForTapGuard,
} from './support';
import {
  createRandom,
  expectSilenceAfterStop,
  expectValidStorage,
  performRandomAction,
  tapIfReachable,
  touchCurrentScreen,
} from './support/randomInput';
import { createLoopFile } from './support/samples';

const ACTION_COUNT = 2000;
const TEST_TIMEOUT_MS = 25 * 60_000;
/** Many touches close a sheet, so each round opens the screen again. */
const ROUND_COUNT = 5;
const ROUND_TOUCH_COUNT = 16;

// prettier-ignore
const SCREENS: [name: string, beatName: string | undefined, controls: RegExp[], label: string][] = [
  // The screen, the beat to open, the controls that lead to it, and a label on it.
  ['the section sheet', 'Sunday Tape', [/^Pads$/, /^Section A$/], '8 bars'],
  ['the Song tab', 'Sunday Tape', [/^Song$/], 'Loop song'],
  ['the part sheet', 'Sunday Tape', [/^Song$/, /, part \d+,/], 'Part name'],
  ['the piano roll', 'Night Bus', [/^Sequencer$/, /^row-label-bass$/], 'Delete note'],
  ['the row tools', 'Night Bus', [/^Sequencer$/, /^Row tools$/], 'Increase shift'],
  ['the chord pads', 'Cold Open', [/^Keys$/, /^instrument-epiano$/, /^mode-chords$/], 'Chord size'],
  ['the repeating pads', 'Night Bus', [/^Pads$/, /^Repeat$/], 'Repeat rate'],
  ['a channel sheet', 'Night Bus', [/^Mixer$/, /^Bass effects$/], 'Bass echo'],
  ['the master sheet', 'Night Bus', [/^Mixer$/, /^Master effects$/], 'Reverb size'],
  ['the presets', 'Night Bus', [/^Keys$/, / sound, /], 'Upright'],
  ['the pad sheet', 'Night Bus', [/^Pads$/, /^Edit a pad$/, /^edit-pad-kick$/, /^Import a sound$/], 'Zoom in'],
  ['the export of a song', 'Kitchen Disco', [/^Export$/], 'Stems'],
  ['the import sheet', undefined, [/^Back$/, /^Settings$/, /^Import beats$/], 'Import 2 beats'],
];

/** Picks a loop for a pad, and a new backup for each import. */
function answerFileChoosers(page: Page): void {
  let seed = 0;
  async function selectFile(chooser: FileChooser) {
    const acceptedTypes = await chooser.element().getAttribute('accept');
    const bytes = acceptedTypes?.startsWith('audio')
      ? createLoopFile(3.2)
      : createArchive(listArchiveEntries(generateBeats(2, (seed += 1))));
    await chooser.setFiles({
      name: 'File',
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    });
  }
  // The page may have been reloaded or closed before the answer.
  page.on('filechooser', chooser => selectFile(chooser).catch(() => {}));
}

/** Skips a control that earlier touches have removed or covered. */
async function openScreen(page: Page, controls: RegExp[]): Promise<void> {
  for (const control of [/^(Cancel|Close|Done)$/, ...controls]) {
    await waitForTapGuard(page);
    await tapIfReachable(page, control);
  }
}

test.beforeEach(async ({ page, context }) => {
  test.setTimeout(TEST_TIMEOUT_MS);
  await context.grantPermissions(['microphone']);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  answerFileChoosers(page);
  await openApp(page, 'pro,sample-library');
  // Chromium would take a sideways drag for a swipe back to the blank page.
  const session = await context.newCDPSession(page);
  await session.send('Page.resetNavigationHistory');
});

test('survives 2,000 random taps, drags and Back presses', async ({ page }) => {
  const random = createRandom();
  for (let index = 0; index < ACTION_COUNT; index += 1) {
    await performRandomAction(page, random);
  }

  await expectSilenceAfterStop(page);
  await expectValidStorage(page);
});

for (const [name, beatName, controls, label] of SCREENS) {
  test(`survives random taps and drags on ${name}`, async ({ page }) => {
    const random = createRandom();
    if (beatName !== undefined) {
      await openSavedBeat(page, beatName);
    }
    await expect(async () => {
      await openScreen(page, controls);
      await expect(
        page.getByLabel(label).or(page.getByText(label)).last(),
      ).toBeVisible({
        timeout: 5000,
      });
    }).toPass({ timeout: 120_000 });

    for (let round = 0; round < ROUND_COUNT; round += 1) {
      if (round > 0) {
        await openScreen(page, controls);
      }
      for (let index = 0; index < ROUND_TOUCH_COUNT; index += 1) {
        await touchCurrentScreen(page, random);
      }
    }

    await expectSilenceAfterStop(page);
    await expectValidStorage(page);
  });
}
