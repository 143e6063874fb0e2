import type { Page } from '@playwright/test';

import {
  FREE_SAMPLE_BEATS,
  generateBeats,
  PRO_SAMPLE_BEATS,
} from '../../dev/sampleBeats';
import {
  createArchive,
  createTestSample,
  listArchiveEntries,
  setKickSample,
} from '../../dev/testing/testBeatFiles';
import { addTestSong } from '../../dev/testing/testBeats';
import {
  type ScreenshotState,
  tapButton,
  waitForSheetToClose,
  waitForText,
} from '../support';

const [NIGHT_BUS, ...OTHER_FREE_BEATS] = FREE_SAMPLE_BEATS;
const SAMPLE = createTestSample(200);
const SONG = {
  ...addTestSong(setKickSample(NIGHT_BUS!, SAMPLE), 'A'.repeat(22)),
  kitId: 'lofi',
  bpm: 102,
};
const BACKUP_ENTRIES = listArchiveEntries(
  [SONG, ...OTHER_FREE_BEATS, ...generateBeats(12)],
  [SAMPLE],
);

/** Hands the file over as another app does. */
async function openFile(page: Page, bytes: Uint8Array): Promise<void> {
  await page.evaluate(
    values => {
      const { documentPicker, incomingFiles } = window.preview;
      incomingFiles.emit(
        documentPicker.addDocument('file', Uint8Array.from(values)).uri,
      );
    },
    [...bytes],
  );
}

function createImportState(
  name: string,
  scenario: string,
  bytes: Uint8Array,
  expectedText: string,
): ScreenshotState {
  return {
    name,
    scenario,
    async setUp(page) {
      await waitForText(page, 'New Beat');
      await openFile(page, bytes);
      await waitForText(page, expectedText);
    },
  };
}

export const SCREENSHOTS: ScreenshotState[] = [
  createImportState(
    'import',
    'pro,sample-library',
    createArchive(BACKUP_ENTRIES),
    'Import 13 beats',
  ),
  createImportState(
    'import-one',
    '',
    createArchive(listArchiveEntries([SONG], [SAMPLE])),
    'Import 1 beat',
  ),
  createImportState(
    'import-partial',
    '',
    createArchive({
      ...listArchiveEntries([SONG, ...PRO_SAMPLE_BEATS.slice(1)]),
      'beats/a.json': { name: 'Rooftop', schemaVersion: 2 },
      'beats/b.json': { name: 'Next Year', schemaVersion: 3 },
    }),
    'Import 3 beats',
  ),
  createImportState(
    'import-refused',
    '',
    SAMPLE.bytes,
    'No beats in this file',
  ),
  {
    name: 'imported',
    scenario: 'pro',
    async setUp(page) {
      await waitForText(page, 'No beats yet');
      await openFile(page, createArchive(BACKUP_ENTRIES));
      await tapButton(page, 'Import 15 beats');
      await waitForSheetToClose(page);
      await tapButton(page, 'Play Night Bus');
      await waitForText(page, 'Imported 15 beats');
    },
  },
  {
    name: 'send',
    scenario: 'save-limit',
    async setUp(page) {
      await tapButton(page, 'Actions for Night Bus');
      await tapButton(page, 'Send beat');
      await waitForText(page, 'Anyone with Tactus');
    },
  },
  {
    name: 'backup',
    scenario: 'save-limit',
    async setUp(page) {
      await tapButton(page, 'Back up all');
      await waitForText(page, 'Keep the file');
    },
  },
  {
    name: 'backup-storage-full',
    scenario: 'save-limit,storage-full',
    async setUp(page) {
      await tapButton(page, 'Back up all');
      await waitForText(page, 'Try again');
    },
  },
];
