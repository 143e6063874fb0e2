import type { Page } from '@playwright/test';
import type { StartedVoice } from '../../dev/preview/browserAudio';
import type {} from '../../dev/preview/previewHandle';

/** One bar at 120 BPM. */
const LOOP_SECONDS = 2;

/** Every voice started since the page loaded or `clearVoices`, in order. */
export function readVoices(page: Page): Promise<StartedVoice[]> {
  return page.evaluate(() => window.preview.audio.voices);
}

export async function clearVoices(page: Page): Promise<void> {
  await page.evaluate(() => window.preview.audio.voices.splice(0));
}

/** The largest absolute output sample of the last 743 ms. */
export function readOutputPeak(page: Page): Promise<number> {
  return page.evaluate(() => window.preview.audio.getOutputPeak());
}

/** The intervals between the starts of one sample, in loops of a new beat. */
export async function readLoopIntervals(page: Page, filePattern: RegExp) {
  const startTimes = (await readVoices(page))
    .filter(({ sampleFile }) => filePattern.test(sampleFile ?? ''))
    .map(voice => voice.startTimeSeconds);
  return startTimes
    .slice(1)
    .map((time, index) => (time - startTimes[index]!) / LOOP_SECONDS)
    .map(loopCount => Number(loopCount.toFixed(3)));
}
