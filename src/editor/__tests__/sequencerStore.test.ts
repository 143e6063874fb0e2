import { addTestSection, createTestBeat } from '../../../dev/testing/testBeats';
import { setSectionBars } from '../../core/edits/sectionEdits';
import { addTrack } from '../../core/edits/trackEdits';
import { createBeatEditor } from '../beatEditor';
import { createSequencerStore } from '../sequencerStore';

function selectSnareInSecondBar() {
  const beat = addTestSection(createTestBeat([], { bars: 2 }), 'B', [], 2);
  const editor = createBeatEditor(beat, () => true);
  const store = createSequencerStore(editor);
  store.setState({ rowId: 'snare', barIndex: 1 });
  return { editor, store };
}

it('resets the selection when another beat opens', () => {
  const { editor, store } = selectSnareInSecondBar();
  editor.load(createTestBeat([], { id: 'other', bars: 2 }));
  expect(store.getState()).toMatchObject({ rowId: 'kick', barIndex: 0 });
});

it('moves to bar 1 when bar 2 is dropped', () => {
  const { editor, store } = selectSnareInSecondBar();
  editor.apply(beat => setSectionBars(beat, 'A', 1));
  expect(store.getState()).toMatchObject({ rowId: 'snare', barIndex: 0 });
});

it('opens another section at bar 1, on the same row', () => {
  const { editor, store } = selectSnareInSecondBar();
  editor.selectSection('B');
  expect(store.getState()).toMatchObject({ rowId: 'snare', barIndex: 0 });
});

it('moves to the first row when undo removes the selected one', () => {
  const { editor, store } = selectSnareInSecondBar();
  editor.apply(beat => addTrack(beat, 'bass'));
  store.setState({ rowId: 'bass', isPianoRollOpen: true });
  editor.undo();
  expect(store.getState()).toMatchObject({
    rowId: 'kick',
    barIndex: 1,
    isPianoRollOpen: false,
  });
});
