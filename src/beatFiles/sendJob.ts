import type { Beat } from '../core/beat';
import { listSampleIds } from '../core/edits/padSounds';
import type { Task } from '../core/task';
import {
  PARTIAL_FILE_PREFIX,
  removeExportDirectory,
} from '../export/exportDirectory';
import type { ShareSheet } from '../core/services/shareSheet';
import { sanitizeBeatName } from '../export/fileNames';
import type { LibraryService } from '../library/library';
import type { SampleStore } from '../samples/sampleStore';
import type { IndexEntry } from '../storage/indexEntry';
import { getBackupDraft } from './backupDraft';
import { BeatFileError } from './beatFileError';
import { BEAT_FILE_EXTENSION, BEAT_FILE_MIME_TYPE } from './beatFileFormat';
import {
  type BeatFileContents,
  type OutgoingBeat,
  writeBeatFile,
} from './beatFileWriter';
import {
  createFileJob,
  type FileJob,
  type FileJobDependencies,
} from './fileJob';

export interface WrittenFile extends BeatFileContents {
  path: string;
}

/** No method rejects: a failure is in the store. */
export interface SendJob extends Pick<FileJob<WrittenFile>, 'store'> {
  /** Writes the file unless that is done, and opens the share sheet. */
  send(): Promise<void>;
  /** Stops. A finished file stays for a day, since a recipient may read it later. */
  close(): Promise<void>;
}

/** A beat, the id of a saved one, or undefined for every beat and the draft. */
export type SendSource = Beat | string | undefined;

export interface SendDependencies extends FileJobDependencies {
  library: LibraryService;
  sampleStore: SampleStore;
  share: ShareSheet;
}

/** "Tactus backup 2027-01-10", by the phone's calendar. */
function getBackupName(date: Date): string {
  const fields = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `Tactus backup ${fields.map(field => String(field).padStart(2, '0')).join('-')}`;
}

function createUnsavedBeat(beat: Beat): OutgoingBeat {
  const readJson = async () => JSON.stringify(beat);
  return { id: beat.id, sampleIds: listSampleIds(beat), readJson };
}

export function createSendJob(
  source: SendSource,
  dependencies: SendDependencies,
): SendJob {
  const { clock, fileSystem, library, sampleStore, share } = dependencies;
  const job = createFileJob<WrittenFile>(dependencies);

  // A beat goes into the file as it is stored, so an unreadable one is kept too.
  function createOutgoingBeat({
    id,
    sampleIds = [],
  }: IndexEntry): OutgoingBeat {
    return {
      id,
      sampleIds,
      readJson: () => library.readBeatValue(id).catch(() => null),
    };
  }

  function selectContents(date: Date) {
    const { entries } = library.store.getState();
    if (typeof source === 'object') {
      return {
        name: sanitizeBeatName(source.name),
        beats: [createUnsavedBeat(source)],
      };
    }
    if (source !== undefined) {
      const selected = entries.filter(({ id }) => id === source);
      const name = sanitizeBeatName(selected[0]?.name ?? '');
      return { name, beats: selected.map(createOutgoingBeat) };
    }
    const beats = entries.map(createOutgoingBeat);
    const draft = getBackupDraft(library);
    if (draft !== undefined) {
      beats.push(createUnsavedBeat(draft));
    }
    return { name: getBackupName(date), beats, draftId: draft?.id };
  }

  async function writeFile(task: Task): Promise<void> {
    const date = new Date(clock.getTimeMs());
    const { name, beats, draftId } = selectContents(date);
    // Android misreads `#`, `?` and `%` when it writes a file, but not when it renames one.
    const partialPath = `${job.directory}/${PARTIAL_FILE_PREFIX}archive`;
    await fileSystem.createDirectory(job.directory);
    const contents = await writeBeatFile(
      partialPath,
      { beats, draftId, createdAt: date.toISOString() },
      { fileSystem, sampleStore, task },
    );
    if (contents.beatCount === 0) {
      throw new BeatFileError(
        'storageFailed',
        `None of ${beats.length} beats could be read`,
      );
    }
    const path = `${job.directory}/${name}${BEAT_FILE_EXTENSION}`;
    await fileSystem.moveFile(partialPath, path);
    job.setResult({ ...contents, path });
  }

  async function shareFile(file: WrittenFile): Promise<void> {
    try {
      await share.shareFiles({
        filePaths: [file.path],
        mimeType: BEAT_FILE_MIME_TYPE,
      });
    } catch (cause) {
      throw new BeatFileError(
        'shareFailed',
        'The share sheet did not open',
        cause,
      );
    }
  }

  return {
    store: job.store,
    async send() {
      const { progress, result } = job.store.getState();
      if (progress !== undefined) {
        return;
      }
      if (
        result === undefined &&
        !(await job.runStep('write a beat file', writeFile))
      ) {
        await removeExportDirectory(fileSystem, job.directory);
        return;
      }
      const file = job.store.getState().result;
      if (file !== undefined) {
        await job.runStep('share a beat file', () => shareFile(file));
      }
    },
    close: job.cancel,
  };
}
