export const BEAT_FILE_EXTENSION = '.tactus';
/** With `application/zip`, some recipients change the extension. */
export const BEAT_FILE_MIME_TYPE = 'application/octet-stream';
export const FORMAT_VERSION = 1;

/** Beats and samples together. */
export const MAX_ITEM_COUNT = 50_000;
/** Holds the largest beat with its JSON indented. */
export const MAX_BEAT_BYTE_COUNT = 8e6;
/** Holds the longest sample, of 2,646,044 bytes. */
export const MAX_SAMPLE_BYTE_COUNT = 3e6;

export const MANIFEST_ENTRY_NAME = 'manifest.json';

export function getBeatEntryName(beatId: string): string {
  return `beats/${beatId}.json`;
}

export function getSampleEntryName(sampleId: string): string {
  return `samples/${sampleId}.wav`;
}

export type EntryRole =
  | { kind: 'manifest' }
  | { kind: 'beat'; baseName: string }
  | { kind: 'sample'; sampleId: string };

/**
 * Accepts any parent directory and either separator, as in an archive that was
 * unzipped and zipped again. Returns undefined for every other entry.
 */
export function getEntryRole(entryName: string): EntryRole | undefined {
  const [fileName = '', directoryName = ''] = entryName
    .split(/[/\\]/)
    .reverse();
  const name = fileName.toLowerCase();
  const directory = directoryName.toLowerCase();
  if (name === MANIFEST_ENTRY_NAME) {
    return { kind: 'manifest' };
  }
  // macOS stores a file's metadata as `._<name>`.
  if (directory === 'beats' && /^[^.].*\.json$/.test(name)) {
    return { kind: 'beat', baseName: fileName.slice(0, -'.json'.length) };
  }
  if (directory === 'samples' && /^[0-9a-f]{64}\.wav$/.test(name)) {
    return { kind: 'sample', sampleId: name.slice(0, -'.wav'.length) };
  }
  return undefined;
}
