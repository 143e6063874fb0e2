import type { FileSystem } from './services/fileSystem';

export interface BinaryFile {
  byteCount: number;
  /** Shorter at the end of the file, where the view's getters throw a RangeError. */
  readView(offset: number, byteCount: number): Promise<DataView>;
}

export async function openBinaryFile(
  fileSystem: FileSystem,
  path: string,
): Promise<BinaryFile> {
  return {
    byteCount: await fileSystem.getFileByteCount(path),
    async readView(offset, byteCount) {
      const bytes = await fileSystem.readFileRange(path, offset, byteCount);
      return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    },
  };
}

export function getBytes(view: DataView): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
}

/** One character for each byte. Shorter at the end of `view`. */
export function getText(view: DataView, offset: number, length = 4): string {
  const bytes = getBytes(view);
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

export function getUint64(
  view: DataView,
  offset: number,
  isLittleEndian = false,
): number {
  return Number(view.getBigUint64(offset, isLittleEndian));
}
