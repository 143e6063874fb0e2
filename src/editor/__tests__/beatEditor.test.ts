import { createTestBeat } from '../../../dev/testing/testBeats';
import { setBpm } from '../../core/beatEdits';
import { createBeatEditor, createUndoGroup } from '../beatEditor';

const createEditor = (guard = () => true) =>
  createBeatEditor(createTestBeat(), guard);
const createBpmEdit = bpm => beat => setBpm(beat, bpm);

it('undoes an edit', () => {
  const editor = createEditor();
  editor.apply(createBpmEdit(90));
  editor.undo();
  expect(editor.getBeat().bpm).toBe(120);
});

it('redoes an undone edit', () => {
  const editor = createEditor();
  editor.apply(createBpmEdit(90));
  editor.undo();
  editor.redo();
  expect(editor.getBeat().bpm).toBe(90);
});

it('undoes the edits of one group together', () => {
  const editor = createEditor();
  const group = createUndoGroup();
  [100, 90, 80].forEach(bpm => editor.apply(createBpmEdit(bpm), group));
  editor.undo();
  expect(editor.getBeat().bpm).toBe(120);
});

it('starts a new entry when a group continues after an undo', () => {
  const editor = createEditor();
  const group = createUndoGroup();
  editor.apply(createBpmEdit(100), group);
  editor.undo();
  editor.apply(createBpmEdit(90), group);
  editor.undo();
  expect(editor.getBeat().bpm).toBe(120);
});

it('adds no entry for an edit that changes nothing', () => {
  const editor = createEditor();
  editor.apply(createBpmEdit(120));
  expect(editor.history.getState().past).toHaveLength(0);
});

it('keeps the last 100 entries', () => {
  const editor = createEditor();
  for (let bpm = 121; bpm <= 240; bpm += 1) {
    editor.apply(createBpmEdit(bpm));
  }
  for (let count = 0; count < 120; count += 1) {
    editor.undo();
  }
  expect(editor.getBeat().bpm).toBe(140);
});

it('keeps a new name when an earlier edit is undone', () => {
  const editor = createEditor();
  editor.apply(createBpmEdit(90));
  editor.setMetadata({ name: 'Night Bus' });
  editor.undo();
  expect(editor.getBeat()).toMatchObject({ name: 'Night Bus', bpm: 120 });
});

it('clears the history when another beat is loaded', () => {
  const editor = createEditor();
  editor.apply(createBpmEdit(90));
  editor.load(createTestBeat([], { bpm: 70 }));
  editor.undo();
  expect(editor.getBeat().bpm).toBe(70);
});

it('leaves the beat unchanged when the guard refuses', () => {
  const editor = createEditor(() => false);
  expect(editor.apply(createBpmEdit(90))).toBe(false);
  expect(editor.getBeat().bpm).toBe(120);
});

it('applies a refused edit when the guard retries it', () => {
  const guard = jest.fn().mockReturnValueOnce(false).mockReturnValue(true);
  const editor = createEditor(guard);
  editor.apply(createBpmEdit(90));
  const [, retry] = guard.mock.calls[0];
  retry();
  expect(editor.getBeat().bpm).toBe(90);
});
