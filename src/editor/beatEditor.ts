import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import { updateVariations } from '../core/arranger/variationLinks';
import {
  type Beat,
  type BeatEdit,
  type BeatMetadata,
  findSection,
  type Section,
  type SectionId,
} from '../core/beat';
import { createEventEmitter } from '../core/eventEmitter';
import { findLimitOfEdit, type Limit } from '../core/limits';
import type { ReadonlyStore } from '../core/readonlyStore';
import {
  getRowKey,
  GRID_TICKS,
  type Row,
  type RowGrid,
  type RowGrids,
} from '../core/rows';
import type { Sound } from '../core/sound';
import {
  addEntry,
  EMPTY_HISTORY,
  type HistoryEntry,
  type HistoryState,
  mergeSectionEntries,
} from './history';

export interface EditorState {
  beat: Beat;
  /** The section that Pads, Keys and the Sequencer play and edit. It always exists. */
  sectionId: SectionId;
  /** Where each row's new notes land. They are not saved. */
  rowGrids: RowGrids;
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

/** Consecutive edits with the same group, such as a pass of a take or a drag, undo as one. */
export type UndoGroup = symbol;

/**
 * Edits to the selected section that become one undo entry at `end`. Any other
 * edit of a section splits the entry, so that undoing it brings those edits back.
 */
export interface SectionEntry {
  apply: BeatEditor['apply'];
  end(): void;
}

export interface BeatEditor {
  store: ReadonlyStore<EditorState>;
  history: ReadonlyStore<HistoryState>;
  getBeat(): Beat;
  getSection(): Section;
  /** Replaces the beat, selects its first section and clears the history. */
  load(beat: Beat): void;
  /** Returns false when the guard or a limit refused the edit. */
  apply(edit: BeatEdit, group?: UndoGroup): boolean;
  subscribeToLimits(listener: (exceededLimit: Limit) => void): () => void;
  undo(): void;
  redo(): void;
  /** One can be open at a time. */
  beginSectionEntry(): SectionEntry;
  selectSection(sectionId: SectionId): void;
  setRowGrid(row: Row, grid: RowGrid): void;
  /** Changes the beat and its whole history, so that undo never reverts a name. */
  setMetadata(metadata: Partial<BeatMetadata>): void;
}

export function createUndoGroup(): UndoGroup {
  return Symbol('undo group');
}

export function getSelectedSection({ beat, sectionId }: EditorState): Section {
  return findSection(beat, sectionId) ?? beat.sections[0];
}

export function getRowGridTicks(state: EditorState, row: Row | Sound): number {
  return GRID_TICKS[state.rowGrids[getRowKey(row)] ?? 'straight'];
}

function createEditorState(beat: Beat): EditorState {
  return { beat, sectionId: beat.sections[0].id, rowGrids: {} };
}

/** `sectionId` if the beat has it, or else the section before it. */
function findNearestSectionId(beat: Beat, sectionId: SectionId): SectionId {
  const earlier = beat.sections.filter(({ id }) => id < sectionId).at(-1);
  return (findSection(beat, sectionId) ?? earlier ?? beat.sections[0]).id;
}

/** The section that differs between the versions, when exactly one does. A variation that followed its source does not count. */
function findChangedSectionId(
  before: Beat,
  after: Beat,
): SectionId | undefined {
  const changed = after.sections.filter(section => {
    const previous = findSection(before, section.id);
    return (
      !(section.variation && previous?.variation) && !isEqual(section, previous)
    );
  });
  return changed.length === 1 ? changed[0]?.id : undefined;
}

export function createBeatEditor(
  initialBeat: Beat,
  isChangeAllowed: ChangeGuard,
): BeatEditor {
  const store = createStore(() => createEditorState(initialBeat));
  const history = createStore(() => EMPTY_HISTORY);
  const exceededLimits = createEventEmitter<Limit>();
  let currentGroup: UndoGroup | undefined;
  let editCount = 0;
  let openEntry: { sectionId: SectionId; firstEditNumber: number } | undefined;

  function getBeat(): Beat {
    return store.getState().beat;
  }

  function setBeat(beat: Beat, sectionId = store.getState().sectionId): void {
    store.setState({ beat, sectionId: findNearestSectionId(beat, sectionId) });
  }

  function createEntry(): HistoryEntry {
    editCount += 1;
    return { beat: getBeat(), editNumber: editCount };
  }

  function mergeOpenEntry(): void {
    if (openEntry !== undefined) {
      const { sectionId, firstEditNumber } = openEntry;
      history.setState(({ past }) => ({
        past: mergeSectionEntries(
          past,
          createEntry(),
          sectionId,
          firstEditNumber,
        ),
      }));
    }
  }

  function apply(
    edit: BeatEdit,
    group?: UndoGroup,
    isInOpenEntry = false,
  ): boolean {
    const before = getBeat();
    const after = updateVariations(before, edit(before));
    if (isEqual(before, after)) {
      return true;
    }
    const limit = findLimitOfEdit(before, after);
    if (limit !== undefined) {
      exceededLimits.emit(limit);
      return false;
    }
    // The edit was meant for this version of this beat only.
    const retry = () =>
      getBeat() === before && apply(edit, group, isInOpenEntry);
    if (!isChangeAllowed({ before, after, origin: 'edit' }, retry)) {
      return false;
    }
    const splitsEntry =
      openEntry && !isInOpenEntry && !isEqual(before.sections, after.sections);
    if (splitsEntry) {
      mergeOpenEntry();
    }
    if (group === undefined || group !== currentGroup) {
      currentGroup = group;
      history.setState(state =>
        addEntry(state, createEntry(), openEntry !== undefined),
      );
    }
    if (splitsEntry) {
      openEntry!.firstEditNumber = editCount + 1;
    }
    setBeat(after);
    return true;
  }

  function moveInHistory(from: 'past' | 'future', to: 'past' | 'future'): void {
    const stacks = history.getState();
    const entry = stacks[from].at(-1);
    if (entry === undefined) {
      return;
    }
    const change = { before: getBeat(), after: entry.beat };
    const retry = () => moveInHistory(from, to);
    if (isChangeAllowed({ ...change, origin: 'history' }, retry)) {
      currentGroup = undefined;
      history.setState({
        [from]: stacks[from].slice(0, -1),
        [to]: [...stacks[to], { ...entry, beat: change.before }],
      });
      // An undo must not change a section unseen.
      setBeat(change.after, findChangedSectionId(change.before, change.after));
    }
  }

  function beginSectionEntry(): SectionEntry {
    const { sectionId } = store.getState();
    openEntry = { sectionId, firstEditNumber: editCount + 1 };
    currentGroup = undefined;
    return {
      apply: (edit, group) => apply(edit, group, true),
      end() {
        mergeOpenEntry();
        openEntry = undefined;
        currentGroup = undefined;
      },
    };
  }

  function setMetadata(metadata: Partial<BeatMetadata>): void {
    const updateEntry = (entry: HistoryEntry) => ({
      ...entry,
      beat: { ...entry.beat, ...metadata },
    });
    history.setState(({ past, future }) => ({
      past: past.map(updateEntry),
      future: future.map(updateEntry),
    }));
    setBeat({ ...getBeat(), ...metadata });
  }

  return {
    store,
    history,
    getBeat,
    getSection: () => getSelectedSection(store.getState()),
    load(beat) {
      currentGroup = undefined;
      history.setState(EMPTY_HISTORY);
      store.setState(createEditorState(beat));
    },
    apply: (edit, group) => apply(edit, group),
    subscribeToLimits: exceededLimits.subscribe,
    undo: () => moveInHistory('past', 'future'),
    redo: () => moveInHistory('future', 'past'),
    beginSectionEntry,
    selectSection: sectionId => setBeat(getBeat(), sectionId),
    setRowGrid(row, grid) {
      store.setState(({ rowGrids }) => ({
        rowGrids: { ...rowGrids, [getRowKey(row)]: grid },
      }));
    },
    setMetadata,
  };
}
