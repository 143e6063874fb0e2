import { readFile } from 'node:fs/promises';

import type { Download } from '@playwright/test';
import { WaveFile } from 'wavefile';

export async function readDownload(download: Download): Promise<Buffer> {
  return readFile(await download.path());
}

/** Reads a stereo WAV with a library that is independent of the app's writer. */
export function parseWav(bytes: Buffer) {
  const wav = new WaveFile(bytes);
  // The library types the result as one channel, whatever the channel count.
  const [left] = wav.getSamples() as unknown as [Float64Array, Float64Array];
  return {
    format: wav.fmt,
    frameCount: left.length,
    peak: left.reduce((max, value) => Math.max(max, Math.abs(value)), 0),
  };
}
