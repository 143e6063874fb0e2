import isEqual from 'fast-deep-equal';

import { type Beat, createBeat } from '../core/beat';
import type { Clock } from '../core/services/clock';
import type { ReportError } from '../core/services/errorReporter';
import type { ReadonlyStore } from '../core/readonlyStore';
import type { BeatEditor } from '../editor/beatEditor';
import type { BeatRepository } from '../storage/beatRepository';
import { parseStoredBeat, replaceBeatId } from '../storage/beatValue';
import type { DraftRepository } from '../storage/draftRepository';
import { getCopyName, getDefaultName, normalizeName } from './beatNames';
import type { DeletedBeat, LibraryState, RemovedWork } from './library';
import type { SavedBeats } from './savedBeats';
import { getMetadata, type WorkingCopy } from './workingCopy';

interface OperationDependencies {
  store: ReadonlyStore<LibraryState>;
  beats: BeatRepository;
  drafts: DraftRepository;
  savedBeats: SavedBeats;
  workingCopy: WorkingCopy;
  editor: BeatEditor;
  clock: Clock;
  createId(): string;
  reportError: ReportError;
}

/** The operations that involve both the saved beats and the editor. Calls must not overlap. */
export function createBeatOperations({
  store,
  beats,
  drafts,
  savedBeats,
  workingCopy,
  editor,
  clock,
  createId,
  reportError,
}: OperationDependencies) {
  const getEntries = () => store.getState().entries;
  const getTimestamp = () => new Date(clock.getTimeMs()).toISOString();
  const getUsedNames = () => new Set(getEntries().map(({ name }) => name));

  /** Resolves to null also when the read fails. */
  function readOptionalValue(beatId: string): Promise<string | null> {
    return beats.readValue(beatId).catch(cause => {
      reportError(`read beat "${beatId}"`, cause);
      return null;
    });
  }

  async function readOptionalBeat(beatId: string): Promise<Beat | undefined> {
    return parseStoredBeat(beatId, await readOptionalValue(beatId));
  }

  function startNewBeat(): void {
    const name = getDefaultName(getEntries());
    workingCopy.open(
      createBeat({ id: createId(), name, createdAt: getTimestamp() }),
    );
  }

  async function saveBeat(
    capturedBeat: Beat,
    options: { name: string; isCopy: boolean },
  ): Promise<void> {
    const name = normalizeName(options.name);
    const updatedAt = getTimestamp();
    const changes = options.isCopy
      ? {
          id: createId(),
          name:
            name === capturedBeat.name
              ? getCopyName(name, getUsedNames())
              : name,
          createdAt: updatedAt,
          updatedAt,
        }
      : { name, updatedAt };
    const beat = { ...capturedBeat, ...changes };
    // The draft joins the transaction. Otherwise an older draft would hide the
    // saved version after a crash.
    const draft = workingCopy.isOpen(capturedBeat.id)
      ? { ...editor.getBeat(), ...changes }
      : (workingCopy.getDraft() ?? beat);
    await savedBeats.writeBeat(beat, {
      [drafts.getKey()]: JSON.stringify(draft),
    });
    if (workingCopy.isOpen(capturedBeat.id)) {
      workingCopy.markSaved(beat);
    }
  }

  async function renameBeat(beatId: string, newName: string): Promise<void> {
    const name = normalizeName(newName);
    await savedBeats.writeBeat({
      ...(await savedBeats.readBeat(beatId)),
      name,
    });
    if (workingCopy.isOpen(beatId)) {
      workingCopy.rename(name);
    }
  }

  async function duplicateBeat(beatId: string): Promise<void> {
    const beat = await savedBeats.readBeat(beatId);
    const createdAt = getTimestamp();
    await savedBeats.writeBeat({
      ...beat,
      id: createId(),
      name: getCopyName(beat.name, getUsedNames()),
      createdAt,
      updatedAt: createdAt,
    });
  }

  async function deleteBeat(beatId: string): Promise<RemovedWork | undefined> {
    const entry = getEntries().find(({ id }) => id === beatId);
    const value = await readOptionalValue(beatId);
    const draftKeys = workingCopy.isOpen(beatId) ? [drafts.getKey()] : [];
    await savedBeats.deleteBeat(beatId, draftKeys);
    let draft: Beat | undefined;
    if (workingCopy.isOpen(beatId)) {
      draft = workingCopy.getDraft();
      startNewBeat();
    }
    return entry && value !== null
      ? { deletedBeat: { entry, value }, draft }
      : undefined;
  }

  /** Resolves to the beat's id, which is new when an import has given its own to another beat. */
  async function restoreBeat({ entry, value }: DeletedBeat): Promise<string> {
    if (!savedBeats.isSaved(entry.id)) {
      await savedBeats.restoreBeat({ entry, value });
      return entry.id;
    }
    const deletedBeat = parseStoredBeat(entry.id, value);
    if (deletedBeat && isEqual(deletedBeat, await readOptionalBeat(entry.id))) {
      return entry.id;
    }
    const id = createId();
    await savedBeats.restoreBeat({
      entry: { ...entry, id },
      value: replaceBeatId(value, id),
    });
    return id;
  }

  /** Resolves to the draft that `draft` replaced, if any. */
  async function restoreDraft(
    draft: Beat,
    beatId = draft.id,
  ): Promise<Beat | undefined> {
    const savedBeat = await readOptionalBeat(beatId);
    // Saving the draft under the id of an unread beat would overwrite it.
    const isIdTaken = savedBeats.isSaved(beatId) && savedBeat === undefined;
    const id = isIdTaken ? createId() : beatId;
    const baseline = savedBeat ?? createBeat({ ...getMetadata(draft), id });
    const replacedDraft = workingCopy.getDraft();
    workingCopy.open(baseline, { ...draft, ...getMetadata(baseline) });
    return replacedDraft;
  }

  async function restoreWork({
    deletedBeat,
    draft,
  }: RemovedWork): Promise<Beat | undefined> {
    const beatId = deletedBeat && (await restoreBeat(deletedBeat));
    return draft && restoreDraft(draft, beatId);
  }

  return {
    startNewBeat,
    saveBeat,
    renameBeat,
    duplicateBeat,
    deleteBeat,
    restoreWork,
  };
}
