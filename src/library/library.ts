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
}

/**
 * Operations run one at a time, in call order. One that rejects has changed
 * nothing; `getLibraryFailure` classifies the error.
 */
export interface LibraryService {
  store: ReadonlyStore<LibraryState>;
  /** Reads the index and restores the draft into the editor. Never rejects; see `loadStatus`. */
  load(): Promise<void>;
  readBeat(beatId: string): Promise<Beat>;
  /** Discards the draft. */
  startNewBeat(): void;
  /** Resumes the draft if it belongs to this beat, and discards it otherwise. */
  openBeat(beatId: string): Promise<void>;
  /** Saves the editor's beat as it is at the time of the call. */
  saveBeat(name: string): Promise<void>;
  renameBeat(beatId: string, name: string): Promise<void>;
  /** Copies the saved version, without the draft's changes. */
  duplicateBeat(beatId: string): Promise<void>;
  /** Also deletes the beat's draft. */
  deleteBeat(beatId: string): Promise<void>;
  /** Writes pending draft changes now. Never rejects; see `draftFailure`. */
  flushDraft(): Promise<void>;
}
