import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or else a Chromium on `PATH`: one of `preferredNames` if it is there. */
export function findChromium(preferredNames: string[] = []): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : [...preferredNames, ...EXECUTABLE_NAMES].flatMap(name =>
        PATH.split(path.delimiter).map(directory => path.join(directory, name)),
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
