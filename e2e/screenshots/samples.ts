import type { Page } from '@playwright/test';

import {
  dragTouch,
  expect,
  getButton,
  getPoint,
  reloadApp,
  type ScreenshotState,
  startNewBeat,
  tapButton,
  tapTargets,
  waitForSheetToClose,
  waitForText,
} from '../support';
import {
  createLoopFile,
  importAudioFile,
  openPadSheet,
} from '../support/samples';

async function openTomSheet(page: Page): Promise<void> {
  await startNewBeat(page);
  await openPadSheet(page, 'tomLow');
}

async function importLoop(page: Page, name = 'Vox take.wav'): Promise<void> {
  await openTomSheet(page);
  await importAudioFile(page, name, createLoopFile(3.2));
  await getButton(page, 'Zoom in').tap({ trial: true });
}

async function dragWaveform(
  page: Page,
  from: number,
  to: number,
): Promise<void> {
  const waveform = page.getByTestId('waveform');
  await dragTouch(
    page,
    await getPoint(waveform, from),
    await getPoint(waveform, to),
  );
}

async function openChop(page: Page): Promise<void> {
  await importLoop(page);
  await tapButton(page, 'Chop to pads');
  await waitForText(page, 'Replaces the top two rows of pads.');
}

/** Records 3 s of knocks from a scripted microphone. */
async function startRecording(page: Page): Promise<void> {
  await openTomSheet(page);
  await page.evaluate(() => {
    window.preview.microphone.requestPermission = async () => true;
    window.preview.microphone.start = async ({ onAudio }) => {
      for (let index = 0; index < 68; index += 1) {
        const level =
          0.001 + (index < 6 ? 0 : 0.7 * 0.66 ** ((index - 6) % 15));
        onAudio([new Float32Array(2048).fill(level)], 44100);
      }
    };
  });
  await tapButton(page, 'Record a sound');
  await waitForText(page, '0:03.1');
}

async function loseSample(page: Page): Promise<void> {
  await importLoop(page);
  await tapButton(page, 'Done');
  await waitForSheetToClose(page);
  await tapButton(page, 'Save');
  await tapButton(page.getByRole('dialog'), 'Save');
  await waitForSheetToClose(page);
  await page.evaluate(() =>
    window.preview.fileSystem.removeDirectory('/documents/samples'),
  );
  await reloadApp(page);
  await page.getByTestId('beat-row').tap();
  await waitForText(page, 'Missing');
}

export const SCREENSHOTS: ScreenshotState[] = [
  {
    name: 'choose-pad',
    async setUp(page) {
      await startNewBeat(page);
      await tapButton(page, 'Edit a pad');
    },
  },
  { name: 'kit-pad', setUp: openTomSheet },
  {
    name: 'kit-sounds',
    async setUp(page) {
      await openTomSheet(page);
      await tapButton(page, 'Pick from a kit');
      await page.getByTestId('kit-sound-clap').tap();
    },
  },
  { name: 'recording', setUp: startRecording },
  {
    name: 'trimmed',
    async setUp(page) {
      await importLoop(page);
      await dragWaveform(page, 0.01, 0.25);
      await dragWaveform(page, 0.99, 0.73);
      await expect(getButton(page, 'Listen')).toBeVisible();
    },
  },
  {
    name: 'rename',
    async setUp(page) {
      await importLoop(page, 'Запись двери в подъезде, второй, take 12.wav');
      await tapButton(page, 'Rename');
    },
  },
  { name: 'chop', setUp: openChop },
  {
    name: 'chopped-pads',
    async setUp(page) {
      await openChop(page);
      await tapButton(page, 'Put on 8 pads');
      await waitForSheetToClose(page);
    },
  },
  {
    name: 'long-file',
    async setUp(page) {
      await openTomSheet(page);
      await importAudioFile(page, 'Rehearsal.wav', createLoopFile(130, 8000));
      await getButton(page, 'Keep 0:30').tap({ trial: true });
      await tapTargets(page, await getPoint(page.getByTestId('waveform'), 0.4));
    },
  },
  {
    name: 'reading',
    async setUp(page) {
      await openTomSheet(page);
      await page.evaluate(() => {
        window.preview.fileSystem.getFileByteCount = () =>
          new Promise(() => {});
      });
      await importAudioFile(page, 'Rehearsal.wav', createLoopFile(1));
      await waitForText(page, 'Reading');
    },
  },
  {
    name: 'unreadable',
    async setUp(page) {
      await openTomSheet(page);
      await importAudioFile(page, 'Note.opus', Buffer.from('OggS'));
      await waitForText(page, 'Can’t read Ogg or Opus');
    },
  },
  {
    name: 'permission-refused',
    async setUp(page) {
      await openTomSheet(page);
      await page.evaluate(() => {
        window.preview.microphone.requestPermission = async () => false;
      });
      await tapButton(page, 'Record a sound');
      await waitForText(page, 'Open Settings');
    },
  },
  {
    name: 'disk-full',
    async setUp(page) {
      await startRecording(page);
      await page.evaluate(() => window.preview.fileSystem.setCapacity(0));
      await tapButton(page, 'Stop recording');
      await waitForText(page, 'Not enough space');
    },
  },
  { name: 'missing-pad', setUp: loseSample },
  {
    name: 'missing-sound',
    async setUp(page) {
      await loseSample(page);
      await openPadSheet(page, 'tomLow');
      await waitForText(page, 'Not on this phone');
    },
  },
];
