import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or else the first Chromium on `PATH`. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      `Chromium was not found at ${CHROMIUM_PATH || 'any PATH entry'}. ` +
        'Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
