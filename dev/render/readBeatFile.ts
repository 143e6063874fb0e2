import { readFile } from 'node:fs/promises';

import type { Beat } from '../../src/core/beat';
import { parseBeat } from '../../src/core/parseBeat';

async function readJson(inputPath: string): Promise<unknown> {
  try {
    // Unlike `readFile(path, 'utf8')`, this drops a byte order mark and rejects bad bytes.
    const decoder = new TextDecoder('utf-8', { fatal: true });
    return JSON.parse(decoder.decode(await readFile(inputPath)));
  } catch (cause) {
    const { message } = cause as Error;
    throw new Error(`Cannot read "${inputPath}" as JSON: ${message}`, {
      cause,
    });
  }
}

export async function readBeatFile(inputPath: string): Promise<Beat> {
  const { beat, error } = parseBeat(await readJson(inputPath));
  if (error !== undefined) {
    throw new Error(`"${inputPath}" is not a valid beat:\n${error.message}`);
  }
  return beat;
}
