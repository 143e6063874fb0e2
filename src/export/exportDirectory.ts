import type { FileSystem } from '../core/services/fileSystem';

/** A recipient may read a shared file long after the share sheet has closed. */
const RETENTION_MS = 24 * 60 * 60 * 1000;

/** Starts the name of a file that is still being written. A beat's name cannot start with a dot. */
export const PARTIAL_FILE_PREFIX = '.partial-';

function getRootDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/exports`;
}

/** Each export has its own directory, whose name starts with its creation time. */
export function getExportDirectory(
  fileSystem: FileSystem,
  timeMs: number,
  id: string,
): string {
  return `${getRootDirectory(fileSystem)}/${timeMs}-${id}`;
}

/** Never rejects: the next launch and the operating system both clear the cache. */
export async function removeExportDirectory(
  fileSystem: FileSystem,
  directory: string,
): Promise<void> {
  await fileSystem.removeDirectory(directory).catch(() => undefined);
}

/** Also removes what an export left when the app was ended during it. */
export async function removeExpiredDirectories(
  fileSystem: FileSystem,
  timeMs: number,
): Promise<void> {
  const rootDirectory = getRootDirectory(fileSystem);
  // The root is missing until the first export.
  const names = await fileSystem.listDirectory(rootDirectory).catch(() => []);
  for (const name of names) {
    const directory = `${rootDirectory}/${name}`;
    const fileNames = await fileSystem.listDirectory(directory).catch(() => []);
    // The age is negative after the device's clock was set back.
    const ageMs = timeMs - parseInt(name, 10);
    if (
      Math.abs(ageMs) >= RETENTION_MS ||
      fileNames.some(fileName => fileName.startsWith(PARTIAL_FILE_PREFIX))
    ) {
      await removeExportDirectory(fileSystem, directory);
    }
  }
}
