import isEqual from 'fast-deep-equal';
import { temporal } from 'zundo';
import { createStore } from 'zustand/vanilla';

import type { Beat, BeatEdit, BeatMetadata } from '../core/beat';
import type { ReadonlyStore } from '../core/readonlyStore';

const HISTORY_LIMIT = 100;

export interface EditorState {
  beat: Beat;
}

export interface HistoryState {
  pastStates: readonly unknown[];
  futureStates: readonly unknown[];
}

export interface BeatChange {
  before: Beat;
  after: Beat;
  origin: 'edit' | 'history';
}

/**
 * Decides whether a change may be applied. A guard that refuses may call
 * `retry` later, for example after a purchase, to request the change again.
 */
export type ChangeGuard = (change: BeatChange, retry: () => void) => boolean;

/** Consecutive edits with the same group, such as a take or a drag, undo as one. */
export type UndoGroup = symbol;

export interface BeatEditor {
  store: ReadonlyStore<EditorState>;
  history: ReadonlyStore<HistoryState>;
  getBeat(): Beat;
  /** Replaces the beat and clears the history. */
  load(beat: Beat): void;
  /** Returns false when the guard refused the edit. */
  apply(edit: BeatEdit, group?: UndoGroup): boolean;
  undo(): void;
  redo(): void;
  /** Changes the beat and its whole history, so that undo never reverts a name. */
  setMetadata(metadata: Partial<BeatMetadata>): void;
}

export function createUndoGroup(): UndoGroup {
  return Symbol('undo group');
}

export function createBeatEditor(
  initialBeat: Beat,
  isChangeAllowed: ChangeGuard,
): BeatEditor {
  const store = createStore<EditorState>()(
    temporal(() => ({ beat: initialBeat }), { limit: HISTORY_LIMIT }),
  );
  const history = store.temporal;
  let currentGroup: UndoGroup | undefined;

  function getBeat(): Beat {
    return store.getState().beat;
  }

  function setBeatWithoutHistory(beat: Beat): void {
    history.getState().pause();
    store.setState({ beat });
    history.getState().resume();
  }

  function load(beat: Beat): void {
    currentGroup = undefined;
    setBeatWithoutHistory(beat);
    history.getState().clear();
  }

  function apply(edit: BeatEdit, group?: UndoGroup): boolean {
    const before = getBeat();
    const after = edit(before);
    if (isEqual(before, after)) {
      return true;
    }
    const retry = () => apply(edit, group);
    if (!isChangeAllowed({ before, after, origin: 'edit' }, retry)) {
      return false;
    }
    if (group !== undefined && group === currentGroup) {
      setBeatWithoutHistory(after);
    } else {
      currentGroup = group;
      store.setState({ beat: after });
    }
    return true;
  }

  function moveInHistory(direction: 'undo' | 'redo'): void {
    const { pastStates, futureStates } = history.getState();
    const after = (direction === 'undo' ? pastStates : futureStates).at(
      -1,
    )?.beat;
    const retry = () => moveInHistory(direction);
    if (
      after !== undefined &&
      isChangeAllowed({ before: getBeat(), after, origin: 'history' }, retry)
    ) {
      currentGroup = undefined;
      history.getState()[direction]();
    }
  }

  function setMetadata(metadata: Partial<BeatMetadata>): void {
    const updateState = ({ beat }: Partial<EditorState>) => ({
      beat: beat && { ...beat, ...metadata },
    });
    history.setState(({ pastStates, futureStates }) => ({
      pastStates: pastStates.map(updateState),
      futureStates: futureStates.map(updateState),
    }));
    setBeatWithoutHistory({ ...getBeat(), ...metadata });
  }

  return {
    store,
    history,
    getBeat,
    load,
    apply,
    undo: () => moveInHistory('undo'),
    redo: () => moveInHistory('redo'),
    setMetadata,
  };
}
