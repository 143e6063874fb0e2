import { readdirSync } from 'node:fs';
import path from 'node:path';

/** The paths of all files below `directory`, each starting with `directory`. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}
