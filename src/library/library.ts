import type { Beat } from '../core/beat';
import type { ReadonlyStore } from '../core/readonlyStore';
import type { IndexEntry } from '../storage/indexEntry';
import type { StorageFailure } from '../storage/storageFailure';

/** `new` is an untouched beat that was never saved. `edited` means that a draft exists. */
export type SaveStatus = 'new' | 'edited' | 'saved';

export interface LibraryState {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** The saved beats, newest first. */
  entries: readonly IndexEntry[];
  /** Describes the beat in the editor, which is also the draft. */
  saveStatus: SaveStatus;
  /** Set while the draft exists only in memory because its last write failed. */
  draftFailure: StorageFailure | undefined;
  /** True when a stored draft could not be read at launch. It stays stored. */
  hasSkippedDraft: boolean;
}

export interface DeletedBeat {
  entry: IndexEntry;
  /** The stored JSON, so that an unreadable beat can be restored too. */
  value: string;
}

/** What a deletion or a discard removed, and `restoreWork` brings back. */
export interface RemovedWork {
  deletedBeat?: DeletedBeat;
  draft?: Beat;
}

/** Stores valid beats in one transaction, and rejects rather than overwrite a beat. */
export type AddBatch = (beats: readonly Beat[]) => Promise<void>;

/**
 * Operations run one at a time, in call order. One that rejects has changed
 * nothing; `getLibraryFailure` classifies the error.
 */
export interface LibraryService {
  store: ReadonlyStore<LibraryState>;
  /** Reads the index and restores the draft into the editor. Never rejects; see `loadStatus`. */
  load(): Promise<void>;
  /** The beat in the editor, while it has unsaved changes. */
  getDraft(): Beat | undefined;
  readBeat(beatId: string): Promise<Beat>;
  /** The beat's JSON as it is stored, in any format and valid or not. */
  readBeatValue(beatId: string): Promise<string | null>;
  /** Discards the draft. */
  startNewBeat(): void;
  /**
   * Resumes the draft if it belongs to this beat, and discards it otherwise.
   * Resolves to false and opens nothing when, before the read ended, another
   * beat was requested or the editor's beat changed.
   */
  openBeat(beatId: string): Promise<boolean>;
  /** Saves the editor's beat as it is at the time of the call. */
  saveBeat(name: string): Promise<void>;
  /** Saves the editor's beat as a new beat, which the editor then holds. */
  saveCopy(name: string): Promise<void>;
  renameBeat(beatId: string, name: string): Promise<void>;
  /** Copies the saved version, without the draft's changes. */
  duplicateBeat(beatId: string): Promise<void>;
  /** Also deletes the beat's draft. Resolves to undefined when the beat could not be read first. */
  deleteBeat(beatId: string): Promise<RemovedWork | undefined>;
  /** Ignores the free limit. Resolves to the draft that the restored one replaced, if any. */
  restoreWork(work: RemovedWork): Promise<Beat | undefined>;
  /** Runs `addAll` as one operation. The batches that it stored stay when it rejects. */
  addBeats(addAll: (addBatch: AddBatch) => Promise<void>): Promise<void>;
  /** Writes pending draft changes now. Never rejects; see `draftFailure`. */
  flushDraft(): Promise<void>;
  /** The samples of the saved beats and the draft, or undefined when one of them is unread. */
  listUsedSampleIds(): Promise<Set<string> | undefined>;
}
