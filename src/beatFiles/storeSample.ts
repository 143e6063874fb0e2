import type { FileSystem } from '../core/services/fileSystem';
import type { Task } from '../core/task';
import { SampleError } from '../samples/sampleError';
import type { SampleStore } from '../samples/sampleStore';
import { BeatFileError } from './beatFileError';
import { getSampleEntryName } from './beatFileFormat';
import type { SampleSource } from './beatFileReader';

interface StoreSampleOptions {
  fileSystem: FileSystem;
  sampleStore: SampleStore;
  /** In an existing directory. A file that is already there is replaced. */
  temporaryPath: string;
  task: Task;
}

/** Rejects with `damagedFile` unless the sample has the stored format and its id is its hash. */
export async function storeSample(
  sample: SampleSource,
  { fileSystem, sampleStore, temporaryPath, task }: StoreSampleOptions,
): Promise<void> {
  if (await fileSystem.hasPath(temporaryPath)) {
    await fileSystem.removeFile(temporaryPath);
  }
  // An empty entry would otherwise create no file.
  await fileSystem.appendFile(temporaryPath, new Uint8Array());
  await sample.stream(
    chunk => fileSystem.appendFile(temporaryPath, chunk),
    task,
  );
  try {
    await sampleStore.addFile(temporaryPath, sample.id);
  } catch (cause) {
    throw cause instanceof SampleError
      ? new BeatFileError(
          'damagedFile',
          `Entry "${getSampleEntryName(sample.id)}" does not match its SHA-256, or is not 44.1 kHz 16-bit mono of up to 30 s`,
          cause,
        )
      : cause;
  }
}
