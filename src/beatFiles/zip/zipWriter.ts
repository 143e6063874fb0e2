import { Zip, ZipPassThrough } from 'fflate';

import { FILE_CHUNK_BYTES } from '../../core/services/fileSystem';
import type { Task } from '../../core/task';

type WriteBytes = (bytes: Uint8Array) => Promise<void>;

export interface ZipWriter {
  /** Calls must not overlap. */
  addEntry(
    name: string,
    writeContents: (write: WriteBytes) => Promise<void>,
  ): Promise<void>;
  finish(): Promise<void>;
}

/**
 * Streams an archive to `writeOutput` in chunks of `FILE_CHUNK_BYTES`. Entries
 * are stored: samples hardly compress, and deflating is slow on Hermes.
 */
export function createZipWriter(
  writeOutput: WriteBytes,
  task: Task,
): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const buffer = new Uint8Array(FILE_CHUNK_BYTES);
  let bufferedByteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  async function flushBuffer(): Promise<void> {
    await writeOutput(buffer.subarray(0, bufferedByteCount));
    bufferedByteCount = 0;
    await task.advance();
  }

  async function bufferPendingChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      for (let offset = 0; offset < chunk.length;) {
        const part = chunk.subarray(
          offset,
          offset + buffer.length - bufferedByteCount,
        );
        buffer.set(part, bufferedByteCount);
        bufferedByteCount += part.length;
        offset += part.length;
        if (bufferedByteCount === buffer.length) {
          await flushBuffer();
        }
      }
    }
  }

  return {
    async addEntry(name, writeContents) {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      await writeContents(async bytes => {
        // Each push computes a checksum, which must not block for long.
        for (
          let offset = 0;
          offset < bytes.length;
          offset += FILE_CHUNK_BYTES
        ) {
          entry.push(bytes.subarray(offset, offset + FILE_CHUNK_BYTES));
          await bufferPendingChunks();
        }
      });
      entry.push(new Uint8Array(), true);
    },
    async finish() {
      zip.end();
      await bufferPendingChunks();
      await flushBuffer();
    },
  };
}
