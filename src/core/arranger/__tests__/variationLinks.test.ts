import {
  addTestSection,
  createTestBeat,
  fillRow,
  listTestSteps,
  putTestSteps,
} from '../../../../dev/testing/testBeats';
import { isProRequired } from '../../../billing/gating';
import { createBeatEditor } from '../../../editor/beatEditor';
import { type Beat, findSection } from '../../beat';
import { clearSong } from '../../edits/arrangementEdits';
import { deleteSection, setSectionBars } from '../../edits/sectionEdits';
import { removeTrack, updateVoiceMix } from '../../edits/trackEdits';
import { parseBeat } from '../../formats/parseBeat';
import { makeSong } from '../makeSong';

const DRUMS = [
  ...[0, 8].map(index => ({ index, voice: 'kick' })),
  ...[4, 12].map(index => ({ index, voice: 'snare' })),
  ...fillRow('hatClosed'),
];
const LOOP = createTestBeat(DRUMS);

const addBass =
  (sectionId, midiNote = 36) =>
  (beat: Beat) =>
    putTestSteps(beat, [{ index: 0, voice: midiNote }], sectionId);

function openSong(beat = LOOP) {
  // Through a parse, as after a restart.
  const editor = createBeatEditor(parseBeat(makeSong(beat)).beat!, () => true);
  const getPartSectionId = (name: string) =>
    editor.getBeat().arrangement!.find(part => part.name === name)!.sectionId;
  const getBassPitch = (name: string) =>
    listTestSteps(editor.getBeat(), 'bass', getPartSectionId(name))[0]?.voice;
  return { editor, getPartSectionId, getBassPitch };
}

describe('an edit of the source', () => {
  it.each(['Intro', 'Verse', 'Fill', 'Hook', 'Break', 'Outro', 'End'])(
    'reaches the part %s',
    name => {
      const { editor, getBassPitch } = openSong();
      editor.apply(addBass('A'));
      expect(getBassPitch(name)).toBe('36');
    },
  );

  it("reaches the hook that was made from the user's second section", () => {
    const { editor, getBassPitch } = openSong(
      addTestSection(LOOP, 'B', DRUMS.slice(1)),
    );
    editor.apply(addBass('B'));
    expect([getBassPitch('Verse'), getBassPitch('Hook')]).toEqual([
      undefined,
      '36',
    ]);
  });

  it('gives the song that Make a song gives afterwards', () => {
    const addRim = (beat: Beat) =>
      putTestSteps(beat, [{ index: 3, voice: 'rim' }]);
    const { editor } = openSong();
    editor.apply(addRim);
    expect(editor.getBeat()).toEqual(makeSong(addRim(LOOP)));
  });

  it.each([2, 8] as const)(
    'leaves a valid beat at a length of %d bars',
    bars => {
      const { editor } = openSong();
      editor.apply(beat => setSectionBars(beat, 'A', bars));
      expect(parseBeat(editor.getBeat())).toEqual({ beat: editor.getBeat() });
    },
  );

  it('is one undo entry, which selects the source', () => {
    const { editor } = openSong();
    const song = editor.getBeat();
    editor.apply(addBass('A'));
    editor.selectSection('C');
    editor.undo();
    expect(editor.store.getState()).toMatchObject({ sectionId: 'A' });
    expect(editor.getBeat()).toEqual(song);
  });

  it('is one undo entry for a take of two passes', () => {
    const { editor } = openSong();
    const song = editor.getBeat();
    const entry = editor.beginSectionEntry();
    entry.apply(addBass('A', 36));
    entry.apply(addBass('A', 40));
    entry.end();
    editor.undo();
    expect(editor.getBeat()).toEqual(song);
  });

  it('changes no locked track, although a drum of the variations was muted since', () => {
    const { editor } = openSong({ ...LOOP, kitId: 'trap' });
    editor.apply(beat => updateVoiceMix(beat, 'crash', { muted: true }));
    const before = editor.getBeat();
    editor.apply(addBass('A'));
    expect(
      isProRequired({ before, after: editor.getBeat(), origin: 'edit' }),
    ).toBe(false);
  });
});

describe('a variation', () => {
  it('keeps its own edits', () => {
    const { editor, getPartSectionId, getBassPitch } = openSong();
    editor.apply(addBass(getPartSectionId('Hook'), 43));
    editor.apply(addBass('A'));
    expect(getBassPitch('Hook')).toBe('43');
  });

  it('still follows after a track was removed from every section', () => {
    const { editor, getBassPitch } = openSong(addBass('A', 40)(LOOP));
    editor.apply(beat => removeTrack(beat, 'bass'));
    editor.apply(addBass('A'));
    expect(getBassPitch('Hook')).toBe('36');
  });

  it('stays as a section of its own when its source is deleted', () => {
    const { editor } = openSong();
    const { id, bars, notes } = findSection(editor.getBeat(), 'B')!;
    editor.apply(beat => deleteSection(beat, 'A'));
    expect(editor.getBeat().sections[0]).toEqual({ id, bars, notes });
  });
});

describe('Clear followed by Make a song', () => {
  it('uses the same letters each time', () => {
    const { editor } = openSong();
    for (const index of [1, 3, 5]) {
      editor.apply(beat => putTestSteps(beat, [{ index, voice: 'rim' }]));
      editor.apply(clearSong);
      editor.apply(makeSong);
      expect(
        editor
          .getBeat()
          .sections.map(({ id }) => id)
          .join(''),
      ).toBe('ABCDEF');
    }
  });

  it('keeps a variation that the user has edited', () => {
    const { editor, getPartSectionId, getBassPitch } = openSong();
    editor.apply(addBass(getPartSectionId('Hook'), 43));
    editor.apply(clearSong);
    editor.apply(makeSong);
    expect(getBassPitch('Hook')).toBe('43');
  });
});
