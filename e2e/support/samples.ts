import { expect, type Page } from '@playwright/test';

import { encodeWav } from '../../dev/testing/testAudioFiles';
import type { DrumVoiceId } from '../../src/core/soundIds';
import { getButton, tapButton } from './controls';
import { openApp, startNewBeat } from './navigation';

/** A WAV with a decaying hit every 0.4 s, whose levels vary. */
export function createLoopFile(
  durationSeconds: number,
  sampleRate = 44100,
): Buffer {
  const frames = Float32Array.from(
    { length: durationSeconds * sampleRate },
    (_, frame) => {
      const hit = Math.floor(frame / (0.4 * sampleRate));
      const ageSeconds = frame / sampleRate - hit * 0.4;
      const level = 0.6 + 0.3 * Math.cos(hit * 2.2);
      return (
        level *
        Math.exp(-9 * ageSeconds) *
        Math.sin(2 * Math.PI * 440 * ageSeconds)
      );
    },
  );
  return encodeWav([frames], { sampleRate });
}

/** Goes from the pads to the sheet of `voice`. */
export async function openPadSheet(
  page: Page,
  voice: DrumVoiceId,
): Promise<void> {
  await tapButton(page, 'Edit a pad');
  await page.getByTestId(`edit-pad-${voice}`).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
}

/** Picks a file in the browser's chooser, from an open pad sheet. */
export async function importAudioFile(
  page: Page,
  name: string,
  buffer: Buffer,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Import a sound');
  await (await chooser).setFiles({ name, buffer, mimeType: 'audio/wav' });
}

/** Opens the app, a new beat and the kick's sheet. */
export async function openKickSheet(page: Page): Promise<void> {
  await openApp(page);
  await startNewBeat(page);
  await openPadSheet(page, 'kick');
}

/** Opens the app and puts a loop of 3.2 s on the kick of a new beat. */
export async function importLoop(page: Page): Promise<void> {
  await openKickSheet(page);
  await importAudioFile(page, 'Loop.wav', createLoopFile(3.2));
  await getButton(page, 'Zoom in').tap({ trial: true });
}
