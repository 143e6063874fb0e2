import { setImmediate } from 'node:timers/promises';

import { createFakeClock } from '../../../dev/clock.fake';
import { createFakeErrorReporter } from '../../../dev/errorReporter.fake';
import { seedBeats } from '../../../dev/sampleBeats';
import { createFakeStorage } from '../../../dev/storage.fake';
import { createTestBeat } from '../../../dev/testing/testBeats';
import type { Beat } from '../../core/beat';
import { setBpm } from '../../core/edits/beatEdits';
import { createBeatEditor } from '../../editor/beatEditor';
import type { StoredValues } from '../../storage/keyValueStorage';
import { getLibraryFailure } from '../libraryError';
import { createLibraryService } from '../libraryService';

let idCount = 0;

function createId(): string {
  idCount += 1;
  return `id-${idCount}`;
}

export async function createStoredValues(beats: Beat[]): Promise<StoredValues> {
  const storage = createFakeStorage();
  await seedBeats(storage, beats);
  return storage.getValues();
}

/** A library on fakes that has not loaded yet. */
export function createTestLibrary(values: StoredValues = {}, isPro = true) {
  const storage = createFakeStorage(values);
  const clock = createFakeClock();
  const { reportError, reportedErrors } = createFakeErrorReporter();
  const initialBeatId = createId();
  const editor = createBeatEditor(
    createTestBeat([], { id: initialBeatId }),
    () => true,
  );
  const library = createLibraryService({
    storage,
    editor,
    clock,
    autosaveClock: clock,
    reportError,
    proAccess: { isPro: () => isPro },
    createId,
  });

  return {
    initialBeatId,
    storage,
    clock,
    reportedErrors,
    editor,
    library,
    getState: library.store.getState,
    listNames: () => library.store.getState().entries.map(({ name }) => name),
    setBpm: (bpm: number) => editor.apply(beat => setBpm(beat, bpm)),
    /** Advances the clock and waits for the writes that its timers started. */
    async advance(durationMs: number) {
      clock.advance(durationMs);
      await setImmediate();
    },
    /** Launches a new process on what is stored now. */
    restart: () => launchLibrary(storage.getValues(), isPro),
  };
}

export type TestLibrary = ReturnType<typeof createTestLibrary>;

export async function launchLibrary(values: StoredValues = {}, isPro = true) {
  const app = createTestLibrary(values, isPro);
  await app.library.load();
  return app;
}

export async function launchWithBeats(beats: Beat[], isPro = true) {
  return launchLibrary(await createStoredValues(beats), isPro);
}

/** Resolves to undefined when `operation` succeeds. */
export function getFailure(operation: Promise<unknown>) {
  return operation.then(() => undefined, getLibraryFailure);
}
