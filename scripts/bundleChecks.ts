import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listFiles } from './listFiles';

const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'e2e', 'scripts'];

/** Returns those `modulePaths` that must not ship, relative to `projectRoot`. */
export function findDevelopmentModules(
  modulePaths: string[],
  projectRoot: string,
): string[] {
  return modulePaths
    .map(modulePath => path.relative(projectRoot, modulePath))
    .filter(relativePath =>
      DEVELOPMENT_DIRECTORIES.some(directory =>
        relativePath.startsWith(directory + path.sep),
      ),
    );
}

function hashFile(filePath: string): string {
  return createHash('sha256').update(readFileSync(filePath)).digest('hex');
}

/**
 * Compares by content, because Android lowercases and flattens asset paths
 * into resource names, where one sample can overwrite another.
 */
export function findMissingSamples(
  soundsDirectory: string,
  assetsDirectory: string,
): string[] {
  const bundledHashes = new Set(listFiles(assetsDirectory).map(hashFile));
  return listFiles(soundsDirectory).filter(
    file => /\.(wav|flac)$/.test(file) && !bundledHashes.has(hashFile(file)),
  );
}
