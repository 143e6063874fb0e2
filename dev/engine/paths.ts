import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');
export const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');

/** Inside node_modules, so that `npm ci` removes it with the sources it was built from. */
export const OUTPUT_DIRECTORY = path.join(
  MODULES_DIRECTORY,
  '.cache/tactus-engine',
);
export const ADDON_PATH = path.join(OUTPUT_DIRECTORY, 'audioapi.node');
export const LIBRARY_PATH = path.join(OUTPUT_DIRECTORY, 'library.cjs');
