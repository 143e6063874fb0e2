import {
  addTestSection,
  addTestSong,
  createTestBeat,
  putTestSteps,
} from '../../../dev/testing/testBeats';
import { setBpm } from '../../core/edits/beatEdits';
import { deleteSection, setSectionBars } from '../../core/edits/sectionEdits';
import { createBeatEditor, createUndoGroup } from '../beatEditor';

const createEditor = (guard = () => true) =>
  createBeatEditor(createTestBeat(), guard);
const createBpmEdit = bpm => beat => setBpm(beat, bpm);
const createNoteEdit = index => beat =>
  putTestSteps(beat, [{ index, voice: 36 }]);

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

describe('the selected section', () => {
  function createTwoSectionEditor() {
    const editor = createBeatEditor(
      addTestSection(createTestBeat(), 'B', []),
      () => true,
    );
    editor.selectSection('B');
    return editor;
  }

  it('becomes the one before it when it is deleted', () => {
    const editor = createTwoSectionEditor();
    editor.apply(beat => deleteSection(beat, 'B'));
    expect(editor.getSection().id).toBe('A');
  });

  it('becomes the one that an undo changes', () => {
    const editor = createTwoSectionEditor();
    editor.apply(createNoteEdit(0));
    editor.undo();
    expect(editor.getSection().id).toBe('A');
  });

  it('stays when an undo changes no section', () => {
    const editor = createTwoSectionEditor();
    editor.apply(createBpmEdit(90));
    editor.undo();
    expect(editor.getSection().id).toBe('B');
  });
});

describe('a section entry with a tempo change between two notes', () => {
  function createEditorAfterEntry() {
    const editor = createEditor();
    const entry = editor.beginSectionEntry();
    entry.apply(createNoteEdit(0));
    editor.apply(createBpmEdit(90));
    entry.apply(createNoteEdit(4));
    entry.end();
    return editor;
  }

  it('undoes both notes and their track at once, and keeps the tempo', () => {
    const editor = createEditorAfterEntry();
    editor.undo();
    expect(editor.getBeat()).toEqual(createTestBeat([], { bpm: 90 }));
  });

  it('undoes the tempo next', () => {
    const editor = createEditorAfterEntry();
    editor.undo();
    editor.undo();
    expect(editor.getBeat()).toEqual(createTestBeat());
  });
});

describe('a limit', () => {
  const createChord = size =>
    Array.from({ length: size }, (_, index) => ({
      voice: 48 + index,
      trackKind: 'synth',
    }));

  it.each([
    ['chord', beat => putTestSteps(beat, createChord(13))],
    ['parts', beat => addTestSong(beat, 'A'.repeat(65))],
    ['bars', beat => addTestSong(setSectionBars(beat, 'A', 8), 'A'.repeat(51))],
  ])('on %s refuses the edit and is reported', (expectedLimit, edit) => {
    const editor = createEditor();
    const listener = jest.fn();
    editor.subscribeToLimits(listener);
    editor.apply(edit);
    expect([editor.getBeat(), listener.mock.calls]).toEqual([
      createTestBeat(),
      [[expectedLimit]],
    ]);
  });

  it('leaves a larger chord from format 1 editable', () => {
    const editor = createBeatEditor(
      createTestBeat(createChord(14)),
      () => true,
    );
    expect(editor.apply(beat => setSectionBars(beat, 'A', 2))).toBe(true);
  });
});
