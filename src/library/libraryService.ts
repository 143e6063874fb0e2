import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { canAddBeat } from '../billing/gating';
import type { ProAccess } from '../billing/proAccess';
import type { AppLifecycle } from '../core/appLifecycle';
import { type Beat, createBeat } from '../core/beat';
import type { Clock } from '../core/clock';
import type { BeatEditor } from '../editor/beatEditor';
import { createIndexEntry, putEntry } from '../storage/indexEntry';
import { createBeatRepository } from '../storage/beatRepository';
import { createDraftRepository } from '../storage/draftRepository';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { loadIndex } from '../storage/loadIndex';
import { getCopyName, getDefaultName, normalizeName } from './beatNames';
import { createDraftAutosave } from './draftAutosave';
import type { LibraryService, LibraryState, SaveStatus } from './library';
import { LibraryError } from './libraryError';
import { createWorkingCopy, getMetadata } from './workingCopy';

interface LibraryDependencies {
  storage: KeyValueStorage;
  editor: BeatEditor;
  proAccess: Pick<ProAccess, 'isPro'>;
  clock: Clock;
  lifecycle: AppLifecycle;
  createId(): string;
}

export function createLibraryService({
  storage,
  editor,
  proAccess,
  clock,
  lifecycle,
  createId,
}: LibraryDependencies): LibraryService {
  const beats = createBeatRepository(storage);
  const drafts = createDraftRepository(storage);
  const workingCopy = createWorkingCopy(editor);
  const mutex = new Mutex();
  const store = createStore<LibraryState>(() => ({
    loadStatus: 'loading',
    entries: [],
    saveStatus: 'new',
    draftFailure: undefined,
  }));
  const autosave = createDraftAutosave({
    clock,
    runExclusive: task => mutex.runExclusive(task),
    writeDraft: () => drafts.writeDraft(workingCopy.getDraft()),
    onResult: failure =>
      store.setState({ draftFailure: workingCopy.getDraft() && failure }),
  });

  const getEntries = () => store.getState().entries;
  const getTimestamp = () => new Date(clock.getTimeMs()).toISOString();
  const isLoaded = () => store.getState().loadStatus === 'ready';
  const isSaved = (beatId: string) =>
    getEntries().some(({ id }) => id === beatId);

  function getSaveStatus(): SaveStatus {
    if (workingCopy.getDraft() !== undefined) {
      return 'edited';
    }
    return isSaved(editor.getBeat().id) ? 'saved' : 'new';
  }

  function handleEditorChange(): void {
    store.setState({ saveStatus: getSaveStatus() });
    // Until the library has loaded, a write could replace an unread draft.
    if (isLoaded()) {
      autosave.schedule();
    }
  }

  function runOperation<Result>(operation: () => Promise<Result>) {
    return mutex.runExclusive(() => {
      if (!isLoaded()) {
        throw new Error('Library operations require loadStatus "ready"');
      }
      return operation();
    });
  }

  async function restoreDraft(draft: Beat): Promise<void> {
    const savedBeat = await beats.readBeat(draft.id);
    // Saving the draft under the id of an unreadable beat would overwrite it.
    const id = isSaved(draft.id) && !savedBeat ? createId() : draft.id;
    const baseline = savedBeat ?? createBeat({ ...getMetadata(draft), id });
    workingCopy.open(baseline, { ...draft, ...getMetadata(baseline) });
  }

  async function loadLibrary(): Promise<void> {
    if (isLoaded()) {
      return;
    }
    store.setState({ loadStatus: 'loading' });
    try {
      const draft = await drafts.recoverDraft();
      store.setState({ entries: await loadIndex(storage) });
      if (draft !== undefined) {
        await restoreDraft(draft);
      }
      store.setState({ loadStatus: 'ready' });
    } catch {
      store.setState({ loadStatus: 'failed' });
    }
  }

  async function readBeat(beatId: string): Promise<Beat> {
    const beat = await beats.readBeat(beatId);
    if (beat === undefined) {
      throw new LibraryError(
        'unreadableBeat',
        `Beat "${beatId}" is missing, invalid or has a newer schemaVersion`,
      );
    }
    return beat;
  }

  async function writeBeat(beat: Beat, draft?: Beat): Promise<void> {
    const savedCount = getEntries().length;
    if (!isSaved(beat.id) && !canAddBeat(savedCount, proAccess.isPro())) {
      throw new LibraryError(
        'beatLimit',
        `Adding a beat requires Pro when savedCount is ${savedCount}`,
      );
    }
    const entries = putEntry(getEntries(), createIndexEntry(beat));
    await beats.writeBeat(beat, entries, draft);
    store.setState({ entries });
  }

  function startNewBeat(): void {
    const name = getDefaultName(getEntries());
    workingCopy.open(
      createBeat({ id: createId(), name, createdAt: getTimestamp() }),
    );
  }

  async function openBeat(beatId: string): Promise<void> {
    if (workingCopy.getDraft()?.id !== beatId) {
      workingCopy.open(await readBeat(beatId));
    }
  }

  async function saveBeat(capturedBeat: Beat, name: string): Promise<void> {
    const changes = { name: normalizeName(name), updatedAt: getTimestamp() };
    const beat = { ...capturedBeat, ...changes };
    // The draft joins the transaction. Otherwise an older draft would hide the
    // saved version after a crash.
    const draft = workingCopy.isOpen(beat.id)
      ? { ...editor.getBeat(), ...changes }
      : workingCopy.getDraft();
    await writeBeat(beat, draft ?? beat);
    if (workingCopy.isOpen(beat.id)) {
      workingCopy.markSaved(beat);
    }
    autosave.schedule();
  }

  async function renameBeat(beatId: string, name: string): Promise<void> {
    const beat = { ...(await readBeat(beatId)), name: normalizeName(name) };
    await writeBeat(beat);
    if (workingCopy.isOpen(beatId)) {
      workingCopy.rename(beat.name);
    }
  }

  async function duplicateBeat(beatId: string): Promise<void> {
    const beat = await readBeat(beatId);
    const createdAt = getTimestamp();
    const name = getCopyName(beat.name);
    const id = createId();
    await writeBeat({ ...beat, id, name, createdAt, updatedAt: createdAt });
  }

  async function deleteBeat(beatId: string): Promise<void> {
    const entries = getEntries().filter(({ id }) => id !== beatId);
    const includeDraft = workingCopy.isOpen(beatId);
    await beats.deleteBeat(beatId, entries, { includeDraft });
    store.setState({ entries });
    if (workingCopy.isOpen(beatId)) {
      startNewBeat();
    }
  }

  editor.store.subscribe(handleEditorChange);
  lifecycle.subscribe(state => {
    if (state === 'background') {
      void autosave.flush();
    }
  });

  return {
    store,
    load: () => mutex.runExclusive(loadLibrary),
    readBeat: beatId => runOperation(() => readBeat(beatId)),
    startNewBeat,
    openBeat: beatId => runOperation(() => openBeat(beatId)),
    saveBeat(name) {
      const capturedBeat = editor.getBeat();
      return runOperation(() => saveBeat(capturedBeat, name));
    },
    renameBeat: (beatId, name) => runOperation(() => renameBeat(beatId, name)),
    duplicateBeat: beatId => runOperation(() => duplicateBeat(beatId)),
    deleteBeat: beatId => runOperation(() => deleteBeat(beatId)),
    flushDraft: autosave.flush,
  };
}
