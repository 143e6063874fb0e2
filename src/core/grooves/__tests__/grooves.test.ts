import {
  addTestSection,
  createTestBeat,
  listTestSteps,
} from '../../../../dev/testing/testBeats';
import { type Beat, countNotes, getNotes } from '../../beat';
import { parseBeat } from '../../formats/parseBeat';
import { isNoteInScale } from '../../harmony/scales';
import { INSTRUMENT_IDS } from '../../soundIds';
import { addTrack, setPreset, updateVoiceMix } from '../../edits/trackEdits';
import {
  applyGroove,
  type Groove,
  limitToFreeSounds,
  replaceSectionWithGroove,
  STARTER_GROOVES,
} from '..';

const EMPTY_BEAT = createTestBeat();
const RESTS = ['.:16', '.:16', '.:16'] as const;

const GROOVE: Groove = {
  id: 'test',
  name: 'Test',
  bpm: 90,
  swing: 30,
  kitId: 'trap',
  scaleLock: { root: 0, scale: 'minor' },
  reverbSize: 'hall',
  mixes: {
    drums: { reverb: 10 },
    bass: { presetId: '808', duck: 20 },
    synth: { presetId: 'bell' },
  },
  sections: [
    {
      drums: { kick: 'x... .... .... ....' },
      bass: ['C2:16', ...RESTS],
      synth: ['G4:16', ...RESTS],
    },
    { drums: { clap: 'x... .... .... ....' }, bass: ['Eb2:16', ...RESTS] },
  ],
};

const listVoices = (beat: Beat, kind, sectionId) =>
  listTestSteps(beat, kind, sectionId).map(step => step.voice);

function listPitches(beat: Beat): number[] {
  return beat.sections.flatMap(section =>
    INSTRUMENT_IDS.flatMap(kind =>
      getNotes(section, kind).map(note => note.midiNote),
    ),
  );
}

describe('applyGroove', () => {
  it('sets the tempo, scale, sounds and effects', () => {
    expect(applyGroove(EMPTY_BEAT, GROOVE)).toMatchObject({
      bpm: 90,
      swing: 30,
      kitId: 'trap',
      scaleLock: { root: 0, scale: 'minor' },
      reverbSize: 'hall',
      tracks: [
        { reverb: 10 },
        { presetId: '808', duck: 20 },
        { presetId: 'bell' },
      ],
    });
  });

  it('writes two sections of four bars', () => {
    const beat = applyGroove(EMPTY_BEAT, GROOVE);
    expect(beat.sections).toMatchObject([
      { id: 'A', bars: 4 },
      { id: 'B', bars: 4 },
    ]);
    expect([
      listVoices(beat, 'bass', 'A'),
      listVoices(beat, 'bass', 'B'),
    ]).toEqual([['36'], ['39']]);
  });

  it('puts the verse first when section A was deleted', () => {
    const beat = applyGroove(
      { ...EMPTY_BEAT, sections: [{ id: 'C', bars: 1, notes: {} }] },
      GROOVE,
    );
    expect([
      listVoices(beat, 'bass', 'A'),
      listVoices(beat, 'bass', 'C'),
    ]).toEqual([['36'], ['39']]);
  });

  it("keeps the identity and the pads' mixes", () => {
    expect(
      applyGroove(updateVoiceMix(EMPTY_BEAT, 'kick', { pan: 20 }), GROOVE),
    ).toMatchObject({
      id: 'test-beat',
      name: 'Test beat',
      tracks: [{ voiceMixes: { kick: { pan: 20 } } }, {}, {}],
    });
  });

  it('removes an empty row that the groove does not use', () => {
    const { tracks } = applyGroove(addTrack(EMPTY_BEAT, 'epiano'), GROOVE);
    expect(tracks.map(track => track.kind)).toEqual(['drums', 'bass', 'synth']);
  });
});

it('keeps the drums, the bass line and the effects on free sounds', () => {
  const proBeat = applyGroove(EMPTY_BEAT, GROOVE);
  const beat = applyGroove(EMPTY_BEAT, limitToFreeSounds(GROOVE));
  expect(beat.kitId).toBe('core');
  expect(beat.tracks).toEqual([
    proBeat.tracks[0],
    { ...proBeat.tracks[1], presetId: undefined },
  ]);
  expect(beat.sections[0].notes).toEqual({
    ...proBeat.sections[0].notes,
    synth: undefined,
  });
});

describe('replaceSectionWithGroove', () => {
  const BEAT = addTestSection(
    setPreset(createTestBeat([{ voice: 40 }]), 'bass', 'upright'),
    'B',
    [{ voice: 'snare' }, { voice: 60, trackKind: 'epiano' }],
  );

  it('replaces every note of that section and no other', () => {
    const beat = replaceSectionWithGroove(BEAT, 'B', GROOVE);
    expect(beat.sections[0]).toBe(BEAT.sections[0]);
    expect(Object.keys(beat.sections[1]!.notes)).toEqual([
      'drums',
      'bass',
      'synth',
    ]);
    expect(listVoices(beat, 'drums', 'B')).toEqual([
      'kick',
      'kick',
      'kick',
      'kick',
    ]);
  });

  it("keeps the beat's tempo and sounds, and gives a new track the groove's", () => {
    expect(replaceSectionWithGroove(BEAT, 'B', GROOVE)).toMatchObject({
      bpm: 120,
      kitId: 'core',
      tracks: [{}, { presetId: 'upright' }, { presetId: 'bell' }, {}],
    });
  });

  it.each([
    ['D minor', { root: 2, scale: 'minor' }, '38'],
    ['C major', { root: 0, scale: 'major' }, '33'],
  ] as const)(
    'moves C minor into a beat in %s',
    (_, scaleLock, expectedVoice) => {
      const beat = replaceSectionWithGroove(
        { ...BEAT, scaleLock },
        'B',
        GROOVE,
      );
      expect(listVoices(beat, 'bass', 'B')).toEqual([expectedVoice]);
    },
  );
});

it('offers twelve styles', () => {
  expect(new Set(STARTER_GROOVES.map(groove => groove.name)).size).toBe(12);
});

describe.each(STARTER_GROOVES)('$name', groove => {
  const beat = applyGroove(EMPTY_BEAT, groove);

  it('gives a valid beat', () => {
    expect(parseBeat(beat)).toEqual({ beat });
  });

  it('gives a valid section in every key', () => {
    for (let root = 0; root < 12; root += 1) {
      const scaleLock = { root, scale: 'minor' } as const;
      const pitches = listPitches(
        replaceSectionWithGroove({ ...EMPTY_BEAT, scaleLock }, 'A', groove),
      );
      expect(
        pitches.filter(
          pitch => pitch < 24 || pitch > 96 || !isNoteInScale(pitch, scaleLock),
        ),
      ).toEqual([]);
    }
  });

  it('stays in its scale', () => {
    expect(
      listPitches(beat).filter(
        pitch => !isNoteInScale(pitch, groove.scaleLock),
      ),
    ).toEqual([]);
  });

  it('has a hook with more notes than its verse', () => {
    const [verseCount, hookCount] = beat.sections.map(countNotes);
    expect(hookCount).toBeGreaterThan(verseCount);
  });

  it('has a mix for every track', () => {
    expect(beat.tracks.map(track => track.kind)).toEqual(
      Object.keys(groove.mixes),
    );
  });
});
