import type { Page } from '@playwright/test';
import type { StartedVoice } from '../../dev/preview/browserAudio';
import type {} from '../../dev/preview/previewHandle';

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
