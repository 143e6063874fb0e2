import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { ProAccess } from '../billing/proAccess';
import type { Clock } from '../core/services/clock';
import type { ReportError } from '../core/services/errorReporter';
import type { BeatEditor } from '../editor/beatEditor';
import { createBeatRepository } from '../storage/beatRepository';
import { createDraftRepository } from '../storage/draftRepository';
import { collectSampleIds, createIndexEntry } from '../storage/indexEntry';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { loadIndex } from '../storage/loadIndex';
import { getStorageFailure } from '../storage/storageFailure';
import { listBeatIds } from '../storage/storageKeys';
import { addStorageTimeout, type LateWrite } from '../storage/storageTimeout';
import { addValueCompression } from '../storage/valueCompression';
import { createBeatOperations } from './beatOperations';
import { createDraftAutosave } from './draftAutosave';
import type { LibraryService, LibraryState, SaveStatus } from './library';
import { LibraryError } from './libraryError';
import { createSavedBeats } from './savedBeats';
import { createWorkingCopy } from './workingCopy';

interface LibraryDependencies {
  storage: KeyValueStorage;
  editor: BeatEditor;
  proAccess: Pick<ProAccess, 'isPro'>;
  clock: Clock;
  /** Delays the draft's writes. */
  autosaveClock: Clock;
  createId(): string;
  reportError: ReportError;
}

export function createLibraryService(
  dependencies: LibraryDependencies,
): LibraryService {
  const { editor, proAccess, clock, reportError } = dependencies;
  const mutex = new Mutex();
  const store = createStore<LibraryState>(() => ({
    loadStatus: 'loading',
    entries: [],
    saveStatus: 'new',
    draftFailure: undefined,
    hasSkippedDraft: false,
  }));
  const storage = addStorageTimeout(
    addValueCompression(dependencies.storage),
    clock,
    handleLateWrite,
  );
  const beats = createBeatRepository(storage, reportError);
  const drafts = createDraftRepository(storage, reportError);
  const savedBeats = createSavedBeats(beats, store, proAccess.isPro);
  const workingCopy = createWorkingCopy(editor);
  const operations = createBeatOperations({
    ...dependencies,
    store,
    beats,
    drafts,
    savedBeats,
    workingCopy,
  });
  const autosave = createDraftAutosave({
    clock: dependencies.autosaveClock,
    runExclusive: task => mutex.runExclusive(task),
    writeDraft: () => drafts.writeDraft(workingCopy.getDraft()),
    onSuccess: () => store.setState({ draftFailure: undefined }),
    onFailure(cause) {
      reportError('write the draft', cause);
      const draftFailure = workingCopy.getDraft() && getStorageFailure(cause);
      store.setState({ draftFailure });
    },
  });
  /** Incremented by everything that supersedes a pending `openBeat`. */
  let sequenceNumber = 0;

  function isLoaded(): boolean {
    return store.getState().loadStatus === 'ready';
  }

  function getSaveStatus(): SaveStatus {
    if (workingCopy.getDraft() !== undefined) {
      return 'edited';
    }
    return savedBeats.isSaved(editor.getBeat().id) ? 'saved' : 'new';
  }

  function scheduleDraft(): void {
    // Until the library has loaded, a write could replace an unread draft.
    if (isLoaded()) {
      autosave.schedule();
    }
  }

  function handleLateWrite({ keys, restoreNewerValues }: LateWrite): void {
    const beatIds = listBeatIds(keys);
    mutex
      .runExclusive(async () => {
        await restoreNewerValues();
        if (isLoaded() && beatIds.length > 0) {
          await savedBeats.reloadEntries(beatIds);
          store.setState({ saveStatus: getSaveStatus() });
        }
      })
      .catch(cause => reportError('recover from a late write', cause));
    scheduleDraft();
  }

  function runOperation<Result>(
    name: string,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      try {
        if (!isLoaded()) {
          throw new Error('Library operations require loadStatus "ready"');
        }
        return await operation();
      } catch (cause) {
        if (!(cause instanceof LibraryError)) {
          reportError(name, cause);
        }
        throw cause;
      }
    });
  }

  async function loadLibrary(): Promise<void> {
    if (isLoaded()) {
      return;
    }
    store.setState({ loadStatus: 'loading' });
    try {
      const keys = await storage.getAllKeys();
      const { draft, addedKeys, hasSkippedDraft } =
        await drafts.recoverDraft(keys);
      const source = { storage, reportError };
      const entries = await loadIndex(source, keys.concat(addedKeys));
      store.setState({ entries, hasSkippedDraft });
      await operations.restoreWork({ draft });
      store.setState({ loadStatus: 'ready' });
    } catch (cause) {
      reportError('load the library', cause);
      store.setState({ loadStatus: 'failed' });
    }
  }

  function openBeat(beatId: string): Promise<boolean> {
    const requestNumber = (sequenceNumber += 1);
    return runOperation('open a beat', async () => {
      const isDraft = workingCopy.getDraft()?.id === beatId;
      const beat = isDraft ? undefined : await savedBeats.readBeat(beatId);
      const isCurrent = requestNumber === sequenceNumber;
      if (isCurrent && beat !== undefined) {
        workingCopy.open(beat);
      }
      return isCurrent;
    });
  }

  function saveEditorBeat(name: string, isCopy: boolean): Promise<void> {
    const capturedBeat = editor.getBeat();
    return runOperation('save a beat', async () => {
      await operations.saveBeat(capturedBeat, { name, isCopy });
      // Removes the draft that the save wrote.
      scheduleDraft();
    });
  }

  async function listUsedSampleIds(): Promise<Set<string> | undefined> {
    const { entries, hasSkippedDraft } = store.getState();
    return isLoaded() && !hasSkippedDraft
      ? collectSampleIds([...entries, createIndexEntry(editor.getBeat())])
      : undefined;
  }

  editor.store.subscribe(({ beat }, previous) => {
    if (beat !== previous.beat) {
      sequenceNumber += 1;
    }
    store.setState({ saveStatus: getSaveStatus() });
    scheduleDraft();
  });

  return {
    store,
    load: () => mutex.runExclusive(loadLibrary),
    getDraft: workingCopy.getDraft,
    readBeat: id => runOperation('read a beat', () => savedBeats.readBeat(id)),
    readBeatValue: id => runOperation('read a beat', () => beats.readValue(id)),
    startNewBeat: operations.startNewBeat,
    openBeat,
    saveBeat: name => saveEditorBeat(name, false),
    saveCopy: name => saveEditorBeat(name, true),
    renameBeat: (id, name) =>
      runOperation('rename a beat', () => operations.renameBeat(id, name)),
    duplicateBeat: id =>
      runOperation('duplicate a beat', () => operations.duplicateBeat(id)),
    deleteBeat: id =>
      runOperation('delete a beat', () => operations.deleteBeat(id)),
    restoreWork: work =>
      runOperation('undo a removal', () => operations.restoreWork(work)),
    addBeats: addAll =>
      runOperation('add beats', () => savedBeats.addBeats(addAll)),
    flushDraft: autosave.flush,
    listUsedSampleIds: () => mutex.runExclusive(listUsedSampleIds),
  };
}
