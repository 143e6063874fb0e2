import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Beat, findTrack } from '../../core/beat';
import { isDrumVoiceId } from '../../core/soundIds';
import type { BeatEditor } from '../../editor/beatEditor';
import { getMelodicRowIds, type RowId } from './rows';

/** The selected row and the shown bar. */
export interface Selection {
  rowId: RowId;
  barIndex: number;
}

const DEFAULT_SELECTION: Selection = { rowId: 'kick', barIndex: 0 };

/** A new empty row becomes selected. A removed row or bar falls back to the first. */
function updateSelection(
  { rowId, barIndex }: Selection,
  beat: Beat,
  previousBeat: Beat,
): Selection {
  if (beat.id !== previousBeat.id) {
    return DEFAULT_SELECTION;
  }
  const addedRowId = getMelodicRowIds(beat).find(
    id => !findTrack(previousBeat, id) && !findTrack(beat, id)?.steps.length,
  );
  const hasRow = isDrumVoiceId(rowId) || findTrack(beat, rowId) !== undefined;
  return {
    rowId: addedRowId ?? (hasRow ? rowId : DEFAULT_SELECTION.rowId),
    barIndex: barIndex < beat.bars ? barIndex : DEFAULT_SELECTION.barIndex,
  };
}

const storesByEditor = new WeakMap<BeatEditor, StoreApi<Selection>>();

function createSelectionStore(editor: BeatEditor): StoreApi<Selection> {
  const store = createStore(() => DEFAULT_SELECTION);
  editor.store.subscribe(({ beat }, previous) =>
    store.setState(selection =>
      updateSelection(selection, beat, previous.beat),
    ),
  );
  return store;
}

/** The store lives as long as `editor`, because the Sequencer unmounts with its tab. */
export function getSelectionStore(editor: BeatEditor): StoreApi<Selection> {
  const store = storesByEditor.get(editor) ?? createSelectionStore(editor);
  storesByEditor.set(editor, store);
  return store;
}
