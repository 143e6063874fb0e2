import { getFreeSlotCount } from '../billing/gating';
import type { Beat } from '../core/beat';
import { openBinaryFile } from '../core/binaryFile';
import type {
  DocumentPicker,
  DocumentSource,
} from '../core/services/documentPicker';
import { MAX_FILE_BYTE_COUNT } from '../core/services/fileSystem';
import type { Task } from '../core/task';
import {
  PARTIAL_FILE_PREFIX,
  removeExportDirectory,
} from '../export/exportDirectory';
import type { AddBatch, LibraryService } from '../library/library';
import type { SampleStore } from '../samples/sampleStore';
import { countReadableBeats } from '../storage/indexEntry';
import { isDiskFull } from '../storage/storageFailure';
import {
  assertFileSize,
  assertFreeSpace,
  BeatFileError,
  isDamagedFileError,
} from './beatFileError';
import { openBeatFile, type SampleSource } from './beatFileReader';
import {
  createFileJob,
  type FileJob,
  type FileJobDependencies,
} from './fileJob';
import {
  type BeatAddition,
  createImportPlan,
  type ImportPlan,
  type ImportSelection,
  selectImport,
} from './importPlan';
import { storeSample } from './storeSample';

/** Beats are stored in transactions of about this much JSON. */
const BATCH_BYTE_COUNT = 256 * 1024;

export interface ImportTotals {
  beatCount: number;
  sampleCount: number;
  damagedSampleCount: number;
}

/** No method rejects: a failure is in the store, whose `result` is the plan. */
export interface ImportJob extends Pick<FileJob<ImportPlan>, 'store'> {
  /** Reads the file and changes nothing. Call it again to continue after a failure. */
  prepare(): Promise<void>;
  /** The part of `plan` that fits within the free limit. */
  select(plan: ImportPlan, isPro: boolean): ImportSelection;
  /** Resolves to true when everything selected was handled. */
  start(selection: ImportSelection): Promise<boolean>;
  /** What has been added so far. */
  getTotals(): ImportTotals;
  /** Stops, keeping the beats that were added, and removes the temporary files. */
  close(): Promise<void>;
}

export interface ImportDependencies extends FileJobDependencies {
  documentPicker: DocumentPicker;
  library: LibraryService;
  sampleStore: SampleStore;
}

export function createImportJob(
  { uri, byteCount = 0 }: DocumentSource,
  dependencies: ImportDependencies,
): ImportJob {
  const { documentPicker, fileSystem, library, reportError, sampleStore } =
    dependencies;
  const job = createFileJob<ImportPlan>(dependencies);
  const filePath = `${job.directory}/${PARTIAL_FILE_PREFIX}import`;
  const totals: ImportTotals = {
    beatCount: 0,
    sampleCount: 0,
    damagedSampleCount: 0,
  };

  async function copyDocument(): Promise<void> {
    assertFileSize(byteCount, MAX_FILE_BYTE_COUNT);
    await assertFreeSpace(fileSystem, byteCount);
    try {
      await fileSystem.createDirectory(job.directory);
      await documentPicker.copyDocument(uri, filePath);
    } catch (cause) {
      const isFull = await isDiskFull(fileSystem, cause);
      throw new BeatFileError(
        isFull ? 'storageFull' : 'unavailableFile',
        'The document could not be copied',
        cause,
      );
    }
  }

  async function createPlan(task: Task): Promise<ImportPlan> {
    if (!(await fileSystem.hasPath(filePath))) {
      await copyDocument();
    }
    const file = await openBeatFile(
      await openBinaryFile(fileSystem, filePath),
      task,
    );
    return createImportPlan(file, { library, sampleStore, task });
  }

  async function addSample(sample: SampleSource, task: Task): Promise<void> {
    try {
      const temporaryPath = `${job.directory}/sample`;
      await storeSample(sample, {
        fileSystem,
        sampleStore,
        temporaryPath,
        task,
      });
      totals.sampleCount += 1;
    } catch (cause) {
      if (!isDamagedFileError(cause)) {
        throw cause;
      }
      reportError('import a sample', cause);
      totals.damagedSampleCount += 1;
    }
  }

  async function addBeats(
    additions: BeatAddition[],
    addBatch: AddBatch,
    task: Task,
  ): Promise<void> {
    let batch: Beat[] = [];
    let batchByteCount = 0;
    for (const addition of additions) {
      const { source, id, name } = addition;
      const { beat, error } = await source.readBeat(task);
      if (error !== undefined) {
        throw new BeatFileError(
          'damagedFile',
          `The file changed: ${error.message}`,
        );
      }
      batch.push({ ...beat, id, name });
      batchByteCount += source.byteCount;
      await task.advance(source.byteCount);
      if (batchByteCount >= BATCH_BYTE_COUNT || addition === additions.at(-1)) {
        await addBatch(batch);
        totals.beatCount += batch.length;
        batch = [];
        batchByteCount = 0;
      }
    }
  }

  // Samples come first, so that an import that is cut off leaves no beat without its sounds.
  async function importSelection(
    { additions, samples }: ImportSelection,
    task: Task,
  ): Promise<void> {
    const totalByteCount = [
      ...samples,
      ...additions.map(({ source }) => source),
    ].reduce((sum, source) => sum + source.byteCount, 0);
    await assertFreeSpace(fileSystem, totalByteCount);
    task.setTotalWork(totalByteCount);
    totals.damagedSampleCount = 0;
    for (const sample of samples) {
      await addSample(sample, task);
      await task.advance(sample.byteCount);
    }
    await library.addBeats(addBatch => addBeats(additions, addBatch, task));
  }

  return {
    store: job.store,
    async prepare() {
      await job.runStep('read a beat file', async task =>
        job.setResult(await createPlan(task)),
      );
    },
    select(plan, isPro) {
      const savedCount = countReadableBeats(library.store.getState().entries);
      return selectImport(plan, getFreeSlotCount(savedCount, isPro));
    },
    start: selection =>
      job.runStep('import a beat file', task =>
        importSelection(selection, task),
      ),
    getTotals: () => totals,
    async close() {
      await job.cancel();
      await removeExportDirectory(fileSystem, job.directory);
    },
  };
}
