import { createTestBeat } from '../../../../dev/testing/testBeats';
import { setBars } from '../../../core/beatEdits';
import { addTrack } from '../../../core/trackEdits';
import { createBeatEditor } from '../../../editor/beatEditor';
import { getSelectionStore } from '../selectionStore';

function selectSnareInSecondBar() {
  const editor = createBeatEditor(createTestBeat([], { bars: 2 }), () => true);
  const store = getSelectionStore(editor);
  store.setState({ rowId: 'snare', barIndex: 1 });
  return { editor, store };
}

describe('the selection', () => {
  it('resets when another beat opens', () => {
    const { editor, store } = selectSnareInSecondBar();
    editor.load(createTestBeat([], { id: 'other', bars: 2 }));
    expect(store.getState()).toEqual({ rowId: 'kick', barIndex: 0 });
  });

  it('moves to bar 1 when bar 2 is dropped', () => {
    const { editor, store } = selectSnareInSecondBar();
    editor.apply(beat => setBars(beat, 1));
    expect(store.getState()).toEqual({ rowId: 'snare', barIndex: 0 });
  });

  it('moves to the first row when undo removes the selected one', () => {
    const { editor, store } = selectSnareInSecondBar();
    editor.apply(beat => addTrack(beat, 'bass'));
    editor.undo();
    expect(store.getState()).toEqual({ rowId: 'kick', barIndex: 1 });
  });
});
