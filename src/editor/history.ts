import isEqual from 'fast-deep-equal';

import { type Beat, findTrack, hasNotes, type SectionId } from '../core/beat';
import { updateSection } from '../core/edits/noteEdits';

const MAX_ENTRY_COUNT = 100;

export interface HistoryEntry {
  beat: Beat;
  /** Rises with each edit. Undo and redo keep it. */
  editNumber: number;
}

/** The versions that undo and redo return to, the nearest last. */
export interface HistoryState {
  past: readonly HistoryEntry[];
  future: readonly HistoryEntry[];
}

export const EMPTY_HISTORY: HistoryState = { past: [], future: [] };

/** Drops the oldest entries, unless some are yet to be merged: the passes of a take must not push them out. */
export function addEntry(
  { past }: HistoryState,
  entry: HistoryEntry,
  isMergePending: boolean,
): HistoryState {
  const entries = [...past, entry];
  return {
    past: isMergePending ? entries : entries.slice(-MAX_ENTRY_COUNT),
    future: [],
  };
}

/** `beat` with one section and its variations as they were in `original`, less the tracks that only their notes added. */
function revertSection(beat: Beat, original: Beat, sectionId: SectionId): Beat {
  const reverted = original.sections
    .filter(
      ({ id, variation }) =>
        id === sectionId || variation?.sourceId === sectionId,
    )
    .reduce(
      (result, section) => updateSection(result, section.id, () => section),
      beat,
    );
  const tracks = reverted.tracks.filter(
    ({ kind }) =>
      findTrack(original, kind) ||
      hasNotes(reverted, kind) ||
      !hasNotes(beat, kind),
  );
  return { ...reverted, tracks };
}

/**
 * Makes the changes to one section since edit `firstEditNumber` a single, last
 * entry. Other edits in between, such as a tempo change, keep their own entries.
 */
export function mergeSectionEntries(
  past: readonly HistoryEntry[],
  current: HistoryEntry,
  sectionId: SectionId,
  firstEditNumber: number,
): readonly HistoryEntry[] {
  const entries = past.filter(entry => entry.editNumber >= firstEditNumber);
  const original = entries[0]?.beat;
  if (original === undefined) {
    return past;
  }
  const versions = [...entries, current].map(entry => ({
    ...entry,
    beat: revertSection(entry.beat, original, sectionId),
  }));
  const distinctVersions = versions.filter(
    ({ beat }, index) => !isEqual(beat, (versions[index + 1] ?? current).beat),
  );
  return [...past.slice(0, -entries.length), ...distinctVersions];
}
